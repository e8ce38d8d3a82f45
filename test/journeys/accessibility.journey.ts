import AxeBuilder from '@axe-core/playwright';
import { AUDIO_FILES } from '../support/mediaFiles';
import { buildVenueFields, TRAILHEAD } from '../support/placeFixtures';
import { addPhotos, startNewPlace } from './editorSteps';
import { expect, test } from './fixtures';

const LONGEST_NAME = 'שמורת הטבע והגן הלאומי של חוף הים הארוך במיוחד, '.repeat(2).slice(0, 80);

async function expectNoSeriousViolations({ page }, screenName) {
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const dialog = page.getByRole('dialog');
  if (await dialog.isVisible()) {
    // The covered screen is checked separately.
    builder.include('[role=dialog]');
  }
  const { violations } = await builder.analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(descriptions, screenName).toEqual([]);
}

async function checkSheet(phone, buttonLabel) {
  await phone.pressButton(buttonLabel);
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await expectNoSeriousViolations(phone, String(buttonLabel));
  await phone.pressButton('סגירה');
  await expect(phone.page.locator('[role=dialog]')).toBeHidden();
}

for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 430],
]) {
  test.describe(`axe finds nothing serious, ${colorScheme} at ${width} px`, () => {
    test.use({ colorScheme, viewport: { width, height: 800 } });
    let place;

    test.beforeEach(async ({ server }) => {
      await server.publishPlace();
      place = await server.publishPlace({
        ...buildVenueFields([0], '08:00', '17:00'),
        ...TRAILHEAD,
        name: LONGEST_NAME,
      });
      await server.uploadMedia(place.id, AUDIO_FILES.mp3, { kind: 'audio' });
      await server.reportCrowd(place, [3, 3, 3]);
    });

    test('on the tabs', async ({ phone }) => {
      await phone.launchApp();
      await phone.addHeart(place.name);
      await checkSheet(phone, 'סינון');
      for (const tabName of ['בית', 'מפה', 'מועדפים', 'חשבון']) {
        await phone.selectTab(tabName);
        await expectNoSeriousViolations(phone, tabName);
      }
      const code = await phone.requestCode('member@shvilon.test');
      await expectNoSeriousViolations(phone, 'code entry');
      await phone.getField('הקוד מהמייל').fill(code);
      await checkSheet(phone, /מחיקת החשבון/);
    });

    test('on Place Detail and its sheets', async ({ phone }) => {
      await phone.launchApp(`/p/${place.id}?d=2099-01-01`);
      await expect(phone.getText('מטיילים מדווחים')).toBeVisible();
      await expectNoSeriousViolations(phone, 'Place Detail');
      for (const label of ['שיתוף', 'פתיחה באמצעות…', 'דיווח על עומס', /האזנה לסיפור/]) {
        await checkSheet(phone, label);
      }
    });

    test("on the editor's screens", async ({ phone }) => {
      await startNewPlace(phone, 'טיוטה');
      await addPhotos(phone);
      await expect(phone.getText('תמונת שער')).toBeVisible();
      await phone.pressButton('פרסום');
      await expect(phone.page.getByRole('alert')).toBeVisible();
      await expectNoSeriousViolations(phone, 'Place Editor');
      await phone.pressButton('חזרה');
      await expectNoSeriousViolations(phone, 'Editor List');
    });

    test('on the web pages', async ({ phone, server }) => {
      for (const path of [
        `/p/${place.id}?d=2099-01-01`,
        '/p/unknown',
        '/privacy',
        '/accessibility',
        '/delete-account',
      ]) {
        await phone.page.goto(server.url + path);
        await expectNoSeriousViolations(phone, path);
      }
    });
  });
}
