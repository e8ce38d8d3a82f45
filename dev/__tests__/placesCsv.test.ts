import { parsePlacesCsv, selectEvenly } from '../samples/placesCsv';

test.each([
  ['commas', 'name_he,kind,lat,lng\nכרם מהר"ל,spring,32.64,34.99\n'],
  ['mixed line ends', 'name_he,kind,lat,lng\r\nכרם מהר"ל,spring,32.64,34.99\n,,,\n'],
  ['semicolons and decimal commas', 'name_he;kind;lat;lng\r\n"כרם מהר""ל";spring;32,64;34,99'],
  [
    'spaces, capitals and blank rows',
    'LNG, Lat ,Kind,Name_He\n\n34.99, 32.64 ,Spring,\u200fכרם  מהר"ל\n,,,',
  ],
])('reads a file with %s', (_description, text) => {
  expect(parsePlacesCsv(text)).toEqual([
    { name: 'כרם מהר"ל', kind: 'spring', point: { lat: 32.64, lng: 34.99 } },
  ]);
});

test.each([
  ['name_he,kind\nמצדה,trail', 'header with lat, lng'],
  [
    'name_he,kind,lat,lng\nמצדה,trail,35.35,31.31',
    'line 2: lat and lng "35.35 31.31" are invalid (swapped)',
  ],
  ['name_he,kind,lat,lng\n,trail,31.31,35.35', 'line 2: name_he'],
])('refuses %j, naming the cause', (text, expectedMessage) => {
  expect(() => parsePlacesCsv(text)).toThrow(expectedMessage);
});

test.each([
  [3, [0, 2, 4]],
  [9, [0, 1, 2, 3, 4, 5]],
])('selecting %i of six rows gives %j', (count, expected) => {
  expect(selectEvenly([0, 1, 2, 3, 4, 5], count)).toEqual(expected);
});
