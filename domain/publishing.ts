import type { MediaKind } from './media';
import { RECORD_KEY_BY_TYPE } from './place';
import type { PlaceInput } from './placeInput';

export const PUBLISH_REQUIREMENTS = ['check', 'photo', 'trailhead', 'details'] as const;
export type PublishRequirement = (typeof PUBLISH_REQUIREMENTS)[number];

export function listMissingRequirements(
  place: PlaceInput & { media: { kind: MediaKind }[] },
): PublishRequirement[] {
  const isMet = {
    check: place.check !== null,
    photo: place.media.some((media) => media.kind === 'photo'),
    trailhead: place.trailheadLat !== null,
    details: place[RECORD_KEY_BY_TYPE[place.type]] !== null,
  };
  return PUBLISH_REQUIREMENTS.filter((requirement) => !isMet[requirement]);
}
