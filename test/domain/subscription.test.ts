import fc from 'fast-check';
import {
  canStartNewWork,
  countTrialDaysLeft,
  getAccess,
  getAnnualSavingPercent,
} from '../../src/domain/subscription';

const HOUR_MS = 3_600_000;
const user = { createdAt: '2027-01-01T00:00:00.000Z' };

const getTimeAt = hours => Date.parse(user.createdAt) + hours * HOUR_MS;

function buildCheck(status, hours) {
  return { subscription: { status }, checkedAt: getTimeAt(hours) };
}

test.each([
  ['an active status 72 hours old', buildCheck('active', 500), 572, 'active'],
  ['an older active status', buildCheck('active', 500), 572.01, 'unverified'],
  [
    'a trial status that outlasts the trial',
    buildCheck('trial', 160),
    200,
    'trial',
  ],
  ['an old status during the trial', buildCheck('trial', 0), 167, 'trial'],
  ['an old status after the trial', buildCheck('trial', 0), 168, 'unverified'],
  ['no status during the trial', null, 1, 'trial'],
  ['no status after the trial', null, 168, 'unverified'],
  ['a clock set far back', buildCheck('active', 500), -500, 'unverified'],
])('access with %s', (_name, check, hours, expected) => {
  expect(getAccess(user, check, getTimeAt(hours))).toBe(expected);
});

test('an expired status blocks new work whatever the clock says', () => {
  fc.assert(
    fc.property(fc.integer({ min: -10_000, max: 10_000 }), hours => {
      const check = buildCheck('expired', 200);

      expect(canStartNewWork(getAccess(user, check, getTimeAt(hours)))).toBe(
        false,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [-1, 7],
  [0, 7],
  [48, 5],
  [167, 1],
])('%d hours after sign-up, %d trial days are left', (hours, expected) => {
  expect(countTrialDaysLeft(user, getTimeAt(hours))).toBe(expected);
});

test.each([
  [11999, 33],
  [20000, 0],
])('an annual price of %d cents saves %d percent', (priceCents, expected) => {
  const offers = [
    { plan: 'annual', priceCents },
    { plan: 'monthly', priceCents: 1499 },
  ];

  expect(getAnnualSavingPercent(offers)).toBe(expected);
});
