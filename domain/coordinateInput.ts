import { convert } from 'geo-coordinates-parser';
import { findPointError, type Point, type PointError } from './geo';
import { cleanLine } from './text';
import type { ParseResult } from './typedInput';

export type CoordinateError =
  PointError | 'short_link' | 'link_without_coordinates' | 'israeli_grid' | 'unreadable';

const MAX_NOTATION_LENGTH = 100;
const URL_PATTERN = /(?:https?:\/\/|waze:\/\/|geo:|google\.navigation:|\w\.(?:com|gl|il)\/)\S*/i;
const SHORT_LINK_PATTERN = /goo\.gl\/|g\.co\/|bit\.ly\/|tinyurl\.com\/|waze\.com\/ul\/h/i;
const ISRAELI_GRID_PATTERN = /^\D*\d{6,7}(\.\d+)?\D+\d{6,7}(\.\d+)?\D*$/;

const DEGREES = String.raw`(-?\d{1,3}(?:[.,]\d+)?)°?`;
const DECIMAL_PAIR_PATTERN = new RegExp(`^N? ?${DEGREES} ?N?[, ]+E? ?${DEGREES} ?E?\\.?$`, 'i');

const PAIR = String.raw`(-?\d{1,3}(?:\.\d+)?),[ +]*(-?\d{1,3}(?:\.\d+)?)`;
// Ordered by priority: a Google Maps URL has both the pin (!3d, !4d) and the viewport center (@).
const URL_POINT_PATTERNS = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  new RegExp(`[?&:](?:destination|daddr|to|q|query|coordinate)=(?:ll\\.|loc:)?${PAIR}`),
  new RegExp(`[?&](?:ll|latlng)=${PAIR}`),
  new RegExp(`/(?:place|search|dir/[^/]*)/${PAIR}`),
  // The viewport center of a route (/dir/) is not its destination.
  new RegExp(`^(?!.*/dir/).*@${PAIR}`),
  new RegExp(`^geo:(?!0,0)${PAIR}`, 'i'),
];

function toMatchedPoint([, lat = '', lng = '']: RegExpExecArray): Point {
  return { lat: Number(lat.replace(',', '.')), lng: Number(lng.replace(',', '.')) };
}

function parseUrl(url: string): Point | null {
  const decodedUrl = url.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%3A/gi, ':');
  for (const pattern of URL_POINT_PATTERNS) {
    const match = pattern.exec(decodedUrl);
    if (match) return toMatchedPoint(match);
  }
  return null;
}

function parseNotation(text: string): Point | null {
  if (text.length > MAX_NOTATION_LENGTH) return null;
  const notation = text
    .replace(/[()[\]{}]/g, '')
    .replace(/ ?[/;] ?/, ', ')
    .replace(/׳/g, "'")
    .replace(/״/g, '"');
  // The library reads "32.30" as 32°30', so decimal degrees bypass it.
  const decimalMatch = DECIMAL_PAIR_PATTERN.exec(notation);
  if (decimalMatch) return toMatchedPoint(decimalMatch);
  try {
    const { decimalLatitude, decimalLongitude } = convert(notation, 6);
    return { lat: decimalLatitude, lng: decimalLongitude };
  } catch {
    return null;
  }
}

/** Parses typed or pasted coordinates, or a map URL, to a point inside the country. */
export function parseCoordinates(input: string): ParseResult<Point, CoordinateError> {
  const text = cleanLine(input);
  if (SHORT_LINK_PATTERN.test(text)) return { error: 'short_link' };
  if (ISRAELI_GRID_PATTERN.test(text)) return { error: 'israeli_grid' };

  const url = URL_PATTERN.exec(text)?.[0];
  const point = url ? parseUrl(url) : parseNotation(text);
  if (!point) return { error: url ? 'link_without_coordinates' : 'unreadable' };

  const error = findPointError(point);
  return error ? { error } : { value: point };
}
