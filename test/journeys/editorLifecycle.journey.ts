import { addPhotos, fillCheckResult, startNewPlace } from './editorSteps';
import { expect, test } from './fixtures';

async function fillTrailheadAndPhoto(phone) {
  await phone.getField('נקודת ציון או קישור').fill('32.0853, 34.7818');
  await addPhotos(phone);
  await expect(phone.getText('תמונת שער')).toBeVisible();
}

test('acceptance 2: Publish names the missing checks, then succeeds', async ({ phone }) => {
  await startNewPlace(phone, 'נחל ראשון');
  await phone.getField('אורך בק״מ').fill('3');
  await fillTrailheadAndPhoto(phone);
  await phone.pressButton('פרסום');
  await expect(phone.page.getByRole('alert').getByRole('button')).toHaveText([
    'בדיקת שטח: קושי, צל, משך ועגלות',
  ]);
  await expect(phone.getControl('heading', 'בדיקת שטח')).toBeInViewport();

  await fillCheckResult(phone);
  await phone.pressButton('פרסום');
  await expect(phone.getText('המקום פורסם')).toBeVisible();
  await phone.pressButton('חזרה');
  await phone.pressButton('חזרה');
  await phone.selectTab('בית');
  await phone.expectPlaces(['נחל ראשון']);
});

const TYPE_CASES = [
  {
    type: 'trail',
    label: 'מסלול',
    fillDetails: (phone) => phone.getField('אורך בק״מ').fill(' 3,5 '),
    expectedText: '3.5 ק״מ',
  },
  {
    type: 'park',
    label: 'פארק',
    fillDetails: (phone) => phone.selectOption('4'),
    expectedText: '4 מתוך 5',
  },
  {
    type: 'beach',
    label: 'חוף',
    fillDetails: (phone) => phone.getField('מחיר כניסה בשקלים').fill('₪25'),
    expectedText: '25 ₪',
  },
  {
    type: 'experience',
    label: 'חוויה',
    async fillDetails(phone) {
      for (const [open, close] of [
        ['8:00', '13'],
        ['1600', '19.30'],
      ]) {
        await phone.pressButton('הוספת שעות ליום ראשון');
        await phone.getField('פתיחה').last().fill(open);
        await phone.getField('סגירה').last().fill(close);
      }
    },
    expectedText: /08:00–13:00\W+16:00–19:30/,
  },
];

for (const { type, label, fillDetails, expectedText } of TYPE_CASES) {
  test(`a visitor follows a ${type} through publish, edit, unpublish and delete`, async ({
    phone,
    createPhone,
  }) => {
    await startNewPlace(phone, 'שם ראשון');
    await phone.selectOption(label);
    await fillDetails(phone);
    await fillCheckResult(phone);
    await fillTrailheadAndPhoto(phone);
    await phone.pressButton('פרסום');
    await expect(phone.getText('המקום פורסם')).toBeVisible();

    const visitor = await createPhone();
    await visitor.launchApp();
    await visitor.openPlace('שם ראשון');
    await expect(visitor.getText(expectedText)).toBeVisible();

    await phone.getField('שם').fill('שם שני');
    await phone.pressButton('שמירה');
    await expect(phone.getText('השינויים נשמרו')).toBeVisible();
    await visitor.resumeApp();
    await expect(visitor.getControl('heading', 'שם שני')).toBeVisible();

    await phone.pressButton('הורדה מפרסום');
    await expect(phone.getText('המקום ירד מפרסום')).toBeVisible();
    await visitor.resumeApp();
    await expect(visitor.getText('המקום הזה כבר לא זמין')).toBeVisible();

    await phone.pressButton(/מחיקת המקום/);
    await phone.pressButton('מחיקה');
    await expect(phone.getButton('הוספת המקום הראשון')).toBeVisible();
  });
}
