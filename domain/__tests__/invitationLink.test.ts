import { buildInvitationUrl, parseInvitationUrl } from '../invitationLink';

const placeId = '3f2b8c1e-9a4d-4e6f-8b7a-0c1d2e3f4a5b';
const BASE_URL = `https://shvilon.test/p/${placeId}`;

test('the link format is permanent', () => {
  const invitation = { placeId, day: '2027-01-09', time: '09:30' };
  expect(buildInvitationUrl('https://shvilon.test', invitation)).toBe(
    'https://shvilon.test/p/3f2b8c1e-9a4d-4e6f-8b7a-0c1d2e3f4a5b?d=2027-01-09&t=09:30',
  );
});

test.each([
  [`shvilon://p/${placeId}?d=2027-01-09&t=09:30`, '2027-01-09', '09:30'],
  [`${BASE_URL}?t=09%3A30&d=2027-01-09`, '2027-01-09', '09:30'],
  [`${BASE_URL}?d=2027-01-09&t=09:30).\u200f`, '2027-01-09', '09:30'],
  [`${BASE_URL}?fbclid=2020-01-01&d=2027-01-09%E2%80%8F&utm_source=x#top`, '2027-01-09', null],
  [`${BASE_URL}.`, null, null],
  [`${BASE_URL}/`, null, null],
  [BASE_URL.toUpperCase(), null, null],
  [`${BASE_URL}?d=2027-02-30&t=09:30`, null, null],
  [`${BASE_URL}?d=2027-01-091`, null, null],
  [`${BASE_URL}?d=2027-01-09&t=25:00`, '2027-01-09', null],
])('%s has day %s and time %s', (url, day, time) => {
  expect(parseInvitationUrl(url)).toEqual({ placeId, day, time });
});

test.each(['https://shvilon.test/privacy', BASE_URL.slice(0, -1), `${BASE_URL}0`, ''])(
  '%j is not an invitation',
  (url) => {
    expect(parseInvitationUrl(url)).toBeNull();
  },
);
