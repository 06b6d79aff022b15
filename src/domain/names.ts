import type { Patient } from './records';

export function formatPatientName(
  patient: Pick<Patient, 'firstName' | 'lastName'>,
): string {
  return `${patient.firstName} ${patient.lastName}`;
}

export function getInitials(name: string): string {
  const letters = name
    .split(/\s+/)
    .filter(Boolean)
    .map(word => [...word][0]);
  return (
    letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')
  ).toUpperCase();
}
