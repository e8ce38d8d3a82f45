import { parseQuantity, parseTime } from '../typedInput';

test.each([
  ['3,5', 'kilometers', { value: 3.5 }],
  [' 3.5 ק"מ ', 'kilometers', { value: 3.5 }],
  ['0,750', 'kilometers', { value: 0.75 }],
  ['₪25', 'shekels', { value: 25 }],
  ['\u200f25,90 ש״ח', 'shekels', { value: 25.9 }],
  ['90 דק׳', 'minutes', { value: 90 }],
  ['1,200', 'shekels', { error: 'ambiguous_comma' }],
  ['12 שעות', 'minutes', { error: 'not_a_number' }],
  ['20-30', 'shekels', { error: 'not_a_number' }],
  ['3 5', 'kilometers', { error: 'not_a_number' }],
  ['₪', 'shekels', { error: 'not_a_number' }],
])('%j in %s is %j', (text, unit, expected) => {
  expect(parseQuantity(text, unit)).toEqual(expected);
});

test.each([
  ['8', '08:00'],
  ['8:00', '08:00'],
  ['0800', '08:00'],
  ['830', '08:30'],
  [' \u200e17.30 ', '17:30'],
  ['24:00', '00:00'],
  ['24:01', null],
  ['8:5', null],
  ['8:60', null],
  ['', null],
])('the time %j is %j', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});
