// Exports the iOS and Android Hermes bundles and fails if either contains development code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { runExpo } from '../support/expoCli';

const OUTPUT_DIRECTORY = '.data/bundles';
const FORBIDDEN_SOURCE = /^\/?(dev|test|bench|server)\/|__tests__|node_modules\/react-native-web\//;

const readJson = (filePath) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${filePath}`, 'utf8'));

await runExpo(['export', '--source-maps', `--output-dir=${OUTPUT_DIRECTORY}`], {
  EXPO_PUBLIC_API_URL: 'https://shvilon.test',
});

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  assert.match(bundle, /\.hbc$/);
  assert(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  console.log(
    `${platform}: ${sources.length} modules in the Hermes bundle, none from dev/ or test/`,
  );
}
