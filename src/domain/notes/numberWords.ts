const ONES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';

function listEntries(
  words: string,
  getDigits: (index: number) => string[],
): [string, string[]][] {
  return words.split(' ').map((word, index) => [word, getDigits(index)]);
}

/** The digits that a word can add to a spoken number: "fifty" is 50 alone and 5 in "fifty two". */
export const DIGITS_BY_NUMBER_WORD: ReadonlyMap<string, string[]> = new Map([
  ...listEntries(ONES, index => [`${index}`]),
  ...listEntries(TENS, index => [`${index + 2}0`, `${index + 2}`]),
  ...listEntries(ORDINALS, index => [`${index + 1}`]),
  ['thirtieth', ['30']],
  ['oh', ['0']],
  ['hundred', ['00', '0', '']],
  ['thousand', ['000', '00', '0', '']],
]);
