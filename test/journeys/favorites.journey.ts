import { createEmail, listFavoritePlaceIds } from '../support/apiDriver';
import { expect, test } from './fixtures';

const [MASADA, EIN_GEDI, TEL_DAN] = ['מצדה', 'עין גדי', 'תל דן'];
let masadaId;
let email;

test.beforeEach(async ({ phone, server }) => {
  email = createEmail();
  masadaId = (await server.publishPlace({ name: MASADA })).id;
  await Promise.all([EIN_GEDI, TEL_DAN].map((name) => server.publishPlace({ name })));
  await phone.launchApp();
  await phone.addHeart(MASADA);
});

test('acceptance 5: a heart survives a restart and a sign-in', async ({ phone, server }) => {
  await phone.launchApp();
  await phone.expectFavorites([MASADA]);
  await phone.signIn(email);
  await expect(phone.getText('מקום אחד נוסף למועדפים בחשבון')).toBeVisible();
  await phone.expectSyncedFavorites([MASADA]);
  expect(await listFavoritePlaceIds(await server.signIn(email))).toEqual([masadaId]);
});

test('acceptance 11: after account deletion, signing in again starts empty', async ({ phone }) => {
  await phone.signIn(email);
  await phone.expectSyncedFavorites([MASADA]);
  await phone.selectTab('חשבון');
  await phone.pressButton(/מחיקת החשבון/);
  await expect(phone.getButton('מחיקה לצמיתות')).toBeDisabled();
  await phone.getField(/לאישור/).fill('DELETE');
  await phone.pressButton('מחיקה לצמיתות');
  await phone.signIn(email);
  await phone.expectSyncedFavorites([]);
});

test('a swipe removes a favorite, and Undo restores its position', async ({ phone }) => {
  await phone.addHeart(EIN_GEDI);
  await phone.addHeart(TEL_DAN);
  await phone.expectFavorites([TEL_DAN, EIN_GEDI, MASADA]);

  const { x, y } = await phone.getCard(EIN_GEDI).boundingBox();
  await phone.page.mouse.move(x + 100, y + 40);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 280, y + 40, { steps: 10 });
  await phone.page.mouse.up();
  await phone.expectPlaces([TEL_DAN, MASADA]);

  await phone.pressButton('ביטול');
  await phone.expectPlaces([TEL_DAN, EIN_GEDI, MASADA]);
});

test('an unpublished favorite keeps its name and can be removed', async ({ phone, server }) => {
  await server.editor.post(`/places/${masadaId}/unpublish`);
  await phone.launchApp();
  await phone.expectFavorites([`${MASADA}.*לא זמין כרגע`]);
  await phone.removeHeart(MASADA);
  await phone.expectFavorites([]);
});

test("a favorite's cover photo shows without the API", async ({ phone }) => {
  const cover = phone.getCard(MASADA).locator('img').last();
  await expect(cover).toHaveAttribute('src', /^blob:/);
  await phone.blockApi();
  await phone.launchApp();
  await expect(cover).toHaveJSProperty('naturalWidth', 720);
});

test('an interrupted merge finishes by itself', async ({ phone, server }) => {
  await phone.context.route(`${server.url}/favorites/merge`, (route) => route.abort());
  await phone.signIn(email);
  await phone.selectTab('מועדפים');
  await expect(phone.getText('ממתינה לסנכרון')).toBeVisible();
  await phone.unblockApi();
  await phone.expectSyncedFavorites([MASADA]);
});

test('a 401 signs out and keeps the favorites', async ({ phone, server }) => {
  await phone.signIn(email);
  await phone.expectSyncedFavorites([MASADA]);
  await server.db.query('DELETE FROM sessions');
  await phone.resumeApp();
  await expect(phone.getText('הרשימה שמורה רק במכשיר הזה')).toBeVisible();
  await phone.expectFavorites([MASADA]);
});

test("on a shared phone, the second account gets none of the first one's", async ({ phone }) => {
  await phone.signIn(email);
  await phone.signOut();
  await phone.expectFavorites([MASADA]);
  await phone.signIn(createEmail());
  await phone.expectSyncedFavorites([]);
});

test.describe('with a second phone on the account', () => {
  let secondPhone;

  test.beforeEach(async ({ phone, createPhone }) => {
    await phone.signIn(email);
    await phone.expectSyncedFavorites([MASADA]);
    secondPhone = await createPhone();
    await secondPhone.launchApp();
    await secondPhone.signIn(email);
    await secondPhone.expectSyncedFavorites([MASADA]);
  });

  test('a removal stays removed after the stale phone signs out and in', async ({ phone }) => {
    await secondPhone.signOut();
    await phone.removeHeart(MASADA);
    await phone.expectSyncedFavorites([]);
    await secondPhone.signIn(email);
    await secondPhone.expectSyncedFavorites([]);
  });

  test('hearts added offline on both converge', async ({ phone }) => {
    for (const [device, placeName] of [
      [phone, EIN_GEDI],
      [secondPhone, TEL_DAN],
    ]) {
      await device.context.setOffline(true);
      await device.selectTab('בית');
      await device.addHeart(placeName);
    }
    await phone.context.setOffline(false);
    await phone.expectSyncedFavorites([EIN_GEDI, MASADA]);
    await secondPhone.context.setOffline(false);
    await secondPhone.expectSyncedFavorites([TEL_DAN, EIN_GEDI, MASADA]);
    await phone.resumeApp();
    await phone.expectSyncedFavorites([TEL_DAN, EIN_GEDI, MASADA]);
  });
});

test.describe('on an unreliable API', () => {
  test.use({ usesStandIn: true });

  test('an account deletion whose reply was lost completes on retry', async ({ phone, server }) => {
    await phone.signIn(email);
    await phone.pressButton(/מחיקת החשבון/);
    await phone.getField(/לאישור/).fill('מחיקה');
    await phone.context.route(
      `${server.url}/account`,
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await phone.pressButton('מחיקה לצמיתות');
    await expect(phone.getText('אין חיבור')).toBeVisible();
    await phone.pressButton('מחיקה לצמיתות');
    await phone.expectFavorites([]);
  });

  test('five quick taps end as the last one', async ({ phone, server }) => {
    await phone.signIn(email);
    await phone.selectTab('בית');
    server.setSwitches({ pathPattern: /favorites/, delayMs: 500 });
    for (let tapCount = 0; tapCount < 5; tapCount++) await phone.pressCardButton(MASADA, /מועדפים/);
    await phone.expectSyncedFavorites([]);
    expect(await listFavoritePlaceIds(await server.signIn(email))).toEqual([]);
  });
});
