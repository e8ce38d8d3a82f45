import { buildWebDirectionsUrls } from '../domain/directions';
import { formatPoint, type Point } from '../domain/geo';
import { buildInvitationUrl, type Invitation } from '../domain/invitationLink';
import { cleanLine } from '../domain/text';
import { formatInvitationSentence } from './dateText';

export interface Message {
  /** Used by e-mail apps only. */
  subject: string;
  text: string;
}

export interface Destination {
  name: string;
  address: string;
  point: Point;
}

const joinLines = (...lines: string[]) => lines.filter((line) => line !== '').join('\n');

/** The URL is alone on the last line: adjacent Hebrew or direction marks break link detection. */
export function buildInvitationMessage(options: {
  publicUrl: string;
  placeName: string;
  invitation: Invitation;
  note: string;
}): Message {
  const { publicUrl, placeName, invitation, note } = options;
  const subject = formatInvitationSentence(placeName, invitation);
  const url = buildInvitationUrl(publicUrl, invitation);
  return { subject, text: joinLines(subject, cleanLine(note), url) };
}

export function buildLocationMessage({ name, address, point }: Destination): Message {
  const subject = `איך מגיעים אל ${name}`;
  const urls = buildWebDirectionsUrls(point);
  return { subject, text: joinLines(subject, address, formatPoint(point), urls.waze, urls.google) };
}
