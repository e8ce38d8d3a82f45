import { createEmail } from '../../test/support/apiDriver';
import { buildPlaceRequest } from '../../test/support/placeFixtures';
import { setUpServer } from '../../test/support/setUpServer';
import { REQUEST_LIMITS } from '../middleware/rateLimit';
import { purgeExpiredData } from '../services/purge';

const server = setUpServer();

async function dumpDatabase() {
  const [{ dump }] = await server.db.query(
    `SELECT schema_to_xml('public', false, false, '')::text AS dump`,
  );
  return dump;
}

async function exhaustFailureBudget(email) {
  for (let codeIndex = 0; codeIndex < 3; codeIndex++) {
    const incorrectCode = (await server.requestCode(email)) === '111111' ? '222222' : '111111';
    await Promise.all(Array.from({ length: 5 }, () => server.verifyCode(email, incorrectCode)));
    server.clock.advanceMinutes(1);
  }
}

test('the code mail is Hebrew and right-to-left', async () => {
  const email = createEmail();
  const code = await server.requestCode(email);
  expect(server.smtp.readMail(email)).toMatchObject({
    subject: 'קוד הכניסה שלכם לשבילון',
    html: expect.stringMatching(new RegExp(`dir="rtl"[^]*${code}`)),
  });
});

test('a token is stored as its hash', async () => {
  const { token, profile } = await server.signIn();
  const rows = await server.db.query(
    'SELECT token_hash = sha256($2) AS "isHashed" FROM sessions WHERE user_id = $1',
    [profile.userId, Buffer.from(token)],
  );
  expect(rows).toEqual([{ isHashed: true }]);
});

test('simultaneous verifications of one code create one session', async () => {
  const email = createEmail();
  const code = await server.requestCode(email);
  const responses = await Promise.all([1, 2, 3].map(() => server.verifyCode(email, code)));
  expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
});

test.each([
  [0, 429],
  [60, 204],
])(
  '%i minutes after 15 failures across resends, a code request gets %i',
  async (minutes, status) => {
    const email = createEmail();
    await exhaustFailureBudget(email);
    server.clock.advanceMinutes(minutes);
    await server.visitor.post('/auth/code').send({ email }).expect(status);
  },
);

test('the per-IP limit counts each forwarded address separately', async () => {
  const requestFrom = (address) =>
    server.visitor.post('/auth/code').set('X-Forwarded-For', address);
  for (let count = 0; count < REQUEST_LIMITS.sendCode; count++) await requestFrom('192.0.2.1');
  await requestFrom('192.0.2.1').expect(429);
  await requestFrom('192.0.2.2').expect(400);
});

test('deletion leaves neither the address nor the user id in any table', async () => {
  const editor = await server.signInEditor();
  const place = await server.publishPlace({ lat: 32, lng: 35 });
  await editor.put(`/favorites/${place.id}`).expect(204);
  await editor.post(`/places/${place.id}/crowd`).send({ level: 1, lat: 32, lng: 35 }).expect(201);
  await server.requestCode(editor.profile.email);
  expect(await dumpDatabase()).toContain(editor.profile.userId);

  await editor.delete('/account').expect(204);
  const dump = await dumpDatabase();
  expect(dump).not.toContain(editor.profile.userId);
  expect(dump).not.toContain(editor.profile.email);
});

test("a deleted editor's places stay, without an author", async () => {
  const editor = await server.signInEditor();
  const draft = await editor.post('/places').send(buildPlaceRequest()).expect(201);
  await editor.delete('/account').expect(204);
  const { body } = await server.editor.get(`/places/${draft.body.id}`).expect(200);
  expect(body).toMatchObject({ createdBy: null, check: { checkedBy: null } });
});

test("a reporter's coordinates are not stored", async () => {
  const place = await server.publishPlace();
  await server.reportCrowd({ id: place.id, lat: 32.0861234, lng: 34.8824321 }, [1]);
  expect(await dumpDatabase()).not.toMatch(/32\.086|34\.882/);
});

test('the purge deletes day-old reports and keeps current ones', async () => {
  const place = await server.publishPlace({ lat: 32, lng: 35 });
  await server.reportCrowd(place, [1]);
  server.clock.advanceMinutes(25 * 60);
  await server.reportCrowd(place, [3]);
  await purgeExpiredData(server.context);
  expect(await server.db.query('SELECT level FROM crowd_reports')).toEqual([{ level: 3 }]);
});

test('the purge deletes an address that never signed in', async () => {
  const email = createEmail();
  await server.requestCode(email);
  server.clock.advanceMinutes(11);
  await purgeExpiredData(server.context);
  expect(await dumpDatabase()).not.toContain(email);
});
