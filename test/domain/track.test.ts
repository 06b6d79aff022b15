import fc from 'fast-check';
import { join } from 'node:path';
import { evaluateTrack } from '../../dev/gps/evaluateTrack';
import {
  appendParkedJitter,
  displaceFirstFix,
  offsetPoint,
} from '../../dev/gps/faults';
import { readTrackFile } from '../../dev/gps/trackFile';
import {
  addTrackPoint,
  createOdometer,
  measureTrack,
} from '../../src/domain/track';

const ORIGIN = {
  lat: 39.29,
  lng: -76.58,
  accuracyM: 5,
  timeMs: 0,
  isMocked: false,
};

function buildPoint(seconds, northMeters, overrides = {}) {
  return {
    ...offsetPoint(ORIGIN, northMeters),
    timeMs: seconds * 1000,
    ...overrides,
  };
}

/** One fix a second at 12.5 m/s. */
function buildDrive(meters) {
  return Array.from({ length: Math.round(meters / 12.5) + 1 }, (_, second) =>
    buildPoint(second, second * 12.5),
  );
}

function measureUntil(points, endSeconds) {
  return measureTrack(
    points.reduce(addTrackPoint, createOdometer(0)),
    endSeconds * 1000,
  );
}

test('a clean drive is measured and verified', () => {
  expect(evaluateTrack(buildDrive(5000))).toEqual({
    distanceMeters: expect.closeTo(5000, 0),
    reviewReasons: [],
  });
});

test('an 8-mile drive with no fix for the middle 12 minutes needs review', () => {
  const points = buildDrive(12_875).filter(
    (_, second) => second < 155 || second >= 875,
  );

  expect(evaluateTrack(points).reviewReasons).toEqual(['gap']);
});

test('600 parked fixes that alternate 10 m apart add no distance', () => {
  const points = Array.from({ length: 600 }, (_, second) =>
    buildPoint(second, (second % 2) * 10, { accuracyM: 20 }),
  );

  expect(evaluateTrack(points)).toEqual({
    distanceMeters: 0,
    reviewReasons: [],
  });
});

test.each([
  [50, 500],
  [51, 0],
])('a fix with accuracy %d m adds %d m', (accuracyM, expectedMeters) => {
  const points = [ORIGIN, buildPoint(20, 500, { accuracyM })];

  expect(evaluateTrack(points).distanceMeters).toBeCloseTo(expectedMeters, 0);
});

test.each([
  [555, 555],
  [556, 0],
])('a jump of %d m in 10 s adds %d m', (meters, expectedMeters) => {
  expect(
    evaluateTrack([ORIGIN, buildPoint(10, meters)]).distanceMeters,
  ).toBeCloseTo(expectedMeters, 0);
});

test('a cached fix from before the phase is ignored', () => {
  const points = [buildPoint(-600, 2000), ...buildDrive(1000)];

  expect(measureUntil(points, 80).distanceMeters).toBeCloseTo(1000, 0);
});

test('a fix with negative accuracy is ignored', () => {
  expect(
    evaluateTrack([ORIGIN, buildPoint(10, 300, { accuracyM: -1 })])
      .distanceMeters,
  ).toBe(0);
});

test('a first fix that is 2 km off costs only the first two steps', () => {
  expect(evaluateTrack(displaceFirstFix(buildDrive(5000)))).toEqual({
    distanceMeters: expect.closeTo(4975, 0),
    reviewReasons: [],
  });
});

test('a long stop without fixes is not a gap', () => {
  expect(
    evaluateTrack([ORIGIN, buildPoint(600, 12), buildPoint(601, 24)])
      .reviewReasons,
  ).toEqual([]);
});

test('fixes that stop while driving leave a gap at the end', () => {
  expect(measureUntil(buildDrive(1000), 400).reviewReasons).toEqual(['gap']);
});

test('losing the signal after parking is not a gap, even after a noisy fix', () => {
  const parked = [
    buildPoint(81, 1001),
    buildPoint(82, 1001),
    buildPoint(83, 1040, { accuracyM: 45 }),
  ];

  expect(
    measureUntil([...buildDrive(1000), ...parked], 400).reviewReasons,
  ).toEqual([]);
});

test('a late first fix while already driving leaves a gap at the start', () => {
  expect(measureUntil(buildDrive(2000).slice(60), 160).reviewReasons).toEqual([
    'gap',
  ]);
});

test('a sustained impossible speed is not verified', () => {
  const points = Array.from({ length: 120 }, (_, second) =>
    buildPoint(second, second * 100),
  );

  expect(evaluateTrack(points).reviewReasons).toEqual(['gap']);
});

test('mocked fixes are measured and need review', () => {
  const points = buildDrive(1000).map(point => ({ ...point, isMocked: true }));

  expect(evaluateTrack(points)).toEqual({
    distanceMeters: expect.closeTo(1000, 0),
    reviewReasons: ['mocked'],
  });
});

test('a track of approximate fixes needs review', () => {
  expect(
    evaluateTrack([buildPoint(0, 0, { accuracyM: 3000 })]).reviewReasons,
  ).toEqual(['approximate']);
});

test('a track without fixes needs review', () => {
  expect(evaluateTrack([]).reviewReasons).toEqual(['no_location']);
});

test('the distance never decreases, whatever the fixes', () => {
  const fixes = fc.array(
    fc.tuple(
      fc.integer({ min: -50, max: 500 }),
      fc.integer({ min: 0, max: 9000 }),
      fc.integer({ min: -1, max: 80 }),
    ),
  );
  fc.assert(
    fc.property(fixes, values => {
      values.reduce((odometer, [seconds, meters, accuracyM]) => {
        const next = addTrackPoint(
          odometer,
          buildPoint(seconds, meters, { accuracyM }),
        );
        expect(next.distanceMeters).toBeGreaterThanOrEqual(
          odometer.distanceMeters,
        );
        return next;
      }, createOdometer(0));
    }),
    { seed: 1 },
  );
});

const dataDirectory = process.env.CURBNOTE_DATA_DIRECTORY;
const describeWithData = dataDirectory ? describe : describe.skip;

describeWithData('recorded tracks (needs CURBNOTE_DATA_DIRECTORY)', () => {
  const readTrack = name => readTrackFile(join(dataDirectory, 'geo', name));

  describe.each([
    ['iowa_city_drive.csv', 1148],
    ['mountain_view_drive.csv', 1058],
  ])('%s, %d rows', (name, rowCount) => {
    test.each([
      ['as recorded', points => points],
      ['with a bad first fix', displaceFirstFix],
      ['with ten parked minutes', points => appendParkedJitter(points, 30, 1)],
    ])('is within 1%% %s', (_title, addFault) => {
      const points = readTrack(name).slice(0, rowCount);

      const { distanceMeters } = evaluateTrack(addFault(points));

      expect(
        Math.abs(distanceMeters / points.at(-1).referenceMeters - 1),
      ).toBeLessThan(0.01);
    });
  });

  test('the drive with real signal gaps needs review', () => {
    expect(
      evaluateTrack(readTrack('mountain_view_drive.csv')).reviewReasons,
    ).toEqual(['gap']);
  });

  test('the stationary phone adds no distance', () => {
    expect(
      evaluateTrack(readTrack('stationary_phone.csv')).distanceMeters,
    ).toBe(0);
  });
});
