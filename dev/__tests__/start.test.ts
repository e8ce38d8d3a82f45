import fs from 'node:fs/promises';
import { findFreePort } from '../../test/support/network';
import { createServerEnvironment } from '../../test/support/serverEnvironment';
import { spawnScript } from '../../test/support/serverProcess';

let environment;
let devProcess;
let appPort;

beforeAll(async () => {
  environment = await createServerEnvironment();
  appPort = await findFreePort();
  const csvPath = `${environment.settings.MEDIA_DIR}/places.csv`;
  await fs.writeFile(csvPath, 'name_he,kind,lat,lng\nעין גדי,spring,31.4667,35.3939\n');
  devProcess = spawnScript(['dev/start.ts', '--places', csvPath], {
    ...environment.settings,
    APP_PORT: String(appPort),
  });
  await devProcess.waitForOutput('editor@shvilon.test');
});

afterAll(async () => {
  await devProcess.stop();
  await environment.destroy();
});

test('--places publishes the rows of the file', async () => {
  const { places } = await (await fetch(`${environment.settings.PUBLIC_URL}/places`)).json();
  expect(places).toMatchObject([{ name: 'עין גדי', trailheadLat: 31.4667, trailheadLng: 35.3939 }]);
});

test('Ctrl-C also stops the app server', async () => {
  await devProcess.stop('SIGINT');
  await expect(fetch(`http://127.0.0.1:${appPort}/status`)).rejects.toThrow('fetch failed');
});
