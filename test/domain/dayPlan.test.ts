import {
  buildDayStops,
  computeDayTotals,
  computeDrivenMeters,
  findCurrentStop,
} from '../../src/domain/dayPlan';
import { buildEntry, connectEntries } from '../support/schedule';

const buildDay = (times, driveMinutes = 20) =>
  connectEntries(
    times.map((time, index) => buildEntry(time, 39.1 + index / 10)),
    driveMinutes,
  );
const listConflicts = entries =>
  buildDayStops(entries).map(stop => stop.conflict);

test('stops are numbered in time order, skipping cancelled visits', () => {
  const stops = buildDayStops([
    buildEntry('13:00', 39.1),
    buildEntry('11:00', 39.2, { status: 'cancelled' }),
    buildEntry('09:00', 39.3),
  ]);

  expect(stops.map(stop => [stop.appointment.id, stop.number])).toEqual([
    ['09:00', 1],
    ['11:00', null],
    ['13:00', 2],
  ]);
});

test('a drive that ends after the start is late, and the delay carries over', () => {
  expect(listConflicts(buildDay(['09:00', '09:55', '11:05', '13:00']))).toEqual(
    [null, { kind: 'late', minutes: 10 }, { kind: 'late', minutes: 5 }, null],
  );
});

test('a visit that starts before the previous one ends overlaps, even with no drive known', () => {
  expect(
    listConflicts([buildEntry('09:00', null), buildEntry('09:30', null)]),
  ).toEqual([null, { kind: 'overlap', minutes: 15 }]);
});

test('a completed visit no longer conflicts with the next', () => {
  const entries = buildDay(['09:00', '09:30']);
  entries[0].appointment.status = 'completed';

  expect(listConflicts(entries)).toEqual([null, null]);
});

test('cancelling a visit drops the leg that started there, and the total', () => {
  const entries = buildDay(['09:00', '11:00', '13:00', '15:00']);
  entries[1].appointment.status = 'cancelled';

  const stops = buildDayStops(entries);

  expect(stops.map(stop => stop.leg !== null)).toEqual([
    false,
    false,
    false,
    true,
  ]);
  expect(computeDayTotals(stops).remaining).toBeNull();
});

test('driving left excludes the visits already reached', () => {
  const entries = buildDay(['09:00', '11:00', '13:00']);
  entries[0].appointment.status = 'completed';
  entries[1].appointment.status = 'in_progress';
  entries[1].visit = { phase: 'on_site' };

  expect(computeDayTotals(buildDayStops(entries))).toEqual({
    visitCount: 3,
    completedCount: 1,
    hasStarted: true,
    remaining: { seconds: 1200, meters: 5000 },
    source: 'estimate',
  });
});

test('the visit under way is current, even after a scheduled one', () => {
  const stops = buildDayStops([
    buildEntry('09:00', 39.1),
    buildEntry('11:00', 39.2, { status: 'in_progress' }),
  ]);

  expect(findCurrentStop(stops).appointment.id).toBe('11:00');
});

test('a second attempt under way adds to the trip of the first', () => {
  const visit = { id: 'visit', phase: 'on_site', distanceMeters: 1600 };

  const meters = computeDrivenMeters(
    [{ visit }],
    [{ visitId: 'visit', miles: 1 }],
  );

  expect(meters).toBeCloseTo(3209.34);
});
