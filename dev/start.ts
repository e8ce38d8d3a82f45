import { z } from 'zod';
import { parseConfig } from '../server/config';
import { runCommand, waitForStopSignal } from '../server/runCommand';
import { startAppServer } from './appServer';
import { EDITOR_EMAIL, MEMBER_EMAIL, startDevApi } from './devApi';
import { openDevDatabase } from './devDatabase';
import { publishSamples } from './samples/publishSamples';
import { selectSampleSet } from './samples/selectSampleSet';

const portSchema = z.coerce.number('must be a port number').int().min(1).max(65_535);
const portsSchema = z.object({
  PORT: portSchema.default(4000),
  APP_PORT: portSchema.default(8081),
});

await runCommand(async () => {
  const { PORT, APP_PORT } = parseConfig(portsSchema, process.env);
  const sampleSet = await selectSampleSet(process.argv.slice(2));
  const database = await openDevDatabase(`${sampleSet.name}_dev`);
  const api = await startDevApi(database, PORT, APP_PORT);

  await database.runOnce(sampleSet.name, async () => {
    console.log(`Publishing ${sampleSet.samples.length} sample places...`);
    await publishSamples(api.url, await api.createEditorToken(), sampleSet.samples);
  });

  const stopSignal = waitForStopSignal();
  const appServer = await startAppServer(APP_PORT, api.url);
  console.log(`
  App     http://localhost:${APP_PORT}
  API     ${api.url} (database ${database.name})
  Editor  ${EDITOR_EMAIL}
  Member  ${MEMBER_EMAIL}

  Sign-in codes are printed here. Ctrl-C stops everything.
`);

  await Promise.race([stopSignal, appServer.exited]);
  await Promise.all([appServer.stop(), api.stop()]);
});
