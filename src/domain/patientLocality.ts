import type { Patient } from './records';

/** The city, or the whole address until the server has derived the city from it. */
export function getLocality(patient: Patient): string {
  return patient.city || patient.address;
}
