import {
  acceptOptimizedDay,
  fetchOptimizedDay,
  refreshLegs,
} from '../../../src/actions/schedule/routeActions';
import { listDayEntries } from '../../../src/database/appointmentRepository';
import { toStartInstant } from '../../../src/domain/appointments';
import { addDays, toLocalDate } from '../../../src/domain/dates';
import { buildDayStops } from '../../../src/domain/dayPlan';
import { HttpError } from '../../server/InMemoryServer';
import { createDevice } from '../../support/device';
import { buildAppointment, buildPatient } from '../../support/factories';

const TOMORROW = addDays(toLocalDate(Date.now()), 1);

async function loadStops({ database, userId }) {
  return buildDayStops(await listDayEntries(database, userId, TOMORROW));
}

/** The server proposes the reverse order, at the same times. */
async function createDay({ savedSeconds = 600 } = {}) {
  const device = await createDevice();
  const { session, server, user } = device;
  const ids = [];
  for (const [index, time] of ['09:00', '11:00'].entries()) {
    const patient = buildPatient(user, { lat: 39.3 + index / 10 });
    const start = toStartInstant(TOMORROW, time);
    const appointment = buildAppointment(user, patient, { start });
    await session.records.save('patient', patient);
    await session.records.save('appointment', appointment);
    ids.push(appointment.id);
  }
  server.setHandler('post', '/routes/legs', ({ body }) => ({
    legs: body.stops.map(({ id }, index) => ({
      stopId: id,
      driveSeconds: index * 900,
      distanceMeters: index * 8000,
    })),
  }));
  server.setHandler('post', '/routes/optimize', ({ body }) => {
    const buildRoute = (order, driveSeconds) => ({
      driveSeconds,
      stops: order.map((id, index) => ({
        id,
        start: body.stops[index].start,
        lateSeconds: 0,
      })),
    });
    return {
      current: buildRoute(ids, 1800),
      proposed: buildRoute([...ids].reverse(), 1800 - savedSeconds),
    };
  });
  return { device, session, server, ids };
}

test('the last computed legs survive an app kill', async () => {
  const { device, session } = await createDay();
  await refreshLegs(session, TOMORROW, await loadStops(session), () => true);

  const stops = await loadStops((await device.relaunch()).session);

  expect(stops.map(stop => stop.leg?.driveSeconds)).toEqual([undefined, 900]);
});

test('moving a pin drops the stored leg to it', async () => {
  const { session } = await createDay();
  const stops = await loadStops(session);
  await refreshLegs(session, TOMORROW, stops, () => true);

  await session.records.update('patient', stops[1].patient.id, { lat: 39.5 });

  expect((await loadStops(session))[1].leg).toBeNull();
});

test('accepting rewrites the order and sortIndex', async () => {
  const { session, ids } = await createDay();
  const { preview } = await fetchOptimizedDay(session, TOMORROW);

  await acceptOptimizedDay(session, TOMORROW, preview);

  expect(
    (await loadStops(session)).map(stop => stop.appointment),
  ).toMatchObject([
    { id: ids[1], sortIndex: 1 },
    { id: ids[0], sortIndex: 2 },
  ]);
});

test('a preview of a day that has changed since is not applied', async () => {
  const { session, ids } = await createDay();
  const { preview } = await fetchOptimizedDay(session, TOMORROW);
  await session.records.update('appointment', ids[0], { fixedTime: true });

  expect(await acceptOptimizedDay(session, TOMORROW, preview)).toBeNull();
});

test('a saving under one minute is no benefit', async () => {
  const { session } = await createDay({ savedSeconds: 59 });

  const { preview } = await fetchOptimizedDay(session, TOMORROW);

  expect(preview.benefit).toBe('none');
});

test.each([
  [422, 'too_many_stops', 'tooMany'],
  [503, 'service_unavailable', 'noAnswer'],
])('a %i %s reply gives the outcome %s', async (status, code, expected) => {
  const { session, server } = await createDay();
  server.setHandler('post', '/routes/optimize', () => {
    throw new HttpError(status, code);
  });

  expect(await fetchOptimizedDay(session, TOMORROW)).toEqual({
    status: expected,
  });
});
