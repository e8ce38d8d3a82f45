import { parseCoordinates } from '../coordinateInput';

test.each([
  '32.0853, 34.7818',
  '32.0853,34.7818',
  '(32.0853, 34.7818)',
  '32.0853 / 34.7818',
  '32,0853 34,7818',
  '32,0853, 34,7818',
  '\u200f\u206632.0853,\u00a034.7818\u2069 ',
  '32.0853° N, 34.7818° E',
  `32°05'07.1"N 34°46'54.5"E`,
  '32°05׳07.1״N 34°46׳54.5״E',
  'N 32° 05.118 E 34° 46.908',
  'https://waze.com/ul?ll=32.0853%2C34.7818&navigate=yes',
  'https://www.waze.com/live-map/directions?from=ll.31.5%2C35&to=ll.32.0853%2C34.7818',
  'waze://?ll=32.0853,34.7818',
  'https://www.google.com/maps/@32.0853,34.7818,15z',
  'https://www.google.com/maps/place/X/@32.2,34.9,15z/data=!8m2!3d32.0853!4d34.7818',
  'https://www.google.com/maps/search/32.0853,+34.7818',
  'https://www.google.com/maps/dir/31.5,35/32.0853,34.7818/@31.8,34.9,9z',
  'נפגשים כאן: https://maps.google.com/?q=32.0853,34.7818',
  'https://www.google.com/maps/dir/31.5,35/31.7,35.2/32.0853,34.7818/@31.8,34.9,9z',
  'https://www.google.com/maps/place/X/@32.0853,34.7818,17z',
  'geo:32.0853,34.7818?z=12',
  'geo:0,0?q=32.0853,34.7818(חניה)',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    value: { lat: expect.closeTo(32.0853, 4), lng: expect.closeTo(34.7818, 4) },
  });
});

test.each([
  ['32.30, 34.90', 32.3, 34.9],
  ['32.5, 35', 32.5, 35],
  ['31.46, 35.39,', 31.46, 35.39],
  ['N31.46E35.39', 31.46, 35.39],
])('reads the short decimals %j as degrees, not minutes', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ value: { lat, lng } });
});

test.each([
  ['https://maps.app.goo.gl/AbCd123', 'short_link'],
  ['https://waze.com/ul/hsv8wrx7k2', 'short_link'],
  ['https://www.google.com/maps/place/Masada', 'link_without_coordinates'],
  ['https://www.google.com/maps/dir/Haifa/Masada/@32.0,35.1,9z', 'link_without_coordinates'],
  ['https://www.google.com/maps/search/Masada/@32.08,34.78,8z', 'link_without_coordinates'],
  ['https://www.google.com/maps/place/Masada/@31.47,35.30,12z', 'link_without_coordinates'],
  ['https://maps.google.com/maps?daddr=Masada&ll=31.8,35.0', 'link_without_coordinates'],
  ['179500 665800', 'israeli_grid'],
  ['179500/665800', 'israeli_grid'],
  ['34.7818, 32.0853', 'swapped'],
  ['48.8566, 2.3522', 'outside_country'],
  ['31.95, 35.91', 'outside_country'],
  ['32.8, 34.2', 'outside_country'],
  ['392, 35', 'outside_country'],
  ['32.0853', 'unreadable'],
  ['רחוב הרצל 32, דירה 35', 'unreadable'],
])('refuses %j as %s', (text, error) => {
  expect(parseCoordinates(text)).toEqual({ error });
});
