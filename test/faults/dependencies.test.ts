import fs from 'node:fs/promises';
import { runSql } from '../../dev/postgres';
import { createEmail, listFavoritePlaceIds } from '../support/apiDriver';
import { createPhoto } from '../support/mediaFiles';
import { setUpServer } from '../support/setUpServer';
import { waitUntil } from '../support/waitUntil';
import { lockTable } from './lockTable';

const server = setUpServer();
const requestCode = (email) => server.visitor.post('/auth/code').send({ email });

describe('SMTP', () => {
  afterEach(() => server.smtp.setMode('accepting'));

  test.each(['refusing', 'hanging'])('%s is a 503 that allows an immediate retry', async (mode) => {
    const email = createEmail();
    server.smtp.setMode(mode);
    const { body } = await requestCode(email).expect(503);
    expect(body.error.code).toBe('mail_unavailable');

    server.smtp.setMode('accepting');
    await requestCode(email).expect(204);
  });

  test('a failed resend keeps the delivered code valid', async () => {
    const email = createEmail();
    const code = await server.requestCode(email);
    server.clock.advanceMinutes(1);
    server.smtp.setMode('refusing');
    await requestCode(email).expect(503);
    await server.verifyCode(email, code).expect(200);
  });

  test('a failure is logged without the address', async () => {
    const email = createEmail();
    server.smtp.setMode('refusing');
    await requestCode(email).expect(503);
    expect(server.logLines.at(-1)).toContain('mail_unavailable');
    expect(server.logLines.join()).not.toContain(email);
  });
});

describe('cut database connections', () => {
  const terminateConnections = (condition) =>
    runSql(
      server.settings.DATABASE_URL,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid() AND ${condition}`,
    );

  test('lose no acknowledged heart, and the server reconnects', async () => {
    const [member, place] = await Promise.all([server.signIn(), server.publishPlace()]);
    await member.put(`/favorites/${place.id}`).expect(204);
    await terminateConnections('true');
    await waitUntil(async () => (await server.visitor.get('/health')).ok);
    expect(await listFavoritePlaceIds(member)).toEqual([place.id]);
  });

  test('fail a transaction in progress with a 503', async () => {
    const [member, place] = await Promise.all([server.signIn(), server.publishPlace()]);
    const lock = await lockTable(server.settings.DATABASE_URL, 'favorites');
    const response = member.put(`/favorites/${place.id}`).then();
    await lock.waitForBlockedQuery();
    await terminateConnections(`wait_event_type = 'Lock'`);
    expect((await response).status).toBe(503);
    await lock.release();
    expect(await listFavoritePlaceIds(member)).toEqual([]);
  });
});

test('an unwritable media directory is a 503 that changes nothing', async () => {
  const place = await server.publishPlace();
  const storageDirectory = `${server.settings.MEDIA_DIR}/v1`;
  // A file in place of the directory stops root too, unlike chmod.
  await fs.rename(storageDirectory, `${storageDirectory}.moved`);
  await fs.writeFile(storageDirectory, '');

  const { body } = await server.uploadMedia(place.id, await createPhoto()).expect(503);
  expect(body.error.code).toBe('storage_unavailable');
  await server.editor.get(`/places/${place.id}`).expect(200, place);

  await fs.rm(storageDirectory);
  await fs.rename(`${storageDirectory}.moved`, storageDirectory);
});
