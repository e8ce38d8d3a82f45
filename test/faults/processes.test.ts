import { randomUUID } from 'node:crypto';
import { runSql } from '../../dev/postgres';
import { REQUEST_LIMITS } from '../../server/middleware/rateLimit';
import { grantEditorRole } from '../../server/services/profiles';
import { createApiDriver, createEmail, listFavoritePlaceIds } from '../support/apiDriver';
import { createPhoto } from '../support/mediaFiles';
import { findFreePort } from '../support/network';
import { buildPlaceRequest } from '../support/placeFixtures';
import { createServerEnvironment } from '../support/serverEnvironment';
import { startServerProcess } from '../support/serverProcess';
import { lockTable } from './lockTable';

let environment;
let processes;

beforeEach(async () => {
  environment = await createServerEnvironment();
  processes = [];
});

afterEach(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
  await environment.destroy();
});

async function startInstance(port = environment.settings.PORT) {
  const { settings, smtp } = environment;
  const serverProcess = await startServerProcess({ ...settings, PORT: String(port) });
  processes.push(serverProcess);
  const db = { query: (sql, values) => runSql(settings.DATABASE_URL, sql, values) };
  const driver = await createApiDriver({
    url: serverProcess.url,
    readCode: smtp.readCode,
    grantEditorRole: (email) => grantEditorRole(db, email),
  });
  return { ...driver, stop: serverProcess.stop };
}

/** Kills `server` while `request` waits to write to `tableName`, then restarts it. */
async function killDuringRequest(server, tableName, request) {
  const lock = await lockTable(environment.settings.DATABASE_URL, tableName);
  const failure = expect(request).rejects.toThrow(/socket hang up|ECONNRESET/);
  await lock.waitForBlockedQuery();
  await server.stop('SIGKILL');
  await failure;
  await lock.release();
  await startInstance();
}

test('after a kill during an upload, a retry leaves each photo stored once', async () => {
  const server = await startInstance();
  const place = await server.publishPlace();
  const [id, photo] = [randomUUID(), await createPhoto()];
  await killDuringRequest(server, 'media', server.uploadMedia(place.id, photo, { id }));

  await server.uploadMedia(place.id, photo, { id }).expect(201);
  const { body } = await server.visitor.get(`/places/${place.id}`);
  expect(body.media.map((media) => media.id)).toEqual([place.media[0].id, id]);
  for (const media of body.media) expect((await fetch(media.url)).status).toBe(200);
});

test('after a kill during a merge, a retry adds to the acknowledged hearts', async () => {
  const server = await startInstance();
  const [savedPlace, mergedPlace] = [await server.publishPlace(), await server.publishPlace()];
  const member = await server.signIn();
  await member.put(`/favorites/${savedPlace.id}`).expect(204);
  const heart = { id: randomUUID(), placeId: mergedPlace.id, createdAt: '2020-01-01T00:00:00Z' };
  const sendMerge = () => member.post('/favorites/merge').send({ favorites: [heart] });
  await killDuringRequest(server, 'favorites', sendMerge());

  await sendMerge().expect(200);
  expect(await listFavoritePlaceIds(member)).toEqual([savedPlace.id, mergedPlace.id]);
});

test('SIGTERM finishes the request in progress and exits with 0', async () => {
  const server = await startInstance();
  const place = await server.publishPlace();
  const lock = await lockTable(environment.settings.DATABASE_URL, 'favorites');
  const response = server.editor.put(`/favorites/${place.id}`).then();
  await lock.waitForBlockedQuery();

  const completion = server.stop('SIGTERM');
  await lock.release();
  expect((await response).status).toBe(204);
  expect((await completion).exitCode).toBe(0);
});

describe('two instances started together on an empty database', () => {
  let first;
  let second;

  beforeEach(async () => {
    const secondPort = await findFreePort();
    [first, second] = await Promise.all([startInstance(), startInstance(secondPort)]);
  });

  test("serve each other's edits at once", async () => {
    const { id } = await first.publishPlace();
    for (const name of ['שם ראשון', 'שם שני']) {
      await first.editor.put(`/places/${id}`).send(buildPlaceRequest({ name })).expect(200);
      expect((await second.visitor.get('/places')).body.places[0].name).toBe(name);
    }
  });

  test("serve each other's media", async () => {
    const { media } = await first.publishPlace();
    await second.visitor.get(new URL(media[0].url).pathname).expect(200);
  });

  test('share the resend cooldown', async () => {
    const email = createEmail();
    await first.requestCode(email);
    await second.visitor.post('/auth/code').send({ email }).expect(429);
  });

  test('share the per-IP limit', async () => {
    for (let count = 0; count < REQUEST_LIMITS.sendCode; count++) {
      await first.visitor.post('/auth/code');
    }
    await second.visitor.post('/auth/code').send({ email: createEmail() }).expect(429);
  });
});
