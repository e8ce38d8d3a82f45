import { createEmail, listFavoritePlaceIds } from '../support/apiDriver';
import { setUpServer } from '../support/setUpServer';
import { IMPLEMENTATIONS } from './implementations';

const toIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

describe.each(IMPLEMENTATIONS)('accounts on the %s', (_name, startImplementation) => {
  const api = setUpServer(startImplementation);

  test('the first sign-in creates a member', async () => {
    const email = createEmail();
    const member = await api.signIn(email);
    const { body } = await member.get('/account').expect(200);
    expect(body).toEqual({ ...member.profile, email, role: 'member' });
  });

  test('an address is trimmed, lower-cased and stripped of direction marks', async () => {
    const email = createEmail();
    const code = await api.requestCode(email);
    const { body } = await api.verifyCode(` \u200f${email.toUpperCase()} `, code).expect(200);
    expect(body.profile.email).toBe(email);
  });

  test('a malformed address is a 400 that names the field', async () => {
    const { body } = await api.visitor.post('/auth/code').send({ email: 'a@b, c@d' }).expect(400);
    expect(Object.keys(body.error.fields)).toEqual(['email']);
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await api.requestCode(email);
    await api.verifyCode(email, code).expect(200);
    const { body } = await api.verifyCode(email, code).expect(400);
    expect(body.error.code).toBe('invalid_code');
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('a code entered after %i minutes gets %i', async (minutes, status) => {
    const email = createEmail();
    const code = await api.requestCode(email);
    api.clock.advanceMinutes(minutes);
    await api.verifyCode(email, code).expect(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('the correct code after %i incorrect ones gets %i', async (failureCount, status) => {
    const email = createEmail();
    const code = await api.requestCode(email);
    for (let attempt = 0; attempt < failureCount; attempt++) {
      await api.verifyCode(email, toIncorrectCode(code)).expect(400);
    }
    await api.verifyCode(email, code).expect(status);
  });

  test.each([
    [0.5, 429],
    [1, 204],
  ])('a resend after %f minutes gets %i', async (minutes, status) => {
    const email = createEmail();
    await api.requestCode(email);
    api.clock.advanceMinutes(minutes);
    await api.visitor.post('/auth/code').send({ email }).expect(status);
  });

  test('sign-out ends only the session that sent it', async () => {
    const phone = await api.signIn();
    const tablet = await api.signIn(phone.profile.email);
    await phone.post('/auth/sign-out').expect(204);
    await phone.get('/account').expect(401);
    await tablet.get('/account').expect(200);
  });

  test('deletion ends every session', async () => {
    const phone = await api.signIn();
    const tablet = await api.signIn(phone.profile.email);
    await phone.delete('/account').expect(204);
    await tablet.get('/account').expect(401);
  });

  test('a sign-in after deletion creates a new, empty member', async () => {
    const place = await api.publishPlace();
    const editor = await api.signInEditor();
    await editor.put(`/favorites/${place.id}`).expect(204);
    await editor.delete('/account').expect(204);

    const member = await api.signIn(editor.profile.email);
    expect(member.profile.userId).not.toBe(editor.profile.userId);
    expect(member.profile.role).toBe('member');
    expect(await listFavoritePlaceIds(member)).toEqual([]);
  });
});
