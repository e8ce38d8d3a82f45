import { MINUTE_MS } from '../../domain/calendar';
import type { ServerConfig } from '../config';
import { areHashesEqual, computeHmac } from './hashing';

const SIGNATURE_PERIOD_MS = 15 * MINUTE_MS;

export const PHOTO_FILE_NAMES = { full: 'full.webp', card: 'card.webp', preview: 'preview.jpg' };

export function buildMediaUrl(config: ServerConfig, mediaId: string, fileName: string): string {
  return `${config.PUBLIC_URL}/media/${mediaId}/${fileName}`;
}

function computeSignature(config: ServerConfig, mediaId: string, expires: number): Buffer {
  return computeHmac(config.AUTH_SECRET, 'media-url', mediaId, String(expires));
}

/** Valid for one to two periods. The expiry is rounded so that repeated reads give one URL. */
export function buildSignedQuery(config: ServerConfig, mediaId: string, now: Date): string {
  const expires = (Math.floor(now.getTime() / SIGNATURE_PERIOD_MS) + 2) * SIGNATURE_PERIOD_MS;
  const signature = computeSignature(config, mediaId, expires).toString('hex');
  return `?expires=${expires}&signature=${signature}`;
}

export function hasValidSignature(
  config: ServerConfig,
  mediaId: string,
  query: Record<string, unknown>,
  now: Date,
): boolean {
  const expires = Number(query.expires);
  return (
    expires > now.getTime() &&
    typeof query.signature === 'string' &&
    areHashesEqual(Buffer.from(query.signature, 'hex'), computeSignature(config, mediaId, expires))
  );
}
