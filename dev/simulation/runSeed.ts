import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { countUnsyncedChanges } from '../../src/database/outboxRepository';
import { createId } from '../../src/domain/ids';
import { syncToCompletion, type SyncAccount } from '../stack/syncClient';
import { createChart, deleteTrip, editRecord } from './edits';
import { History } from './History';
import {
  checkInvariants,
  listRecoverableTexts,
  readSnapshot,
  type Snapshot,
} from './invariants';
import { SeededRandom } from './SeededRandom';
import { SimulatedDevice, type SimulatedServer } from './SimulatedDevice';

export interface SeedOptions {
  seed: number;
  server: SimulatedServer;
  /** Two members of a new organization. */
  colleagues: SyncAccount[];
  /** A member of another organization. */
  stranger: SyncAccount;
  killsServer: boolean;
}

const STEP_COUNT = 70;
const STEP_WEIGHTS = {
  edit: 44,
  delete: 4,
  sync: 18,
  syncInBackground: 14,
  deliverDelayed: 6,
  killApp: 5,
  changeClock: 3,
};
const STEPS = Object.entries(STEP_WEIGHTS).flatMap(([step, weight]) =>
  Array(weight).fill(step as keyof typeof STEP_WEIGHTS),
) as (keyof typeof STEP_WEIGHTS)[];

async function runStep(
  device: SimulatedDevice,
  history: History,
  random: SeededRandom,
): Promise<void> {
  switch (random.pickItem(STEPS)) {
    case 'edit':
      return editRecord({ device, history, random });
    case 'delete':
      return deleteTrip({ device, history, random });
    case 'sync':
      return device.client.sync.syncNow();
    case 'syncInBackground':
      device.client.sync.syncNow();
      return setTimeout(random.getFraction() * 10);
    case 'deliverDelayed':
      return device.deliverDelayedRequests();
    case 'killApp':
      return device.killAndRelaunch();
    case 'changeClock':
      return device.changeClock();
  }
}

/** The stranger pushes to every id that the colleagues used, and then pulls. */
async function tryForeignWrites(stranger: SimulatedDevice, snapshot: Snapshot) {
  const items = Object.values(snapshot).map(({ entity, record }) => ({
    id: createId(),
    entity,
    recordId: record.id,
    op: 'upsert' as const,
    payload: record,
  }));
  const push = () =>
    stranger.client.api.post('/sync/push', { body: { items } });
  const { results } = await push().catch(push);
  assert.ok(
    results.every(({ status }) => status === 403 || status === 422),
    'a stranger’s write was not refused',
  );
  await syncToCompletion(stranger.client);
}

/** Throws if an invariant is broken. Returns the number of edits, and of lost edits kept. */
export async function runSeed(options: SeedOptions) {
  const { seed, server, colleagues, stranger, killsServer } = options;
  const random = new SeededRandom(String(seed));
  const history = new History(colleagues[0].orgId);
  async function launchDevice(account: SyncAccount, name: string | number) {
    const deviceRandom = new SeededRandom(`${seed}:${name}`);
    const device = new SimulatedDevice({
      account,
      server,
      history,
      random: deviceRandom,
    });
    await device.launch();
    return device;
  }
  async function launchReliableDevice(account: SyncAccount) {
    return Object.assign(await launchDevice(account, ''), { hasFaults: false });
  }
  const owners = [
    colleagues[0],
    colleagues[0],
    colleagues[1],
    random.pickItem(colleagues),
  ];
  const devices = await Promise.all(owners.map(launchDevice));

  await createChart({ device: devices[0], history, random });
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = random.pickItem(devices);
    if (killsServer && step === STEP_COUNT / 2) {
      await createChart({ device, history, random });
      Object.assign(device, { hasFaults: false, killsServerInNextPush: true });
      await device.client.sync.syncNow();
      device.hasFaults = true;
    }
    await runStep(device, history, random);
  }

  for (const device of devices) {
    device.hasFaults = false;
    // A relaunch ends the syncs under way, which may predate the last edits.
    await device.killAndRelaunch();
    await syncToCompletion(device.client);
    await device.deliverDelayedRequests();
  }
  const allRecords: Snapshot = {};
  for (const account of colleagues) {
    const newDevice = await launchReliableDevice(account);
    await syncToCompletion(newDevice.client);
    const expected = await readSnapshot(newDevice.client);
    for (const device of devices.filter(each => each.account === account)) {
      await syncToCompletion(device.client);
      history.violations.push(...device.client.errors);
      assert.equal(
        await countUnsyncedChanges(device.client.database),
        0,
        'an item failed',
      );
      assert.deepEqual(
        await readSnapshot(device.client),
        expected,
        'devices diverged',
      );
    }
    Object.assign(allRecords, expected);
  }
  await tryForeignWrites(await launchReliableDevice(stranger), allRecords);

  if (history.violations.length > 0) {
    throw history.violations[0];
  }
  checkInvariants(history, allRecords);
  const conflictCount = listRecoverableTexts(allRecords).length;
  return { editCount: history.markers.size, conflictCount };
}
