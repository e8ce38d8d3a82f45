import { createEmail } from '../support/apiDriver';
import { createPhoto } from '../support/mediaFiles';

export async function openEditorList(phone) {
  const email = createEmail();
  await phone.server.grantEditorRole(email);
  await phone.launchApp();
  await phone.signIn(email);
  await phone.pressButton(/^עריכה/);
}

export async function startNewPlace(phone, name) {
  await openEditorList(phone);
  await phone.pressButton('מקום חדש');
  await phone.getField('שם').fill(name);
}

export async function chooseFiles(phone, buttonLabel, files) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonLabel);
  await (await chooser).setFiles(files);
}

export async function addPhotos(phone, count = 1) {
  const file = { name: 'view.jpg', mimeType: 'image/jpeg', buffer: await createPhoto() };
  await chooseFiles(phone, 'הוספת תמונות', Array(count).fill(file));
}

export async function fillCheckResult(phone) {
  for (const option of ['קל', 'חלקי', 'לא נגיש']) await phone.selectOption(option);
  await phone.getField('משך בדקות').fill('90');
}

export async function readSavedPlace(server) {
  return (await server.editor.get('/editor/places')).body.places[0];
}
