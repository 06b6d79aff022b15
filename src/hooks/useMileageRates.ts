import { listRates } from '../database/tripRepository';
import type { MileageRate } from '../domain/records';
import { useLocalQuery, type QueryState } from './useLocalQuery';

export function useMileageRates(): QueryState<MileageRate[]> {
  return useLocalQuery(['mileage_rates'], listRates);
}
