import path from 'node:path';
import express from 'express';
import { runExpo } from './expoCli';
import { listenOnLoopback } from './network';

const OUTPUT_DIRECTORY = path.resolve('dev/.data/web');

/** Builds the production bundle of dev/index.tsx. */
export async function exportWebApp(): Promise<void> {
  await runExpo(['export', '--platform=web', `--output-dir=${OUTPUT_DIRECTORY}`], {}, 'dev');
}

export function serveWebApp() {
  const app = express()
    .use(express.static(OUTPUT_DIRECTORY, { maxAge: '1h' }))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
  return listenOnLoopback(app);
}
