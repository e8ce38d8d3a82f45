import { buildPlace, CHECK, RECORDS } from '../../test/support/placeFixtures';
import { EMPTY_FILTERS, filterPlaces, listActivityTypes } from '../filters';

const FREE = { features: ['free'] };

// prettier-ignore
test.each([
  ['free: a park', FREE, { type: 'park' }, true],
  ['free: a venue that costs 0', FREE, { type: 'beach', venue: { costNis: 0 } }, true],
  ['free: a venue that costs 25', FREE, { type: 'beach', venue: { costNis: 25 } }, false],
  ['free: a venue without a cost', FREE, { type: 'beach', venue: {} }, false],
  ['free: a trail', FREE, {}, false],
  ['barbecue: a park that forbids it', { features: ['barbecue'] }, { type: 'park', park: { ...RECORDS.park, barbecueAllowed: false } }, false],
  ['stroller: the check result', { category: 'stroller' }, { check: { ...CHECK, strollerAccessible: true } }, true],
  ['stroller: a tag that contradicts the check result', { category: 'stroller' }, { tags: ['stroller'] }, false],
  ['loop: the trail record', { category: 'loop' }, { trail: { lengthKm: 1, isLoop: true } }, true],
  ['challenging: hard difficulty', { category: 'challenging' }, { check: { ...CHECK, difficulty: 'hard' } }, true],
  ['springs: the spring season', { category: 'spring' }, { seasons: ['spring'] }, false],
  ['venues: an experience', { category: 'venue' }, { type: 'experience' }, true],
  ['seasons: one of two', { seasons: ['winter', 'summer'] }, { seasons: ['summer'] }, true],
  ['seasons: another season', { seasons: ['winter'] }, { seasons: ['summer'] }, false],
  ['seasons: a place without seasons', { seasons: ['winter'] }, {}, true],
  ['features: one of two', { features: ['water', 'free'] }, { tags: ['water'] }, false],
  ['region: another region', { region: 'north' }, {}, false],
  ['activity: another spelling', { activityType: 'שחייה' }, { activityTypes: ['שחיה'] }, true],
])('%s', (_description, filters, fields, isMatch) => {
  const matches = filterPlaces([buildPlace(fields)], { ...EMPTY_FILTERS, ...filters });
  expect(matches).toHaveLength(isMatch ? 1 : 0);
});

test('activity choices merge spellings', () => {
  const places = [['שחייה'], [' שחיה ', 'הליכה']].map((activityTypes) =>
    buildPlace({ activityTypes }),
  );
  expect(listActivityTypes(places)).toEqual(['הליכה', 'שחייה']);
});
