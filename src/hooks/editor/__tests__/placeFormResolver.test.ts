import { get } from 'react-hook-form';
import { PLACE_TYPES } from '../../../../domain/place';
import { placeInputSchema } from '../../../../domain/placeInput';
import { buildPlaceRequest } from '../../../../test/support/placeFixtures';
import { resolvePlaceForm } from '../placeFormResolver';
import { toFormValues } from '../placeFormValues';

const BLANK = { ...toFormValues(undefined, '2027-01-08'), name: 'טיוטה' };

test.each(PLACE_TYPES)('an unedited %s is saved unchanged', (type) => {
  const input = placeInputSchema.parse(buildPlaceRequest({ type, lat: 32.3, lng: 35 }));
  expect(resolvePlaceForm(toFormValues(input, '2027-01-08')).values).toEqual(input);
});

test('blank sections are saved as null', () => {
  expect(resolvePlaceForm(BLANK).values).toMatchObject({
    check: null,
    trail: null,
    trailheadLat: null,
  });
});

test('text in a section of another type does not block saving', () => {
  expect(resolvePlaceForm({ ...BLANK, type: 'park', trail: { lengthKm: 'ארוך' } }).errors).toEqual(
    {},
  );
});

// prettier-ignore
test.each([
  ['name', { name: ' א ' }, '2 עד 80'],
  ['trailhead', { trailhead: '179500 665800' }, 'רשת ישראל'],
  ['activityTypes', { newActivityTypes: 'א'.repeat(41) }, 'עד 40'],
  ['check.shade', { check: { ...BLANK.check, strollerAccessible: false } }, 'בחרו'],
  ['trail.lengthKm', { trail: { lengthKm: '51', isLoop: false } }, '50 ק״מ'],
  ['venue.costNis', { type: 'beach', venue: { ...BLANK.venue, costNis: '1,200' } }, 'פסיק'],
  ['venue.costNis', { type: 'beach', venue: { ...BLANK.venue, costNis: '20-30' } }, 'מחיר אחד'],
  ['venue.tips', { type: 'beach', venue: { ...BLANK.venue, tips: 'טיפ\n'.repeat(11) } }, 'עשרה'],
])('%s reports %j in Hebrew', (path, values, expectedText) => {
  const { errors } = resolvePlaceForm({ ...BLANK, ...values });
  expect(get(errors, path).message).toContain(expectedText);
});
