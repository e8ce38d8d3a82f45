import { expect, test } from './fixtures';

test.use({ hasTouch: true });

/** Freezes the page's clock, so that the taps count as a double tap on a slow machine too. */
async function doubleTapControl({ page }, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.setFixedTime(Date.now());
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.waitForTimeout(300);
  }
}

test('a double tap on a favorite does not remove the row that moves up', async ({
  phone,
  server,
}) => {
  const names = ['מצדה', 'תל דן'];
  await Promise.all(names.map((name) => server.publishPlace({ name })));
  await phone.launchApp();
  for (const name of names) await phone.addHeart(name);
  await phone.expectFavorites(['תל דן', 'מצדה']);
  await doubleTapControl(phone, phone.getCard('תל דן').getByLabel('הסרה מהמועדפים'));
  await phone.expectPlaces(['מצדה']);
});

test('a double tap on Filters leaves the sheet open', async ({ phone }) => {
  await phone.launchApp();
  await doubleTapControl(phone, phone.getButton('סינון'));
  await expect(phone.page.getByRole('dialog')).toBeVisible();
});
