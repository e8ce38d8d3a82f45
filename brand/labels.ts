import type { PlaceType, Season, Tag } from '../domain/place';
import type { Difficulty, Facility, ShadeLevel } from '../domain/placeRecords';
import type { Region } from '../domain/regions';

export const APP_NAME = 'שבילון';

export const REGION_LABELS: Record<Region, string> = {
  north: 'צפון',
  haifa: 'חיפה',
  center: 'מרכז',
  jerusalem: 'ירושלים',
  south: 'דרום',
  eilat: 'אילת',
};

export const PLACE_TYPE_LABELS: Record<PlaceType, string> = {
  trail: 'מסלול',
  park: 'פארק',
  beach: 'חוף',
  experience: 'חוויה',
};

export const SEASON_LABELS: Record<Season, string> = {
  winter: 'חורף',
  spring: 'אביב',
  summer: 'קיץ',
  autumn: 'סתיו',
};

export const TAG_LABELS: Record<Tag, string> = {
  water: 'מים',
  dogs: 'מתאים לכלבים',
  stroller: 'נגיש לעגלות',
  loop: 'מעגלי',
  challenging: 'מאתגר',
  spring: 'מעיין',
};

export const CHECK_LABELS = {
  difficulty: 'קושי',
  shade: 'צל',
  duration: 'משך',
  stroller: 'עגלות',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: 'קל',
  moderate: 'בינוני',
  hard: 'קשה',
};

export const SHADE_LABELS: Record<ShadeLevel, string> = {
  none: 'אין',
  partial: 'חלקי',
  full: 'מלא',
};

export const STROLLER_LABELS = { yes: 'נגיש', no: 'לא נגיש' };

export const FACILITY_LABELS: Record<Facility, string> = {
  playground: 'גן משחקים',
  fitness: 'מתקני כושר',
  toilets: 'שירותים',
  water_fountain: 'ברזייה',
  lawn: 'מדשאה',
  shade_structure: 'הצללה',
};

export const OPENING_LABELS = {
  open: 'פתוח עכשיו',
  closed: 'סגור',
  unlisted: 'שעות הפתיחה לא צוינו',
};

export const SCHEDULE_WARNINGS = {
  passed: 'תאריך הטיול כבר עבר',
  closed: 'לפי שעות הפתיחה, המקום סגור במועד הזה',
};
