import type { Message } from '../../../brand/messages';
import type { DirectionsLink } from '../../../domain/directions';
import type { LinkService } from './types';

/** Returns false when no app handles `url`. */
function tryOpenUrl(links: LinkService, url: string): Promise<boolean> {
  return links.openUrl(url).then(
    () => true,
    () => false,
  );
}

/** Stops at the first link that opens. Returns false when none does. */
export async function openFirstLink(links: LinkService, chain: DirectionsLink[]): Promise<boolean> {
  for (const { url } of chain) {
    if (await tryOpenUrl(links, url)) return true;
  }
  return false;
}

export async function predictTarget(links: LinkService, chain: DirectionsLink[]) {
  for (const { target, url } of chain) {
    if (await links.canOpenUrl(url)) return target;
  }
  return null;
}

/** Uses the scheme because wa.me opens a web page without WhatsApp, which hides the failure. */
export function tryOpenWhatsApp(links: LinkService, { text }: Message): Promise<boolean> {
  return tryOpenUrl(links, `whatsapp://send?text=${encodeURIComponent(text)}`);
}
