import { get, set, type FieldErrors, type ResolverResult } from 'react-hook-form';
import { parseCoordinates } from '../../../domain/coordinateInput';
import { RECORD_KEY_BY_TYPE } from '../../../domain/place';
import { placeInputSchema, type PlaceInput } from '../../../domain/placeInput';
import { cleanLine } from '../../../domain/text';
import { parseQuantity, parseTime, type Unit } from '../../../domain/typedInput';
import { t } from '../../i18n';
import type { PlaceFormValues } from './placeFormValues';

type AddError = (path: string, message?: string) => void;

const splitList = (text: string, separator: string) =>
  text.split(separator).map(cleanLine).filter(Boolean);

/** Converts typed text to the values that placeInputSchema validates. Blank sections are null. */
function toPlaceRequest(values: PlaceFormValues, addError: AddError) {
  const { check, trail, park, venue } = values;

  function readNumber(path: string, text: string, unit: Unit) {
    if (cleanLine(text) === '') return null;
    const { value, error } = parseQuantity(text, unit);
    if (error) addError(path, error === 'ambiguous_comma' ? t('editor.ambiguousComma') : undefined);
    return value;
  }

  function readPoint(path: 'trailhead' | 'center') {
    if (cleanLine(values[path]) === '') return undefined;
    const { value, error } = parseCoordinates(values[path]);
    if (error) addError(path, t(`editor.coordinateErrors.${error}`));
    return value;
  }

  function readCheck() {
    const durationMin = readNumber('check.durationMin', check.durationMin, 'minutes');
    const answers = [check.difficulty, check.shade, check.strollerAccessible, durationMin];
    return answers.every((answer) => answer === null) ? null : { ...check, durationMin };
  }

  function readTrail() {
    const lengthKm = readNumber('trail.lengthKm', trail.lengthKm, 'kilometers');
    return lengthKm === null && !trail.isLoop ? null : { ...trail, lengthKm };
  }

  function readPark() {
    const isBlank =
      park.cleanliness === null && park.facilities.length === 0 && !park.barbecueAllowed;
    return isBlank ? null : park;
  }

  function readVenue() {
    return {
      openingHours: venue.openingHours.map(({ day, open, close }) => ({
        day,
        open: parseTime(open),
        close: parseTime(close),
      })),
      costNis: readNumber('venue.costNis', venue.costNis, 'shekels'),
      tips: splitList(venue.tips, '\n'),
    };
  }

  const trailhead = readPoint('trailhead');
  const recordKey = RECORD_KEY_BY_TYPE[values.type];
  return {
    ...values,
    ...readPoint('center'),
    trailheadLat: trailhead?.lat,
    trailheadLng: trailhead?.lng,
    activityTypes: [...values.activityTypes, ...splitList(values.newActivityTypes, ',')],
    check: readCheck(),
    trail: recordKey === 'trail' ? readTrail() : null,
    park: recordKey === 'park' ? readPark() : null,
    venue: recordKey === 'venue' ? readVenue() : null,
  };
}

function getDefaultMessage(path: string): string {
  const messages: Record<string, string> = t('editor.fieldErrors', { returnObjects: true });
  return messages[path.split('.').at(-1) ?? ''] ?? t('editor.choiceRequired');
}

export function resolvePlaceForm(
  values: PlaceFormValues,
): ResolverResult<PlaceFormValues, PlaceInput> {
  const errors: FieldErrors<PlaceFormValues> = {};
  const addError: AddError = (path, message = getDefaultMessage(path)) => {
    if (!get(errors, path)) set(errors, path, { type: 'validate', message });
  };

  const result = placeInputSchema.safeParse(toPlaceRequest(values, addError));
  for (const issue of result.error?.issues ?? []) {
    // One control edits a whole list, so an error in an item belongs to the list.
    addError(issue.path.join('.').replace(/\.\d+$/, ''));
  }
  const isValid = result.success && Object.keys(errors).length === 0;
  return isValid ? { values: result.data, errors: {} } : { values: {}, errors };
}
