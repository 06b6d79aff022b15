import fc from 'fast-check';
import {
  correctPhaseTimes,
  enterPhase,
  findImplausiblePhase,
  getNextPhase,
  getPhaseSeconds,
  revertPhase,
  TIMED_PHASES,
} from '../../src/domain/phases';

const START = '1970-01-01T00:00:00.000Z';
const HOUR_MS = 3_600_000;
const TRAVELING_VISIT = {
  phase: 'traveling',
  travelSec: 0,
  onSiteSec: 0,
  docSec: 0,
  phaseStartedAt: START,
  startedAt: START,
  arrivedAt: null,
  departedAt: null,
  hasTravel: true,
  notSeenReason: null,
  timeCorrections: [],
};

test('enterPhase adds the elapsed seconds to travelSec', () => {
  expect(
    enterPhase({ ...TRAVELING_VISIT, travelSec: 60 }, 'on_site', 90_000)
      .travelSec,
  ).toBe(150);
});

test('a clock that moved backwards adds no negative time', () => {
  expect(enterPhase(TRAVELING_VISIT, 'on_site', -HOUR_MS).travelSec).toBe(0);
});

test('after revertPhase, the time since the mistaken tap counts in the previous phase', () => {
  const visit = revertPhase(enterPhase(TRAVELING_VISIT, 'on_site', 60_000));

  expect(getPhaseSeconds(visit, 'traveling', 100_000)).toBe(100);
});

test('any sequence of taps and undos accounts for every second once', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), fc.nat(5000))), steps => {
      let visit = TRAVELING_VISIT;
      let timeMs = 0;
      for (const [isUndo, seconds] of steps) {
        timeMs += seconds * 1000;
        visit =
          isUndo || visit.phase === 'documenting'
            ? revertPhase(visit)
            : enterPhase(visit, getNextPhase(visit.phase), timeMs);
      }
      const total = TIMED_PHASES.reduce(
        (sum, phase) => sum + getPhaseSeconds(visit, phase, timeMs),
        0,
      );
      expect(total).toBe(timeMs / 1000);
    }),
    { seed: 1 },
  );
});

test('a correction keeps the original time and the reason', () => {
  const visit = correctPhaseTimes(
    TRAVELING_VISIT,
    { traveling: 900 },
    'Forgot to tap',
    HOUR_MS,
  );

  expect(visit).toMatchObject({
    travelSec: 900,
    timeCorrections: [
      { originalSec: 3600, correctedSec: 900, reason: 'Forgot to tap' },
    ],
  });
});

test('a correction moves the arrival to match', () => {
  const onSite = enterPhase(TRAVELING_VISIT, 'on_site', HOUR_MS);

  expect(
    correctPhaseTimes(onSite, { traveling: 900 }, 'Late tap', HOUR_MS)
      .arrivedAt,
  ).toBe('1970-01-01T00:15:00.000Z');
});

test('the departure follows a correction that was made while still on site', () => {
  const onSite = enterPhase(TRAVELING_VISIT, 'on_site', HOUR_MS);
  const corrected = correctPhaseTimes(
    onSite,
    { on_site: 2700 },
    'Timer left running',
    20 * HOUR_MS,
  );

  expect(enterPhase(corrected, 'documenting', 20 * HOUR_MS).departedAt).toBe(
    '1970-01-01T01:45:00.000Z',
  );
});

test('adding travel time to a visit that was started on arrival keeps the arrival', () => {
  const onSite = enterPhase(TRAVELING_VISIT, 'on_site', 0);

  expect(
    correctPhaseTimes(onSite, { traveling: 1200 }, 'Forgot to tap', HOUR_MS)
      .arrivedAt,
  ).toBe(START);
});

test.each([
  [3, undefined],
  [3.1, 'traveling'],
])(
  'after %d hours of travel the implausible phase is %s',
  (hours, expected) => {
    expect(findImplausiblePhase(TRAVELING_VISIT, hours * HOUR_MS)).toBe(
      expected,
    );
  },
);
