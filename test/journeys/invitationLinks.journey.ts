import { expect, test } from './fixtures';

let place;

test.beforeEach(async ({ phone, server }) => {
  await phone.page.clock.setSystemTime('2027-01-08T12:00:00+02:00');
  place = await server.publishPlace({ name: 'עין ההזמנה' });
});

test('a kept outing is on Home, where Back leads after a cold start', async ({ phone }) => {
  await phone.launchApp(`/p/${place.id}?d=2027-01-09`);
  await phone.pressButton('שמירת הטיול');
  await phone.pressButton('חזרה');
  await expect(phone.getCard('מחר')).toContainText(place.name);
});

test('"Add to calendar" opens the calendar file', async ({ phone, server }) => {
  await phone.launchApp(`/p/${place.id}?utm_source=chat&d=2027-01-09&t=09:30.%E2%80%8F`);
  await phone.pressButton('הוספה ליומן');
  await expect
    .poll(phone.listOpenedUrls)
    .toEqual([`${server.url}/p/${place.id}/invite.ics?d=2027-01-09&t=09:30`]);
});

test('offline and over another place, a link opens and Back leads to Home', async ({ phone }) => {
  await phone.launchAtPlace();
  await phone.context.setOffline(true);
  await phone.page.evaluate((url) => postMessage(url), `shvilon://p/${place.id}?d=2027-01-09`);
  await expect(phone.getControl('heading', place.name)).toBeVisible();
  await phone.pressButton('חזרה');
  await expect(phone.getControl('heading', 'לאן מטיילים?')).toBeVisible();
});

test('a link opens a place that was published after the last refresh', async ({
  phone,
  server,
}) => {
  await phone.launchAtPlace();
  const newPlace = await server.publishPlace({ name: 'מקום טרי' });
  await phone.page.evaluate((url) => postMessage(url), `${server.url}/p/${newPlace.id}`);
  await expect(phone.getControl('heading', newPlace.name)).toBeVisible();
});

test('a past date says so', async ({ phone }) => {
  await phone.launchApp(`/p/${place.id}?d=2027-01-07`);
  await expect(phone.getText('תאריך הטיול כבר עבר')).toBeVisible();
});

test('a malformed date opens the place without a banner', async ({ phone }) => {
  await phone.launchApp(`/p/${place.id}?d=2027-13-40`);
  await expect(phone.getText(place.description)).toBeVisible();
  await expect(phone.getText('הוזמנתם לטיול')).toBeHidden();
});

test('a link to an unpublished place says "No longer available"', async ({ phone, server }) => {
  await server.editor.post(`/places/${place.id}/unpublish`);
  await phone.launchApp(`/p/${place.id}`);
  await expect(phone.getControl('heading', 'המקום הזה כבר לא זמין')).toBeVisible();
});

test('a link with an empty cache and no API says "Offline"', async ({ phone }) => {
  await phone.blockApi();
  await phone.launchApp(`/p/${place.id}`);
  await expect(phone.getButton('חזרה')).toBeVisible();
  await expect(phone.getControl('heading', 'אין חיבור')).toBeVisible();
});

test('the guest page requests nothing from another origin', async ({ phone, server }) => {
  const origins = new Set();
  phone.page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await phone.page.goto(`${server.url}/p/${place.id}`);
  expect([...origins]).toEqual([server.url]);
});
