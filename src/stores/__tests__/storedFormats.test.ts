// Every later release must keep reading these exact values.
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createInstallScopedStorage } from '../../services/storage/installScopedStorage';
import { createFavoritesStore } from '../favoritesStore';
import { createOutingsStore } from '../outingsStore';
import { createPreferencesStore } from '../preferencesStore';
import { createSessionStore } from '../sessionStore';

const ID = '3f2b8c1e-9a4d-4e6f-8b7a-0c1d2e3f4a5b';
const INSTANT = '2027-01-08T10:00:00.000Z';
const SESSION = {
  token: 'abc',
  profile: { userId: ID, email: 'a@shvilon.test', role: 'member', createdAt: INSTANT },
};
const HEART_ROW = {
  id: ID,
  placeId: ID,
  createdAt: INSTANT,
  owner: 'local',
  removed: false,
  dirty: true,
};

const createStorageWith = (key, value) =>
  createMemoryStorage([[key, JSON.stringify({ version: 1, value })]]);

test.each([
  [
    'shvilon.favorites',
    (storage) => createFavoritesStore({ storage }),
    { lastUser: ID, rows: [HEART_ROW], placeNames: { [ID]: 'מצדה' } },
  ],
  [
    'shvilon.outings',
    createOutingsStore,
    [{ placeId: ID, placeName: 'מצדה', day: '2027-01-09', time: '09:30' }],
  ],
  ['shvilon.preferences', createPreferencesStore, { drivingApp: 'google' }],
  ['shvilon.session', createSessionStore, SESSION],
])('version 1 of %s opens whole', async (key, createStore, value) => {
  expect(await createStore(createStorageWith(key, value)).flushValue()).toEqual(value);
});

test('a session left in the keychain by an earlier install is ignored', async () => {
  const keychain = createStorageWith('shvilon.session', SESSION);
  const session = createSessionStore(createInstallScopedStorage(keychain, createMemoryStorage()));
  expect(await session.flushValue()).toBeNull();
});

test('unparseable text is backed up before it is replaced', async () => {
  const storage = createMemoryStorage([['shvilon.preferences', '{"version":1,"val']]);
  const preferences = createPreferencesStore(storage);
  preferences.setDrivingApp('apple');
  await preferences.flushValue();
  expect(storage.items.get('shvilon.preferences.unreadable')).toBe('{"version":1,"val');
});
