import { WEEKDAYS } from '../calendar';
import { getOpeningStatus, isClosedAt } from '../openingHours';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const SUNDAY = '2027-01-10';

const buildSpans = (days, open, close) => days.map((day) => ({ day, open, close }));
const HOURS = {
  closedSaturday: buildSpans([0, 1, 2, 3, 4, 5], '08:00', '17:00'),
  splitDay: [...buildSpans([0], '16:00', '19:00'), ...buildSpans([0], '08:00', '13:00')],
  overnight: buildSpans([6], '20:00', '02:00'),
  always: buildSpans(WEEKDAYS, '00:00', '00:00'),
  unlisted: [],
};

test.each([
  ['closedSaturday', FRIDAY, '07:59', { state: 'closed' }],
  ['closedSaturday', FRIDAY, '08:00', { state: 'open' }],
  ['closedSaturday', FRIDAY, '15:59', { state: 'open' }],
  ['closedSaturday', FRIDAY, '16:00', { state: 'closing_soon', closingTime: '17:00' }],
  ['closedSaturday', FRIDAY, '17:00', { state: 'closed' }],
  ['closedSaturday', SATURDAY, '12:00', { state: 'closed' }],
  ['splitDay', SUNDAY, '14:00', { state: 'closed' }],
  ['splitDay', SUNDAY, '16:30', { state: 'open' }],
  ['overnight', SATURDAY, '01:00', { state: 'closed' }],
  ['overnight', SATURDAY, '23:30', { state: 'open' }],
  ['overnight', SUNDAY, '01:30', { state: 'closing_soon', closingTime: '02:00' }],
  ['always', SATURDAY, '23:30', { state: 'open' }],
  ['unlisted', SATURDAY, '12:00', { state: 'unlisted' }],
])('%s hours on %s at %s are %j', (hoursName, day, time, expected) => {
  expect(getOpeningStatus(HOURS[hoursName], { day, time })).toEqual(expected);
});

test.each([
  ['closedSaturday', SATURDAY, null, true],
  ['closedSaturday', FRIDAY, null, false],
  ['closedSaturday', FRIDAY, '18:00', true],
  ['unlisted', SATURDAY, null, false],
])('isClosedAt for %s hours on %s at %s is %s', (hoursName, day, time, expected) => {
  expect(isClosedAt(HOURS[hoursName], day, time)).toBe(expected);
});
