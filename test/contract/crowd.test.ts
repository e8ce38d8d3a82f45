import { offsetLatitude, TRAILHEAD } from '../support/placeFixtures';
import { setUpServer } from '../support/setUpServer';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('crowd reports on the %s', (_name, startImplementation) => {
  const api = setUpServer(startImplementation);
  let member;
  let place;

  beforeEach(async () => {
    member = await api.signIn();
    place = await api.publishPlace({ lat: offsetLatitude(10), lng: TRAILHEAD.lng });
  });

  const sendReport = (fields) =>
    member.post(`/places/${place.id}/crowd`).send({ level: 3, ...TRAILHEAD, ...fields });
  const readSummary = async () => (await api.visitor.get(`/places/${place.id}/crowd`)).body;
  const findBulkSummary = async () =>
    (await api.visitor.get('/crowd')).body.places.find(({ placeId }) => placeId === place.id);

  test('the summary has the count and the mean', async () => {
    await api.reportCrowd(place, [1, 2]);
    expect(await readSummary()).toEqual({ count: 2, mean: 1.5 });
  });

  test.each([
    [119, { count: 1, mean: 3 }],
    [120, { count: 0, mean: null }],
  ])('after %i minutes the summary is %j', async (minutes, expected) => {
    await sendReport().expect(201);
    api.clock.advanceMinutes(minutes);
    expect(await readSummary()).toEqual(expected);
  });

  test.each([
    [29, 409],
    [30, 201],
  ])('a second report after %i minutes gets %i', async (minutes, status) => {
    await sendReport().expect(201);
    api.clock.advanceMinutes(minutes);
    await sendReport().expect(status);
  });

  test.each([
    ['1.9 km from the trailhead', 1.9, 201, 1],
    ['2.1 km from the trailhead', 2.1, 403, 0],
    ['1.9 km from the center', 11.9, 201, 1],
  ])('a report from %s', async (_description, distanceKm, status, storedCount) => {
    await sendReport({ lat: offsetLatitude(distanceKm) }).expect(status);
    expect((await readSummary()).count).toBe(storedCount);
  });

  test('409 takes precedence over 403', async () => {
    await sendReport().expect(201);
    await sendReport({ lat: offsetLatitude(50) }).expect(409);
  });

  test('twenty simultaneous reports from one member store one', async () => {
    await Promise.all(Array.from({ length: 20 }, () => sendReport()));
    expect((await readSummary()).count).toBe(1);
  });

  test('the bulk call lists a place from its third report', async () => {
    await api.reportCrowd(place, [3, 3]);
    expect(await findBulkSummary()).toBeUndefined();
    await sendReport().expect(201);
    expect(await findBulkSummary()).toEqual({ placeId: place.id, count: 3, mean: 3 });
  });

  test('an unpublished place has no public crowd data', async () => {
    await api.reportCrowd(place, [3, 3, 3]);
    await api.editor.post(`/places/${place.id}/unpublish`).expect(200);
    await api.visitor.get(`/places/${place.id}/crowd`).expect(404);
    expect(await findBulkSummary()).toBeUndefined();
  });

  test('account deletion removes the reports', async () => {
    await sendReport().expect(201);
    await member.delete('/account').expect(204);
    expect((await readSummary()).count).toBe(0);
  });
});
