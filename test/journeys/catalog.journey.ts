import { buildVenueFields, CHECK, offsetLatitude, TRAILHEAD } from '../support/placeFixtures';
import { expect, test } from './fixtures';

test('acceptance 1: an empty catalog says "No places yet"', async ({ phone }) => {
  await phone.launchApp();
  await expect(phone.getText('עוד לא נוספו מקומות')).toBeVisible();
});

test('acceptance 3: the Free filter lists only the free beach', async ({ phone, server }) => {
  await server.publishPlace({ name: 'חוף פתוח', type: 'beach', venue: { costNis: 0 } });
  await server.publishPlace({ name: 'חוף בתשלום', type: 'beach', venue: { costNis: 25 } });
  await phone.launchApp();
  await phone.pressButton('סינון');
  await phone.getControl('switch', 'כניסה חינם').click();
  await phone.pressButton('הצגת מקום אחד');
  await phone.expectPlaces(['חוף פתוח']);
});

test('acceptance 4: the Stroller category lists one of two trails', async ({ phone, server }) => {
  await server.publishPlace({ name: 'שביל סלול', check: { ...CHECK, strollerAccessible: true } });
  await server.publishPlace({ name: 'שביל סלעי' });
  await phone.launchApp();
  await phone.selectOption('נגיש לעגלות');
  await phone.expectPlaces(['שביל סלול']);
});

test('acceptance 10: Nearby lists the place at 5 km, not at 20 km', async ({ phone, server }) => {
  await server.publishPlace({ name: 'מעיין קרוב', trailheadLat: offsetLatitude(5) });
  await server.publishPlace({ name: 'מעיין רחוק', trailheadLat: offsetLatitude(20) });
  await phone.launchAtPlace();
  await phone.expectPlaces(['מעיין קרוב.*5 ק״מ']);
});

test('Back from a Nearby place returns to the first place', async ({ phone, server }) => {
  await server.publishPlace({ name: 'מעיין קרוב' });
  const place = await phone.launchAtPlace();
  await phone.openPlace('מעיין קרוב');
  await expect(phone.getControl('heading', 'מעיין קרוב')).toBeVisible();
  await phone.pressButton('חזרה');
  await expect(phone.getControl('heading', place.name).first()).toBeVisible();
});

test('search finds a name typed with niqqud', async ({ phone, server }) => {
  await server.publishPlace({ name: 'עין גדי' });
  await server.publishPlace({ name: 'מצדה' });
  await phone.launchApp();
  await phone.getField('חיפוש').pressSequentially('מְצָדָה');
  await phone.expectPlaces(['מצדה']);
});

test('Clear after "No matches" resets the search and the category', async ({ phone, server }) => {
  const place = await server.publishPlace();
  await phone.launchApp();
  await phone.selectOption('מים');
  await phone.getField('חיפוש').fill('קילימנג׳רו');
  await expect(phone.getText('לא נמצאו תוצאות')).toBeVisible();
  await phone.pressButton('ניקוי');
  await phone.expectPlaces([place.name]);
});

test('sorting by distance lists the nearest place first', async ({ phone, server }) => {
  await server.publishPlace({ name: 'אגם רחוק', trailheadLat: offsetLatitude(40) });
  await server.publishPlace({ name: 'תל קרוב', trailheadLat: offsetLatitude(3) });
  await phone.setLocation(TRAILHEAD);
  await phone.launchApp();
  await phone.pressButton('סינון');
  await phone.getControl('switch', 'מיון לפי מרחק').click();
  await phone.pressButton('הצגת שני מקומות');
  await phone.expectPlaces(['תל קרוב.*3 ק״מ', 'אגם רחוק.*40 ק״מ']);
});

test('sorting by distance explains a denied permission', async ({ phone }) => {
  await phone.context.grantPermissions([]);
  await phone.launchApp();
  await phone.pressButton('סינון');
  await phone.getControl('switch', 'מיון לפי מרחק').click();
  await expect(phone.getText('כדי למיין לפי מרחק צריך לאפשר גישה למיקום')).toBeVisible();
});

test('"Open now" follows Israel time on a phone abroad', async ({ createPhone }) => {
  const phone = await createPhone({ timezoneId: 'America/Los_Angeles' });
  await phone.page.clock.setSystemTime('2027-01-10T09:00:00+02:00');
  await phone.launchAtPlace(buildVenueFields([0], '08:00', '17:00'));
  await expect(phone.getText('פתוח עכשיו')).toBeVisible();
});
