import { appendText, type NoteContent, type Section } from './note';
import type { TextSpan } from './tokens';
import { computeSimilarity } from './similarity';

const SENTENCE_BREAK = /[.!?]+["”’)]*[^\S\n]+\s*|\n\s*/g;
const ABBREVIATION_AT_END = /\b(?:dr|mr|mrs|ms|mx|st|vs|approx|[a-z]\.[a-z])$/i;
const MAX_ABBREVIATION_LENGTH = 7;
const MIN_SOURCE_SIMILARITY = 0.5;

export interface Sentence extends TextSpan {
  text: string;
}

/** Sentences and lines, without the white space around them. */
export function splitSentences(text: string): Sentence[] {
  const ends = [...text.matchAll(SENTENCE_BREAK)]
    .filter(
      ({ 0: match, index = 0 }) =>
        match.includes('\n') ||
        !ABBREVIATION_AT_END.test(
          text.slice(Math.max(0, index - MAX_ABBREVIATION_LENGTH), index),
        ),
    )
    .map(({ 0: match, index = 0 }) => index + match.length);
  return [...ends, text.length]
    .map((end, index) => {
      const piece = text.slice(ends[index - 1] ?? 0, end);
      const start = end - piece.trimStart().length;
      return { start, end: start + piece.trim().length, text: piece.trim() };
    })
    .filter(sentence => sentence.text);
}

/** Moves `sentence` to the end of `to`. The note is unchanged if `from` no longer has it. */
export function moveSentence(
  note: NoteContent,
  sentence: Sentence,
  from: Section,
  to: Section,
): NoteContent {
  const source = note[from];
  if (source.slice(sentence.start, sentence.end) !== sentence.text) {
    return note;
  }
  const remainder =
    source.slice(0, sentence.start) + source.slice(sentence.end).trimStart();
  return {
    ...note,
    [from]: remainder.trim(),
    [to]: appendText(note[to], sentence.text),
  };
}

/** Where `sentenceText`, which the user may have edited, came from in the transcript. */
export function findSource(
  note: NoteContent,
  sentenceText: string,
): TextSpan | null {
  const candidates = [
    ...note.sentences,
    ...splitSentences(note.transcript).map(({ text }) => ({
      text,
      sourceText: text,
    })),
  ];
  const computeScore = ({ text }: { text: string }) =>
    Math.max(
      computeSimilarity(text, sentenceText),
      text.includes(sentenceText) ? MIN_SOURCE_SIMILARITY : 0,
    );
  const [closest] = candidates
    .map(candidate => ({ ...candidate, score: computeScore(candidate) }))
    .filter(({ score }) => score >= MIN_SOURCE_SIMILARITY)
    .sort((first, second) => second.score - first.score);
  return closest ? findSpan(note.transcript, closest.sourceText) : null;
}

export function findSpan(text: string, substring: string): TextSpan | null {
  const start = substring ? text.indexOf(substring) : -1;
  return start < 0 ? null : { start, end: start + substring.length };
}
