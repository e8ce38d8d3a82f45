import { expect, test } from './fixtures';

test('acceptance 12: in airplane mode a place opens and Report is disabled', async ({
  phone,
  server,
}) => {
  const place = await server.publishPlace();
  await phone.launchApp();
  await phone.expectPlaces([place.name]);
  await phone.context.setOffline(true);
  await phone.openPlace(place.name);
  await expect(phone.getText(place.description)).toBeVisible();
  await expect(phone.getButton('דיווח על עומס')).toBeDisabled();
});

test('a first launch without the API says "Offline" and offers a retry', async ({ phone }) => {
  await phone.blockApi();
  await phone.launchApp();
  await expect(phone.getControl('heading', 'אין חיבור')).toBeVisible();
  await expect(phone.getButton('נסו שוב')).toBeVisible();
});

test.describe('with a cached catalog', () => {
  const NAMES = ['מצדה', 'עין גדי', 'תל דן'];
  let places;

  test.beforeEach(async ({ phone, server }) => {
    places = await Promise.all(NAMES.map((name) => server.publishPlace({ name })));
    await phone.launchApp();
    await phone.expectPlaces(NAMES);
  });

  test('search works after a restart without the API', async ({ phone }) => {
    await phone.blockApi();
    await phone.launchApp();
    await phone.getField('חיפוש').fill('גדי');
    await phone.expectPlaces(['עין גדי']);
  });

  test('unpublished and deleted places leave the cache', async ({ phone, server }) => {
    await server.editor.post(`/places/${places[0].id}/unpublish`);
    await server.editor.delete(`/places/${places[1].id}`);
    await phone.resumeApp();
    await phone.expectPlaces(['תל דן']);
    await phone.blockApi();
    await phone.launchApp();
    await phone.expectPlaces(['תל דן']);
  });

  test('the offline banner clears by itself', async ({ phone }) => {
    await phone.blockApi();
    await phone.resumeApp();
    await expect(phone.getText('אין חיבור')).toBeVisible();
    await phone.unblockApi();
    await expect(phone.getText('אין חיבור')).toBeHidden();
  });

  test('a Wi-Fi login page counts as offline and keeps the places', async ({ phone, server }) => {
    const loginPage = { contentType: 'text/html', body: '<h1>Log in to continue</h1>' };
    await phone.context.route(`${server.url}/**`, (route) => route.fulfill(loginPage));
    await phone.launchApp();
    await expect(phone.getText('אין חיבור')).toBeVisible();
    await phone.expectPlaces(NAMES);
  });

  test('a corrupt SQLite file is rebuilt', async ({ phone, appUrl }) => {
    await phone.page.goto(`${appUrl}/metadata.json`);
    await expect.poll(() => phone.page.evaluate(corruptSqliteFiles).catch(() => 0)).toBe(1);
    await phone.launchApp();
    await phone.expectPlaces(NAMES);
    await phone.blockApi();
    await phone.launchApp();
    await phone.expectPlaces(NAMES);
  });

  test.describe('on a slow API', () => {
    test.use({ usesStandIn: true });

    test('a restart does not wait for the network', async ({ phone, server }) => {
      server.setSwitches({ delayMs: 60_000 });
      await phone.launchApp();
      await phone.expectPlaces(NAMES);
    });
  });
});

/** Runs in the page. Returns the number of database files that it overwrote. */
async function corruptSqliteFiles() {
  // expo-sqlite's browser storage puts its own header before each database.
  const headerBytes = 4096;
  const root = await navigator.storage.getDirectory();
  let fileCount = 0;
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    const content = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    if (content.length <= headerBytes) continue;
    await new Blob([content.fill(7, headerBytes)]).stream().pipeTo(await handle.createWritable());
    fileCount += 1;
  }
  return fileCount;
}
