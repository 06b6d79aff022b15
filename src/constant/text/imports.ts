import type { Schemas } from '../../domain/records';
import { formatCount } from './plural';

type SkippedRow = Schemas['SkippedRow'];

const fields = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  dob: 'Date of birth',
  mrn: 'MRN',
  diagnosis: 'Diagnosis',
  precautions: 'Precautions',
  address: 'Address',
  unit: 'Apartment or unit',
  city: 'City',
  state: 'State',
  zip: 'ZIP code',
  phone: 'Phone',
  payer: 'Payer',
};

function describeSkippedRow({ reason, field, value }: SkippedRow): string {
  const label = field ? fields[field] : '';
  const cell = `${label} “${value}”`;
  return {
    missing: `${label} is empty.`,
    too_long: `${label} is too long.`,
    extra_cells:
      'This row has more cells than there are columns. Look for a stray comma.',
    incomplete_name: `“${value}” needs a first and a last name.`,
    rounded_number: `${cell} was rounded by the spreadsheet. Format that column as text.`,
    date_serial: `${cell} was saved as a number. Format that column as dates.`,
    date_unreadable: `${cell} isn’t a date. Write it like 03/04/1941.`,
    date_impossible: `${cell} doesn’t exist, or has its day and month swapped.`,
    date_future: `${cell} is in the future.`,
    date_too_old: `${cell} is over 125 years ago.`,
    year_ambiguous: `${cell} needs all four digits of the year.`,
    mrn_conflict: `${cell} belongs to a different patient.`,
    duplicate_in_caseload: 'Already in your caseload.',
    duplicate_in_file: 'Repeats an earlier row.',
  }[reason];
}

export const imports = {
  open: 'Import',
  openFromEmpty: 'Import from a spreadsheet',
  title: 'Import patients',
  fields,
  intro: {
    title: 'Bring your caseload',
    message:
      'Choose a CSV file from Excel or your record system. It needs a name and a date of birth for each patient. You’ll see a preview first.',
    limits: 'Up to 10,000 rows and 5 MB',
  },
  choose: 'Choose a CSV file',
  chooseAnother: 'Choose another file',
  offline: {
    title: 'Importing needs a connection',
    message: 'You can still add patients one at a time.',
  },
  errorTitle: 'That file wasn’t imported',
  errors: {
    not_csv:
      'It isn’t a CSV file. In Excel, choose Save As, then “CSV UTF-8”, and pick that copy.',
    header_not_found:
      'No row names the columns. Add one at the top, like “First name, Last name, Date of birth”.',
    no_rows: 'It has column names, but no patients under them.',
    too_many_rows: 'It has more than 10,000 rows. Split it into smaller files.',
    too_many_columns:
      'It has more than 200 columns. Remove the ones you don’t need.',
    file_too_large: 'It’s larger than 5 MB. Split it into smaller files.',
  },
  formatUnbalancedQuotes: (rowNumber: string) =>
    `Row ${rowNumber} has a stray quotation mark. Remove it and try again.`,
  counts: { added: 'New', duplicates: 'Skipped', problems: 'To fix' },
  formatMissing: (labels: string[]) => ({
    title: `No column for ${labels.join(', ').toLowerCase()}`,
    message: 'Tap a column below to say what it holds.',
  }),
  dateOrder: {
    formatQuestion: (example: string) => `Which date is ${example}?`,
    month_first: 'Month first, as in the US',
    day_first: 'Day first',
  },
  columns: {
    formatSummary: (usedCount: number, totalCount: number) =>
      `${usedCount} of ${formatCount(totalCount, 'column')} matched`,
    formatLeftOut: (headers: string[]) => `Left out: ${headers.join(', ')}`,
    review: 'Tap to check or change them',
    formatUnnamed: (position: number) => `Column ${position}`,
    skip: 'Don’t import',
    formatExample: (example: string) => `For example: ${example}`,
  },
  firstPatients: 'How they’ll look',
  problems: 'To fix, then import again',
  duplicates: 'Duplicates, skipped',
  formatRow: (rowNumber: number, name: string) =>
    [`Row ${rowNumber}`, name].filter(Boolean).join(' · '),
  describeSkippedRow,
  formatSubmit: (count: number) =>
    count > 0 ? `Add ${formatCount(count, 'patient')}` : 'Add patients',
  formatAdded: (count: number) => `${formatCount(count, 'patient')} added`,
};
