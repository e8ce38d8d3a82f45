import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { listVisibleRows, LOCAL_OWNER } from '../../domain/deviceFavorites';
import { launchDevice } from './device';
import { createNetwork } from './network';

const toUuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const PLACES = [1, 2].map((number) => ({ id: toUuid(number), name: `place ${number}` }));
/** One correct clock, one in the past and one in the future. */
const DEVICE_CLOCKS_MS = ['2027-01-08', '1999-01-01', '2060-01-01'].map(Date.parse);

/**
 * Three devices and two accounts. `hearts` is the oracle: for each heart id, who owns it and
 * whether a user removed it.
 */
export function createSimulation(removedRule) {
  const network = createNetwork(removedRule);
  const hearts = new Map();
  let lastId = 100;
  const nextId = () => toUuid(++lastId);
  const userIds = [nextId(), nextId()];
  let newHeartIds = [];

  function generateId() {
    newHeartIds.push(nextId());
    return newHeartIds.at(-1);
  }

  const devices = DEVICE_CLOCKS_MS.map((clockMs) => ({
    clockMs,
    ...launchDevice({ network, generateId, clockMs }),
  }));

  /** `owners` has one entry per heart that `action` must add; a device stands for "signed out". */
  function recordHearts(owners, action) {
    newHeartIds = [];
    action();
    owners.forEach((owner, index) => hearts.set(newHeartIds[index], { owner, isRemoved: false }));
  }

  const userActions = {
    tapHeart(device, choice) {
      const place = PLACES[choice % PLACES.length];
      const visibleRows = listVisibleRows(device.favorites.getValue(), place.id);
      for (const { id } of visibleRows) hearts.get(id).isRemoved = true;
      if (visibleRows.length > 0)
        device.lastRemoval = { place, rows: device.favorites.removeFavorite(place.id) };
      else
        recordHearts([device.session.getUserId() ?? device], () =>
          device.favorites.addFavorite(place),
        );
    },
    undoRemoval(device) {
      const { place, rows = [] } = device.lastRemoval ?? {};
      const owners = rows.map((row) => hearts.get(row.id).owner);
      recordHearts(owners, () => device.favorites.restoreFavorite(place, rows));
      device.lastRemoval = null;
    },
    signIn(device, choice) {
      const userId = userIds[choice % userIds.length];
      userActions.signOut(device);
      device.lastRemoval = null;
      for (const heart of hearts.values()) if (heart.owner === device) heart.owner = userId;
      device.session.startSession({
        token: nextId(),
        profile: { userId, email: '', role: 'member', createdAt: '' },
      });
    },
    signOut({ session, favorites }) {
      session.endSession();
      if (removedRule !== 'rowOwners') return;
      const toLocalRow = (row) => ({ ...row, owner: LOCAL_OWNER, dirty: true });
      favorites.updateValue((state) => ({ ...state, rows: state.rows.map(toLocalRow) }));
    },
    deleteAccount({ session, favorites }) {
      const userId = session.getUserId();
      if (!userIds.includes(userId)) return;
      network.deletedUserIds.add(userId);
      userIds[userIds.indexOf(userId)] = nextId();
      session.endSession();
      favorites.deleteUserFavorites(userId);
    },
    killApp(device, choice) {
      // While the storage error is shown, changes are in memory only and a kill would lose them.
      if (device.favorites.getState().hasStorageError) return;
      const options = { network, generateId, clockMs: device.clockMs, failedReadCount: choice % 4 };
      Object.assign(device, launchDevice({ ...options, killed: device }), { lastRemoval: null });
    },
    resumeApp() {},
  };

  async function runStep({ action, deviceIndex, choice }) {
    if (action in userActions) {
      userActions[action](devices[deviceIndex], choice);
      devices[deviceIndex].startSync();
    } else {
      network.handleMessage(action, choice);
    }
    await drainMicrotasks();
  }

  return { network, hearts, userIds, devices, runStep };
}
