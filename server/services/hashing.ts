import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** For random tokens, which are too long to guess. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** For guessable values. The first of `parts` names the purpose. */
export function computeHmac(secret: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
}

export function areHashesEqual(first: Buffer, second: Buffer): boolean {
  return first.length === second.length && timingSafeEqual(first, second);
}
