import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { calculatePageDimensions, encodePage } from '../../lib/images/pageCompression';
import { readAndDeleteFile } from './temporaryFiles';

/** Resolves to an upright JPEG without the source's metadata. The caller deletes the source. */
export async function compressImageFile(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded 12-megapixel photo holds 48 MB until it is released.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    // The decoded image has its EXIF rotation applied, unlike the size that a picker may report.
    const sourceImage = await context.renderAsync();
    nativeObjects.push(sourceImage);
    const pageImage = await context.resize(calculatePageDimensions(sourceImage)).renderAsync();
    nativeObjects.push(pageImage);
    return await encodePage(async (quality) => {
      const jpegFile = await pageImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return readAndDeleteFile(jpegFile.uri);
    });
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
