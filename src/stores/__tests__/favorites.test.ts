import { randomUUID } from 'node:crypto';
import { listVisibleFavorites } from '../../../domain/deviceFavorites';
import { groupHearts } from '../../../domain/favorites';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { createFavoritesStore } from '../favoritesStore';
import { createFavoritesSync } from '../favoritesSync';
import { createSessionStore } from '../sessionStore';

const [MASADA, TEL_DAN] = ['מצדה', 'תל דן'].map((name) => ({ id: randomUUID(), name }));
const SESSION = { token: 'token', profile: { userId: randomUUID() } };

function createDevice({
  storage = createMemoryStorage(),
  getNow = () => new Date(),
  accountHearts = [],
} = {}) {
  const api = {
    addHeart: jest.fn(),
    mergeHearts: jest.fn((hearts) => groupHearts([...accountHearts, ...hearts])),
    fetchFavorites: () => [],
  };
  const onMerged = jest.fn();
  const session = createSessionStore(createMemoryStorage());
  const favorites = createFavoritesStore({
    storage,
    getNow,
    getUserId: session.getUserId,
    generateId: randomUUID,
  });
  const { syncFavorites } = createFavoritesSync({ api, favorites, session, onMerged });

  async function signInAndSync() {
    await session.flushValue();
    session.startSession(SESSION);
    await syncFavorites();
  }

  return { api, onMerged, favorites, signInAndSync };
}

const listPlaceIds = (state) => listVisibleFavorites(state).map((favorite) => favorite.placeId);

test('a new heart is first even after the clock goes back', () => {
  const instants = [new Date('2027-01-08'), new Date('2001-01-01')];
  const { favorites } = createDevice({ getNow: () => instants.shift() });
  favorites.addFavorite(MASADA);
  favorites.addFavorite(TEL_DAN);
  expect(listPlaceIds(favorites.getValue())).toEqual([TEL_DAN.id, MASADA.id]);
});

test('a heart added after a failed read joins the stored hearts', async () => {
  const storage = createMemoryStorage();
  const firstRun = createDevice({ storage, getNow: () => new Date(0) }).favorites;
  firstRun.addFavorite(MASADA);
  await firstRun.flushValue();

  storage.failedReadCount = 1;
  const secondRun = createDevice({ storage }).favorites;
  secondRun.addFavorite(TEL_DAN);
  await expect(secondRun.flushValue()).rejects.toThrow('Reading shvilon.favorites failed');
  expect(listPlaceIds(await secondRun.flushValue())).toEqual([TEL_DAN.id, MASADA.id]);
});

test('a heart is not sent before it is written', async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  };
  const { api, favorites, signInAndSync } = createDevice({ storage });
  favorites.addFavorite(MASADA);
  await expect(signInAndSync()).rejects.toThrow('Disk full');
  expect(api.mergeHearts).not.toHaveBeenCalled();
});

test('sign-in merges in one call and counts only the places that are new', async () => {
  const accountHearts = [
    { id: randomUUID(), placeId: MASADA.id, createdAt: '2027-01-01T00:00:00.000Z' },
  ];
  const { api, onMerged, favorites, signInAndSync } = createDevice({ accountHearts });
  favorites.addFavorite(MASADA);
  favorites.addFavorite(TEL_DAN);
  await signInAndSync();
  expect(api.mergeHearts).toHaveBeenCalledTimes(1);
  expect(onMerged.mock.calls).toEqual([[1]]);
});

test("account deletion erases the user's rows and place names", async () => {
  const { favorites, signInAndSync } = createDevice();
  await signInAndSync();
  favorites.addFavorite(MASADA);
  favorites.deleteUserFavorites(SESSION.profile.userId);
  expect(await favorites.flushValue()).toEqual({ lastUser: null, rows: [], placeNames: {} });
});
