import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { PlaceType, Tag } from '../../domain/place';
import { ConfigError } from '../../server/config';
import { generateSamplePlace } from './generateSamplePlace';
import { renderIllustration, stampSample } from './illustrations/renderIllustration';
import type { SceneName } from './illustrations/scenes';
import type { PlaceRow } from './placesCsv';
import { createRandom, type Sample } from './sample';

interface KindProfile {
  type: PlaceType;
  scene: SceneName;
  /** Selects suitable files in --photos by name. */
  photoPattern: RegExp;
  tags?: Tag[];
}

const TRAIL: KindProfile = { type: 'trail', scene: 'forest', photoPattern: /forest|desert|field/ };
const STREAM: KindProfile = {
  type: 'trail',
  scene: 'stream',
  photoPattern: /stream|spring/,
  tags: ['water'],
};
const EXPERIENCE: KindProfile = {
  type: 'experience',
  scene: 'ruins',
  photoPattern: /desert|field/,
};

const PROFILES_BY_KIND = new Map<string, KindProfile>([
  ['trail', TRAIL],
  ['forest', TRAIL],
  ['nature_reserve', TRAIL],
  ['viewpoint', { ...TRAIL, scene: 'meadow' }],
  ['stream', STREAM],
  ['waterfall', { ...STREAM, scene: 'waterfall' }],
  ['spring', { ...STREAM, scene: 'spring', tags: ['water', 'spring'] }],
  ['park', { type: 'park', scene: 'park', photoPattern: /park|field/ }],
  ['beach', { type: 'beach', scene: 'beach', photoPattern: /beach|sea/, tags: ['water'] }],
]);

async function listPhotoPaths(photoDirectory: string): Promise<string[]> {
  const fileNames = await readdir(photoDirectory).catch(() => []);
  const photoNames = fileNames.filter((name) => /^[^.].*\.(jpe?g|png|webp)$/i.test(name));
  if (photoNames.length === 0)
    throw new ConfigError(`--photos ${photoDirectory} has no JPEG, PNG or WebP files`);
  return photoNames.map((name) => path.join(photoDirectory, name));
}

function renderPhoto(photoPaths: string[], { photoPattern }: KindProfile, seed: string) {
  const suitablePaths = photoPaths.filter((photoPath) =>
    photoPattern.test(path.basename(photoPath)),
  );
  const photoPath = createRandom(seed).pickItem(
    suitablePaths.length > 0 ? suitablePaths : photoPaths,
  );
  return stampSample(photoPath).catch((error: Error) => {
    throw new ConfigError(`--photos ${photoPath}: ${error.message}`);
  });
}

export async function createCsvSamples(
  rows: PlaceRow[],
  photoDirectory?: string,
): Promise<Sample[]> {
  const photoPaths = photoDirectory ? await listPhotoPaths(photoDirectory) : null;

  return rows.map(({ name, kind, point }, index) => {
    const profile = PROFILES_BY_KIND.get(kind) ?? EXPERIENCE;
    const { type, tags, scene } = profile;
    const place = generateSamplePlace(`${index} ${name}`, { name, type, tags }, point);
    return {
      place,
      renderPhotos: async () => [
        await (photoPaths
          ? renderPhoto(photoPaths, profile, place.id)
          : renderIllustration(scene, place.id)),
      ],
    };
  });
}
