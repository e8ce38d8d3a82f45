import { createHash } from 'node:crypto';
import type { PlaceRequest } from '../../domain/placeInput';

export const SAMPLE_NOTICE = 'מקום לדוגמה: הפרטים ונקודת הציון להמחשה בלבד, ולא נבדקו בשטח.';

export interface Sample {
  place: PlaceRequest & { id: string };
  renderPhotos: () => Promise<Buffer[]>;
  hasStory?: boolean;
}

/** Equal keys give equal ids, so an interrupted import resumes without duplicates. */
export function deriveId(key: string): string {
  const hex = createHash('md5').update(key).digest('hex');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-3$3-8$4-$5');
}

/** Returns a seeded generator (Park-Miller). */
export function createRandom(seed: string) {
  let state = (createHash('md5').update(seed).digest().readUInt32BE() >>> 2) + 1;

  function nextNumber(min: number, max: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state / 2_147_483_647) * (max - min);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(nextNumber(0, items.length))] as Item;
  }

  return {
    nextNumber,
    pickItem,
    nextBoolean: (probability: number) => nextNumber(0, 1) < probability,
  };
}

export type Random = ReturnType<typeof createRandom>;
