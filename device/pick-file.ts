// Lets the user choose a text file.
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export type PickedFile = { text: string } | 'cancelled' | 'tooLarge';

export async function pickTextFile(maxBytes: number): Promise<PickedFile> {
  // Android often does not know a JSON file as one, so any type is allowed.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return 'cancelled';
  // A browser hands over the file itself; a phone, a copy in the cache.
  const file = asset.file ?? new File(asset.uri);
  try {
    return file.size > maxBytes ? 'tooLarge' : { text: await file.text() };
  } finally {
    if (file instanceof File && file.exists) file.delete();
  }
}
