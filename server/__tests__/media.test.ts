import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { MAX_UPLOAD_BYTES } from '../../domain/media';
import { AUDIO_FILES, createImage, createPhoto } from '../../test/support/mediaFiles';
import { setUpServer } from '../../test/support/setUpServer';

const server = setUpServer();

const downloadFile = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const listStoredFiles = async () =>
  (await fs.readdir(server.settings.MEDIA_DIR, { recursive: true })).sort();

async function uploadToDraft(content, fields) {
  const { id } = await server.createDraft();
  return (await server.uploadMedia(id, content, fields).expect(201)).body;
}

test('a sideways photo comes out upright', async () => {
  const sideways = await createImage(120, 80).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const photo = await uploadToDraft(sideways);
  const metadata = await sharp(await downloadFile(photo.url)).metadata();
  expect(metadata).toMatchObject({ width: 80, height: 120 });
});

test.each(['full.webp', 'card.webp', 'preview.jpg'])('%s has no GPS data', async (fileName) => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '32/1 5/1 7/1' } };
  const photo = await uploadToDraft(await createImage().withExif(exif).jpeg().toBuffer());
  const content = await downloadFile(photo.url.replace('full.webp', fileName));
  expect((await sharp(content).metadata()).exif).toBeUndefined();
});

test('the link preview of a noisy photo is a 1200×630 JPEG under 300 KB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const image = sharp({ create: { width: 1200, height: 800, channels: 3, noise } });
  const photo = await uploadToDraft(await image.png().toBuffer());
  const preview = await downloadFile(photo.url.replace('full.webp', 'preview.jpg'));
  expect(await sharp(preview).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1200,
    height: 630,
  });
  expect(preview.length).toBeLessThan(300_000);
});

test('audio is served in byte ranges', async () => {
  const story = await uploadToDraft(AUDIO_FILES.mp3, { kind: 'audio' });
  const response = await fetch(story.url, { headers: { Range: 'bytes=100-199' } });
  expect(response.status).toBe(206);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(AUDIO_FILES.mp3.subarray(100, 200));
});

test("an M4A with a voice recorder's 3gp4 brand is accepted", async () => {
  const content = Buffer.from(AUDIO_FILES.m4a);
  content.write('3gp4', 8);
  expect((await uploadToDraft(content, { kind: 'audio' })).durationSec).toBe(60);
});

test('a range past the end of the file is a 416', async () => {
  const story = await uploadToDraft(AUDIO_FILES.mp3, { kind: 'audio' });
  expect((await fetch(story.url, { headers: { Range: 'bytes=99999999-' } })).status).toBe(416);
});

describe("a draft's photo", () => {
  let photo;
  beforeEach(async () => {
    photo = await uploadToDraft(await createPhoto());
  });

  test('is never publicly cacheable', async () => {
    expect((await fetch(photo.url)).headers.get('Cache-Control')).toBe('private, no-store');
  });

  test('is a 404 without its signature', async () => {
    expect((await fetch(photo.url.split('?')[0])).status).toBe(404);
  });

  test("is a 404 with another photo's signature", async () => {
    const otherPhoto = await uploadToDraft(await createPhoto());
    expect((await fetch(otherPhoto.url.replace(otherPhoto.id, photo.id))).status).toBe(404);
  });

  test('is a 404 once its signature expires', async () => {
    server.clock.advanceMinutes(30);
    expect((await fetch(photo.url)).status).toBe(404);
  });
});

test.each(['photo', 'audio'])('%s one byte over the limit is a 413', async (kind) => {
  const { id } = await server.createDraft();
  await server.uploadMedia(id, Buffer.alloc(MAX_UPLOAD_BYTES[kind] + 1), { kind }).expect(413);
});

test('audio exactly at the limit is accepted', async () => {
  const content = Buffer.concat([AUDIO_FILES.mp3], MAX_UPLOAD_BYTES.audio);
  expect((await uploadToDraft(content, { kind: 'audio' })).sizeBytes).toBe(30 * 2 ** 20);
});

test('an image over 100 megapixels is refused from its header alone', async () => {
  const png = await createImage().png().toBuffer();
  // Rewrites the width, height and checksum of the IHDR chunk.
  png.writeUInt32BE(50_000, 16);
  png.writeUInt32BE(50_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  await server.uploadMedia((await server.createDraft()).id, png).expect(413);
});

test('a refused upload leaves no file', async () => {
  await server.publishPlace();
  const filesBefore = await listStoredFiles();
  await server.uploadMedia(randomUUID(), await createPhoto()).expect(404);
  expect(await listStoredFiles()).toEqual(filesBefore);
});

test('deleting a place deletes its files', async () => {
  await server.publishPlace();
  const filesBefore = await listStoredFiles();
  const { id } = await server.publishPlace();
  await server.editor.delete(`/places/${id}`).expect(204);
  expect(await listStoredFiles()).toEqual(filesBefore);
});
