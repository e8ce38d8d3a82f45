import { createPhoto } from '../../test/support/mediaFiles';
import { setUpServer } from '../../test/support/setUpServer';
import { revokeEditorRole } from '../services/profiles';
import { createRequest, listRoutes } from './routeTable';

const server = setUpServer();

// Requests have no body, so a 400 shows that the role was allowed as far as validation.
// prettier-ignore
const STATUS_TABLE = [
  // route                                        visitor member editor
  ['POST /auth/code',                             400, 400, 400],
  ['POST /auth/verify',                           400, 400, 400],
  ['POST /auth/sign-out',                         401, 204, 204],
  ['GET /account',                                401, 200, 200],
  ['DELETE /account',                             401, 204, 204],
  ['GET /places',                                 200, 200, 200],
  ['GET /places/:placeId',                        200, 200, 200],
  ['GET /editor/places',                          401, 403, 200],
  ['POST /places',                                401, 403, 400],
  ['PUT /places/:placeId',                        401, 403, 400],
  ['DELETE /places/:placeId',                     401, 403, 204],
  ['POST /places/:placeId/publish',               401, 403, 200],
  ['POST /places/:placeId/unpublish',             401, 403, 200],
  ['POST /places/:placeId/media',                 401, 403, 400],
  ['PATCH /places/:placeId/media/:mediaId',       401, 403, 200],
  ['DELETE /places/:placeId/media/:mediaId',      401, 403, 204],
  ['GET /media/:mediaId/:fileName',               200, 200, 200],
  ['GET /favorites',                              401, 200, 200],
  ['PUT /favorites/:placeId',                     401, 204, 204],
  ['DELETE /favorites/:placeId',                  401, 204, 204],
  ['POST /favorites/merge',                       401, 400, 400],
  ['GET /crowd',                                  200, 200, 200],
  ['GET /places/:placeId/crowd',                  200, 200, 200],
  ['POST /places/:placeId/crowd',                 401, 400, 400],
  ['GET /p/:placeId',                             200, 200, 200],
  ['GET /p/:placeId/invite.ics',                  400, 400, 400],
  ['GET /.well-known/apple-app-site-association', 200, 200, 200],
  ['GET /.well-known/assetlinks.json',            200, 200, 200],
  ['GET /privacy',                                200, 200, 200],
  ['GET /accessibility',                          200, 200, 200],
  ['GET /assets/:assetName',                      200, 200, 200],
  ['GET /delete-account',                         200, 200, 200],
  ['POST /delete-account',                        400, 400, 400],
  ['POST /delete-account/confirm',                400, 400, 400],
  ['GET /health',                                 200, 200, 200],
];

test('the table lists every registered route', () => {
  expect(STATUS_TABLE.map(([route]) => route).sort()).toEqual(listRoutes(server.context).sort());
});

test.each(STATUS_TABLE)('%s: visitor %i, member %i, editor %i', async (route, ...expected) => {
  const place = await server.publishPlace();
  const { body: photo } = await server.uploadMedia(place.id, await createPhoto());
  const params = {
    placeId: place.id,
    mediaId: photo.id,
    fileName: 'card.webp',
    assetName: 'rubik-400.ttf',
  };

  const statuses = [];
  for (const client of await Promise.all([
    server.visitor,
    server.signIn(),
    server.signInEditor(),
  ])) {
    statuses.push((await createRequest(client, route, params)).status);
  }
  expect(statuses).toEqual(expected);
});

test('a revoked role applies to an existing session', async () => {
  const editor = await server.signInEditor();
  await revokeEditorRole(server.db, editor.profile.email);
  await editor.get('/editor/places').expect(403);
});
