import { z } from 'zod';
import { getDistanceKm, type Point } from './geo';
import { getTrailhead, type Place } from './place';
import { idSchema } from './primitives';

export const CROWD_WINDOW_MINUTES = 120;
export const REPORT_COOLDOWN_MINUTES = 30;
export const MIN_REPORT_COUNT = 3;
export const MAX_REPORT_DISTANCE_KM = 2;

export const CROWD_LEVELS = ['quiet', 'moderate', 'crowded'] as const;
export type CrowdLevel = (typeof CROWD_LEVELS)[number];
export const CROWD_LEVEL_VALUES = { quiet: 1, moderate: 2, crowded: 3 } as const;

export const crowdReportSchema = z.object({
  level: z.int().min(1).max(3),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type CrowdReport = z.infer<typeof crowdReportSchema>;

export const crowdSummarySchema = z.object({ count: z.int(), mean: z.number().nullable() });
export type CrowdSummary = z.infer<typeof crowdSummarySchema>;

export const placeCrowdSummarySchema = crowdSummarySchema.extend({ placeId: idSchema });

/** Returns null below MIN_REPORT_COUNT. */
export function getCrowdLevel({ count, mean }: CrowdSummary): CrowdLevel | null {
  if (mean === null || count < MIN_REPORT_COUNT) return null;
  // The thresholds have two decimals: unrounded, 5/3 and 7/3 would fall outside "moderate".
  const score = Math.round(mean * 100) / 100;
  if (score < 1.67) return 'quiet';
  return score <= 2.33 ? 'moderate' : 'crowded';
}

export function isWithinReportDistance(location: Point, place: Place): boolean {
  return [place, getTrailhead(place)].some(
    (point) => getDistanceKm(location, point) <= MAX_REPORT_DISTANCE_KM,
  );
}
