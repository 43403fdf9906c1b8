import sharp from 'sharp';
import { ApiError } from '../../../../domain/errors.js';
import { LIMITS } from '../../../../domain/limits.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 80;
const MAX_EDGE_BY_SIZE = { full: 2048, thumbnail: 400 };

// No image is processed twice, so libvips's cache would only hold memory.
sharp.cache(false);

export const PHOTO_SIZES = Object.keys(MAX_EDGE_BY_SIZE);

function throwUnreadableError() {
  const message = `file is not a complete image in one of: ${ACCEPTED_FORMATS.join(', ')}`;
  throw new ApiError('unsupported_media_type', message);
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function assertAcceptedImage(content) {
  if (content.length === 0) throwUnreadableError();
  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableError();
  if (width * height > LIMITS.photoPixels) {
    const message = `file has ${width} x ${height} pixels; the limit is ${LIMITS.photoPixels}`;
    throw new ApiError('payload_too_large', message);
  }
}

// sharp writes no metadata unless asked to, which removes the location along with all other EXIF.
const encodeJpeg = (content, maxEdge) =>
  sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();

/** Returns an upright JPEG without metadata for each of PHOTO_SIZES, or throws an ApiError. */
export async function encodePhoto(content) {
  await assertAcceptedImage(content);
  const full = await encodeJpeg(content, MAX_EDGE_BY_SIZE.full).catch(throwUnreadableError);
  return { full, thumbnail: await encodeJpeg(full, MAX_EDGE_BY_SIZE.thumbnail) };
}
