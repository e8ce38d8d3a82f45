import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { AUDIO_FILES, createPhoto } from '../../test/support/mediaFiles';
import { buildPlaceRequest, buildVenueFields, RECORDS } from '../../test/support/placeFixtures';
import { setUpServer } from '../../test/support/setUpServer';
import { createRequest, listRoutes } from './routeTable';

const server = setUpServer();

const EDGE_VALUES = [
  ...[null, true, '', ' ', [], {}, [null], -1, 0.5, 2 ** 31, 1e308, 5e-324],
  ...['a\u0000b', '\ud83d', '🌊', "'; --", 'x'.repeat(5000), '__proto__'],
  ...['0000-01-01', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00', '1900-01-01T00:00:00Z'],
];
const malformedValue = fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue({ maxDepth: 2 }));
const malformedUrlPart = fc.oneof(
  fc.constantFrom('%', '%00', '%E0%A4%A', '..%2F..%2Fa', 'null', 'a'.repeat(400), 'a&ids=b'),
  fc.string({ unit: 'grapheme', minLength: 1 }).map(encodeURIComponent),
);

const HEART = { id: randomUUID(), placeId: randomUUID(), createdAt: '2027-01-01T00:00:00Z' };
/** Valid for every route, so that a mutation reaches the code behind validation. */
const VALID_BODY = {
  ...buildPlaceRequest({ ...RECORDS, ...buildVenueFields([0], '08:00', '17:00') }),
  ...{ activityTypes: ['הליכה'], seasons: ['winter'], tags: ['water'], lat: 32.08, lng: 34.88 },
  ...{ email: 'fuzz@shvilon.test', code: '123456', confirmation: 'DELETE' },
  ...{ level: 1, title: 'כותרת', sortOrder: 1, updatedAt: '2999-01-01T00:00:00Z' },
  ...{ ...HEART, favorites: [HEART] },
};

function listPaths(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceField(path, value) {
  const body = JSON.parse(JSON.stringify(VALID_BODY));
  path.slice(0, -1).reduce((parent, key) => parent[key], body)[path.at(-1)] = value;
  return JSON.stringify(body);
}

const malformedBody = fc.oneof(
  { weight: 1, arbitrary: fc.oneof(fc.string(), fc.json()) },
  {
    weight: 9,
    arbitrary: fc
      .tuple(fc.constantFrom(...listPaths(VALID_BODY)), malformedValue)
      .map(([path, value]) => replaceField(path, value)),
  },
);

const malformedQuery = fc
  .tuple(fc.constantFrom('updatedSince', 'ids', 'd', 't', 'expires', 'signature'), malformedUrlPart)
  .map((pair) => pair.join('='));

test('no route answers malformed input with a 5xx', async () => {
  const createParam = (validValue) =>
    fc.oneof({ weight: 5, arbitrary: fc.constant(validValue) }, malformedUrlPart);

  for (const route of listRoutes(server.context)) {
    const [editor, place] = await Promise.all([server.signInEditor(), server.publishPlace()]);
    const params = fc.record({
      placeId: createParam(place.id),
      mediaId: createParam(place.media[0].id),
      fileName: createParam('card.webp'),
      assetName: malformedUrlPart,
    });
    const request = fc.record({ params, query: malformedQuery, body: malformedBody });

    await fc.assert(
      fc.asyncProperty(request, async ({ params, query, body }) => {
        const response = await createRequest(editor, route, params)
          .query(query)
          .type('json')
          .send(body);
        expect(`${route} ${response.status}`).not.toMatch(/5\d\d$/);
      }),
      { numRuns: route === 'PUT /places/:placeId' ? 800 : 60 },
    );
    // Resets the per-IP limits, which would otherwise shield the next route.
    server.clock.advanceMinutes(15);
  }
}, 180_000);

test('a corrupted media file is accepted or refused, never a 5xx', async () => {
  const place = await server.createDraft();
  const id = randomUUID();
  const file = fc.constantFrom(
    ['photo', await createPhoto()],
    ['audio', AUDIO_FILES.mp3],
    ['audio', AUDIO_FILES.m4a],
  );
  const edits = fc.array(fc.tuple(fc.nat(300), fc.nat(255)), { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(file, edits, async ([kind, original], byteEdits) => {
      const content = Buffer.from(original);
      for (const [offset, byte] of byteEdits) content[offset] = byte;
      const { status } = await server.uploadMedia(place.id, content, { id, kind });
      expect([201, 413, 415]).toContain(status);
    }),
    { numRuns: 60 },
  );
});

test.each([
  ['no boundary', 'multipart/form-data', 'text'],
  ['no final boundary', 'multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form'],
])('a multipart body with %s is a 400', async (_description, contentType, body) => {
  const { id } = await server.createDraft();
  await server.editor.post(`/places/${id}/media`).type(contentType).send(body).expect(400);
});

test('a JSON body over 1 MB is a 413', async () => {
  const description = 'x'.repeat(2 ** 20);
  const { body } = await server.editor.post('/places').send({ description }).expect(413);
  expect(body.error.code).toBe('too_large');
});
