import { randomUUID } from 'node:crypto';
import { AUDIO_FILES, createPhoto } from '../support/mediaFiles';
import { setUpServer } from '../support/setUpServer';
import { IMPLEMENTATIONS } from './implementations';

const PHOTO = await createPhoto();
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

describe.each(IMPLEMENTATIONS)('media on the %s', (_name, startImplementation) => {
  const api = setUpServer(startImplementation);
  const listMediaIds = async (placeId) =>
    (await api.editor.get(`/places/${placeId}`)).body.media.map((media) => media.id);

  test.each(['mp3', 'm4a'])('an %s upload returns its title and duration', async (format) => {
    const place = await api.createDraft();
    const fields = { kind: 'audio', title: 'סיפור המעיין' };
    const { body } = await api.uploadMedia(place.id, AUDIO_FILES[format], fields).expect(201);
    expect(body).toMatchObject({
      ...fields,
      durationSec: 60,
      sizeBytes: AUDIO_FILES[format].length,
    });
  });

  test.each([
    ['audio as a photo', 'photo', AUDIO_FILES.mp3],
    ['a photo as audio', 'audio', PHOTO],
    ['SVG', 'photo', SVG],
    ['a truncated JPEG', 'photo', PHOTO.subarray(0, -20)],
    ['an empty file', 'audio', Buffer.alloc(0)],
  ])('%s is a 415', async (_description, kind, content) => {
    const place = await api.createDraft();
    await api.uploadMedia(place.id, content, { kind }).expect(415);
  });

  test('a retried upload does not duplicate', async () => {
    const place = await api.createDraft();
    const id = randomUUID();
    await api.uploadMedia(place.id, PHOTO, { id }).expect(201);
    await api.uploadMedia(place.id, PHOTO, { id }).expect(201);
    expect(await listMediaIds(place.id)).toEqual([id]);
  });

  test('simultaneous uploads stop at ten photos', async () => {
    const place = await api.createDraft();
    const uploads = Array.from({ length: 12 }, () => api.uploadMedia(place.id, PHOTO));
    const statuses = (await Promise.all(uploads)).map((response) => response.status);
    expect(statuses.sort()).toEqual([...Array(10).fill(201), 422, 422]);
  });

  test('sortOrder 0 makes a photo the cover', async () => {
    const place = await api.publishPlace();
    const { body: photo } = await api.uploadMedia(place.id, PHOTO).expect(201);
    await api.editor
      .patch(`/places/${place.id}/media/${photo.id}`)
      .send({ sortOrder: 0 })
      .expect(200);
    expect(await listMediaIds(place.id)).toEqual([photo.id, place.media[0].id]);
  });

  test('a photo can be deleted', async () => {
    const place = await api.createDraft();
    const { body: photo } = await api.uploadMedia(place.id, PHOTO).expect(201);
    await api.editor.delete(`/places/${place.id}/media/${photo.id}`).expect(204);
    expect(await listMediaIds(place.id)).toEqual([]);
  });

  test('the last photo of a published place cannot be deleted', async () => {
    const { id, media } = await api.publishPlace();
    await api.editor.delete(`/places/${id}/media/${media[0].id}`).expect(422);
    expect((await fetch(media[0].url)).status).toBe(200);
  });
});
