import { distance } from 'fastest-levenshtein';
import type { Patient } from './records';
import { parseSearchTerms } from './search';

const MAX_NAME_EDIT_DISTANCE = 2;

export type PatientIdentity = Pick<
  Patient,
  'firstName' | 'lastName' | 'dob' | 'mrn'
>;

/** An MRN without case, separators and leading zeros; empty when there is none. */
export function buildMrnKey(mrn: string | null): string {
  return (mrn ?? '')
    .toLowerCase()
    .replace(/[\s.#-]/g, '')
    .replace(/^0+/, '');
}

function buildNameKey(...names: string[]): string {
  return parseSearchTerms(names.join(' ')).sort().join('');
}

/** The same MRN, or the same date of birth with the same last name or a nearly equal name. */
export function isLikelyDuplicate(
  first: PatientIdentity,
  second: PatientIdentity,
): boolean {
  const mrnKey = buildMrnKey(first.mrn);
  if (mrnKey !== '' && mrnKey === buildMrnKey(second.mrn)) {
    return true;
  }
  return (
    first.dob === second.dob &&
    (buildNameKey(first.lastName) === buildNameKey(second.lastName) ||
      distance(
        buildNameKey(first.firstName, first.lastName),
        buildNameKey(second.firstName, second.lastName),
      ) <= MAX_NAME_EDIT_DISTANCE)
  );
}
