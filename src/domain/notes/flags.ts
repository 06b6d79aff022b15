import {
  SECTIONS,
  type NoteContent,
  type ReviewFlag,
  type Section,
} from './note';
import type { TextSpan } from './tokens';
import { findSource, findSpan, splitSentences } from './sentences';
import { computeSimilarity } from './similarity';

const MIN_EDITED_SENTENCE_SIMILARITY = 0.6;

export interface OpenFlag {
  flag: ReviewFlag;
  /** Where the flagged text is now. Null for a dictated value that the draft lacks. */
  location: (TextSpan & { section: Section }) | null;
}

/** The offset of `value` as a whole word or number: "5" is not in "15" or "5.5". */
function findValue(text: string, value: string): number {
  const escaped = value.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const match = new RegExp(`(^|[^\\w.]|\\D\\.)${escaped}(?!\\w|\\.\\d)`).exec(
    text,
  );
  return match ? match.index + match[1].length : -1;
}

function locateFlag(note: NoteContent, flag: ReviewFlag): OpenFlag['location'] {
  const buildLocation = (section: Section, start: number) => ({
    section,
    start,
    end: start + flag.text.length,
  });
  const sections = flag.section ? [flag.section, ...SECTIONS] : [];
  for (const section of sections) {
    const span = findSpan(note[section], flag.sentence);
    if (span) {
      const offset = findValue(flag.sentence, flag.text);
      return buildLocation(
        section,
        span.start + (offset < 0 ? flag.sentence.indexOf(flag.text) : offset),
      );
    }
  }
  for (const section of new Set(sections)) {
    const editedSentence = splitSentences(note[section]).find(
      ({ text }) =>
        text.includes(flag.text) &&
        findValue(text, flag.text) >= 0 &&
        computeSimilarity(text, flag.sentence) >=
          MIN_EDITED_SENTENCE_SIMILARITY,
    );
    if (editedSentence) {
      return buildLocation(
        section,
        editedSentence.start + findValue(editedSentence.text, flag.text),
      );
    }
  }
  return null;
}

/** A flag follows its sentence through moves and edits, and closes when its value is changed. */
export function listOpenFlags(note: NoteContent): OpenFlag[] {
  return note.reviewFlags
    .map(flag => ({ flag, location: locateFlag(note, flag) }))
    .filter(({ flag, location }) => location || flag.section === null);
}

export function findFlagSource(
  note: NoteContent,
  flag: ReviewFlag,
): TextSpan | null {
  return flag.section === null
    ? findSpan(note.transcript, flag.sentence)
    : findSource(note, flag.sentence);
}

export function dismissFlag(
  note: NoteContent,
  dismissed: ReviewFlag,
): NoteContent {
  return {
    ...note,
    reviewFlags: note.reviewFlags.filter(
      ({ reason, sentence, text }) =>
        reason !== dismissed.reason ||
        sentence !== dismissed.sentence ||
        text !== dismissed.text,
    ),
  };
}

/** The open flags and the suggestions: what the author should look at before signing. */
export function countUncheckedItems(note: NoteContent): number {
  return listOpenFlags(note).length + note.suggestions.length;
}
