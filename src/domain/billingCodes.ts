export type CodeSystem = 'icd' | 'cpt';

export interface BillingCode {
  code: string;
  /** Empty for a CPT code, and for an ICD-10-CM code that was typed offline. */
  description: string;
}

export const CODE_SYSTEMS: CodeSystem[] = ['icd', 'cpt'];
export const CODE_FIELDS = { icd: 'icdCodes', cpt: 'cptCodes' } as const;

// Five digits, four digits and a category letter, or a HCPCS code such as G0151; then modifiers.
const CPT_FORMAT = /^(\d{4}[\dAFMTU]|[A-V]\d{4})((?:[ -]?[A-Z\d]{2}){0,4})$/;
const ICD_FORMAT = /^([A-Z]\d[A-Z\d]|QA\d)[. ]?([A-Z\d]{0,4})$/;

/** "z471" gives "Z47.1". Null when `text` does not have the format of an ICD-10-CM code. */
export function parseIcdCode(text: string): string | null {
  const match = text.trim().toUpperCase().match(ICD_FORMAT);
  return match && match.slice(1).filter(Boolean).join('.');
}

/** "97110 gp" gives "97110-GP". Checks the format only, since the CPT list is licensed. */
export function parseCptCode(text: string): string | null {
  const match = text.trim().toUpperCase().match(CPT_FORMAT);
  // Digits with no separator are a mistyped code, not a modifier.
  if (!match || /^\d/.test(match[2])) {
    return null;
  }
  return [match[1], ...(match[2].match(/[A-Z\d]{2}/g) ?? [])].join('-');
}
