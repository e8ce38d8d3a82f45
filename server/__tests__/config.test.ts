import { parseConfig, serverConfigSchema } from '../config';

const VALID_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/shvilon',
  PUBLIC_URL: 'https://shvilon.test',
  SMTP_URL: 'smtps://user:password@mail.test',
  MAIL_FROM: 'hello@shvilon.test',
  AUTH_SECRET: 'x'.repeat(32),
  MEDIA_DIR: 'media',
};

const parseSettings = (settings) =>
  parseConfig(serverConfigSchema, { ...VALID_SETTINGS, ...settings });

test('every missing setting is named at once', () => {
  const expectedLines = Object.keys(VALID_SETTINGS).map((name) => `  ${name} is required`);
  expect(() => parseConfig(serverConfigSchema, {})).toThrow(expectedLines.join('\n'));
});

test.each([
  ['PUBLIC_URL', 'shvilon.test'],
  ['PUBLIC_URL', 'https://shvilon.test/api'],
  ['SMTP_URL', 'https://mail.test'],
  ['SMTP_URL', 'smtp:mail.test'],
  ['DATABASE_URL', 'postgres://user:p#a/ss@localhost/shvilon'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['AUTH_SECRET', 'short'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name} must`);
});

test.each([
  ['PUBLIC_URL', ' https://Shvilon.test/ ', 'https://shvilon.test'],
  ['PORT', '', 4000],
  ['TRUST_PROXY', '', ['loopback']],
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'loopback, 192.0.2.0/24', ['loopback', '192.0.2.0/24']],
  ['ALLOWED_ORIGINS', 'https://a.test/, https://b.test', ['https://a.test', 'https://b.test']],
])('%s=%j is read as %j', (name, value, expected) => {
  expect(parseSettings({ [name]: value })[name]).toEqual(expected);
});
