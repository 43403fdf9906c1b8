import assert from 'node:assert/strict';
import sharp from 'sharp';

/** Returns a sharp pipeline for a plain image; choose a format and call `toBuffer`. */
export const createImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });

/** Posts `content` to /media and returns the response, whatever its status. */
export function postMedia(client, content, key) {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  if (key) form.append('key', key);
  return client.post('/media', form);
}

/** Uploads a small JPEG that must be accepted and returns its key. */
export async function uploadPhoto(client, key) {
  const { status, body } = await postMedia(client, await createImage().jpeg().toBuffer(), key);
  assert.equal(status, 200, body.message);
  return body.key;
}
