import { DIGITS_BY_NUMBER_WORD } from './numberWords';

export const UNIT_WORDS: ReadonlySet<string> = new Set(
  `feet foot ft inch inches yards meters cm mm centimeters millimeters degree degrees percent
   mg mcg ml cc grams milligrams micrograms milliliters liter liters unit units iu ounces oz
   pound pounds lb lbs kg kilograms calories seconds sec minute minutes min hour hours day days
   week weeks month months times reps repetitions sets steps stairs bpm beats mmhg`.split(
    /\s+/,
  ),
);

const GRAMMAR_WORDS = `left right bilateral no not none never without denies denied
  over out of to per by point half once twice daily
  a an and the he she her his in on at was has had will`;

const CONTEXT_WORDS = `subjective objective assessment plan goal goals period comma colon paragraph
  sorry correction scratch mean rather actually
  pain gait cane walk walks walked walker fall falls knee hand heart rate pulse weight wound`;

/** The words of a value, a side or a negation. They count as a name only where the context says so. */
export const VALUE_WORDS: ReadonlySet<string> = new Set([
  ...DIGITS_BY_NUMBER_WORD.keys(),
  ...UNIT_WORDS,
  ...GRAMMAR_WORDS.split(/\s+/),
]);

/** Words that the drafter relies on. They count as a near spelling only after a title. */
export const CLINICAL_WORDS: ReadonlySet<string> = new Set([
  ...VALUE_WORDS,
  ...CONTEXT_WORDS.split(/\s+/),
]);
