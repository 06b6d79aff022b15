import { appendUtterances } from '../../../src/domain/notes/transcript';

test.each([
  ['she denies', 'chest pain'],
  ['pain in the left', 'knee'],
  ['pressure is one thirty two', 'over seventy eight'],
  ['walked one hundred', 'fifty feet'],
  ['metoprolol 25', 'milligrams daily'],
])(
  'a pause between "%s" and "%s" does not end the statement',
  (first, second) => {
    expect(appendUtterances('', [first, second])).toBe(`${first} ${second}`);
  },
);

test.each([
  ['pain is twenty', 'two falls last week'],
  ['Any falls? No.', 'Walked 50 feet'],
])('a pause between "%s" and "%s" starts a line', (first, second) => {
  expect(appendUtterances(first, [second])).toBe(`${first}\n${second}`);
});
