import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

/** Converts any image that the phone can read, HEIC included, and resolves with the JPEG's URI. */
export async function compressImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  context.resize({ [longEdge]: Math.min(original[longEdge], MAX_EDGE_PIXELS) });
  const resized = await context.renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Decoded photos are tens of megabytes each, which garbage collection would free too late.
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return jpeg.uri;
}
