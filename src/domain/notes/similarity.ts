import { distance } from 'fastest-levenshtein';

/** From 0 to 1, by edit distance and ignoring case. */
export function computeSimilarity(first: string, second: string): number {
  const length = Math.max(first.length, second.length, 1);
  return 1 - distance(first.toLowerCase(), second.toLowerCase()) / length;
}
