import { buildVenueFields, offsetLatitude, TRAILHEAD } from '../support/placeFixtures';
import { expect, test } from './fixtures';

const CENTER_3_KM_AWAY = { lat: offsetLatitude(3), lng: TRAILHEAD.lng };
const WAZE_URL = 'waze://?ll=32.0853,34.8818&navigate=yes';
const APPLE_URL = 'https://maps.apple.com/?daddr=32.0853,34.8818&dirflg=d';
const GOOGLE_URL = 'google.navigation:q=32.0853,34.8818&mode=d';

for (const connection of ['online', 'offline']) {
  test.describe(`acceptance 8, ${connection}`, () => {
    async function pressNavigate(phone, platform, missingApps) {
      await phone.setDevSetting('platform', platform);
      await phone.setDevSetting('missingApps', missingApps);
      await phone.launchAtPlace(CENTER_3_KM_AWAY);
      await phone.context.setOffline(connection === 'offline');
      await phone.pressButton('ניווט');
    }

    test('Navigate opens Waze at the trailhead', async ({ phone }) => {
      await pressNavigate(phone, 'ios', '');
      await expect.poll(phone.listOpenedUrls).toEqual([WAZE_URL]);
    });

    for (const [platform, expectedUrl] of Object.entries({ ios: APPLE_URL, android: GOOGLE_URL })) {
      test(`without Waze, ${platform} opens its system maps app`, async ({ phone }) => {
        await pressNavigate(phone, platform, 'waze');
        await expect.poll(phone.listOpenedUrls).toEqual([expectedUrl]);
      });
    }

    test('when nothing opens, the coordinates can be copied', async ({ phone }) => {
      await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
      await pressNavigate(phone, 'ios', 'waze, https');
      await phone.pressButton(/העתקת נקודת הציון/);
      const readClipboard = () => phone.page.evaluate(() => navigator.clipboard.readText());
      await expect.poll(readClipboard).toBe('32.0853, 34.8818');
    });
  });
}

test('a double tap opens the driving app once', async ({ phone }) => {
  await phone.launchAtPlace();
  await phone.getButton('ניווט').dblclick();
  await phone.pressButton('חזרה');
  expect(phone.listOpenedUrls()).toEqual([WAZE_URL]);
});

test('a card on Home navigates in one tap', async ({ phone, server }) => {
  const place = await server.publishPlace(CENTER_3_KM_AWAY);
  await phone.launchApp();
  await phone.pressCardButton(place.name, 'ניווט');
  await expect.poll(phone.listOpenedUrls).toEqual([WAZE_URL]);
});

test('a long press offers the other apps without opening one', async ({ phone }) => {
  await phone.launchAtPlace();
  await phone.getButton('ניווט').click({ delay: 900 });
  await expect(phone.getButton('גוגל מפות')).toBeVisible();
  expect(phone.listOpenedUrls()).toEqual([]);
});

test('a default chosen in "Open with" survives a restart', async ({ phone }) => {
  const place = await phone.launchAtPlace();
  await phone.pressButton('פתיחה באמצעות…');
  await phone.getControl('switch', 'לזכור את הבחירה לפעם הבאה').click();
  await phone.pressButton('המפות של אפל');
  await phone.launchApp();
  await phone.pressCardButton(place.name, 'ניווט');
  await expect.poll(phone.listOpenedUrls).toEqual([APPLE_URL, APPLE_URL]);
});

test('"Getting there" gives the app and both distances', async ({ phone }) => {
  await phone.setDevSetting('missingApps', 'waze');
  await phone.setLocation({ ...TRAILHEAD, lat: offsetLatitude(-12) });
  await phone.launchAtPlace(CENTER_3_KM_AWAY);
  for (const text of ['המפות של אפל', '3 ק״מ מהמקום עצמו', '12 ק״מ בקו אווירי']) {
    await expect(phone.getText(text)).toBeVisible();
  }
});

test('a closing warning does not block Navigate', async ({ phone }) => {
  await phone.page.clock.setSystemTime('2027-01-10T16:30:00+02:00');
  await phone.launchAtPlace(buildVenueFields([0], '08:00', '17:00'));
  await expect(phone.getText('המקום נסגר בקרוב, בשעה 17:00')).toBeInViewport();
  await phone.pressButton('ניווט');
  await expect.poll(phone.listOpenedUrls).toEqual([WAZE_URL]);
});
