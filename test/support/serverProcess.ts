import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './waitUntil';

export function spawnScript(scriptArguments: string[], settings: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...scriptArguments], {
    env: { ...process.env, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const completion = once(child, 'close').then(() => ({ exitCode: child.exitCode, output }));

  return {
    pid: child.pid,
    completion,
    async waitForOutput(text: string) {
      await waitUntil(() => output.includes(text) || child.exitCode !== null, 60_000);
      if (!output.includes(text)) throw new Error(`${scriptArguments.join(' ')} exited: ${output}`);
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return completion;
    },
  };
}

/** Runs the production entry point in a child process, with the flags of `npm run server`. */
export async function startServerProcess(settings: Record<string, string>) {
  const serverProcess = spawnScript(['--heap-growing-percent=30', 'server/index.ts'], settings);
  await serverProcess.waitForOutput('Server started');
  return { ...serverProcess, url: `http://127.0.0.1:${settings.PORT}` };
}
