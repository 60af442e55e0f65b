// The camera and the photo library. Both give the addresses of temporary copies.
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { errorCode } from '@/device/error-code';

export type PhotoSource = 'camera' | 'library';

const urisOf = ({ assets }: ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? [];

export async function pickPhotos(source: PhotoSource): Promise<string[] | 'denied'> {
  try {
    // The library picker runs outside the app and needs no permission.
    if (source === 'library')
      return urisOf(await launchImageLibraryAsync({ allowsMultipleSelection: true }));
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? urisOf(await launchCameraAsync()) : 'denied';
  } catch (error) {
    // Android 9 and older also ask for storage access, and reject the launch without it.
    if (/PERMISSION/.test(String(errorCode(error)))) return 'denied';
    throw error;
  }
}

/** What was picked before Android ended the app to free memory for the camera. */
export async function interruptedPick(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}
