"""Compares the numbers, sides and negations of a draft with those of its transcript."""

import re
from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Iterator, Sequence
from decimal import Decimal
from itertools import chain
from operator import attrgetter

from curbnote.drafting.schemas import ReviewFlag, ReviewReason
from curbnote.drafting.sentences import Sentence
from curbnote.drafting.text.notation import convert_numbers
from curbnote.drafting.text.number_words import SCALES, VALUES
from curbnote.drafting.text.tokens import PLACEHOLDER, Token, tokenize_text
from curbnote.drafting.text.word_classes import NEGATIONS, SIDES, is_negation

NUMBER = re.compile(r"[0-9]{1,3}(?:,[0-9]{3})+(?![0-9])|[0-9]*\.[0-9]+|[0-9]+")
WORD_SEPARATOR = re.compile(r"[-/]")
NUMBER_BY_WORD = VALUES | SCALES | {"once": 1, "twice": 2}
SIDE_SYNONYMS = {"both": "bilateral", "bilaterally": "bilateral"}
SIDE_WORDS = SIDES.union(SIDE_SYNONYMS)
CONTEXT_TOKEN_COUNT = 6

# The reason to give if the transcript lacks the value, and the value in canonical form.
Value = tuple[ReviewReason, Decimal | str]
ValuesByIndex = dict[int, list[Value]]

NEGATION: Value = ("negation_not_in_transcript", "not")
VALUE_BY_WORD: dict[str, Value] = {
    **{word: ("side_not_in_transcript", SIDE_SYNONYMS.get(word, word)) for word in SIDE_WORDS},
    **dict.fromkeys(NEGATIONS, NEGATION),
    **{
        word: ("number_not_in_transcript", Decimal(number))
        for word, number in NUMBER_BY_WORD.items()
    },
}


def extract_word_values(word: str) -> list[Value]:
    if word in VALUE_BY_WORD:
        return [VALUE_BY_WORD[word]]
    if is_negation(word):
        return [NEGATION]
    numbers = NUMBER.findall(word)
    return [("number_not_in_transcript", Decimal(number.replace(",", ""))) for number in numbers]


def extract_values(token: Token) -> list[Value]:
    words = WORD_SEPARATOR.split(PLACEHOLDER.sub("-", token.text).lower().replace("’", "'"))
    return [value for word in words for value in extract_word_values(word)]


def index_values(tokens: Sequence[Token]) -> ValuesByIndex:
    """Return the values of each token that has any."""
    return {
        index: values
        for index, token in enumerate(tokens)
        if (token.word in VALUE_BY_WORD or not token.text.isalpha())
        and (values := extract_values(token))
    }


def count_values(values_by_index: ValuesByIndex) -> Counter[Value]:
    return Counter(chain.from_iterable(values_by_index.values()))


def consume_values(available: Counter[Value], values: Sequence[Value]) -> bool:
    """Take all of `values` out of `available`, or take nothing and return False."""
    for count, value in enumerate(values):
        if not available[value]:
            available.update(values[:count])
            return False
        available[value] -= 1
    return True


def find_source_range(tokens: Sequence[Token], sentence: Sentence) -> range:
    """Return the indexes of the transcript tokens that overlap the source of `sentence`."""
    return range(
        bisect_right(tokens, sentence.start, key=attrgetter("end")),
        bisect_left(tokens, sentence.end, key=attrgetter("start")),
    )


def find_unsupported_values(
    sentence: Sentence, converted: Sequence[Token], source_values: ValuesByIndex
) -> Iterator[ReviewFlag]:
    """A number in words is supported as it stands, or as the number that the words make.

    `converted` is the sentence's tokens after `convert_numbers`.
    """
    available = count_values(source_values)
    for index, values in index_values(converted).items():
        if consume_values(available, values):
            continue
        token = converted[index]
        text = sentence.text[token.start : token.end]
        written_values = count_values(index_values(tokenize_text(text)))
        if not consume_values(available, list(written_values.elements())):
            yield ReviewFlag(
                reason=min(reason for reason, _ in values),
                section=sentence.section,
                sentence=sentence.text,
                text=text.removeprefix(token.prefix).removesuffix(token.suffix),
            )


def build_missing_value_flag(transcript: str, tokens: Sequence[Token], index: int) -> ReviewFlag:
    context = tokens[max(index - CONTEXT_TOKEN_COUNT, 0) : index + CONTEXT_TOKEN_COUNT + 1]
    token = tokens[index]
    return ReviewFlag(
        reason="value_missing_from_draft",
        section=None,
        sentence=transcript[context[0].start : context[-1].end],
        text=transcript[token.start : token.end].removesuffix(token.suffix),
    )


class FidelityCheck:
    """Checks one draft: call `check_sentence` for each sentence, then `find_missing_values`."""

    def __init__(self, transcript: str, tokens: Sequence[Token]) -> None:
        self.transcript = transcript
        self.tokens = tokens
        self.values = index_values(tokens)
        self.missing_indexes = set(self.values)

    def check_sentence(self, sentence: Sentence, source_range: range) -> list[ReviewFlag]:
        """Record the dictated values that `sentence` has, and flag those that its source lacks."""
        source_values = {i: self.values[i] for i in source_range if i in self.values}
        written = tokenize_text(sentence.text)
        written_values = index_values(written)
        # The same values in the same order leave nothing unsupported and nothing missing.
        if list(written_values.values()) == list(source_values.values()):
            self.missing_indexes.difference_update(source_values)
            return []
        converted = convert_numbers(written)
        available = count_values(written_values) | count_values(index_values(converted))
        for index, values in source_values.items():
            if index in self.missing_indexes and consume_values(available, values):
                self.missing_indexes.remove(index)
        return list(find_unsupported_values(sentence, converted, source_values))

    def find_missing_values(self) -> list[ReviewFlag]:
        """A dictated value must appear, as often as it was said, in a sentence drafted from it."""
        return [
            build_missing_value_flag(self.transcript, self.tokens, index)
            for index in sorted(self.missing_indexes)
        ]
