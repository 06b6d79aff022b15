import { distance } from 'fastest-levenshtein';
import type { Patient } from '../../records';
import { CLINICAL_WORDS, VALUE_WORDS } from '../clinicalWords';
import { tokenizeText, type TextSpan, type Token } from '../tokens';

const TITLES = new Set('mr mrs ms mx miss mister missus'.split(' '));

type PatientName = Pick<Patient, 'firstName' | 'lastName'>;

/** "O'Neil-Muñoz" gives oneil, munoz, neil and oneilmunoz. */
function listNameParts({ firstName, lastName }: PatientName): string[] {
  const parts = [firstName, lastName].flatMap(name => {
    const words = tokenizeText(name).map(token => token.word);
    const pieces = tokenizeText(name.replace(/['’]/g, ' '));
    return [...words, ...pieces.map(token => token.word), words.join('')];
  });
  // An initial, or a digit, would match clinical text such as "R knee".
  return [...new Set(parts)].filter(part => !/^[a-z]?$|\d/.test(part));
}

function isCapitalized({ text }: Token): boolean {
  return text[0] !== text[0].toLowerCase();
}

/** The allowed edit distance grows with the name's length, and when the context suggests a name. */
function isNearSpelling(word: string, part: string, isLikelyName: boolean) {
  const maxDistance =
    part.length >= (isLikelyName ? 6 : 8)
      ? 2
      : Number(part.length >= (isLikelyName ? 3 : 5));
  return (
    word.length >= 3 &&
    Math.abs(word.length - part.length) <= maxDistance &&
    distance(word, part) <= maxDistance
  );
}

function isNameToken(tokens: Token[], index: number, parts: string[]): boolean {
  const token = tokens[index];
  const previous: Token | undefined = tokens[index - 1];
  const next: Token | undefined = tokens[index + 1];
  const followsTitle =
    previous !== undefined &&
    TITLES.has(previous.word) &&
    /^\.? ?$/.test(token.gap);
  const adjoinsName =
    (token.gap === ' ' && parts.includes(previous?.word)) ||
    (next?.gap === ' ' && parts.includes(next.word));
  const isLikelyName = isCapitalized(token) || followsTitle || adjoinsName;
  if (parts.includes(token.word)) {
    return !VALUE_WORDS.has(token.word) || isLikelyName;
  }
  // "seven" is one edit from Steven, and "right" from Wright.
  if (
    CLINICAL_WORDS.has(token.word) &&
    !(followsTitle && isCapitalized(token))
  ) {
    return false;
  }
  return parts.some(part => isNearSpelling(token.word, part, isLikelyName));
}

/** The index of the last token of a name that is split or spelled: "Oka for", "O K A F O R". */
function findSplitNameEnd(tokens: Token[], index: number, parts: string[]) {
  let joined = tokens[index].word;
  for (let end = index + 1; /^[ .-]+$/.test(tokens[end]?.gap ?? ''); end++) {
    const prefix = joined + tokens[end].word;
    if (prefix.length >= 4 && parts.includes(prefix)) {
      return end;
    }
    if (!parts.some(part => part.startsWith(prefix))) {
      break;
    }
    joined = prefix;
  }
  return null;
}

export function findNames(tokens: Token[], patient: PatientName): TextSpan[] {
  const parts = listNameParts(patient);
  return tokens.flatMap(({ start }, index) => {
    const endIndex =
      findSplitNameEnd(tokens, index, parts) ??
      (isNameToken(tokens, index, parts) ? index : null);
    return endIndex === null ? [] : [{ start, end: tokens[endIndex].end }];
  });
}
