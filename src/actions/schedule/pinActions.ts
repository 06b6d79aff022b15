import { ApiError } from '../../api/ApiError';
import type { Coordinate } from '../../domain/distance';
import type { Schemas } from '../../domain/records';
import type { SessionContext } from '../../session/types';

export type AddressPrecision =
  | Schemas['GeocodedPin']['precision']
  | 'not_found';

export async function fetchAddressPrecision(
  { api }: SessionContext,
  address: string,
): Promise<AddressPrecision> {
  try {
    return (await api.post('/geocode', { body: { address } })).precision;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'address_not_found') {
      return 'not_found';
    }
    throw error;
  }
}

export function saveManualPin(
  { records }: SessionContext,
  patientId: string,
  { lat, lng }: Coordinate,
): Promise<void> {
  return records.update('patient', patientId, {
    lat,
    lng,
    pinPrecision: 'manual',
  });
}
