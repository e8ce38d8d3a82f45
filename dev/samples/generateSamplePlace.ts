import { REGION_LABELS } from '../../brand/labels';
import { WEEKDAYS } from '../../domain/calendar';
import type { Point } from '../../domain/geo';
import type { Season } from '../../domain/place';
import type { PlaceRequest } from '../../domain/placeInput';
import { FACILITIES, SHADE_LEVELS, type Difficulty } from '../../domain/placeRecords';
import { findRegion } from '../../domain/regions';
import { createRandom, deriveId, SAMPLE_NOTICE, type Sample } from './sample';

const buildSpans = (days: number[], open: string, close: string) =>
  days.map((day) => ({ day, open, close }));

const OPENING_HOURS = [
  buildSpans(WEEKDAYS, '07:00', '19:00'),
  buildSpans(WEEKDAYS, '06:00', '22:00'),
  [...buildSpans([0, 1, 2, 3, 4, 6], '08:00', '17:00'), ...buildSpans([5], '08:00', '15:00')],
];
const SEASON_SETS: Season[][] = [[], ['winter', 'spring'], ['winter', 'spring', 'autumn']];
const WARM_SEASONS: Season[] = ['spring', 'summer', 'autumn'];
const ACTIVITY_TYPES = {
  trail: ['הליכה'],
  park: ['פיקניק', 'אופניים'],
  beach: ['שחייה'],
  experience: ['סיור'],
};
const TIPS = ['בשבתות כדאי להגיע מוקדם, לפני שהחניה מתמלאת', 'מביאים כובע ומים לכל אחד'];

function getDifficulty(lengthKm: number): Difficulty {
  if (lengthKm <= 3) return 'easy';
  return lengthKm <= 6 ? 'moderate' : 'hard';
}

/** Invents the fields that `knownFields` lacks. checkedAt stays unset, since nobody checked. */
export function generateSamplePlace(
  seed: string,
  knownFields: PlaceRequest,
  trailhead: Point,
): Sample['place'] {
  const { nextNumber, nextBoolean, pickItem } = createRandom(seed);
  const { type, tags = nextBoolean(0.3) ? ['dogs'] : [], description } = knownFields;
  const trail = knownFields.trail ?? {
    lengthKm: Math.round(nextNumber(2, 16)) / 2,
    isLoop: nextBoolean(0.5),
  };
  const isTrail = type === 'trail';

  return {
    id: deriveId(seed),
    trailheadLat: trailhead.lat,
    trailheadLng: trailhead.lng,
    address: REGION_LABELS[findRegion(trailhead)],
    seasons: tags.includes('water') ? WARM_SEASONS : pickItem(SEASON_SETS),
    activityTypes: ACTIVITY_TYPES[type],
    check: {
      difficulty: isTrail ? getDifficulty(trail.lengthKm) : 'easy',
      shade: pickItem(SHADE_LEVELS),
      durationMin: isTrail ? Math.ceil(trail.lengthKm + 1) * 30 : pickItem([90, 120, 180]),
      strollerAccessible: isTrail ? trail.lengthKm <= 1.5 : type === 'park' || nextBoolean(0.5),
    },
    // The server keeps only the record that matches the type.
    trail,
    park: {
      facilities: FACILITIES.filter(() => nextBoolean(0.75)),
      cleanliness: pickItem([3, 4, 5]),
      barbecueAllowed: nextBoolean(0.5),
    },
    venue: {
      openingHours: pickItem(OPENING_HOURS),
      costNis: pickItem(type === 'beach' ? [0, 0, 25] : [25, 35, 45]),
      tips: TIPS,
    },
    ...knownFields,
    tags,
    description: [description, SAMPLE_NOTICE].filter(Boolean).join('\n\n'),
  };
}
