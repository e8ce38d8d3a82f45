import { MAX_UPLOAD_BYTES } from '../../domain/media';
import { AUDIO_FILES } from '../support/mediaFiles';
import { addPhotos, chooseFiles, readSavedPlace, startNewPlace } from './editorSteps';
import { expect, test } from './fixtures';

test.use({ usesStandIn: true });
let uploadCount;

test.beforeEach(async ({ phone }) => {
  uploadCount = 0;
  phone.page.on('request', (request) => {
    if (request.url().endsWith('/media')) uploadCount += 1;
  });
  await startNewPlace(phone, 'מקום עם קבצים');
});

const addStory = (phone, name, buffer) =>
  chooseFiles(phone, 'הוספת סיפור', { name, buffer, mimeType: 'audio/mpeg' });

for (const [description, switches] of [
  ['unreachable', { isUnreachable: true }],
  ['refusing with a 503', { refusalCode: 'storage_unavailable' }],
]) {
  test(`with the API ${description}, an upload fails after three retries`, async ({
    phone,
    server,
  }) => {
    server.setSwitches({ pathPattern: /\/media$/, ...switches });
    await addPhotos(phone);
    await expect(phone.getText('ההעלאה נכשלה – נסו שוב')).toBeVisible();
    expect(uploadCount).toBe(4);
  });
}

test('a 4xx is retried only on request', async ({ phone, server }) => {
  server.setSwitches({ pathPattern: /\/media$/, refusalCode: 'forbidden' });
  await addPhotos(phone);
  await expect(phone.getButton('נסו שוב')).toBeVisible();
  server.setSwitches({});
  await phone.pressButton('נסו שוב');
  await expect(phone.getText('תמונת שער')).toBeVisible();
  expect(uploadCount).toBe(2);
});

test('a retry after a lost reply does not duplicate the photo', async ({ phone, server }) => {
  server.setSwitches({ pathPattern: /\/media$/, losesReply: true });
  await addPhotos(phone);
  await expect.poll(() => uploadCount).toBeGreaterThan(1);
  server.setSwitches({});
  await expect(phone.getText('תמונת שער')).toBeVisible();
  expect((await readSavedPlace(server)).media).toHaveLength(1);
});

for (const [name, sizeBytes, expectedText] of [
  ['story.wav', 100, 'סוג הקובץ לא נתמך'],
  ['long.mp3', MAX_UPLOAD_BYTES.audio + 1, 'הקובץ גדול מדי'],
]) {
  test(`${name} is refused by name before it is sent`, async ({ phone, server }) => {
    await addStory(phone, name, Buffer.alloc(sizeBytes));
    await expect(phone.page.getByRole('alert').filter({ hasText: name })).toContainText(
      expectedText,
    );
    expect(uploadCount).toBe(0);
  });
}

test('leaving without saving cancels a pending upload', async ({ phone, server }) => {
  server.setSwitches({ pathPattern: /\/media$/, delayMs: 60_000 });
  await addPhotos(phone);
  await expect.poll(() => uploadCount).toBe(1);
  const cancelledRequest = phone.page.waitForEvent('requestfailed');
  await phone.pressButton('חזרה');
  await phone.pressButton('יציאה בלי שמירה');
  expect((await cancelledRequest).url()).toMatch(/\/media$/);
});

test('an unreadable HEIC is refused by name', async ({ phone }) => {
  await chooseFiles(phone, 'הוספת תמונות', {
    name: 'bad.heic',
    mimeType: 'image/heic',
    buffer: Buffer.alloc(9),
  });
  await expect(phone.page.getByRole('alert')).toContainText('bad.heic');
});

test('the second photo can become the cover', async ({ phone, server }) => {
  const readMediaIds = async () => (await readSavedPlace(server)).media.map((media) => media.id);
  await addPhotos(phone, 2);
  await expect(phone.getButton('בחירה כתמונת שער')).toBeVisible();
  const uploadedIds = await readMediaIds();
  await phone.pressButton('בחירה כתמונת שער');
  await expect.poll(readMediaIds).toEqual(uploadedIds.toReversed());
});

test("Save stores a story's edited title", async ({ phone, server }) => {
  await addStory(phone, 'הקלטה 7.mp3', AUDIO_FILES.mp3);
  await phone.getField('שם הסיפור').fill('אגדת המעיין');
  await phone.pressButton('שמירת טיוטה');
  await expect
    .poll(() => readSavedPlace(server))
    .toMatchObject({ media: [{ title: 'אגדת המעיין' }] });
});
