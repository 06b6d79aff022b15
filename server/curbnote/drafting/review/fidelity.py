"""Compares the numbers, sides and negations of a draft with those of its transcript."""

import re
from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterator, Sequence
from decimal import Decimal

from curbnote.drafting.schemas import ReviewFlag, ReviewReason
from curbnote.drafting.sentences import Sentence
from curbnote.drafting.text.notation import convert_numbers
from curbnote.drafting.text.number_words import SCALES, VALUES
from curbnote.drafting.text.tokens import PLACEHOLDER, Token, tokenize_text
from curbnote.drafting.text.word_classes import SIDES, is_negation

NUMBER = re.compile(r"[0-9]{1,3}(?:,[0-9]{3})+(?![0-9])|[0-9]*\.[0-9]+|[0-9]+")
NUMBER_BY_WORD = VALUES | SCALES | {"once": 1, "twice": 2}
SIDE_SYNONYMS = {"both": "bilateral", "bilaterally": "bilateral"}
CONTEXT_TOKEN_COUNT = 6

# The reason to give if the transcript lacks the value, and the value in canonical form.
Value = tuple[ReviewReason, Decimal | str]


def extract_values(token: Token) -> set[Value]:
    word = SIDE_SYNONYMS.get(token.word, token.word)
    if word in SIDES:
        return {("side_not_in_transcript", word)}
    if is_negation(word):
        return {("negation_not_in_transcript", "not")}
    if word in NUMBER_BY_WORD:
        return {("number_not_in_transcript", Decimal(NUMBER_BY_WORD[word]))}
    numbers = NUMBER.findall(PLACEHOLDER.sub(" ", token.text))
    return {("number_not_in_transcript", Decimal(number.replace(",", ""))) for number in numbers}


def collect_values(tokens: Sequence[Token]) -> set[Value]:
    return {value for token in tokens for value in extract_values(token)}


def find_source_range(tokens: Sequence[Token], sentence: Sentence) -> range:
    """Return the indexes of the transcript tokens that overlap the source of `sentence`."""
    return range(
        bisect_right(tokens, sentence.start, key=lambda token: token.end),
        bisect_left(tokens, sentence.end, key=lambda token: token.start),
    )


def find_unsupported_values(source: Sequence[Token], sentence: Sentence) -> Iterator[ReviewFlag]:
    """A number in words is supported as it stands, or as the number that the words make."""
    supported = collect_values(source)
    for token in convert_numbers(tokenize_text(sentence.text)):
        unsupported = extract_values(token) - supported
        text = sentence.text[token.start : token.end]
        if unsupported and not collect_values(tokenize_text(text)) <= supported:
            yield ReviewFlag(
                reason=min(reason for reason, _ in unsupported),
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
    """A dictated value must appear in a sentence whose source includes it."""
    drafted_values: defaultdict[int, list[set[Value]]] = defaultdict(list)
    for sentence in sentences:
        written = tokenize_text(sentence.text)
        values = collect_values(written) | collect_values(convert_numbers(written))
        for index in find_source_range(tokens, sentence):
            drafted_values[index].append(values)
    for index, token in enumerate(tokens):
        for value in extract_values(token):
            if not any(value in values for values in drafted_values[index]):
                yield build_missing_value_flag(transcript, tokens, index)
                break
