import { formatDayAndTime, formatInvitationSentence, formatWeekday } from '../../brand/dateText';
import { SCHEDULE_WARNINGS } from '../../brand/labels';
import {
  formatCheckDate,
  formatCost,
  formatDistance,
  formatPlaceSummary,
  formatRouteShape,
  formatTypeAndRegion,
  formatWeekdayHours,
  joinFacts,
  listCheckFacts,
} from '../../brand/placeText';
import { getWeekday } from '../../domain/calendar';
import { buildWebDirectionsUrls } from '../../domain/directions';
import { formatPoint } from '../../domain/geo';
import {
  buildAppInvitationUrl,
  buildCalendarUrl,
  buildInvitationUrl,
  type Invitation,
} from '../../domain/invitationLink';
import { getCoverPhoto } from '../../domain/media';
import { isClosedAt } from '../../domain/openingHours';
import { getTrailhead, type Place } from '../../domain/place';
import type { ServerConfig } from '../config';
import { requireFound } from '../errors';
import { buildMediaUrl, PHOTO_FILE_NAMES } from '../services/mediaUrls';
import { renderTemplate } from './renderTemplate';

function listDetails({ trail, park, venue }: Place, day: string): [label: string, value: string][] {
  if (trail) {
    return [['אורך המסלול', joinFacts(formatDistance(trail.lengthKm), formatRouteShape(trail))]];
  }
  if (venue) {
    const weekday = getWeekday(day);
    return [
      [`שעות ב${formatWeekday(weekday)}`, formatWeekdayHours(venue.openingHours, weekday)],
      ['כניסה', formatCost(venue.costNis)],
    ];
  }
  return [
    ['כניסה', formatCost(0)],
    ['מנגל', park?.barbecueAllowed ? 'מותר' : 'אסור'],
  ];
}

function listStoreLinks({ APP_STORE_URL, PLAY_STORE_URL }: ServerConfig) {
  return [
    { label: 'הורדה לאייפון', url: APP_STORE_URL },
    { label: 'הורדה לאנדרואיד', url: PLAY_STORE_URL },
  ].filter((link) => link.url);
}

function getScheduleWarning(place: Place, { day, time }: Invitation, today: string) {
  if (!day) return null;
  if (day < today) return SCHEDULE_WARNINGS.passed;
  const isClosed = isClosedAt(place.venue?.openingHours ?? [], day, time);
  return isClosed ? SCHEDULE_WARNINGS.closed : null;
}

export function renderGuestPage(
  config: ServerConfig,
  place: Place,
  invitation: Invitation,
  today: string,
): string {
  const { day, time } = invitation;
  const trailhead = getTrailhead(place);
  const coverPhoto = requireFound(getCoverPhoto(place), 'Photo');
  const dateText = day && formatDayAndTime(day, time);

  return renderTemplate('guest', {
    place,
    subtitle: formatTypeAndRegion(place),
    dateText,
    warning: getScheduleWarning(place, invitation, today),
    photoPath: new URL(coverPhoto.url).pathname,
    checkFacts: listCheckFacts(place.check),
    checkDateText: formatCheckDate(place.check),
    details: listDetails(place, day ?? today),
    coordinates: formatPoint(trailhead),
    directionsUrls: buildWebDirectionsUrls(trailhead),
    calendarUrl: day && day >= today && buildCalendarUrl(config.PUBLIC_URL, invitation),
    appUrl: buildAppInvitationUrl(invitation),
    storeLinks: listStoreLinks(config),
    openGraph: {
      title: formatInvitationSentence(place.name, invitation),
      description: joinFacts(dateText, formatPlaceSummary(place)),
      url: buildInvitationUrl(config.PUBLIC_URL, invitation),
      image: buildMediaUrl(config, coverPhoto.id, PHOTO_FILE_NAMES.preview),
    },
  });
}

export function renderGuestErrorPage(config: ServerConfig, status: number): string {
  return renderTemplate('guestError', {
    isServerError: status >= 500,
    storeLinks: listStoreLinks(config),
  });
}
