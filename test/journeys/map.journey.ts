import { expect, test } from './fixtures';

const [TEL_DAN, TIMNA] = ['תל דן', 'פארק תמנע'];

test.beforeEach(async ({ phone, server }) => {
  await server.publishPlace({ name: TEL_DAN, trailheadLat: 33.2, trailheadLng: 35.65 });
  await server.publishPlace({ name: TIMNA, trailheadLat: 29.79, trailheadLng: 34.99 });
  await server.publishPlace({ name: 'הר תמנע', trailheadLat: 29.77, trailheadLng: 34.96 });
  await phone.launchApp();
  await phone.selectTab('מפה');
  await expect(phone.getButton(TEL_DAN)).toBeVisible();
});

test("offline, a marker's card leads to Place Detail", async ({ phone }) => {
  await phone.context.setOffline(true);
  await expect(phone.getText('אין חיבור')).toBeVisible();
  await phone.pressButton(TEL_DAN);
  await phone.openPlace(TEL_DAN);
  await expect(phone.getControl('heading', TEL_DAN)).toBeVisible();
});

test('pressing a cluster separates its markers', async ({ phone }) => {
  await phone.pressButton('שני מקומות');
  await expect(phone.getButton(TIMNA)).toBeInViewport();
});

test('dragging pans the markers', async ({ phone }) => {
  const getMarkerY = async () => (await phone.getButton(TEL_DAN).boundingBox()).y;
  const initialY = await getMarkerY();
  await phone.page.mouse.move(100, 400);
  await phone.page.mouse.down();
  await phone.page.mouse.move(100, 600, { steps: 10 });
  await phone.page.mouse.up();
  await expect.poll(getMarkerY).toBeGreaterThan(initialY + 150);
});

test('the region picker also filters Home', async ({ phone }) => {
  await phone.selectOption('צפון');
  await phone.selectTab('בית');
  await phone.expectPlaces([TEL_DAN]);
});
