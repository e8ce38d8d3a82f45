import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { ConfigError } from '../server/config';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Stops the Expo CLI from contacting its services, downloading tools or opening a browser. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Serves dev/index.tsx to a browser, with hot reloading. Resolves once Metro listens. */
export async function startAppServer(port: number, apiUrl: string) {
  const expoArguments = ['start', import.meta.dirname, '--web', '--localhost', `--port=${port}`];
  const child = spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', EXPO_CLI_PATH, ...expoArguments],
    {
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      console.log(line);
      if (line.includes('Waiting on')) resolve();
    });
    child.on('exit', () =>
      reject(new ConfigError(`Expo did not start on port ${port}. Set APP_PORT.`)),
    );
  });

  function stop() {
    child.kill();
    return exited;
  }

  return { exited, stop };
}
