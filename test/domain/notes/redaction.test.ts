import fc from 'fast-check';
import {
  redactTranscript,
  restoreIdentifiers,
} from '../../../src/domain/notes/redaction';

const PATIENT = {
  firstName: 'Walter',
  lastName: 'Okafor',
  dob: '1952-03-04',
  mrn: '204817',
};

function redactText(text, overrides) {
  return redactTranscript(text, { ...PATIENT, ...overrides }).text;
}

describe('names', () => {
  test.each([
    ['Walter Okafor is alert', {}, '[NAME_1] [NAME_2] is alert'],
    ['Walter’s wife helps Walter', {}, '[NAME_1]’s wife helps [NAME_1]'],
    ['mr okafer reports pain', {}, 'mr [NAME_1] reports pain'],
    ['Mr. Ocafer reports pain', {}, 'Mr. [NAME_1] reports pain'],
    ['saw mister oka for today', {}, 'saw mister [NAME_1] today'],
    ['spelled O-K-A-F-O-R', {}, 'spelled [NAME_1]'],
    ['Jon is tired', { firstName: 'John' }, '[NAME_1] is tired'],
    ['Maryann is tired', { firstName: 'Mary Ann' }, '[NAME_1] is tired'],
    [
      'Jose O’Neil, or Mr. Munoz',
      { firstName: 'José', lastName: "O'Neil-Muñoz" },
      '[NAME_1] [NAME_2], or Mr. [NAME_3]',
    ],
    [
      'Mr. Right, right knee',
      { lastName: 'Wright' },
      'Mr. [NAME_1], right knee',
    ],
    [
      'Mrs. Weeks, for six weeks',
      { lastName: 'Weeks' },
      'Mrs. [NAME_1], for six weeks',
    ],
    ['Ольга устала', { firstName: 'Ольга' }, '[NAME_1] устала'],
    [
      'Mrs. Walker rose from the chair and used her walker',
      { firstName: 'Rose', lastName: 'Walker' },
      'Mrs. [NAME_1] [NAME_2] from the chair and used her [NAME_3]',
    ],
  ])('replaces the name in "%s"', (text, overrides, expected) => {
    expect(redactText(text, overrides)).toBe(expected);
  });
});

test.each([
  '3/4/1952',
  '03-04-52',
  '1952-03-04',
  '03041952',
  'March 4, 1952',
  'Mar. 4th 52',
  '4 March 1952',
  'March the fourth nineteen fifty-two',
  'fourth of March nineteen hundred and fifty two',
  'oh three oh four nineteen fifty two',
])('replaces the date of birth written as "%s"', dob => {
  expect(redactText(`Verified ${dob}. Pain 3/10.`)).toBe(
    'Verified [DOB_1]. Pain 3/10.',
  );
});

test.each(['three four fifty two', 'March fourth', '3/4'])(
  'replaces the partial or ambiguous date "%s" after a cue',
  dob => {
    expect(redactText(`date of birth is ${dob}, alert`)).toBe(
      'date of birth is [DOB_1], alert',
    );
  },
);

test.each([
  ['204817', '204817'],
  ['204817', '204-817'],
  ['204817', 'two oh four eight one seven'],
  ['204817', 'twenty forty-eight seventeen'],
  ['004417', 'double oh double four one seven'],
  ['004417', '4417'],
  ['MR-88120', 'MR 88120'],
  ['A12B9', 'a twelve b nine'],
])('replaces the MRN %s said as "%s"', (mrn, spoken) => {
  expect(redactText(`Confirmed ${spoken}. Pain 3/10.`, { mrn })).toBe(
    'Confirmed [MRN_1]. Pain 3/10.',
  );
});

test('replaces a short MRN only after a cue', () => {
  expect(
    redactText('MRN 150, walked 150 feet, glucose 150', { mrn: '150' }),
  ).toBe('MRN [MRN_1], walked 150 feet, glucose 150');
});

test.each([
  ['BP 120/80, then one twenty eighty', { dob: '1980-01-20', mrn: '12080' }],
  ['BP 132/100 and 132 over 100', { mrn: '132100' }],
  ['walked 1200 feet on 1200 mg', { mrn: '1200' }],
  ['strength 3/4, flexion 52 degrees', {}],
  ['next visit is March 4', {}],
  ['Seven out of ten, pulse sixty seven', { firstName: 'Steven' }],
  ['Forty five degrees', { firstName: 'Fife', lastName: 'Forte' }],
  ['Right knee, R hip', { firstName: 'Ann R', lastName: 'Wright' }],
  ['No pain. Plan, rolling walker', { firstName: 'Alan', lastName: 'Noe' }],
])('leaves the clinical text "%s" as it is', (text, overrides) => {
  expect(redactText(text, overrides)).toBe(text);
});

describe('any mix of identifiers and other text', () => {
  const transcripts = fc
    .array(
      fc.oneof(
        fc.constantFrom(
          'Walter',
          'okafor',
          '3/4/1952',
          '204817',
          '[NAME_1]',
          'two oh',
          'March',
          '$&',
        ),
        fc.string({ unit: 'grapheme', maxLength: 6 }),
      ),
    )
    .map(words => words.join(' '));

  test('is restored verbatim', () => {
    fc.assert(
      fc.property(transcripts, transcript => {
        const redaction = redactTranscript(transcript, PATIENT);
        expect(restoreIdentifiers(redaction.text, redaction)).toBe(transcript);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('keeps no identifier', () => {
    fc.assert(
      fc.property(transcripts, transcript => {
        expect(redactText(transcript)).not.toMatch(
          /walter|okafor|1952|204817/i,
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
