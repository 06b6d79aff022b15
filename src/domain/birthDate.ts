import moment from 'moment';

const MAX_AGE_YEARS = 125;
// Up to this age, a two-digit year fits a child and a centenarian alike.
const MAX_AMBIGUOUS_AGE_YEARS = 10;

// Matched after every separator has become a space. Numeric dates are month-first.
const LAYOUTS = [
  /^(\d{1,2}) (\d{1,2}) (\d{4}|\d{2})$/,
  /^(\d{2})(\d{2})(\d{4}|\d{2})$/,
  /^([a-z]{3,}) ?(\d{1,2}) (\d{4}|\d{2})$/,
];

export type BirthDateError =
  | 'empty'
  | 'unreadable'
  | 'impossible'
  | 'future'
  | 'tooOld'
  | 'ambiguousYear';

export type BirthDateResult =
  | { date: string; error?: undefined }
  | { date?: undefined; error: BirthDateError };

/** Returns month, day and year as typed. */
function splitDate(text: string): string[] | undefined {
  const monthFirst = text
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/[\s/.,'’\-–]+/g, ' ')
    .trim()
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$2 $3 $1')
    .replace(/^(\d{4}) (\d{1,2}) (\d{1,2})$/, '$2 $3 $1')
    .replace(/^(\d{1,2}) ?([a-z]+) ?/, '$2 $1 ');
  return LAYOUTS.map(layout => monthFirst.match(layout))
    .find(Boolean)
    ?.slice(1);
}

function parseMonthIndex(month: string): number {
  return /^\d/.test(month)
    ? Number(month) - 1
    : moment.months().findIndex(name => name.toLowerCase().startsWith(month));
}

/** Reads a date of birth as people type it. `today` and the result are `YYYY-MM-DD`. */
export function parseBirthDate(text: string, today: string): BirthDateResult {
  if (text.trim() === '') {
    return { error: 'empty' };
  }
  const parts = splitDate(text);
  if (!parts) {
    return { error: 'unreadable' };
  }
  const [month, day, year] = parts;
  const yearsAgo = (moment(today).year() - Number(year)) % 100;
  if (year.length === 2 && yearsAgo <= MAX_AMBIGUOUS_AGE_YEARS) {
    return { error: 'ambiguousYear' };
  }
  const birthDate = moment([
    year.length === 2 ? moment(today).year() - yearsAgo : Number(year),
    parseMonthIndex(month),
    Number(day),
  ]);
  if (!birthDate.isValid() || Number(day) === 0) {
    return { error: 'impossible' };
  }
  const date = birthDate.format('YYYY-MM-DD');
  if (date > today) {
    return { error: 'future' };
  }
  return computeAge(date, today) > MAX_AGE_YEARS
    ? { error: 'tooOld' }
    : { date };
}

/** Adds the slashes of MM/DD/YYYY while digits are typed, and leaves any other text alone. */
export function insertDateSlashes(text: string): string {
  return text
    .replace(/^(0[1-9]|1[0-2])(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
}

export function formatBirthDateInput(date: string): string {
  return moment(date).format('MM/DD/YYYY');
}

export function computeAge(
  birthDate: string,
  today: string,
  unit: 'years' | 'months' = 'years',
): number {
  return moment.utc(today).diff(moment.utc(birthDate), unit);
}
