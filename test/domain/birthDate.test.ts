import fc from 'fast-check';
import {
  computeAge,
  formatBirthDateInput,
  insertDateSlashes,
  parseBirthDate,
} from '../../src/domain/birthDate';

const TODAY = '2027-01-11';

function typeText(text) {
  return [...text].reduce((typed, key) => insertDateSlashes(typed + key), '');
}

describe.each([
  '03/04/1941',
  '3/4/41',
  '3-4-1941',
  '3.4.41',
  '03041941',
  '030441',
  '19410304',
  '1941-03-04',
  ' March 4th, 1941 ',
  '4 Mar 1941',
  '04MAR41',
])('"%s" is March 4, 1941', text => {
  test('when pasted', () => {
    expect(parseBirthDate(text, TODAY)).toEqual({ date: '1941-03-04' });
  });

  test('when typed key by key', () => {
    expect(parseBirthDate(typeText(text), TODAY).date).toBe('1941-03-04');
  });
});

test.each([
  ['', 'empty'],
  ['3/4', 'unreadable'],
  ['3441', 'unreadable'],
  ['3/4/194', 'unreadable'],
  ['2/29/1941', 'impossible'],
  ['25/12/1941', 'impossible'],
  ['0/4/1941', 'impossible'],
  ['4/0/1941', 'impossible'],
  ['Smarch 4 1941', 'impossible'],
  ['06/14/2041', 'future'],
  ['01/12/2027', 'future'],
  ['06/14/1841', 'tooOld'],
  ['6/14/25', 'ambiguousYear'],
])('"%s" is refused as %s', (text, error) => {
  expect(parseBirthDate(text, TODAY)).toEqual({ error });
});

test('a stored date is read back from its field unchanged', () => {
  const dates = fc.date({
    min: new Date('1905-01-01'),
    max: new Date(TODAY),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, instant => {
      const date = instant.toISOString().slice(0, 10);

      expect(parseBirthDate(formatBirthDateInput(date), TODAY).date).toBe(date);
    }),
    { seed: 1 },
  );
});

test('the age changes on the birthday', () => {
  expect(computeAge('1941-01-12', TODAY)).toBe(85);
  expect(computeAge('1941-01-11', TODAY)).toBe(86);
});
