import { formatPoint, toPoint } from '../../../domain/geo';
import type { EditorPlace } from '../../../domain/place';

function formatCoordinates(lat: number | null = null, lng: number | null = null): string {
  const point = toPoint(lat, lng);
  return point ? formatPoint(point) : '';
}

/** Numbers and coordinates are held as typed, and parsed on save. A new place is `undefined`. */
export function toFormValues(place: EditorPlace | undefined, today: string) {
  const { check, trail, park, venue } = place ?? {};
  const editedStoryTitles: Record<string, string> = {};

  return {
    type: place?.type ?? 'trail',
    name: place?.name ?? '',
    description: place?.description ?? '',
    seasons: place?.seasons ?? [],
    tags: place?.tags ?? [],
    activityTypes: place?.activityTypes ?? [],
    newActivityTypes: '',
    trailhead: formatCoordinates(place?.trailheadLat, place?.trailheadLng),
    center: formatCoordinates(place?.lat, place?.lng),
    region: place?.region ?? null,
    address: place?.address ?? '',
    check: {
      difficulty: check?.difficulty ?? null,
      shade: check?.shade ?? null,
      durationMin: String(check?.durationMin ?? ''),
      strollerAccessible: check?.strollerAccessible ?? null,
      checkedAt: check ? check.checkedAt : today,
    },
    trail: { lengthKm: String(trail?.lengthKm ?? ''), isLoop: trail?.isLoop ?? false },
    park: {
      facilities: park?.facilities ?? [],
      cleanliness: park?.cleanliness ?? null,
      barbecueAllowed: park?.barbecueAllowed ?? false,
    },
    venue: {
      openingHours: venue?.openingHours ?? [],
      costNis: String(venue?.costNis ?? ''),
      tips: venue?.tips.join('\n') ?? '',
    },
    editedStoryTitles,
  };
}

export type PlaceFormValues = ReturnType<typeof toFormValues>;
