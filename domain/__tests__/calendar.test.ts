import { addDays, findNextWeekday, SATURDAY, toIsraelDateTime } from '../calendar';

test.each([
  ['just after midnight', '2027-01-08T22:30:00Z', '2027-01-09', '00:30'],
  ['before summer time starts', '2027-03-25T23:59:00Z', '2027-03-26', '01:59'],
  ['when summer time starts', '2027-03-26T00:00:00Z', '2027-03-26', '03:00'],
  ['on an evening in Los Angeles', '2027-01-08T20:00:00-08:00', '2027-01-09', '06:00'],
])("Israel's day and time %s", (_description, instant, day, time) => {
  expect(toIsraelDateTime(new Date(instant))).toEqual({ day, time });
});

test.each([
  ['2027-03-26', '2027-03-27'],
  ['2027-10-31', '2027-11-01'],
  ['2028-02-28', '2028-02-29'],
])('the day after %s is %s', (day, expected) => {
  expect(addDays(day, 1)).toBe(expected);
});

test.each([
  ['2027-01-07', '2027-01-09'],
  ['2027-01-08', '2027-01-09'],
  ['2027-01-09', '2027-01-16'],
])('the next Saturday after %s is %s', (day, expected) => {
  expect(findNextWeekday(day, SATURDAY)).toBe(expected);
});
