import { convert } from 'geo-coordinates-parser';
import type { Point } from './geo';
import { findPointError, type PointError } from './regions';
import { cleanLine } from './text';
import type { ParseResult } from './typedInput';

type CoordinateError =
  PointError | 'short_link' | 'link_without_coordinates' | 'israeli_grid' | 'unreadable';

const MAX_NOTATION_LENGTH = 100;
const URL_PATTERN = /(?:https?:\/\/|waze:\/\/|geo:|google\.navigation:|\w\.(?:com|gl|il)\/)\S*/i;
const SHORT_LINK_PATTERN = /goo\.gl\/|g\.co\/|bit\.ly\/|tinyurl\.com\/|waze\.com\/ul\/h/i;
const ISRAELI_GRID_PATTERN = /^\D*\d{6,7}(\.\d+)?\D+\d{6,7}(\.\d+)?\D*$/;

const DEGREES = String.raw`(-?\d{1,3}(?:[.,]\d+)?)°?`;
const DECIMAL_PAIR_PATTERN = new RegExp(`^N? ?${DEGREES}[NE, ]+${DEGREES} ?E?$`, 'i');
/** Whole degrees followed by minutes. */
const SEXAGESIMAL_PATTERN = /^[NSEW]? ?\d{1,3}(?: ?[°º] ?|[ :])\d/i;

const PAIR = String.raw`(-?\d{1,3}(?:\.\d+)?),[ +]*(-?\d{1,3}(?:\.\d+)?)`;
// Ordered by priority, because one URL can hold a pin, an origin and a viewport center.
const URL_POINT_PATTERNS = [
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  new RegExp(`[?&:](?:destination|daddr|to|q|query|coordinate)=(?:ll\\.|loc:)?${PAIR}`),
  new RegExp(`^(?!.*daddr=).*[?&](?:ll|latlng)=${PAIR}`),
  new RegExp(`/(?:place|search)/${PAIR}`),
  // The last stop of a route.
  new RegExp(`/dir/(?:[^/]*/)+${PAIR}(?:/?$|/?\\?|/@|/data=)`),
  // The viewport center counts only in a plain map view, or from zoom 15 on a place.
  new RegExp(`/maps/@${PAIR}`),
  new RegExp(`/place/[^/]*/@${PAIR},(?:1[5-9]|2\\d)(?:\\.\\d+)?z`),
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

function parseSexagesimal(notation: string): Point | null {
  try {
    const { decimalLatitude, decimalLongitude } = convert(notation, 6);
    return { lat: decimalLatitude, lng: decimalLongitude };
  } catch {
    return null;
  }
}

function parseNotation(text: string): Point | null {
  if (text.length > MAX_NOTATION_LENGTH) return null;
  const notation = text
    .replace(/[()[\]{}]/g, '')
    .replace(/^ |[.,; ]+$/g, '')
    .replace(/ ?[/;] ?/, ', ')
    .replace(/׳/g, "'")
    .replace(/״/g, '"');
  const decimalMatch = DECIMAL_PAIR_PATTERN.exec(notation);
  if (decimalMatch) return toMatchedPoint(decimalMatch);
  // The library reads "32.30" as 32°30', so it never receives decimal degrees.
  return SEXAGESIMAL_PATTERN.test(notation) ? parseSexagesimal(notation) : null;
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
