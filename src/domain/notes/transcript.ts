import { UNIT_WORDS } from './clinicalWords';

/** Words that usually need the next word. */
const OPEN_ENDINGS: ReadonlySet<string> = new Set(
  `no not denies denied without negative left right bilateral over out point hundred thousand
   a an the his her their and or but of to for from with at in on by per than about
   is was are were has had will reports states says mr mrs ms dr`.split(/\s+/),
);

/** Words that usually continue the previous statement. */
const CONTINUATIONS: ReadonlySet<string> = new Set([
  ...UNIT_WORDS,
  ...'over out point hundred thousand of or to by per with without'.split(' '),
]);

function isMidStatement(previous: string, next: string): boolean {
  const lastWord = previous.slice(previous.lastIndexOf(' ') + 1);
  const [firstWord] = next.split(/[\s.,]/, 1);
  return (
    lastWord.endsWith(',') ||
    OPEN_ENDINGS.has(lastWord.toLowerCase()) ||
    (!/[.!?]$/.test(lastWord) && CONTINUATIONS.has(firstWord.toLowerCase()))
  );
}

/**
 * Puts each utterance on a line, which the drafter reads as the end of a statement. A pause inside
 * a statement ("denies", "chest pain") becomes a space, so that a negation or a value stays whole.
 */
export function appendUtterances(
  transcript: string,
  utterances: string[],
): string {
  const pieces = [
    transcript.slice(transcript.lastIndexOf('\n') + 1),
    ...utterances,
  ];
  return utterances.reduce((text, utterance, index) => {
    const separator = isMidStatement(pieces[index], utterance) ? ' ' : '\n';
    return text ? text + separator + utterance : utterance;
  }, transcript);
}
