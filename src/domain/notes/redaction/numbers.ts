import moment from 'moment';
import { DIGITS_BY_NUMBER_WORD } from '../numberWords';
import { UNIT_WORDS } from '../clinicalWords';
import { tokenizeText, type TextSpan, type Token } from '../tokens';

const DOB_CUE =
  /\b(born|birth|birthday|birthdate|dob|d o b)( is| was| on| the| of)*$/;
const MRN_CUE = /\b(mrn|m r n|record|chart|id)( number| no| is| was)*$/;
const CUE_TOKEN_COUNT = 6;
const CONNECTING_WORDS = new Set('of the and dash hyphen slash'.split(' '));
const MEASUREMENT_WORDS = new Set(['over', 'point', 'out']);
const REPEAT_COUNTS = new Map([
  ['double', 2],
  ['triple', 3],
]);

function listDigits(word = ''): string[] {
  const digits = DIGITS_BY_NUMBER_WORD.get(word === 'o' ? 'oh' : word);
  return digits ?? word.match(/^\d+/)?.slice() ?? [];
}

/** What a token can add to a spelled-out identifier. "" skips the token. */
function listReadings(tokens: Token[], index: number): string[] {
  const { word } = tokens[index];
  const repeatCount = REPEAT_COUNTS.get(word);
  if (repeatCount) {
    // The next token adds the last repetition.
    return listDigits(tokens[index + 1]?.word).map(digit =>
      digit.repeat(repeatCount - 1),
    );
  }
  return CONNECTING_WORDS.has(word) ? ['', word] : [...listDigits(word), word];
}

/** Maps each non-empty prefix of `forms` to whether it is a whole form. */
function indexPrefixes(forms: string[]): Map<string, boolean> {
  const prefixes = forms.flatMap(form =>
    [...form].map((_character, index) => form.slice(0, index + 1)),
  );
  return new Map(prefixes.map(prefix => [prefix, forms.includes(prefix)]));
}

/** The longest run of tokens from `startIndex` that reads as a whole form. */
function readForm(
  tokens: Token[],
  startIndex: number,
  formPrefixes: Map<string, boolean>,
): Token[] {
  let endIndex = startIndex;
  let prefixes = [''];
  for (
    let index = startIndex;
    index < tokens.length && prefixes.length > 0;
    index++
  ) {
    const nextPrefixes: string[] = [];
    for (const reading of listReadings(tokens, index)) {
      for (const prefix of prefixes) {
        const text = prefix + reading;
        if (formPrefixes.has(text) && !nextPrefixes.includes(text)) {
          nextPrefixes.push(text);
        }
        if (reading && formPrefixes.get(text)) {
          endIndex = index + 1;
        }
      }
    }
    prefixes = nextPrefixes;
  }
  return tokens.slice(startIndex, endIndex);
}

/** Whether the run of `tokenCount` tokens is part of a value: "2.5", "120 over 80", "150 feet". */
function isMeasurement(tokens: Token[], index: number, tokenCount: number) {
  const previous: Token | undefined = tokens[index - 1];
  const next: Token | undefined = tokens[index + tokenCount];
  const continuesPrevious =
    (/^\d/.test(previous?.word ?? '') && /^[.,/:]$/.test(tokens[index].gap)) ||
    (tokens[index].gap === ' ' && MEASUREMENT_WORDS.has(previous?.word));
  return (
    continuesPrevious ||
    (next !== undefined &&
      ((/^\d/.test(next.word) && /^[.,/:]$/.test(next.gap)) ||
        /^[%°]/.test(next.gap) ||
        (/^ ?$/.test(next.gap) &&
          (UNIT_WORDS.has(next.word) || MEASUREMENT_WORDS.has(next.word)))))
  );
}

/** Any form counts after `cue`. Elsewhere it must be distinctive, and no part of a measurement. */
function findForms(
  tokens: Token[],
  forms: string[],
  cue: RegExp,
  isDistinctive: (run: Token[]) => boolean,
): TextSpan[] {
  const formPrefixes = indexPrefixes(forms);
  return tokens.flatMap(({ start }, index) => {
    const run = readForm(tokens, index, formPrefixes);
    if (run.length === 0) {
      return [];
    }
    const precedingWords = tokens
      .slice(Math.max(0, index - CUE_TOKEN_COUNT), index)
      .map(token => token.word);
    return cue.test(precedingWords.join(' ')) ||
      (isDistinctive(run) && !isMeasurement(tokens, index, run.length))
      ? [{ start, end: run[run.length - 1].end }]
      : [];
  });
}

export function findDatesOfBirth(tokens: Token[], dob: string): TextSpan[] {
  const formatDob = (format: string) =>
    moment(dob).format(format).toLowerCase();
  const monthName = formatDob('MMMM');
  const monthNames = [monthName, monthName.slice(0, 3), monthName.slice(0, 4)];
  const months = [...monthNames, formatDob('M'), formatDob('MM')];
  const monthDays = months.flatMap(month =>
    [formatDob('D'), formatDob('DD')].flatMap(day => [
      month + day,
      day + month,
    ]),
  );
  const addYear = (year: string) => monthDays.map(monthDay => monthDay + year);
  const fullForms = [...addYear(formatDob('YYYY')), formatDob('YYYYMMDD')];
  // With a short year, 1/20/80 has the digits of the blood pressure 120/80.
  const isWrittenAsDate = (run: Token[]) =>
    run.some(token => monthNames.includes(token.word)) ||
    run.some(token => token.word === 'slash') ||
    (run.length === 3 && /^([/.-])\1$/.test(run[1].gap + run[2].gap));
  return [
    ...findForms(tokens, fullForms, DOB_CUE, () => true),
    ...findForms(tokens, addYear(formatDob('YY')), DOB_CUE, isWrittenAsDate),
    ...findForms(
      tokens,
      [...monthDays, formatDob('YYYY')],
      DOB_CUE,
      () => false,
    ),
  ];
}

export function findMrns(tokens: Token[], mrn: string): TextSpan[] {
  const characters = tokenizeText(mrn)
    .map(token => token.word)
    .join('');
  const digits = characters.replace(/\D/g, '');
  const forms = [characters, digits, digits.replace(/^0+/, '')].filter(Boolean);
  // Without a cue, a short MRN is more likely to be a clinical number.
  const isDistinctive = (run: Token[]) =>
    run.length === 1
      ? /^\w{4,}$/.test(run[0].text) && forms.includes(run[0].word)
      : run.slice(1).every(token => /^(|[ ,-] ?)$/.test(token.gap)) &&
        (characters.length >= 6 || run.length >= Math.max(4, digits.length));
  return findForms(tokens, forms, MRN_CUE, isDistinctive);
}
