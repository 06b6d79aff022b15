import type { Patient } from '../../records';
import { findNames } from './names';
import { findDatesOfBirth, findMrns } from './numbers';
import { tokenizeText, type TextSpan } from '../tokens';

const PLACEHOLDER = /\[(?:NAME|DOB|MRN)_\d+\]/g;

export type PatientIdentifiers = Pick<
  Patient,
  'firstName' | 'lastName' | 'dob' | 'mrn'
>;

export interface Redaction {
  text: string;
  originalsByPlaceholder: ReadonlyMap<string, string>;
}

/** Text that already looks like a placeholder gets one of its own, so that it is restored as it was. */
function findLiteralPlaceholders(text: string): TextSpan[] {
  return [...text.matchAll(PLACEHOLDER)].map(({ 0: match, index = 0 }) => ({
    start: index,
    end: index + match.length,
  }));
}

/** Replaces the patient's name, date of birth and MRN. Each distinct matched text has one placeholder. */
export function redactTranscript(
  transcript: string,
  patient: PatientIdentifiers,
): Redaction {
  const tokens = tokenizeText(transcript);
  const spansByKind = {
    DOB: findDatesOfBirth(tokens, patient.dob),
    MRN: findMrns(tokens, patient.mrn ?? ''),
    NAME: [
      ...findNames(tokens, patient),
      ...findLiteralPlaceholders(transcript),
    ],
  };
  const matches = Object.entries(spansByKind)
    .flatMap(([kind, spans]) => spans.map(span => ({ kind, ...span })))
    .sort(
      (first, second) => first.start - second.start || second.end - first.end,
    );

  const placeholdersByOriginal = new Map<string, string>();
  const countsByKind = new Map<string, number>();
  let text = '';
  let offset = 0;
  for (const { kind, start, end } of matches) {
    if (end <= offset) {
      continue;
    }
    // A match that overlaps the previous one covers only its remainder.
    const original = transcript.slice(Math.max(start, offset), end);
    if (!placeholdersByOriginal.has(original)) {
      countsByKind.set(kind, (countsByKind.get(kind) ?? 0) + 1);
      placeholdersByOriginal.set(
        original,
        `[${kind}_${countsByKind.get(kind)}]`,
      );
    }
    text +=
      transcript.slice(offset, start) + placeholdersByOriginal.get(original);
    offset = end;
  }
  return {
    text: text + transcript.slice(offset),
    originalsByPlaceholder: new Map(
      [...placeholdersByOriginal].map(([original, placeholder]) => [
        placeholder,
        original,
      ]),
    ),
  };
}

export function restoreIdentifiers(text: string, redaction: Redaction): string {
  return text.replace(
    PLACEHOLDER,
    placeholder =>
      redaction.originalsByPlaceholder.get(placeholder) ?? placeholder,
  );
}

export function hasUnknownPlaceholder(
  text: string,
  redaction: Redaction,
): boolean {
  return (text.match(PLACEHOLDER) ?? []).some(
    placeholder => !redaction.originalsByPlaceholder.has(placeholder),
  );
}
