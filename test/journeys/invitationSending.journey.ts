import { buildVenueFields } from '../support/placeFixtures';
import { expect, test } from './fixtures';

const THURSDAY_NIGHT = '2027-01-07T21:00:00+02:00';

async function openShareSheet(phone, fields, now = THURSDAY_NIGHT) {
  await phone.page.clock.setSystemTime(now);
  const place = await phone.launchAtPlace(fields);
  await phone.pressButton('שיתוף');
  return `${phone.server.url}/p/${place.id}`;
}

/** Returns the lines of the message that WhatsApp received. */
async function sendToWhatsApp(phone) {
  await phone.pressButton('הזמנת חברים בוואטסאפ');
  await expect.poll(phone.listOpenedUrls).toEqual([expect.stringMatching(/^whatsapp:\/\/send/)]);
  return new URL(phone.listOpenedUrls()[0]).searchParams.get('text').split('\n');
}

async function pickValue(phone, chipLabel, value, buttonLabel = 'אישור') {
  await phone.pressButton(chipLabel);
  await phone.page.locator('input[type=date], input[type=time]').fill(value);
  await phone.pressButton(buttonLabel);
}

test('acceptance 9: the invitation has the name, the picked date and the link', async ({
  phone,
}) => {
  const placeUrl = await openShareSheet(phone, { name: 'חוף & פארק #2 מהר"ל' });
  await pickValue(phone, 'תאריך אחר', '2027-01-19');
  await phone.getField(/כמה מילים/).fill('מביאים אבטיח 🍉');
  expect(await sendToWhatsApp(phone)).toEqual([
    'בואו איתי אל חוף & פארק #2 מהר"ל ביום שלישי, 19 בינואר 2027',
    'מביאים אבטיח 🍉',
    `${placeUrl}?d=2027-01-19`,
  ]);
});

test('a guest and a second user follow the sent link to one trailhead', async ({
  phone,
  createPhone,
  server,
}) => {
  server.clock.setTime(THURSDAY_NIGHT);
  await openShareSheet(phone, { lat: 32.11, lng: 34.9 });
  await pickValue(phone, 'שעת מפגש', '09:30');
  const link = new URL((await sendToWhatsApp(phone)).at(-1));
  const expectedDate = 'יום שבת, 9 בינואר 2027 בשעה 09:30';

  const guest = await createPhone({ javaScriptEnabled: false });
  await guest.page.goto(link.href);
  await expect(guest.getText(expectedDate)).toBeVisible();
  await expect(guest.getControl('link', 'ניווט עם וייז')).toHaveAttribute(
    'href',
    'https://waze.com/ul?ll=32.0853%2C34.8818&navigate=yes',
  );

  const recipient = await createPhone();
  await recipient.launchApp(link.pathname + link.search);
  await expect(recipient.getText(expectedDate)).toBeVisible();
  await recipient.pressButton('ניווט');
  await expect.poll(recipient.listOpenedUrls).toEqual(['waze://?ll=32.0853,34.8818&navigate=yes']);
});

test('offline and without WhatsApp, the system sheet gets the same text', async ({ phone }) => {
  await phone.setDevSetting('missingApps', 'whatsapp');
  const placeUrl = await openShareSheet(phone);
  await phone.context.setOffline(true);
  await phone.pressButton('הזמנת חברים בוואטסאפ');
  await expect
    .poll(phone.listSharedTexts)
    .toEqual([`בואו איתי אל נחל הבדיקה ביום שבת, 9 בינואר 2027\n${placeUrl}?d=2027-01-09`]);
});

test('"More…" shares a place without a date', async ({ phone }) => {
  const placeUrl = await openShareSheet(phone);
  await phone.selectOption('בלי תאריך');
  await phone.pressButton('עוד…');
  await expect.poll(phone.listSharedTexts).toEqual([`מצאתי מקום שווה: נחל הבדיקה\n${placeUrl}`]);
});

for (const [description, day, buttonLabel] of [
  ['cancelling the picker', '2027-01-19', 'ביטול'],
  ['picking a past date', '2027-01-06', 'אישור'],
]) {
  test(`${description} keeps the coming Saturday`, async ({ phone }) => {
    const placeUrl = await openShareSheet(phone);
    await pickValue(phone, 'תאריך אחר', day, buttonLabel);
    expect(await sendToWhatsApp(phone)).toContain(`${placeUrl}?d=2027-01-09`);
  });
}

test('at 00:30 in Israel, "today" on a phone abroad is the day in Israel', async ({
  createPhone,
}) => {
  const phone = await createPhone({ timezoneId: 'America/Los_Angeles' });
  await openShareSheet(phone, {}, '2027-03-26T00:30:00+02:00');
  await phone.selectOption(/היום/);
  expect(await sendToWhatsApp(phone)).toContain('בואו איתי אל נחל הבדיקה ביום שישי, 26 במרץ 2027');
});

test('the sheet warns when the venue is closed on the chosen day', async ({ phone }) => {
  await openShareSheet(phone, buildVenueFields([0, 1, 2, 3, 4, 5], '08:00', '17:00'));
  await expect(phone.getText('המקום סגור במועד הזה')).toBeVisible();
});

test.describe('a sent invitation on Home', () => {
  test.beforeEach(async ({ phone }) => {
    await openShareSheet(phone);
    await pickValue(phone, 'שעת מפגש', '10:15');
    await sendToWhatsApp(phone);
    await phone.pressButton('חזרה');
    await expect(phone.getCard('בעוד יומיים')).toBeVisible();
  });

  test('invites again with the same day and time', async ({ phone }) => {
    await phone.pressButton('הזמנה נוספת');
    await expect(phone.getText('ביום שבת, 9 בינואר 2027 בשעה 10:15')).toBeVisible();
  });

  test('can be dismissed', async ({ phone }) => {
    await phone.pressButton('הסרת הטיול');
    await expect(phone.getCard('בעוד יומיים')).toBeHidden();
  });

  test('stays through its day and then goes', async ({ phone }) => {
    await phone.page.clock.setSystemTime('2027-01-09T23:50:00+02:00');
    await phone.launchApp();
    await expect(phone.getCard('היום')).toBeVisible();
    await phone.page.clock.setSystemTime('2027-01-10T00:01:00+02:00');
    await phone.resumeApp();
    await expect(phone.getButton('הסרת הטיול')).toBeHidden();
  });
});
