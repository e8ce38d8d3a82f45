import { generateSamplePlace } from './generateSamplePlace';
import { renderIllustration } from './illustrations/renderIllustration';
import { KNOWN_PLACES } from './knownPlaces';
import type { Sample } from './sample';

const PHOTO_INDEXES = [0, 1];

export function listBuiltInSamples(): Sample[] {
  return KNOWN_PLACES.map(({ point: [lat, lng], scene, ...fields }) => ({
    place: generateSamplePlace(fields.name, { tags: [], ...fields }, { lat, lng }),
    renderPhotos: () =>
      Promise.all(
        PHOTO_INDEXES.map((index) => renderIllustration(scene, `${fields.name} ${index}`)),
      ),
    hasStory: fields.tags?.includes('spring'),
  }));
}
