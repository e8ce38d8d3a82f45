import { parseArgs } from 'node:util';
import { ConfigError } from '../../server/config';
import { listBuiltInSamples } from './builtInSamples';
import { createCsvSamples } from './csvSamples';
import { readPlacesCsv, selectEvenly } from './placesCsv';
import { deriveId, type Sample } from './sample';

const USAGE = 'Usage: npm run dev -- [--empty | --places FILE [--photos DIR] [--count N]]';

const OPTIONS = {
  empty: { type: 'boolean' },
  places: { type: 'string' },
  photos: { type: 'string' },
  count: { type: 'string' },
} as const;

function parseOptions(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS }).values;
  } catch (error) {
    throw new ConfigError(`${(error as Error).message}\n${USAGE}`);
  }
}

/** `name` identifies the set, and is the stem of its default database name. */
export async function selectSampleSet(
  args: string[],
): Promise<{ name: string; samples: Sample[] }> {
  const { empty, places, photos, count } = parseOptions(args);
  if (places ? empty : photos || count) throw new ConfigError(USAGE);
  if (count !== undefined && !/^[1-9]\d*$/.test(count)) {
    throw new ConfigError(`--count must be a positive integer, received "${count}"`);
  }
  if (empty) return { name: 'shvilon_empty', samples: [] };
  if (!places) return { name: 'shvilon', samples: listBuiltInSamples() };

  const allRows = await readPlacesCsv(places);
  const rows = selectEvenly(allRows, Number(count ?? allRows.length));
  return {
    name: `shvilon_places_${deriveId(JSON.stringify([rows, photos])).slice(0, 8)}`,
    samples: await createCsvSamples(rows, photos),
  };
}
