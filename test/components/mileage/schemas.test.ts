import fc from 'fast-check';
import {
  buildMilesSchema,
  formatMilesInput,
  RATE_SCHEMA,
} from '../../../src/components/mileage/fieldSchemas';
import { buildTripSchema } from '../../../src/components/mileage/tripSchema';
import { editDistance, getTripStatus } from '../../../src/domain/trips';
import { buildUser } from '../../support/factories';
import { buildTrip } from '../../support/travel';

const TRIP = buildTrip(buildUser(), { miles: 5.8 });

function getMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 12.5 mi', 12.5],
  ['.5', 0.5],
  ['7.', 7],
  ['0', 0],
])('the distance %j is %d miles', (text, expected) => {
  expect(buildMilesSchema('mi').parse(text)).toBe(expected);
});

test.each([
  ['', 'Enter the distance.'],
  ['-3', 'negative'],
  ['far', 'Enter a number'],
  ['1e3', 'Enter a number'],
  ['12 5', 'Enter a number'],
  ['12 km', 'Enter a number'],
  ['.', 'Enter a number'],
  ['1,250', 'thousands separator'],
  ['1250', 'Check the decimal point'],
])('the distance %j is refused with %j', (text, expected) => {
  expect(getMessage(buildMilesSchema('mi'), text)).toContain(expected);
});

test.each(['mi', 'km'])(
  'a distance shown in %s is read back unchanged',
  units => {
    fc.assert(
      fc.property(fc.nat(100_000), centimiles => {
        const miles = centimiles / 100;
        expect(
          buildMilesSchema(units).parse(formatMilesInput(miles, units)),
        ).toBe(miles);
      }),
      { seed: 1 },
    );
  },
);

test.each([
  ['70', 70],
  ['72,5', 72.5],
  ['72.5¢', 72.5],
])('the rate %j is %d cents', (text, expected) => {
  expect(RATE_SCHEMA.parse(text)).toBe(expected);
});

test.each([
  ['', 'Enter the rate'],
  ['-70', 'negative'],
  ['seventy', 'Enter a number'],
  ['0.725', 'cents, not dollars'],
  ['$0.70', 'cents, not dollars'],
  ['72.55', 'one decimal'],
  ['725', 'Check the decimal point'],
])('the rate %j is refused with %j', (text, expected) => {
  expect(getMessage(RATE_SCHEMA, text)).toContain(expected);
});

test.each([
  ['7.2', 'Add a reason for manual miles.'],
  ['5.8', undefined],
])(
  'saving %s miles over a measured 5.8 without a reason gives %j',
  (miles, expected) => {
    expect(
      getMessage(buildTripSchema('mi', TRIP, false), {
        ...TRIP,
        miles,
        reason: ' ',
      }),
    ).toBe(expected);
  },
);

test('a reason settles a trip that needs review as manual', () => {
  const trip = { ...TRIP, reviewReasons: ['gap'] };

  expect(getTripStatus(editDistance(trip, 5.8, 'Checked the map'))).toBe(
    'manual',
  );
});

test('restoring the measured distance makes the trip verified again', () => {
  expect(
    getTripStatus(editDistance(editDistance(TRIP, 7.2, 'Detour'), 5.8, '')),
  ).toBe('verified');
});
