export interface TextSpan {
  start: number;
  end: number;
}

export interface Token extends TextSpan {
  text: string;
  /** Lower case, without accents and apostrophes. */
  word: string;
  /** The text between the previous token and this one. */
  gap: string;
}

// A number with its ordinal suffix, or a word without its possessive "'s".
const TOKEN =
  /\d+(?:(?:st|nd|rd|th)\b)?|[\p{L}\p{M}]+(?:['’](?!s\b)[\p{L}\p{M}]+)*/giu;

export function tokenizeText(text: string): Token[] {
  let previousEnd = 0;
  return [...text.matchAll(TOKEN)].map(({ 0: match, index: start = 0 }) => {
    const gap = text.slice(previousEnd, start);
    previousEnd = start + match.length;
    const word = match
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase();
    return { text: match, word, gap, start, end: previousEnd };
  });
}
