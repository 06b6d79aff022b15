import { createNodeApiClient } from '../../dev/stack/accounts';
import { createAgencies } from '../../dev/stack/syncClient';
import { startTemporaryServer } from '../../dev/stack/temporaryServer';
import { createApiClient } from '../../src/api/client';
import { createId } from '../../src/domain/ids';
import { InMemoryServer } from '../server/InMemoryServer';
import { buildUser } from './factories';

const AGENCY_COUNT = 40;
export const PATIENT = {
  firstName: 'Walter',
  lastName: 'Okafor',
  dob: '1948-03-04',
};
const APPOINTMENT = { start: '2026-06-30T14:00:00Z', durationMin: 45 };
export const NOTE = {
  status: 'draft',
  subjective: 'S',
  objective: 'O',
  assessment: 'A',
  plan: 'P',
};
export const TRIP = { date: '2026-06-30', miles: 3 };
export const getStamp = hour => `2020-01-01T0${hour}:00:00.000Z`;

export async function startRealServer() {
  const server = await startTemporaryServer();
  const agencies = await createAgencies(server.environment, AGENCY_COUNT, 2);
  return {
    createAgency: () =>
      agencies.pop().map(account => ({
        ...account,
        api: createNodeApiClient(server.url, account.token),
      })),
    removeMember: (admin, member) =>
      admin.api.delete('/organizations/members/{userId}', {
        path: { userId: member.id },
      }),
    stop: server.stop,
  };
}

export function startInMemoryServer() {
  const server = new InMemoryServer();
  function createAccount(orgId) {
    const user = buildUser({ orgId });
    const token = server.createToken(user);
    const options = {
      baseUrl: '',
      adapter: server.adapter,
      getToken: () => token,
    };
    return { ...user, api: createApiClient(options) };
  }
  return {
    createAgency: (orgId = createId()) => [
      createAccount(orgId),
      createAccount(orgId),
    ],
    removeMember: (_admin, member) =>
      server.createToken({ ...member, orgId: null }),
    stop() {},
  };
}

export function buildItem(entity, payload, overrides) {
  return {
    id: createId(),
    entity,
    recordId: createId(),
    op: 'upsert',
    payload,
    ...overrides,
  };
}

export function buildEdit({ entity, recordId }, payload, overrides) {
  return buildItem(entity, payload, { recordId, ...overrides });
}

export function buildChart(orgId) {
  const patient = buildItem('patient', {
    ...PATIENT,
    orgId,
    updatedAt: getStamp(1),
  });
  const appointment = buildItem('appointment', {
    ...APPOINTMENT,
    patientId: patient.recordId,
  });
  const visit = buildItem('visit', {
    phase: 'done',
    appointmentId: appointment.recordId,
  });
  const note = buildItem('note', {
    ...NOTE,
    visitId: visit.recordId,
    updatedAt: getStamp(1),
  });
  return { patient, appointment, visit, note };
}

export async function pushItems({ api }, ...items) {
  return (await api.post('/sync/push', { body: { items } })).results;
}

export async function pushForStatuses(account, ...items) {
  return (await pushItems(account, ...items)).map(result => result.status);
}

export const pullPage = ({ api }, since) =>
  api.get('/sync/pull', { query: { since } });

export async function pullPayloads(account, entity, since) {
  const { changes } = await pullPage(account, since);
  return changes
    .filter(each => each.entity === entity)
    .map(each => each.payload);
}
