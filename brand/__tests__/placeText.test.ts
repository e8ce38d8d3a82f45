import { formatCheckDate, formatCost, formatDistance, formatDuration } from '../placeText';

test.each([
  [45, '45 דקות'],
  [60, 'שעה'],
  [90, 'שעה וחצי'],
  [120, 'שעתיים'],
  [200, '3 שעות ו־20 דק׳'],
])('%i minutes read as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [0.344, '340 מ׳'],
  [0.999, '1 ק״מ'],
  [3.46, '3.5 ק״מ'],
  [120.4, '120 ק״מ'],
])('%f km reads as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test.each([
  [0, 'חינם'],
  [null, 'המחיר לא צוין'],
  [25.9, '25.90\u00a0₪'],
])('a cost of %s reads as %s', (costNis, expected) => {
  expect(formatCost(costNis)).toBe(expected);
});

test('a check result without a date is not presented as checked by the team', () => {
  expect(formatCheckDate({ checkedAt: null })).toBeNull();
});
