import assert from 'node:assert/strict';
import fc from 'fast-check';
import { listVisibleFavorites } from '../../domain/deviceFavorites';
import { createSimulation } from './simulation';

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 500);

const ACTION_WEIGHTS = {
  deliver: 14,
  timeOut: 3,
  drop: 2,
  tapHeart: 10,
  undoRemoval: 2,
  signIn: 4,
  signOut: 2,
  resumeApp: 2,
  killApp: 2,
  deleteAccount: 1,
};

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action),
    })),
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(11),
});
const history = fc.array(step, { maxLength: 120, size: 'max' });

const listHeartIds = (favorites) => favorites.flatMap((favorite) => favorite.heartIds).sort();
const listShownFavorites = (device) => listVisibleFavorites(device.favorites.getValue());

function assertNoForeignHearts({ hearts }, favorites, userId) {
  for (const id of listHeartIds(favorites))
    assert(hearts.get(id).owner === userId, `Leaked heart ${id}`);
}

/** Delivers the newest message first, so that timed-out requests arrive as late as possible. */
async function syncDevice({ devices, network, runStep }, deviceIndex, accountIndex) {
  devices[deviceIndex].storage.failedReadCount = 0;
  await runStep({ action: 'signIn', deviceIndex, choice: accountIndex });
  while (network.messages.length > 0)
    await runStep({ action: 'deliver', choice: network.messages.length - 1 });
}

async function assertAccountConverges(simulation, accountIndex) {
  const { devices, network, hearts, userIds } = simulation;
  // The first round uploads every device's changes, and the second downloads them.
  for (const deviceIndex of [0, 1, 2, 0, 1, 2])
    await syncDevice(simulation, deviceIndex, accountIndex);

  const userId = userIds[accountIndex];
  const accountFavorites = network.table.listFavorites(userId);
  const liveIds = listHeartIds(accountFavorites);
  assertNoForeignHearts(simulation, accountFavorites, userId);
  for (const [id, { owner, isRemoved }] of hearts) {
    if (isRemoved) assert(!liveIds.includes(id), `Returned heart ${id}`);
    else if (owner === userId) assert(liveIds.includes(id), `Lost heart ${id}`);
  }
  for (const device of devices)
    assert.deepEqual(listShownFavorites(device), accountFavorites, 'Diverged');
}

async function runHistory(steps, removedRule) {
  const simulation = createSimulation(removedRule);
  for (const step of steps) {
    await simulation.runStep(step);
    for (const device of simulation.devices) {
      const userId = device.session.getUserId();
      if (userId) assertNoForeignHearts(simulation, listShownFavorites(device), userId);
    }
  }
  await assertAccountConverges(simulation, 0);
  await assertAccountConverges(simulation, 1);
}

test(`${HISTORY_COUNT} histories have no lost, returned, leaked or diverged heart`, async () => {
  await fc.assert(fc.asyncProperty(history, runHistory), { numRuns: HISTORY_COUNT });
}, 600_000);

test.each([
  ['namedRemovals', 'Lost heart'],
  ['earlyTombstones', 'Returned heart'],
  ['rowOwners', 'Leaked heart'],
])('without the %s rule, the model reports "%s"', async (removedRule, expectedMessage) => {
  const property = fc.asyncProperty(history, (steps) => runHistory(steps, removedRule));
  const { errorInstance } = await fc.check(property, { numRuns: 2000, endOnFailure: true });
  expect(errorInstance?.message).toContain(expectedMessage);
});
