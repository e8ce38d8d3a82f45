import which from 'which';
import { ConfigError } from '../../server/config';

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

// This list replaces Playwright's own.
const DISABLED_FEATURES = [
  // Each browser context would otherwise start renderer processes for the address bar.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'],
  // Background network traffic.
  ...['MediaRouter', 'OptimizationHints', 'NetworkTimeServiceQuerying', 'PreconnectToSearch'],
  // Incompatible with Playwright's navigation, routing and input.
  ...['HttpsUpgrades', 'PaintHolding', 'DestroyProfileOnBrowserClose'],
  'AvoidUnnecessaryBeforeUnloadCheckSync',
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
    args: [
      // Every host except loopback fails to resolve.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'he-IL',
  timezoneId: 'Asia/Jerusalem',
};
