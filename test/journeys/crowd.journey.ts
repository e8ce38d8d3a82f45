import { createEmail } from '../support/apiDriver';
import { offsetLatitude, TRAILHEAD } from '../support/placeFixtures';
import { expect, test } from './fixtures';

let place;

test.beforeEach(async ({ server }) => {
  place = await server.publishPlace(TRAILHEAD);
});

async function launchAtPlace(phone) {
  await phone.launchApp(`/p/${place.id}`);
}

/** Starts signed out on Place Detail, and passes through sign-in. */
async function reportCrowded(phone, email) {
  await phone.pressButton('דיווח על עומס');
  await phone.selectOption('עמוס');
  await phone.pressButton('כניסה לחשבון');
  await phone.completeSignInForm(email);
  await phone.pressButton('שליחה');
}

test('acceptance 6: the third report turns "Not enough reports" into Crowded', async ({
  phone,
  server,
}) => {
  await server.reportCrowd(place, [3, 3]);
  await phone.setLocation(TRAILHEAD);
  await launchAtPlace(phone);
  await expect(phone.getText('אין מספיק דיווחים')).toBeVisible();
  await reportCrowded(phone);
  for (const text of ['תודה! הדיווח נשלח', /^עמוס$/, 'מטיילים מדווחים שעמוס כאן עכשיו']) {
    await expect(phone.getText(text)).toBeVisible();
  }
});

test('acceptance 7: a second report after 10 minutes says "Already reported"', async ({
  phone,
  server,
}) => {
  const email = createEmail();
  const member = await server.signIn(email);
  await member
    .post(`/places/${place.id}/crowd`)
    .send({ level: 1, ...TRAILHEAD })
    .expect(201);
  server.clock.advanceMinutes(10);
  await phone.setLocation(TRAILHEAD);
  await launchAtPlace(phone);
  await reportCrowded(phone, email);
  await expect(phone.getText('כבר דיווחתם')).toBeVisible();
});

test('a denied location permission links to Settings', async ({ phone }) => {
  await phone.context.grantPermissions([]);
  await launchAtPlace(phone);
  await reportCrowded(phone);
  await expect(phone.getText('כדי לדווח צריך לאפשר גישה למיקום')).toBeVisible();
  await phone.pressButton('להגדרות');
  await expect.poll(phone.listOpenedUrls).toEqual(['app-settings:']);
});

test('a report from 5 km away says "too far"', async ({ phone }) => {
  await phone.setLocation({ ...TRAILHEAD, lat: offsetLatitude(5) });
  await launchAtPlace(phone);
  await reportCrowded(phone);
  await expect(phone.getText('אתם רחוקים מדי')).toBeVisible();
});

test("a card's badge expires offline", async ({ phone, server }) => {
  await server.reportCrowd(place, [1, 1, 1]);
  await phone.page.clock.setSystemTime('2027-01-09T10:00:00Z');
  await phone.launchApp();
  await expect(phone.getCard(place.name)).toContainText('שקט');
  await phone.context.setOffline(true);
  await phone.page.clock.setSystemTime('2027-01-09T10:15:00Z');
  await phone.resumeApp();
  await expect(phone.getCard(place.name)).not.toContainText('שקט');
});
