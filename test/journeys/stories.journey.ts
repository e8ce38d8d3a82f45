import { AUDIO_FILES } from '../support/mediaFiles';
import { expect, test } from './fixtures';

const STORY_TITLES = { mp3: 'סיפור ראשון', m4a: 'סיפור שני' };
let place;

test.beforeEach(async ({ phone, server }) => {
  place = await server.publishPlace();
  for (const [format, title] of Object.entries(STORY_TITLES)) {
    await server.uploadMedia(place.id, AUDIO_FILES[format], { kind: 'audio', title });
  }
  await launchPlayer(phone);
});

async function launchPlayer(phone) {
  await phone.launchApp();
  await phone.openPlace(place.name);
  await phone.pressButton(/האזנה לסיפור/);
  await expect.poll(() => readPositionSec(phone)).toBeGreaterThan(0);
}

async function readPositionSec(phone) {
  return Number(await phone.page.getByRole('slider').getAttribute('aria-valuenow'));
}

async function expectPlaybackAndSeek(phone, title) {
  await phone.pressButton(new RegExp(title));
  await expect(phone.getControl('heading', title)).toBeVisible();
  await expect.poll(() => readPositionSec(phone)).toBeGreaterThan(0);
  await phone.page.getByRole('slider').click();
  await expect.poll(() => readPositionSec(phone)).toBeGreaterThan(30);
}

for (const [format, title] of Object.entries(STORY_TITLES)) {
  test(`an ${format} story plays and seeks, and again offline`, async ({ phone }) => {
    await expectPlaybackAndSeek(phone, title);
    await expect(phone.getButton(new RegExp(title))).toContainText('שמור במכשיר');
    await phone.blockApi();
    await launchPlayer(phone);
    await expectPlaybackAndSeek(phone, title);
  });
}

test('the skip buttons move 15 seconds', async ({ phone }) => {
  await phone.pressButton('השהיה');
  await expect(phone.getButton('ניגון')).toBeVisible();
  const pausedAtSec = await readPositionSec(phone);
  await phone.pressButton('15 שניות קדימה');
  await expect.poll(() => readPositionSec(phone)).toBe(pausedAtSec + 15);
  await phone.pressButton('15 שניות אחורה');
  await expect.poll(() => readPositionSec(phone)).toBe(pausedAtSec);
});

test('offline, a story that was never played says why', async ({ phone }) => {
  await phone.context.setOffline(true);
  await phone.pressButton(new RegExp(STORY_TITLES.m4a));
  await expect(phone.getText('הסיפור הזה עוד לא נשמר במכשיר')).toBeVisible();
});

test('playback continues after the sheet closes and through Navigate', async ({ phone }) => {
  const positionSec = await readPositionSec(phone);
  for (const label of ['סגירה', 'ניווט', 'חזרה', 'פתיחת הנגן']) await phone.pressButton(label);
  await expect.poll(() => readPositionSec(phone)).toBeGreaterThan(positionSec + 1);
  await expect(phone.getButton('השהיה')).toBeVisible();
});
