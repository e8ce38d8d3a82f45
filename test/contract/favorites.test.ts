import { randomUUID } from 'node:crypto';
import { listFavoritePlaceIds } from '../support/apiDriver';
import { setUpServer } from '../support/setUpServer';
import { IMPLEMENTATIONS } from './implementations';

const EARLIER = '2027-01-01T10:00:00.000Z';
const LATER = '2027-01-02T10:00:00.000Z';

describe.each(IMPLEMENTATIONS)('favorites on the %s', (_name, startImplementation) => {
  const api = setUpServer(startImplementation);
  let member;
  let placeId;

  beforeEach(async () => {
    member = await api.signIn();
    placeId = (await api.publishPlace()).id;
  });

  const buildHeart = (fields) => ({ id: randomUUID(), placeId, createdAt: EARLIER, ...fields });
  const putHeart = (heart) => member.put(`/favorites/${heart.placeId}`).send(heart).expect(204);
  const deleteHeart = (heart) => member.delete(`/favorites/${placeId}?ids=${heart.id}`).expect(204);
  const mergeHearts = async (favorites) =>
    (await member.post('/favorites/merge').send({ favorites }).expect(200)).body.favorites;

  test('the list is newest first', async () => {
    const otherPlace = await api.publishPlace();
    await putHeart(buildHeart({ createdAt: LATER }));
    await putHeart(buildHeart({ placeId: otherPlace.id }));
    expect(await listFavoritePlaceIds(member)).toEqual([placeId, otherPlace.id]);
  });

  test('a merged heart joins the existing favorite and takes its createdAt', async () => {
    const hearts = [buildHeart({ createdAt: LATER }), buildHeart()];
    await putHeart(hearts[0]);
    const heartIds = expect.arrayContaining(hearts.map((heart) => heart.id));
    expect(await mergeHearts(hearts)).toEqual([{ placeId, createdAt: LATER, heartIds }]);
  });

  test('a merge does not restore a removed heart', async () => {
    const heart = buildHeart();
    await putHeart(heart);
    await deleteHeart(heart);
    expect(await mergeHearts([heart])).toEqual([]);
  });

  test('a removal that overtakes its PUT still applies', async () => {
    const heart = buildHeart();
    await deleteHeart(heart);
    await putHeart(heart);
    expect(await listFavoritePlaceIds(member)).toEqual([]);
  });

  test('a removal spares the hearts that it does not name', async () => {
    const hearts = [buildHeart(), buildHeart()];
    await mergeHearts(hearts);
    await deleteHeart(hearts[0]);
    expect(await listFavoritePlaceIds(member)).toEqual([placeId]);
  });

  test('a removal without ids removes every heart of the place', async () => {
    await mergeHearts([buildHeart(), buildHeart()]);
    await member.delete(`/favorites/${placeId}`).expect(204);
    expect(await listFavoritePlaceIds(member)).toEqual([]);
  });

  test('a merge skips unknown places and drafts', async () => {
    const skippedIds = [randomUUID(), (await api.createDraft()).id];
    await mergeHearts([...skippedIds, placeId].map((id) => buildHeart({ placeId: id })));
    expect(await listFavoritePlaceIds(member)).toEqual([placeId]);
  });

  test('an unpublished place keeps its hearts', async () => {
    await putHeart(buildHeart());
    await api.editor.post(`/places/${placeId}/unpublish`).expect(200);
    expect(await listFavoritePlaceIds(member)).toEqual([placeId]);
  });

  test('a deleted place loses its hearts', async () => {
    await putHeart(buildHeart());
    await api.editor.delete(`/places/${placeId}`).expect(204);
    expect(await listFavoritePlaceIds(member)).toEqual([]);
  });

  test("one member cannot remove another's heart", async () => {
    const heart = buildHeart();
    await putHeart(heart);
    await (await api.signIn()).delete(`/favorites/${placeId}?ids=${heart.id}`).expect(204);
    expect(await listFavoritePlaceIds(member)).toEqual([placeId]);
  });
});
