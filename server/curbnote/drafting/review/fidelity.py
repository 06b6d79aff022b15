"""Compares the numbers, sides and negations of a draft with those of its transcript."""

import re
from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Iterator, Sequence
from decimal import Decimal

from curbnote.drafting.schemas import ReviewFlag, ReviewReason
from curbnote.drafting.sentences import Sentence
from curbnote.drafting.text.notation import convert_numbers
from curbnote.drafting.text.number_words import SCALES, VALUES
from curbnote.drafting.text.tokens import PLACEHOLDER, Token, tokenize_text
from curbnote.drafting.text.word_classes import SIDES, is_negation

NUMBER = re.compile(r"[0-9]{1,3}(?:,[0-9]{3})+(?![0-9])|[0-9]*\.[0-9]+|[0-9]+")
WORD_SEPARATOR = re.compile(r"[-/]")
NUMBER_BY_WORD = VALUES | SCALES | {"once": 1, "twice": 2}
SIDE_SYNONYMS = {"both": "bilateral", "bilaterally": "bilateral"}
CONTEXT_TOKEN_COUNT = 6

# The reason to give if the transcript lacks the value, and the value in canonical form.
Value = tuple[ReviewReason, Decimal | str]


def extract_word_values(word: str) -> list[Value]:
    word = SIDE_SYNONYMS.get(word, word)
    if word in SIDES:
        return [("side_not_in_transcript", word)]
    if is_negation(word):
        return [("negation_not_in_transcript", "not")]
    if word in NUMBER_BY_WORD:
        return [("number_not_in_transcript", Decimal(NUMBER_BY_WORD[word]))]
    numbers = NUMBER.findall(word)
    return [("number_not_in_transcript", Decimal(number.replace(",", ""))) for number in numbers]


def extract_values(token: Token) -> list[Value]:
    if token.text.isalpha():
        return extract_word_values(token.word)
    words = WORD_SEPARATOR.split(PLACEHOLDER.sub("-", token.text).lower().replace("’", "'"))
    return [value for word in words for value in extract_word_values(word)]


def count_values(tokens: Sequence[Token]) -> Counter[Value]:
    return Counter(value for token in tokens for value in extract_values(token))


def consume_values(available: Counter[Value], values: Counter[Value]) -> bool:
    """Take all of `values` out of `available`, or take nothing and return False."""
    is_available = all(available[value] >= count for value, count in values.items())
    if is_available:
        available.subtract(values)
    return is_available


def find_source_range(tokens: Sequence[Token], sentence: Sentence) -> range:
    """Return the indexes of the transcript tokens that overlap the source of `sentence`."""
    return range(
        bisect_right(tokens, sentence.start, key=lambda token: token.end),
        bisect_left(tokens, sentence.end, key=lambda token: token.start),
    )


def find_unsupported_values(source: Sequence[Token], sentence: Sentence) -> Iterator[ReviewFlag]:
    """A number in words is supported as it stands, or as the number that the words make."""
    available = count_values(source)
    for token in convert_numbers(tokenize_text(sentence.text)):
        if not extract_values(token):
            continue
        values = count_values([token])
        if consume_values(available, values):
            continue
        text = sentence.text[token.start : token.end]
        if not consume_values(available, count_values(tokenize_text(text))):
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


def find_missing_values(
    transcript: str, tokens: Sequence[Token], sentences: Sequence[Sentence]
) -> Iterator[ReviewFlag]:
    """A dictated value must appear, as often as it was said, in a sentence drafted from it."""
    missing_indexes = {index for index, token in enumerate(tokens) if extract_values(token)}
    for sentence in sentences:
        written = tokenize_text(sentence.text)
        available = count_values(written) | count_values(convert_numbers(written))
        for index in find_source_range(tokens, sentence):
            if index in missing_indexes and consume_values(
                available, count_values([tokens[index]])
            ):
                missing_indexes.remove(index)
    for index in sorted(missing_indexes):
        yield build_missing_value_flag(transcript, tokens, index)
