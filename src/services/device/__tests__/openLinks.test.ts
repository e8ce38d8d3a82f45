import fc from 'fast-check';
import { buildInvitationMessage } from '../../../../brand/messages';
import { addDays, toTime } from '../../../../domain/calendar';
import { buildDirectionsChain } from '../../../../domain/directions';
import { parseInvitationUrl } from '../../../../domain/invitationLink';
import { cleanLine } from '../../../../domain/text';
import { openFirstLink, tryOpenWhatsApp } from '../openLinks';

const URLS = {
  waze: 'waze://?ll=31.4667,35.3939&navigate=yes',
  apple: 'https://maps.apple.com/directions?destination=31.4667,35.3939&mode=driving',
  googleIos: 'comgooglemaps://?daddr=31.4667,35.3939&directionsmode=driving',
  google: 'google.navigation:q=31.4667,35.3939&mode=d',
  geo: 'geo:31.4667,35.3939?q=31.4667,35.3939',
  web: 'https://www.google.com/maps/dir/?api=1&destination=31.4667%2C35.3939&travelmode=driving',
};

/** https always opens. canOpenUrl is absent, because opening must not depend on it. */
function createLinks(installedSchemes) {
  const openedUrls = [];
  async function openUrl(url) {
    if (![...installedSchemes, 'https'].includes(url.split(':')[0])) throw new Error('No handler');
    openedUrls.push(url);
  }
  return { openUrl, openedUrls };
}

// prettier-ignore
describe.each([
  // os, installed schemes, then the link that opens with the default at Waze, Google and Apple
  ['ios',     'waze comgooglemaps',         'waze',   'googleIos', 'apple'],
  ['ios',     'waze',                       'waze',   'waze',      'apple'],
  ['ios',     'comgooglemaps',              'apple',  'googleIos', 'apple'],
  ['ios',     '',                           'apple',  'apple',     'apple'],
  ['android', 'waze google.navigation geo', 'waze',   'google',    'waze'],
  ['android', 'waze google.navigation',     'waze',   'google',    'waze'],
  ['android', 'waze geo',                   'waze',   'waze',      'waze'],
  ['android', 'waze',                       'waze',   'waze',      'waze'],
  ['android', 'google.navigation geo',      'google', 'google',    'google'],
  ['android', 'google.navigation',          'google', 'google',    'google'],
  ['android', 'geo',                        'geo',    'geo',       'geo'],
  ['android', '',                           'web',    'web',       'web'],
])('%s with [%s] installed', (os, schemes, withWaze, withGoogle, withApple) => {
  test.each([
    ['waze', withWaze],
    ['google', withGoogle],
    ['apple', withApple],
  ])('the default %s opens %s', async (defaultApp, expectedLink) => {
    const links = createLinks(schemes.split(' '));
    const trailhead = { lat: 31.4667, lng: 35.3939 };
    await openFirstLink(links, buildDirectionsChain(trailhead, { os, version: '26' }, defaultApp));
    expect(links.openedUrls).toEqual([URLS[expectedLink]]);
  });
});

test('any name, note, day and time survive the WhatsApp URL and the link', async () => {
  const scenario = fc.record({
    placeName: fc.oneof(
      fc.constantFrom('כרם מהר"ל', "המג'רסה", 'חוף & פארק #2', '👨‍👩‍👧 100% + ?d=2030-01-01'),
      fc.string({ unit: 'grapheme' }).map(cleanLine),
    ),
    // The suffix is half an emoji, as left by a length limit.
    note: fc.string({ unit: 'binary' }).map((text) => `${text}\ud83c`),
    invitation: fc.record({
      placeId: fc.uuid(),
      day: fc.nat(20_000).map((dayCount) => addDays('2027-01-01', dayCount)),
      time: fc.option(fc.nat(1439).map(toTime)),
    }),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async (options) => {
      const links = createLinks(['whatsapp']);
      await tryOpenWhatsApp(
        links,
        buildInvitationMessage({ ...options, publicUrl: 'https://shvilon.test' }),
      );

      const [, encodedText] = /^whatsapp:\/\/send\?text=([\w%.!~*'()-]+)$/.exec(
        links.openedUrls[0],
      );
      const lines = decodeURIComponent(encodedText).split('\n');
      expect(lines[0]).toContain(`אל ${options.placeName} ביום`);
      expect(lines[0]).toContain(`, ${Number(options.invitation.day.slice(-2))} ב`);
      expect(lines.at(-1)).toMatch(/^https:[!-~]+$/);
      expect(parseInvitationUrl(lines.at(-1))).toEqual(options.invitation);
    }),
  );
});
