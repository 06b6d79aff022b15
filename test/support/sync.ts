import { createId } from '../../src/domain/ids';
import { createDevice } from './device';
import { buildUser } from './factories';

/**
 * A device whose first sync has finished. Set `network.intercept` to a function of
 * (request, forward) to fail, delay or answer its requests.
 */
export async function createSyncedDevice({ server, ...options }) {
  const network = { intercept: (request, forward) => forward(request) };
  const device = await createDevice({
    ...options,
    server: {
      createToken: user => server.createToken(user),
      adapter: request =>
        request.url.startsWith('/sync/')
          ? network.intercept(request, server.adapter)
          : server.adapter(request),
    },
  });
  await device.session.sync.syncNow();
  return Object.assign(device, { network });
}

export async function createColleagueDevices(server) {
  const orgId = createId();
  const createMemberDevice = () =>
    createSyncedDevice({ server, user: buildUser({ orgId, role: 'member' }) });
  return [await createMemberDevice(), await createMemberDevice()];
}

export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.session.sync.syncNow();
  }
}

export function setOffline(device, isOffline) {
  device.fakes.environment.isAirplaneMode.set(isOffline);
}

export function getSyncStatus(device) {
  return device.store.getState().sync;
}

export function listPayloads(device, table) {
  return device.session.database.queryPayloads(`SELECT payload FROM ${table}`);
}

export function listPushedBatches(server) {
  return server.requests
    .filter(request => request.path === '/sync/push')
    .map(request => request.body.items);
}

export function buildReply(request, status, data) {
  return { status, statusText: '', headers: {}, config: request, data };
}

export async function dropReply(request, forward) {
  await forward(request);
  throw new Error('reply dropped');
}

export function restoreNetwork(device) {
  device.network.intercept = (request, forward) => forward(request);
}
