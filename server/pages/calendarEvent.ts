import { tz } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import ical from 'ical-generator';
import { addDays, TIME_ZONE } from '../../domain/calendar';
import { buildWebDirectionsUrls } from '../../domain/directions';
import { formatPoint } from '../../domain/geo';
import { buildInvitationUrl, type Outing } from '../../domain/invitationLink';
import { getTrailhead, type Place } from '../../domain/place';
import type { ServerConfig } from '../config';

function getEventPeriod({ day, time }: Outing, durationMin: number) {
  if (!time) return { allDay: true, start: new Date(day), end: new Date(addDays(day, 1)) };
  const start = new Date(parseISO(`${day}T${time}`, { in: tz(TIME_ZONE) }));
  return { start, end: addMinutes(start, durationMin) };
}

export function renderCalendarEvent(
  { PUBLIC_URL }: ServerConfig,
  place: Place,
  outing: Outing,
  now: Date,
): string {
  const trailhead = getTrailhead(place);
  const url = buildInvitationUrl(PUBLIC_URL, outing);
  const descriptionLines = [
    place.address,
    'ניווט לנקודת ההתחלה:',
    buildWebDirectionsUrls(trailhead).waze,
    'כל הפרטים:',
    url,
  ];

  const calendar = ical({ prodId: { company: 'Shvilon', product: 'Invitation', language: 'HE' } });
  calendar.createEvent({
    ...getEventPeriod(outing, place.check.durationMin),
    // A stable id makes a second import update the event instead of duplicating it.
    id: `${place.id}-${outing.day}@${new URL(PUBLIC_URL).hostname}`,
    stamp: now,
    summary: `טיול: ${place.name}`,
    description: descriptionLines.join('\n').trim(),
    // Calendar apps search the map for this text, so it holds the coordinates only.
    location: { title: formatPoint(trailhead), geo: { lat: trailhead.lat, lon: trailhead.lng } },
    url,
  });
  return `${calendar.toString()}\r\n`;
}
