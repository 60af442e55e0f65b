// Android's Back button.
import { BackHandler, type NativeEventSubscription, Platform } from 'react-native';

/** Takes the button over until the returned function is called. */
export function interceptBack(onBack: () => void): () => void {
  if (Platform.OS !== 'android') return () => undefined;
  let subscription: NativeEventSubscription | undefined;
  // The newest listener wins, and at launch the navigator adds its own just after its screens do.
  const timer = setTimeout(() => {
    subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
  });
  return () => {
    clearTimeout(timer);
    subscription?.remove();
  };
}
