import { buildPlace } from '../../test/support/placeFixtures';
import { searchPlaces } from '../search';

const PLACES = [
  { name: 'שמורת עין גדי' },
  { name: 'עין גדי' },
  { name: 'כרם מהר"ל' },
  { name: "המג'רסה" },
  { name: 'מעיין חרוד' },
  { name: 'נווה צדק' },
  { name: 'חוף תל-אביב' },
  { name: 'הר הכרמל' },
  { name: 'מצדה', address: 'כביש 90', description: 'עולים בשביל הנחש לפני הזריחה' },
  { name: 'Mini Israel' },
].map(buildPlace);

const searchNames = (query) => searchPlaces(PLACES, query).map((place) => place.name);

test.each([
  ['niqqud', 'מְצָדָה', 'מצדה'],
  ['precomposed letters from a PDF', '\ufb3e\ufb46\ufb33ה', 'מצדה'],
  ['gershayim', 'מהר״ל', 'כרם מהר"ל'],
  ['a missing quote', 'מהרל', 'כרם מהר"ל'],
  ['a curly apostrophe', 'מג’רסה', "המג'רסה"],
  ['a maqaf', 'תל־אביב', 'חוף תל-אביב'],
  ['a non-final letter', 'חופ', 'חוף תל-אביב'],
  ['a single yod', 'מעין', 'מעיין חרוד'],
  ['a single vav', 'נוה', 'נווה צדק'],
  ['reversed words', 'חרוד מעיין', 'מעיין חרוד'],
  ['direction marks and spaces', '\u200f  מצדה\u202c ', 'מצדה'],
  ['letter case', 'MINI', 'Mini Israel'],
  ['a prefix letter', 'למצדה', 'מצדה'],
  ['a prefix in place of the article', 'בכרמל', 'הר הכרמל'],
  ['a substituted letter', 'מעיין חרוט', 'מעיין חרוד'],
  ['a substituted first letter', 'נצדה', 'מצדה'],
  ['a missing letter', 'המגסה', "המג'רסה"],
  ['an extra letter', 'מצאדה', 'מצדה'],
  ['transposed letters', 'מדצה', 'מצדה'],
  ['a typo in a short word', 'נווה צדכ', 'נווה צדק'],
  ['an address', 'כביש 90', 'מצדה'],
  ['the end of a description', 'זריחה', 'מצדה'],
])('finds a place by a query with %s', (_description, query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('an exact name ranks first', () => {
  expect(searchNames('עין גדי')).toEqual(['עין גדי', 'שמורת עין גדי']);
});

test('a typo is tolerated even when another name contains the typed words', () => {
  const places = ['אחוזת נפתלי', 'תל זית'].map((name) => buildPlace({ name }));
  expect(searchPlaces(places, 'תל זת')).toContain(places[1]);
});

test('an unrelated query matches nothing', () => {
  expect(searchNames('קילימנג׳רו')).toEqual([]);
});

test('a blank query matches everything', () => {
  expect(searchPlaces(PLACES, '  ')).toEqual(PLACES);
});
