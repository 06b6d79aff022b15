const MAX_TERM_COUNT = 12;

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Lower case, without accents, apostrophes and periods. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^ -~]/g, character => character.normalize('NFD'))
    .replace(/[\u0300-\u036f'‘’ʼʻ`´.]/g, '')
    .replace(/[^ -~]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** The folded words of `text`. A record matches when it contains all of them. */
export function parseSearchTerms(text: string): string[] {
  const words = foldText(text).split(/[\s,\-–—]+/);
  return [...new Set(words)].filter(Boolean).slice(0, MAX_TERM_COUNT);
}

/** Splits `text` into runs that do and do not match one of `terms`. */
export function splitMatches(text: string, terms: string[]): TextSegment[] {
  const foldedText = foldText(text);
  const matchedOffsets = new Set<number>();
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    for (; start >= 0; start = foldedText.indexOf(term, start + 1)) {
      for (let offset = start; offset < start + term.length; offset += 1) {
        matchedOffsets.add(offset);
      }
    }
  }
  if (matchedOffsets.size === 0) {
    return [{ text, isMatch: false }];
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const character of text) {
    // A character that folds to nothing, such as a combining accent, joins the preceding run.
    const foldedLength = foldText(character).length;
    const isMatch = matchedOffsets.has(offset + foldedLength - 1);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    offset += foldedLength;
  }
  return segments;
}
