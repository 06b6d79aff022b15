"""Learns which words take capitals in the middle of a sentence."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from itertools import pairwise

from curbnote.drafting.text.tokens import split_words
from training.corpus import Note

MIN_OCCURRENCE_COUNT = 2
MIN_SHARE = 0.9
# In lower case these are also ordinary words, which a capital would turn into something else.
AMBIGUOUS_WORDS = split_words("er pt ms ed sob fees slums cog march may advantage")


def learn_spellings(notes: Sequence[Note]) -> dict[str, str]:
    counts: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for statement in (statement for note in notes for statement in note.statements):
        if not statement.tokens[0].text[0].isupper():
            continue
        for preceding, token in pairwise(statement.tokens):
            is_word = (
                token.text[0].isalpha()
                and len(token.text) > 1
                and token.word not in AMBIGUOUS_WORDS
            )
            if is_word and preceding.suffix != ":" and not preceding.ends_sentence:
                counts[token.text.lower()][token.text] += 1
    spellings = {}
    for word, variants in sorted(counts.items()):
        [(spelling, count)] = variants.most_common(1)
        if spelling != word and count >= max(MIN_OCCURRENCE_COUNT, MIN_SHARE * variants.total()):
            spellings[word] = spelling
    return spellings
