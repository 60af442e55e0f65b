// Compresses a picked image into the private folder. Re-encoding also drops its EXIF and GPS data.
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import { newId } from '@/device/ids';
import type { Photo } from '@/lib/model/records';
import { photoFolder } from './folder';

const LONG_EDGE = 2000;
const JPEG_QUALITY = 0.8;

async function compress(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // The picker can report a size of 0, so the decoded image is measured.
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > LONG_EDGE) {
      const side = image.width >= image.height ? { width: LONG_EDGE } : { height: LONG_EDGE };
      image = await context.resize(side).renderAsync();
      held.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    held.forEach((resource) => resource.release());
  }
}

export async function importPhoto(pickedUri: string, itemId: string): Promise<Photo> {
  const temporaries = [pickedUri];
  try {
    const { uri, width, height } = await compress(pickedUri);
    temporaries.push(uri);
    const id = newId();
    const filePath = `${id}.jpg`;
    await photoFolder.adopt(uri, filePath);
    return { id, itemId, filePath, width, height, createdAt: new Date().toISOString() };
  } finally {
    temporaries.forEach(photoFolder.discardTemporary);
  }
}
