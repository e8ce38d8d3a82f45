import { listWeekdaySpans, type OpeningSpan } from '../domain/openingHours';
import type { EditorPlace, Place } from '../domain/place';
import type { CheckResult, TrailInfo } from '../domain/placeRecords';
import { formatDay } from './dateText';
import {
  CHECK_LABELS,
  DIFFICULTY_LABELS,
  OPENING_LABELS,
  PLACE_TYPE_LABELS,
  REGION_LABELS,
  SHADE_LABELS,
  STROLLER_LABELS,
} from './labels';

/** Keeps `text` left-to-right inside Hebrew; otherwise "08:00–17:00" displays reversed. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

export function joinFacts(...facts: (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatTypeAndRegion({ type, region }: Pick<EditorPlace, 'type' | 'region'>) {
  return joinFacts(PLACE_TYPE_LABELS[type], region && REGION_LABELS[region]);
}

const HOUR_WORDS: Record<number, string> = { 1: 'שעה', 2: 'שעתיים' };
const MINUTE_WORDS: Record<number, string> = { 1: 'ודקה', 15: 'ורבע', 30: 'וחצי' };

export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < 60) return `${totalMinutes} דקות`;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const hoursText = HOUR_WORDS[hours] ?? `${hours} שעות`;
  if (minutes === 0) return hoursText;
  return `${hoursText} ${MINUTE_WORDS[minutes] ?? `ו־${minutes} דק׳`}`;
}

export function formatPlaceSummary(place: Place): string {
  return joinFacts(formatTypeAndRegion(place), formatDuration(place.check.durationMin));
}

export function formatDistance(distanceKm: number): string {
  const meters = Math.round(distanceKm * 100) * 10;
  if (meters < 1000) return `${meters} מ׳`;
  return `${Number(distanceKm.toFixed(distanceKm <= 50 ? 1 : 0))} ק״מ`;
}

export function formatCost(costNis: number | null): string {
  if (costNis === null) return 'המחיר לא צוין';
  if (costNis === 0) return 'חינם';
  return `${Number.isInteger(costNis) ? costNis : costNis.toFixed(2)}\u00a0₪`;
}

export function formatRouteShape({ isLoop }: TrailInfo): string {
  return isLoop ? 'מעגלי' : 'לא מעגלי';
}

function formatSpan({ open, close }: OpeningSpan): string {
  if (open !== close) return isolateLtr(`${open}–${close}`);
  return open === '00:00' ? 'פתוח 24 שעות' : `24 שעות מ־${open}`;
}

/** Returns one line per span. */
export function formatWeekdayHours(spans: OpeningSpan[], weekday: number): string {
  if (spans.length === 0) return OPENING_LABELS.unlisted;
  return listWeekdaySpans(spans, weekday).map(formatSpan).join('\n') || OPENING_LABELS.closed;
}

export function listCheckFacts(check: CheckResult) {
  const facts = [
    { key: 'difficulty', value: DIFFICULTY_LABELS[check.difficulty] },
    { key: 'shade', value: SHADE_LABELS[check.shade] },
    { key: 'duration', value: formatDuration(check.durationMin) },
    { key: 'stroller', value: STROLLER_LABELS[check.strollerAccessible ? 'yes' : 'no'] },
  ] as const;
  return facts.map((fact) => ({ ...fact, label: CHECK_LABELS[fact.key] }));
}

export function formatCheckDate({ checkedAt }: CheckResult): string | null {
  return checkedAt && `נבדק על ידי הצוות ב־${formatDay(checkedAt, 'withoutWeekday')}`;
}
