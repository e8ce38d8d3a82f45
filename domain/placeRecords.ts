import { z } from 'zod';
import { openingSpanSchema } from './openingHours';
import { createTextSchema, daySchema } from './primitives';

export const DIFFICULTIES = ['easy', 'moderate', 'hard'] as const;
export const SHADE_LEVELS = ['none', 'partial', 'full'] as const;
export const FACILITIES = [
  'playground',
  'fitness',
  'toilets',
  'water_fountain',
  'lawn',
  'shade_structure',
] as const;
const MAX_TIP_COUNT = 10;
export const MAX_OPENING_SPAN_COUNT = 42;

export type Difficulty = (typeof DIFFICULTIES)[number];
export type ShadeLevel = (typeof SHADE_LEVELS)[number];
export type Facility = (typeof FACILITIES)[number];

/** An array of `values` without duplicates; empty by default. */
export function createSetSchema<const Values extends readonly string[]>(values: Values) {
  return z
    .array(z.enum(values))
    .overwrite((items) => [...new Set(items)])
    .default([]);
}

export const checkResultSchema = z.object({
  difficulty: z.enum(DIFFICULTIES),
  shade: z.enum(SHADE_LEVELS),
  durationMin: z.int().min(10).max(720),
  strollerAccessible: z.boolean(),
  /** A place is presented as checked by the team only when this is set. */
  checkedAt: daySchema.nullable().default(null),
});

export const trailInfoSchema = z.object({
  lengthKm: z.number().min(0.1).max(50),
  isLoop: z.boolean(),
});

export const parkInfoSchema = z.object({
  facilities: createSetSchema(FACILITIES),
  cleanliness: z.int().min(1).max(5),
  barbecueAllowed: z.boolean(),
});

export const venueInfoSchema = z.object({
  openingHours: z.array(openingSpanSchema).max(MAX_OPENING_SPAN_COUNT).default([]),
  /** 0 is free; null is unknown. */
  costNis: z.number().min(0).max(100_000).nullable().default(null),
  tips: z.array(createTextSchema(1, 500)).max(MAX_TIP_COUNT).default([]),
});

export type CheckResult = z.infer<typeof checkResultSchema>;
export type TrailInfo = z.infer<typeof trailInfoSchema>;
export type ParkInfo = z.infer<typeof parkInfoSchema>;
export type VenueInfo = z.infer<typeof venueInfoSchema>;
