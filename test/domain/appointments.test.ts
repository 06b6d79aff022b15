import fc from 'fast-check';
import {
  listSeriesDates,
  suggestStartTime,
} from '../../src/domain/appointments';
import { addDays } from '../../src/domain/dates';
import { buildEntry, DATE, getTimeMs } from '../support/schedule';

test('a series has one visit per chosen weekday and week, from any first date', () => {
  fc.assert(
    fc.property(
      fc.nat(800),
      fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      fc.integer({ min: 1, max: 26 }),
      (dayOffset, weekdays, weekCount) => {
        const firstDate = addDays(DATE, dayOffset);

        const dates = listSeriesDates(firstDate, { weekdays, weekCount });

        expect(new Set(dates).size).toBe(weekdays.length * weekCount);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['an empty day', [], '06:00', '09:00'],
  ['a day under way', [], '13:05', '13:15'],
  ['a day with a visit', ['10:00'], '06:00', '11:00'],
  ['the last minutes of the day', [], '23:58', '23:45'],
])('the suggested start on %s', (_name, times, currentTime, expected) => {
  const appointments = times.map(time => buildEntry(time, 39).appointment);

  expect(suggestStartTime(DATE, appointments, getTimeMs(currentTime))).toBe(
    expected,
  );
});
