import type { Coordinate } from './distance';
import type { Patient } from './records';

export type PinState =
  | 'manual'
  | 'exact'
  | 'approximate'
  | 'notFound'
  | 'pending'
  | 'noAddress';

export function getPin({
  lat,
  lng,
}: Pick<Patient, 'lat' | 'lng'>): Coordinate | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function getPinState(patient: Patient): PinState {
  if (getPin(patient)) {
    if (patient.pinPrecision === 'manual') {
      return 'manual';
    }
    return patient.pinPrecision === 'house' ? 'exact' : 'approximate';
  }
  if (patient.address.trim() === '') {
    return 'noAddress';
  }
  return patient.pinPrecision === 'not_found' ? 'notFound' : 'pending';
}

/** The address up to its city: "724 S Ann St, Baltimore". */
export function formatShortAddress({
  address,
  city,
}: Pick<Patient, 'address' | 'city'>): string {
  const cityIndex = address.toLowerCase().indexOf(`, ${city.toLowerCase()},`);
  return cityIndex < 0
    ? address
    : address.slice(0, cityIndex + city.length + 2);
}
