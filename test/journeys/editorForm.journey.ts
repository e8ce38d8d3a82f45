import { buildPlaceRequest } from '../support/placeFixtures';
import { openEditorList, readSavedPlace, startNewPlace } from './editorSteps';
import { expect, test } from './fixtures';

test.describe('the trailhead field', () => {
  const WAZE_LINK = 'https://waze.com/ul?ll=29.79%2C34.99';
  let trailheadField;

  test.beforeEach(async ({ phone }) => {
    await startNewPlace(phone, 'תמנע');
    trailheadField = phone.getField('נקודת ציון או קישור');
  });

  test('fills the region and a blank address', async ({ phone }) => {
    await trailheadField.fill(WAZE_LINK);
    await expect(phone.getControl('radio', 'אילת')).toBeChecked();
    await expect(phone.getField('כתובת')).toHaveValue('אילת');
  });

  test('keeps a typed address and a chosen region', async ({ phone }) => {
    await phone.getField('כתובת').fill('כביש 90');
    await phone.selectOption('דרום');
    await trailheadField.fill(WAZE_LINK);
    await expect(phone.getControl('radio', 'דרום')).toBeChecked();
    await expect(phone.getField('כתובת')).toHaveValue('כביש 90');
  });

  test('navigates to the unsaved point', async ({ phone }) => {
    await trailheadField.fill(WAZE_LINK);
    await phone.pressButton('בדיקת ניווט');
    await expect.poll(phone.listOpenedUrls).toEqual(['waze://?ll=29.79,34.99&navigate=yes']);
  });

  test('names a shortened link as the cause of an error', async ({ phone }) => {
    await trailheadField.fill('https://maps.app.goo.gl/AbCd123');
    await expect(phone.page.getByRole('alert')).toContainText('קישור מקוצר');
  });

  test('takes a dropped pin', async ({ phone }) => {
    await phone.pressButton('סימון במפה');
    await phone.page.getByRole('dialog').getByText('דרום').click();
    await phone.pressButton('אישור');
    await expect(phone.getControl('radio', 'דרום')).toBeChecked();
  });
});

test('new activity types from two saves are both kept', async ({ phone, server }) => {
  await startNewPlace(phone, 'חוף האלמוגים');
  for (const activityType of ['צלילה', 'שנורקל']) {
    await phone.getField('סוג פעילות חדש').fill(activityType);
    await phone.pressButton('שמירת טיוטה');
    await expect(phone.getControl('checkbox', activityType)).toBeChecked();
  }
  await expect
    .poll(() => readSavedPlace(server))
    .toMatchObject({ activityTypes: ['צלילה', 'שנורקל'] });
});

test.describe('typed text survives', () => {
  const TYPED_NAME = 'השם שלי';
  let draft;

  test.beforeEach(async ({ phone, server }) => {
    draft = await server.createDraft();
    await openEditorList(phone);
    await phone.openPlace(draft.name);
    await phone.getField('שם').fill(TYPED_NAME);
  });

  async function expectSavedBy(phone, buttonLabel) {
    await phone.pressButton(buttonLabel);
    await expect.poll(() => readSavedPlace(phone.server)).toMatchObject({ name: TYPED_NAME });
  }

  test("another editor's save", async ({ phone, server }) => {
    await server.editor.put(`/places/${draft.id}`).send(buildPlaceRequest({ name: 'שם אחר' }));
    await phone.pressButton('שמירת טיוטה');
    await expectSavedBy(phone, 'שמירת הגרסה שלי');
  });

  test("another editor's deletion", async ({ phone, server }) => {
    await server.editor.delete(`/places/${draft.id}`);
    await phone.pressButton('שמירת טיוטה');
    await expect(phone.getText('המקום נמחק בזמן שערכתם')).toBeVisible();
    await expectSavedBy(phone, 'שמירת טיוטה');
  });

  test('a failed save', async ({ phone, server }) => {
    await phone.context.route(`${server.url}/places/*`, (route) => route.abort());
    await phone.pressButton('שמירת טיוטה');
    await expect(phone.getText('הפעולה לא הושלמה')).toBeVisible();
    await phone.unblockApi();
    await expectSavedBy(phone, 'שמירת טיוטה');
  });

  test('going offline', async ({ phone }) => {
    await phone.context.setOffline(true);
    await expect(phone.getButton('שמירת טיוטה')).toBeDisabled();
    await phone.context.setOffline(false);
    await expectSavedBy(phone, 'שמירת טיוטה');
  });

  test('leaving by mistake', async ({ phone }) => {
    await phone.pressButton('חזרה');
    await phone.pressButton('ביטול');
    await expectSavedBy(phone, 'שמירת טיוטה');
  });

  test('an ended session', async ({ phone, server }) => {
    const { userId, email } = server.editor.profile;
    await server.db.query('DELETE FROM sessions WHERE user_id <> $1', [userId]);
    await phone.pressButton('שמירת טיוטה');
    await phone.pressButton('כניסה לחשבון');
    await phone.completeSignInForm(email);
    await expectSavedBy(phone, 'שמירת טיוטה');
  });
});
