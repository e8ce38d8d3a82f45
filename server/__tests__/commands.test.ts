import { createEmail } from '../../test/support/apiDriver';
import { findFreePort } from '../../test/support/network';
import { spawnScript } from '../../test/support/serverProcess';
import { setUpServer } from '../../test/support/setUpServer';

const server = setUpServer();

const runEditors = (...args) =>
  spawnScript(['server/editors.ts', ...args], server.settings).completion;

test('editors add grants the role before the first sign-in', async () => {
  const email = createEmail();
  await runEditors('add', email.toUpperCase());
  expect((await server.signIn(email)).profile.role).toBe('editor');
});

test('editors remove revokes the role', async () => {
  const editor = await server.signInEditor();
  await runEditors('remove', editor.profile.email);
  expect((await editor.get('/account')).body.role).toBe('member');
});

test('editors list prints one address per line', async () => {
  const { output } = await runEditors('list');
  expect(output.split('\n')).toContain(server.editor.profile.email);
});

test('editors refuses a malformed address', async () => {
  expect(await runEditors('add', 'nobody')).toEqual({
    exitCode: 1,
    output: 'EMAIL "nobody" is not an e-mail address\n',
  });
});

test('editors refuses a second address instead of ignoring it', async () => {
  expect((await runEditors('remove', createEmail(), createEmail())).output).toMatch(/^Usage/);
});

test('the server reports an unreachable database in one line', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/shvilon`;
  const { completion } = spawnScript(['server/index.ts'], { ...server.settings, DATABASE_URL });
  expect(await completion).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Cannot connect to PostgreSQL .* set DATABASE_URL\.\n$/),
  });
});
