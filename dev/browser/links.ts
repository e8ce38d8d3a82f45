import type { Message } from '../../brand/messages';
import { buildWebDirectionsUrls } from '../../domain/directions';
import type { LinkService } from '../../src/services/device/types';

const getScheme = (url: string) => url.trim().toLowerCase().split(':')[0];

function isInstalled(url: string): boolean {
  const missingSchemes = (localStorage.getItem('dev.missingApps') ?? '').split(',').map(getScheme);
  return !missingSchemes.includes(getScheme(url));
}

function toWebUrl(url: string): string {
  const scheme = getScheme(url);
  if (scheme === 'http' || scheme === 'https') return url;
  if (scheme === 'whatsapp') return url.replace('whatsapp://', 'https://api.whatsapp.com/');

  const [, lat, lng] = /([\d.]+),([\d.]+)/.exec(url) ?? [];
  const webUrls = buildWebDirectionsUrls({ lat: Number(lat), lng: Number(lng) });
  return scheme === 'waze' ? webUrls.waze : webUrls.google;
}

export const links: LinkService = {
  async openUrl(url) {
    if (!isInstalled(url)) throw new Error(`No app handles ${url}`);
    console.log(`open ${url}`);
    window.open(toWebUrl(url), '_blank', 'noopener');
  },
  canOpenUrl: async (url) => isInstalled(url),
  openSettings: async () => console.log('open app-settings:'),
  async takeInitialUrl() {
    const { href } = location;
    // A reload then acts as a launch from the home screen.
    history.replaceState(null, '', '/');
    return href;
  },
  /** `postMessage(url)` in the console delivers a link to the running app. */
  subscribeToUrls(listener) {
    function handleMessage({ source, data }: MessageEvent<unknown>) {
      if (source === window && typeof data === 'string') listener(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  },
};

/** Logs the message and opens it as an e-mail draft. */
export async function openShareSheet({ subject, text }: Message): Promise<boolean> {
  console.log(`share ${text}`);
  const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text)}`;
  window.open(`mailto:?${query}`, '_blank', 'noopener');
  return true;
}
