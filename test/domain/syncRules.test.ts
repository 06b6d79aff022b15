import fc from 'fast-check';
import { getRetryDelayMs, stampEdit } from '../../src/domain/syncRules';

test('an edit is stamped after its previous state, whatever the clock says', () => {
  const time = fc.integer({ min: 0, max: 4e12 });
  fc.assert(
    fc.property(time, time, (timeMs, previousMs) => {
      const previousStamp = new Date(previousMs).toISOString();
      expect(stampEdit(timeMs, previousStamp) > previousStamp).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  [1, 0, 1_000],
  [1, 1, 2_000],
  [4, 0.5, 12_000],
  [2000, 1, 300_000],
])(
  'failure %d with jitter %d waits %d ms',
  (failureCount, jitter, expected) => {
    expect(getRetryDelayMs(failureCount, jitter)).toBe(expected);
  },
);
