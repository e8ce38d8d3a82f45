import { z } from 'zod';
import { toIsraelDateTime } from '../../domain/calendar';
import type { Outing } from '../../domain/invitationLink';
import { daySchema, idSchema, timeSchema } from '../../domain/primitives';
import type { KeyValueStorage } from '../services/device/types';
import { createPersistedStore } from './persistedStore';

const savedOutingSchema = z.object({
  placeId: idSchema,
  /** Shown after the place leaves the catalog. */
  placeName: z.string(),
  day: daySchema,
  time: timeSchema.nullable(),
});
export type SavedOuting = z.infer<typeof savedOutingSchema>;

export function listUpcomingOutings(outings: SavedOuting[], today: string): SavedOuting[] {
  const getSortKey = ({ day, time }: Outing) => `${day} ${time ?? ''}`;
  return outings
    .filter((outing) => outing.day >= today)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** An outing is identified by its place and day. Past outings are dropped too. */
function excludeOuting(outings: SavedOuting[], { placeId, day }: Outing): SavedOuting[] {
  return listUpcomingOutings(outings, toIsraelDateTime(new Date()).day).filter(
    (outing) => outing.placeId !== placeId || outing.day !== day,
  );
}

export function createOutingsStore(storage: KeyValueStorage) {
  const store = createPersistedStore<SavedOuting[]>({
    storage,
    key: 'shvilon.outings',
    version: 1,
    schema: z.array(savedOutingSchema),
    initialValue: [],
  });

  return {
    ...store,
    saveOuting: (outing: SavedOuting) =>
      store.updateValue((outings) => [...excludeOuting(outings, outing), outing]),
    removeOuting: (outing: Outing) =>
      store.updateValue((outings) => excludeOuting(outings, outing)),
  };
}
