// Android's Back button.
import { BackHandler, Platform } from 'react-native';

/** Takes the button over until the returned function is called. */
export function interceptBack(onBack: () => void): () => void {
  if (Platform.OS !== 'android') return () => undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
