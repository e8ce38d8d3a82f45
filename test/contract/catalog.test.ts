import { createPhoto } from '../support/mediaFiles';
import { setUpServer } from '../support/setUpServer';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('the catalog on the %s', (_name, startImplementation) => {
  const api = setUpServer(startImplementation);
  const readDelta = async (updatedSince) =>
    (await api.visitor.get('/places').query({ updatedSince }).expect(200)).body;

  test('starts empty', async () => {
    expect(await readDelta()).toEqual({ places: [], versions: {}, cursor: expect.any(String) });
  });

  test('omits versions when nothing has changed', async () => {
    await api.publishPlace();
    const { cursor } = await readDelta();
    expect(await readDelta(cursor)).toEqual({ places: [], cursor });
  });

  test('returns only the places changed since the cursor', async () => {
    await api.publishPlace();
    const { id } = await api.publishPlace();
    const { cursor } = await readDelta();
    await api.uploadMedia(id, await createPhoto()).expect(201);
    expect((await readDelta(cursor)).places.map((place) => place.id)).toEqual([id]);
  });

  test.each([
    ['an unpublished', (id) => api.editor.post(`/places/${id}/unpublish`).expect(200)],
    ['a deleted', (id) => api.editor.delete(`/places/${id}`).expect(204)],
  ])('drops %s place from versions', async (_description, removePlace) => {
    const { id } = await api.publishPlace();
    const { cursor, versions } = await readDelta();
    await removePlace(id);
    expect((await readDelta(cursor)).versions).toEqual({ ...versions, [id]: undefined });
  });

  test('sends versions for a cursor from the future, as after a restore', async () => {
    const { id, updatedAt } = await api.publishPlace();
    const delta = await readDelta('2999-01-01T00:00:00.000Z');
    expect(delta).toMatchObject({ places: [], versions: { [id]: updatedAt } });
  });

  test('rejects a malformed cursor', async () => {
    const { body } = await api.visitor.get('/places?updatedSince=yesterday').expect(400);
    expect(Object.keys(body.error.fields)).toEqual(['updatedSince']);
  });
});
