import { createEmail } from '../support/apiDriver';
import { expect, test } from './fixtures';

test.describe('on the code step', () => {
  let email;
  let code;
  let codeField;

  test.beforeEach(async ({ phone }) => {
    await phone.page.clock.setSystemTime(Date.now());
    await phone.launchApp();
    await phone.selectTab('חשבון');
    email = createEmail();
    code = await phone.requestCode(email);
    codeField = phone.getField('הקוד מהמייל');
  });

  test('the boxes read left to right and keep leading zeros', async ({ phone }) => {
    await codeField.pressSequentially('00a12');
    const boxes = await phone.page
      .getByTestId(/otp_input/)
      .evaluateAll((inputs) =>
        inputs.map((input) => [input.getBoundingClientRect().x, input.value]),
      );
    const digits = boxes.sort(([firstX], [secondX]) => firstX - secondX).map(([, digit]) => digit);
    expect(digits).toEqual(['0', '0', '1', '2', '', '']);
  });

  test('a pasted sentence with the code replaces typed digits', async ({ phone }) => {
    await codeField.pressSequentially('12');
    await phone.page.keyboard.insertText(`הקוד: \u200f${code}. תקף ל־10 דקות`);
    await expect(phone.getButton(/יציאה מהחשבון/)).toBeVisible();
  });

  test('an expired code shows an inline error', async ({ phone, server }) => {
    server.clock.advanceMinutes(11);
    await codeField.fill(code);
    await expect(phone.getText('הקוד שגוי או שפג תוקפו')).toBeVisible();
  });

  test('the correct code can be typed right after an incorrect one', async ({ phone }) => {
    await codeField.pressSequentially(code === '111111' ? '222222' : '111111');
    await expect(phone.page.getByRole('alert')).toBeVisible();
    await codeField.pressSequentially(code);
    await expect(phone.getButton(/יציאה מהחשבון/)).toBeVisible();
  });

  test('"Offline" keeps the screen and the typed code', async ({ phone }) => {
    await phone.blockApi();
    await codeField.fill(code);
    await expect(phone.getText('אין חיבור')).toBeVisible();
    await phone.unblockApi();
    await phone.pressButton('כניסה');
    await expect(phone.getButton(/יציאה מהחשבון/)).toBeVisible();
  });

  test('a new code can be requested after the countdown', async ({ phone, server }) => {
    const firstMail = server.smtp.readMail(email);
    await expect(phone.getText('קוד חדש בעוד')).toBeVisible();
    server.clock.advanceMinutes(2);
    await phone.page.clock.setSystemTime(server.clock.now());
    await phone.pressButton('שליחת קוד חדש');
    await expect.poll(() => server.smtp.readMail(email)).not.toBe(firstMail);
  });
});

test('the deletion page deletes an account by e-mail code', async ({ createPhone, server }) => {
  const member = await server.signIn();
  const { email } = member.profile;
  const guest = await createPhone({ javaScriptEnabled: false });
  await guest.page.goto(`${server.url}/delete-account`);
  await guest.getField('הקוד מהמייל').fill(await guest.requestCode(email));

  await guest.getField(/לאישור/).fill('אולי');
  await guest.pressButton('מחיקת החשבון');
  await expect(guest.page.getByRole('alert')).toHaveText('כדי לאשר, הקלידו מחיקה או DELETE');

  await guest.getField(/לאישור/).fill('מחיקה');
  await guest.pressButton('מחיקת החשבון');
  await expect(guest.getControl('heading', 'החשבון נמחק')).toBeVisible();
  await member.get('/account').expect(401);
});
