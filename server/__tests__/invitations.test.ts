import { randomUUID } from 'node:crypto';
import { buildVenueFields } from '../../test/support/placeFixtures';
import { setUpServer } from '../../test/support/setUpServer';
import { startTestServer } from '../../test/support/testServer';

const PUBLIC_URL = 'https://shvilon.test';
const FINGERPRINT = Array(32).fill('ab').join(':');

const server = setUpServer(() =>
  startTestServer({
    PUBLIC_URL,
    IOS_APP_ID: 'TEAM123456.app.shvilon',
    ANDROID_PACKAGE: 'app.shvilon',
    ANDROID_CERT_SHA256: FINGERPRINT,
    APP_STORE_URL: 'https://store.test/shvilon',
  }),
);

beforeAll(() => server.clock.setTime('2027-01-07T20:00:00+02:00'));

async function readGuestPage(suffix, fields) {
  const place = await server.publishPlace(fields);
  const request = server.visitor.get(`/p/${place.id}${suffix}`).set('Host', 'other.test');
  return { place, html: (await request.expect(200).expect('Content-Type', /html/)).text };
}

async function readCalendar(query, fields) {
  const place = await server.publishPlace(fields);
  const { text } = await server.visitor
    .get(`/p/${place.id}/invite.ics?${query}`)
    .expect('Content-Type', /text\/calendar/);
  return { place, text, lines: text.replaceAll('\r\n ', '').split('\r\n') };
}

describe('the guest page', () => {
  test('has the date in its Open Graph title', async () => {
    const { html } = await readGuestPage('?d=2027-01-09&t=09:30');
    expect(html).toContain(
      '"og:title" content="בואו איתי אל נחל הבדיקה ביום שבת, 9 בינואר 2027 בשעה 09:30"',
    );
  });

  test('builds absolute URLs from PUBLIC_URL, not from the Host header', async () => {
    const { place, html } = await readGuestPage('?d=2027-01-09');
    expect(html).toContain(`"og:url" content="${PUBLIC_URL}/p/${place.id}?d=2027-01-09"`);
    expect(html).toContain(`content="${PUBLIC_URL}/media/${place.media[0].id}/preview.jpg"`);
    expect(html).not.toContain('other.test');
  });

  test("shows the hours of the invitation's day", async () => {
    const { html } = await readGuestPage('?d=2027-01-09', buildVenueFields([6], '09:00', '14:00'));
    expect(html).toContain('<dt>שעות ביום שבת</dt><dd>\u206609:00–14:00\u2069</dd>');
  });

  test('warns when the venue is closed on that day', async () => {
    const { html } = await readGuestPage('?d=2027-01-09', buildVenueFields([0], '09:00', '14:00'));
    expect(html).toContain('המקום סגור במועד הזה');
  });

  test('says that a past date has passed', async () => {
    expect((await readGuestPage('?d=2027-01-06')).html).toContain('תאריך הטיול כבר עבר');
  });

  test('ignores a malformed date', async () => {
    expect((await readGuestPage('?d=2027-02-30')).html).not.toContain('הוזמנתם לטיול');
  });

  test('tolerates punctuation and a direction mark after the id', async () => {
    expect((await readGuestPage('.%E2%80%8F')).html).toContain('<h1>נחל הבדיקה</h1>');
  });

  test('links only to the configured stores', async () => {
    const { html } = await readGuestPage('');
    expect(html).toContain('href="https://store.test/shvilon"');
    expect(html).not.toContain('הורדה לאנדרואיד');
  });

  test('escapes place text', async () => {
    const markup = '"><script>alert(1)</script>';
    const { html } = await readGuestPage('', {
      name: markup,
      address: markup,
      description: markup,
    });
    expect(html).not.toContain('<script');
    expect(html).toContain('<h1>&quot;&gt;&lt;script&gt;');
  });

  test('stays under 30 KB with the longest fields', async () => {
    const fields = {
      name: 'א'.repeat(80),
      address: 'ב'.repeat(200),
      description: 'ג'.repeat(4000),
    };
    const { html } = await readGuestPage('?d=2027-01-09&t=09:30', fields);
    expect(Buffer.byteLength(html)).toBeLessThan(30_000);
  });

  test.each([
    ['an unknown place', () => randomUUID()],
    ['a truncated id', () => 'abc'],
    ['a draft', async () => (await server.createDraft()).id],
  ])('is a Hebrew 404 page for %s', async (_description, getId) => {
    const { text } = await server.visitor.get(`/p/${await getId()}`).expect(404);
    expect(text).toContain('<h1>המקום הזה כבר לא זמין</h1>');
  });
});

describe('the calendar event', () => {
  test('is all-day without a time', async () => {
    const { lines } = await readCalendar('d=2027-01-31');
    expect(lines).toContain('DTSTART;VALUE=DATE:20270131');
    expect(lines).toContain('DTEND;VALUE=DATE:20270201');
  });

  test.each([
    ['d=2027-01-09&t=09:30', 'DTSTART:20270109T073000Z'],
    ['d=2027-01-09&t=00:30', 'DTSTART:20270108T223000Z'],
    ['d=2027-03-26&t=09:30', 'DTSTART:20270326T063000Z'],
  ])('%s is at that time in Israel', async (query, expectedLine) => {
    expect((await readCalendar(query)).lines).toContain(expectedLine);
  });

  test('has the trailhead and the link', async () => {
    const { place, lines } = await readCalendar('d=2027-01-09', { lat: 32.2, lng: 34.9 });
    expect(lines).toContain('GEO:32.0853;34.8818');
    expect(lines).toContain(`URL;VALUE=URI:${PUBLIC_URL}/p/${place.id}?d=2027-01-09`);
  });

  test('escapes place text', async () => {
    const { lines } = await readCalendar('d=2027-01-09', { name: 'א;ב,ג\\ד\r\nEND:VEVENT' });
    expect(lines).toContain('SUMMARY:טיול: א\\;ב\\,ג\\\\ד END:VEVENT');
  });

  test('folds lines at 75 bytes without splitting a character', async () => {
    const name = 'חוף 🌊'.repeat(15);
    const { text, lines } = await readCalendar('d=2027-01-09', { name });
    const lineLengths = text.split('\r\n').map((line) => Buffer.byteLength(line));
    expect(Math.max(...lineLengths)).toBeLessThanOrEqual(75);
    expect(lines).toContain(`SUMMARY:טיול: ${name}`);
  });
});

test('the Apple association file claims invitations but not calendar files', async () => {
  const { body } = await server.visitor.get('/.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.app.shvilon'],
      components: [{ '/': '/p/*/invite.ics', exclude: true }, { '/': '/p/*' }],
    },
  ]);
});

test('the Android association file has the upper-case fingerprint', async () => {
  const { body } = await server.visitor.get('/.well-known/assetlinks.json');
  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.shvilon',
    sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()],
  });
});
