// The link format is permanent: sent messages cannot be updated. See docs/invitations.md.
import { daySchema, idSchema, timeSchema } from './primitives';

const APP_SCHEME = 'shvilon';

/** Wall-clock values in Israel. `time` is set only together with `day`. */
export interface Schedule {
  day: string | null;
  time: string | null;
}

export interface Invitation extends Schedule {
  placeId: string;
}

/** An invitation that has a day. */
export interface Outing extends Invitation {
  day: string;
}

function buildQuery({ day, time }: Schedule): string {
  if (!day) return '';
  return time ? `?d=${day}&t=${time}` : `?d=${day}`;
}

export function buildInvitationUrl(publicUrl: string, invitation: Invitation): string {
  return `${publicUrl}/p/${invitation.placeId}${buildQuery(invitation)}`;
}

export function buildAppInvitationUrl(invitation: Invitation): string {
  return `${APP_SCHEME}://p/${invitation.placeId}${buildQuery(invitation)}`;
}

export function buildCalendarUrl(publicUrl: string, invitation: Invitation): string {
  return `${publicUrl}/p/${invitation.placeId}/invite.ics${buildQuery(invitation)}`;
}

// Each pattern matches a value's fixed-length prefix, which ignores the punctuation and direction
// marks that messaging apps append.
const PLACE_ID_PATTERN = /^[^?#]*\/p\/([\da-f-]{36})(?![\da-z])/i;
const DAY_PATTERN = /[?&]d=(\d{4}-\d\d-\d\d)(?![\da-z])/i;
const TIME_PATTERN = /[?&]t=(\d\d(?::|%3A)\d\d)(?![\da-z])/i;

/** Accepts an absolute URL or a path. A malformed day or time is dropped. */
export function parseInvitationUrl(url: string): Invitation | null {
  const placeId = idSchema.safeParse(PLACE_ID_PATTERN.exec(url)?.[1]).data;
  if (!placeId) return null;
  const day = daySchema.safeParse(DAY_PATTERN.exec(url)?.[1]).data ?? null;
  const time = timeSchema.safeParse(TIME_PATTERN.exec(url)?.[1]?.replace(/%3A/i, ':')).data ?? null;
  return { placeId, day, time: day && time };
}
