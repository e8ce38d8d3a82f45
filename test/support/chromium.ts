import which from 'which';
import { ConfigError } from '../../server/config';

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CANDIDATES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new ConfigError('Cannot find Chromium. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    // Every host except loopback fails to resolve.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  };
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'he-IL',
  timezoneId: 'Asia/Jerusalem',
};
