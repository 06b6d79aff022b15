import { listRates } from '../../database/tripRepository';
import { getRateStartDate } from '../../domain/deduction';
import { deriveId } from '../../domain/ids';
import type { MileageRate } from '../../domain/records';
import type { Session } from '../../session/openSession';

export type RateInput = Pick<MileageRate, 'centsPerMile' | 'effectiveDate'>;

/** Replaces every rate of `year`. */
export function saveYearRates(
  { database, records, userId }: Session,
  year: number,
  inputs: RateInput[],
): Promise<void> {
  const rates = inputs.map(input => ({
    ...input,
    year,
    id: deriveId('mileageRate', userId, getRateStartDate({ ...input, year })),
  }));
  return records.transact(async transaction => {
    for (const stored of await listRates(database)) {
      if (stored.year === year && !rates.some(({ id }) => id === stored.id)) {
        transaction.remove('mileageRate', stored.id);
      }
    }
    rates.forEach(rate => transaction.save('mileageRate', rate));
  });
}
