import { DIGITS_BY_NUMBER_WORD } from '../../../domain/notes/numberWords';
import { computeSimilarity } from '../../../domain/notes/similarity';
import type { SpeechSegment } from '../../speech';

const PAUSE_MS = 1000;
const MIN_REVISION_SIMILARITY = 0.6;
const MIN_CUMULATIVE_SIMILARITY = 0.85;
const COMPARED_LENGTH = 200;

export interface RecognitionResult {
  text: string;
  isUtteranceEnd: boolean;
  timeMs: number;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s.,;:!?-]+/g) ?? [];
}

/** How much of `previous` the start of `next` repeats, from 0 to 1. */
function computeOverlap(previous: string[], next: string[]): number {
  const previousStart = previous.join(' ').slice(0, COMPARED_LENGTH);
  const nextStart = next.join(' ').slice(0, previousStart.length);
  return computeSimilarity(previousStart, nextStart);
}

/** Whether `next` starts a new utterance. Otherwise it extends, revises or repeats `previous`. */
function isNewUtterance(
  previous: RecognitionResult,
  next: RecognitionResult,
): boolean {
  const previousWords = splitWords(previous.text);
  const nextWords = splitWords(next.text);
  const overlap = computeOverlap(previousWords, nextWords);
  if (previous.isUtteranceEnd) {
    // A cumulative result is longer, and a repeated one is marked as an utterance end again.
    const isRestart =
      !next.isUtteranceEnd && nextWords.length <= previousWords.length;
    const isUnmarkedRepeat = overlap === 1 && nextWords.length > 2;
    return (
      (isRestart && !isUnmarkedRepeat) || overlap < MIN_CUMULATIVE_SIMILARITY
    );
  }
  // "one thirty two over seventy eight" shrinks to "132/78".
  const isNumberRewrite =
    DIGITS_BY_NUMBER_WORD.has(previousWords[0]) && /^\d/.test(next.text);
  if (isNumberRewrite || overlap >= MIN_REVISION_SIMILARITY) {
    return false;
  }
  const hasShrunk = nextWords.length <= previousWords.length / 2;
  const hasNewPrefix = !previousWords.slice(0, 2).includes(nextWords[0]);
  const followsPause =
    !next.isUtteranceEnd && next.timeMs - previous.timeMs >= PAUSE_MS;
  return followsPause
    ? hasShrunk || hasNewPrefix
    : hasShrunk && hasNewPrefix && previousWords.length > 2;
}

/**
 * Turns recognition results into segments. A task's results are cumulative, except that iOS may
 * start again from an empty transcript after a pause, with or without marking the utterance's end.
 */
export class SegmentAssembler {
  private index = -1;
  private previous: RecognitionResult | null = null;

  constructor(private readonly emitSegment: (segment: SpeechSegment) => void) {}

  addResult(result: RecognitionResult): void {
    if (splitWords(result.text).length === 0) {
      return;
    }
    if (!this.previous || isNewUtterance(this.previous, result)) {
      this.index += 1;
    }
    this.previous = result;
    this.emitSegment({ index: this.index, text: result.text.trim() });
  }

  /** The last result of the task stands, whether or not it was final. */
  endTask(): void {
    this.previous = null;
  }
}
