import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// About 280 pixels an inch at the size that a document prints a photo.
const MAX_SIZE = { maxWidth: 1000, maxHeight: 1000 };
const JPEG_QUALITY = 0.7;

/**
 * Reads an expo-image `source` from a file, the image cache or the server. A printed page needs a
 * data URL, because its web view can neither open the app's files nor send a token.
 */
export async function readPhotoDataUrl(source) {
  const original = await Image.loadAsync(source, MAX_SIZE);
  const context = ImageManipulator.manipulate(original);
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    base64: true,
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  for (const nativeObject of [original, context, image]) nativeObject.release();
  return `data:image/jpeg;base64,${base64}`;
}
