import { randomUUID } from 'node:crypto';
import { createPhoto } from '../support/mediaFiles';
import { buildPlaceRequest, CHECK, RECORDS, TRAILHEAD } from '../support/placeFixtures';
import { setUpServer } from '../support/setUpServer';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('places on the %s', (_name, startImplementation) => {
  const api = setUpServer(startImplementation);
  const updatePlace = (id, fields) =>
    api.editor.put(`/places/${id}`).send(buildPlaceRequest(fields));
  const readPublicPlace = async (id) => (await api.visitor.get(`/places/${id}`).expect(200)).body;

  test('publishing a minimal draft names every missing requirement', async () => {
    const draft = await api.editor
      .post('/places')
      .send({ name: 'טיוטה', type: 'park' })
      .expect(201);
    const { body } = await api.editor.post(`/places/${draft.body.id}/publish`).expect(422);
    expect(body.error.missing).toEqual(['check', 'photo', 'trailhead', 'details']);
  });

  test('acceptance 2: publishing succeeds once the check result is added', async () => {
    const { id } = await api.createDraft({ check: null });
    await api.uploadMedia(id, await createPhoto()).expect(201);
    const refusal = await api.editor.post(`/places/${id}/publish`).expect(422);
    expect(refusal.body.error.missing).toEqual(['check']);

    await updatePlace(id, { check: CHECK }).expect(200);
    await api.editor.post(`/places/${id}/publish`).expect(200);
    expect((await readPublicPlace(id)).check).toEqual(CHECK);
  });

  test.each([
    ['trail', 'trail'],
    ['park', 'park'],
    ['beach', 'venue'],
    ['experience', 'venue'],
  ])('a %s returns its %s record and no other', async (type, recordKey) => {
    const { id } = await api.publishPlace({ type, ...RECORDS });
    const expected = { trail: null, park: null, venue: null, [recordKey]: RECORDS[recordKey] };
    expect(await readPublicPlace(id)).toMatchObject(expected);
  });

  test('a draft is visible only to editors', async () => {
    const { id } = await api.createDraft();
    await api.visitor.get(`/places/${id}`).expect(404);
    await (await api.signIn()).get(`/places/${id}`).expect(404);
    await api.editor.get(`/places/${id}`).expect(200);
  });

  test('the editor list includes drafts', async () => {
    const draft = await api.createDraft();
    const { body } = await api.editor.get('/editor/places').expect(200);
    expect(body.places).toContainEqual(draft);
  });

  test('the catalog has no editor data, even for an editor', async () => {
    await api.publishPlace();
    const { text } = await api.editor.get('/places').expect(200);
    expect(text).not.toMatch(/createdBy|checkedBy|storageKey/);
  });

  test('an unset center stays unset and reads as the trailhead in public', async () => {
    const place = await api.publishPlace();
    expect(place).toMatchObject({ lat: null, lng: null });
    expect(await readPublicPlace(place.id)).toMatchObject(TRAILHEAD);
  });

  test('a retried POST returns the existing place', async () => {
    const id = randomUUID();
    const original = await api.createDraft({ id });
    expect(await api.createDraft({ id, name: 'שם אחר' })).toEqual(original);
  });

  test('a save that would make a published place unpublishable is rolled back', async () => {
    const place = await api.publishPlace();
    await updatePlace(place.id, { name: 'שם אחר', check: null }).expect(422);
    await api.editor.get(`/places/${place.id}`).expect(200, place);
  });

  test('a save based on an older version is a 409', async () => {
    const { id, updatedAt } = await api.createDraft();
    await updatePlace(id, { updatedAt, name: 'ראשון' }).expect(200);
    await updatePlace(id, { updatedAt, name: 'שני' }).expect(409);
  });

  test('uploads and status changes do not make a save stale', async () => {
    const { id, updatedAt } = await api.createDraft();
    await api.uploadMedia(id, await createPhoto()).expect(201);
    await api.editor.post(`/places/${id}/publish`).expect(200);
    await updatePlace(id, { updatedAt }).expect(200);
  });

  test('SQL and markup in a name are stored as text', async () => {
    const name = `'); DROP TABLE places; -- <b>{"a"}\\`;
    const { id } = await api.publishPlace({ name });
    expect((await readPublicPlace(id)).name).toBe(name);
  });

  test.each([
    ['name', { name: '🌊' }],
    ['name', { name: 'א'.repeat(81) }],
    ['description', { description: 'א'.repeat(4001) }],
    ['check.durationMin', { check: { ...CHECK, durationMin: 9 } }],
    ['check.checkedAt', { check: { ...CHECK, checkedAt: '2027-02-30' } }],
    ['trail.lengthKm', { trail: { lengthKm: 50.1, isLoop: true } }],
    ['trailheadLng', { trailheadLng: null }],
    ['trailheadLat', { trailheadLat: 48.85 }],
  ])('an invalid %s is a 400 that names it', async (field, fields) => {
    const { body } = await api.editor.post('/places').send(buildPlaceRequest(fields)).expect(400);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });
});
