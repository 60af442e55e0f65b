// The app's page in the device settings. A browser has none.
import { Linking, Platform } from 'react-native';

export async function openAppSettings(): Promise<void> {
  if (Platform.OS !== 'web') await Linking.openSettings();
}
