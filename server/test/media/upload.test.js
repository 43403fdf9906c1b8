import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { deleteUnattachedPhotos } from '../../src/modules/media/mediaService.js';
import { buildObservation } from '../support/payloads.js';
import { createImage, postMedia, uploadPhoto } from '../support/photos.js';
import { createOrganization, createTeam } from '../support/team.js';
import { buildCreation, buildDeletion, TestClient } from '../support/TestClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const countFiles = async (organization) =>
  (await readdir(path.join(server.services.config.MEDIA_DIRECTORY, organization.id))).length;

const getMetadata = async (client, url) => sharp((await client.get(url)).rawBody).metadata();

async function getUploadError(content) {
  const { admin } = await createOrganization(server);
  const { status, body } = await postMedia(admin, content);
  return [status, body.code];
}

test('serves an upload as a JPEG under a key that the server makes', async () => {
  const { admin } = await createOrganization(server);
  const { body } = await postMedia(admin, await createImage().png().toBuffer());

  const { headers, rawBody } = await admin.get(`/media/${body.key}`);

  const { format } = await sharp(rawBody).metadata();
  assert.deepEqual([headers['content-type'], format], ['image/jpeg', 'jpeg']);
});

test('keeps the first image when a key is uploaded again', async () => {
  const { admin } = await createOrganization(server);
  const key = await uploadPhoto(admin, randomUUID());

  const { body } = await postMedia(admin, await createImage(10, 10).jpeg().toBuffer(), key);

  const { width } = await getMetadata(admin, `/media/${key}`);
  assert.deepEqual([body.key, width], [key, 64]);
});

test('stores one photo and one thumbnail when a key arrives twice at once', async () => {
  const { admin, organization } = await createOrganization(server);
  const key = randomUUID();

  await Promise.all([uploadPhoto(admin, key), uploadPhoto(admin, key)]);

  assert.equal(await countFiles(organization), 2);
});

test("refuses an upload under a colleague's key", async () => {
  const { worker, supervisor } = await createTeam(server);
  const key = await uploadPhoto(worker);

  const { status } = await postMedia(supervisor, await createImage().jpeg().toBuffer(), key);

  assert.equal(status, 403);
});

test('removes location metadata', async () => {
  const { admin } = await createOrganization(server);
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' };
  const content = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
  assert.ok((await sharp(content).metadata()).exif);

  const { body } = await postMedia(admin, content);

  assert.equal((await getMetadata(admin, `/media/${body.key}`)).exif, undefined);
});

test('turns a photo upright by its orientation tag', async () => {
  const { admin } = await createOrganization(server);
  const content = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { body } = await postMedia(admin, content);

  const { width, height } = await getMetadata(admin, `/media/${body.key}`);
  assert.deepEqual([width, height], [48, 64]);
});

test('scales a large photo to 2048 pixels and its thumbnail to 400', async () => {
  const { admin } = await createOrganization(server);
  const { body } = await postMedia(admin, await createImage(4000, 3000).jpeg().toBuffer());

  const full = await getMetadata(admin, `/media/${body.key}`);
  const thumbnail = await getMetadata(admin, `/media/${body.key}?size=thumbnail`);

  assert.deepEqual([full.width, thumbnail.width], [2048, 400]);
});

test('refuses a file one byte over 10 MB', async () => {
  const content = Buffer.alloc(10 * 1024 * 1024 + 1);

  assert.deepEqual(await getUploadError(content), [413, 'payload_too_large']);
});

test('accepts an image of exactly 10 MB', async () => {
  const content = Buffer.concat([await createImage().jpeg().toBuffer()], 10 * 1024 * 1024);

  assert.deepEqual(await getUploadError(content), [200, undefined]);
});

test('refuses an image of more than 50 megapixels', async () => {
  const content = await createImage(7100, 7100).jpeg().toBuffer();

  assert.deepEqual(await getUploadError(content), [413, 'payload_too_large']);
});

const UNREADABLE_FILES = {
  'a text file': async () => Buffer.from('not an image'),
  'an empty file': async () => Buffer.alloc(0),
  'an SVG': async () => Buffer.from('<svg width="8" height="8"><rect width="8" height="8"/></svg>'),
  'a truncated JPEG': async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
};

for (const [description, createContent] of Object.entries(UNREADABLE_FILES)) {
  test(`refuses ${description}`, async () => {
    assert.deepEqual(await getUploadError(await createContent()), [415, 'unsupported_media_type']);
  });
}

test('refuses a key that is not a UUID', async () => {
  const { admin } = await createOrganization(server);

  const { status } = await postMedia(admin, await createImage().jpeg().toBuffer(), '../photo');

  assert.equal(status, 400);
});

test('refuses a body that is not multipart', async () => {
  const { admin } = await createOrganization(server);

  assert.equal((await admin.post('/media', { file: 'text' })).status, 400);
});

test('refuses an upload without a token', async () => {
  const { status } = await postMedia(new TestClient(server), Buffer.from('photo'));

  assert.equal(status, 401);
});

async function runCleanupAfter(days) {
  server.clock.advance({ days });
  await deleteUnattachedPhotos(server.services);
}

test('keeps an upload without a record for 30 days', async () => {
  const { admin, organization } = await createOrganization(server);
  await uploadPhoto(admin);

  await runCleanupAfter(30);

  assert.equal(await countFiles(organization), 2);
});

test('deletes the files of an upload that has had no record for more than 30 days', async () => {
  const { admin, organization } = await createOrganization(server);
  await uploadPhoto(admin);

  await runCleanupAfter(31);

  assert.equal(await countFiles(organization), 0);
});

test('never deletes a photo that a record has', async () => {
  const { admin, site, organization } = await createOrganization(server);
  const photoKeys = [await uploadPhoto(admin)];
  await admin.create('observation', buildObservation(site, { photoKeys }));

  await runCleanupAfter(400);

  assert.equal(await countFiles(organization), 2);
});

test('deletes the photos of a deleted record', async () => {
  const { admin, site, organization } = await createOrganization(server);
  const photoKeys = [await uploadPhoto(admin)];
  const observation = await admin.create('observation', buildObservation(site, { photoKeys }));
  await admin.pushAccepted(buildDeletion('observation', observation, 'Duplicate'));

  await runCleanupAfter(31);

  assert.equal(await countFiles(organization), 0);
});

test('asks for a deleted upload again when its record arrives late, then accepts it', async () => {
  const { admin, site } = await createOrganization(server);
  const photoKeys = [await uploadPhoto(admin)];
  const item = buildCreation('observation', buildObservation(site, { photoKeys }));
  await runCleanupAfter(31);

  const { error } = await admin.push(item);
  await uploadPhoto(admin, photoKeys[0]);
  const { status } = await admin.push(item);

  assert.deepEqual([error.code, error.details, status], ['photo_not_uploaded', { photoKeys }, 200]);
});
