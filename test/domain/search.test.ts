import fc from 'fast-check';
import { parseSearchTerms, splitMatches } from '../../src/domain/search';

function markMatches(text, searchText) {
  return splitMatches(text, parseSearchTerms(searchText))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['Millbrook', 'mill', '[Mill]brook'],
  ["José O'Neil-Muñoz", 'munoz oneil', "José [O'Neil]-[Muñoz]"],
  ['Jose\u0301 Ruiz', 'jose', '[Jose\u0301] Ruiz'],
  ['Strauß Anna', 'anna', 'Strauß [Anna]'],
  ['Anna Annand', 'ann', '[Ann]a [Ann]and'],
  ['Gout', 'x', 'Gout'],
])('%s searched for "%s" is highlighted as %s', (text, search, expected) => {
  expect(markMatches(text, search)).toBe(expected);
});

test('the segments of any text join to that text', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(anyText, anyText, (text, prefix) => {
      const segments = splitMatches(prefix + text, parseSearchTerms(text));

      expect(segments.map(each => each.text).join('')).toBe(prefix + text);
    }),
    { seed: 1 },
  );
});
