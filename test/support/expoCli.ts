import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/appServer';

/** Runs the Expo CLI without .env files and returns its standard output. */
export async function runExpo(args: string[], settings: Record<string, string> = {}, cwd = '.') {
  const env = { ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env,
  });
  return stdout;
}
