"""Writes spoken measurements in clinical notation. An ambiguous reading stays as spoken."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from curbnote.drafting.text import units
from curbnote.drafting.text.expressions import Expression, read_expression
from curbnote.drafting.text.number_words import DIGITS, NUMBER_WORDS, SCALES, VALUES
from curbnote.drafting.text.quantities import NUMERAL, count_run_words, get_item, read_quantity
from curbnote.drafting.text.tokens import (
    Token,
    get_phrase,
    get_preceding_word,
    get_word,
    merge_tokens,
)

MAX_EXPRESSION_LENGTH = 24
CONTEXT_LENGTH = 8
FIRST_WORDS = NUMBER_WORDS | {"point"}
CODES = {("o", "2"): "O2", ("spo", "2"): "SpO2", ("b", "12"): "B12"}
MIN_FLAGGED_VALUE = 10


def count_spoken_words(words: Sequence[str]) -> int:
    """Return how many words stay as spoken, so that no part of an ambiguous number is converted."""
    count = max(count_run_words(words), 1)
    quantity = read_quantity(words)
    if quantity and quantity.word_count == 1 and words[0] in DIGITS and count > 2:
        return 1
    if get_item(words, count) == "point" and words[0] in NUMBER_WORDS:
        return count + 1 + count_run_words(words[count + 1 :])
    return count


def has_hesitation(tokens: Sequence[Token]) -> bool:
    """Whether a filler split a number: "two, um, twenty milligrams" may be 220 or a correction."""
    return any(
        token.follows_filler and {preceding.word, token.word} <= NUMBER_WORDS
        for preceding, token in pairwise(tokens)
    )


def mark_spoken_number(tokens: Sequence[Token], preceding: str) -> Sequence[Token]:
    """Mark a number that stays in words, unless it is a time or a range such as "two three"."""
    values = [VALUES.get(token.word, 0) for token in tokens]
    is_time = preceding in units.CLOCK_PREPOSITIONS | units.WEEKDAYS and 1 <= values[0] <= 12
    is_large = max(values) >= MIN_FLAGGED_VALUE or any(
        token.word in ("point", *SCALES) for token in tokens[:-1]
    )
    if len(tokens) < 2 or not is_large or (is_time and len(tokens) <= 3):
        return tokens
    return [replace(token, is_ambiguous=True) for token in tokens]


def write_expression(tokens: Sequence[Token], index: int, expression: Expression) -> list[Token]:
    """Return the tokens for `expression` and, if it has a symbol, for the unit after it."""
    end = index + expression.word_count
    number = merge_tokens(tokens[index:end], expression.text)
    unit = get_item(get_phrase(tokens, end - 1, 2), 1)
    if unit == "percent":
        return [merge_tokens(tokens[index : end + 1], f"{expression.text}%")]
    if unit in units.UNIT_SYMBOLS:
        return [number, replace(tokens[end], text=units.UNIT_SYMBOLS[unit])]
    if unit in VALUES and not number.suffix:
        return [replace(number, suffix=",")]
    return [number]


def join_codes(tokens: Sequence[Token]) -> list[Token]:
    """Write "o 2" as "O2"."""
    result: list[Token] = []
    for token in tokens:
        if token.text.isdigit() and (
            code := CODES.get((get_preceding_word(result, len(result)), token.text))
        ):
            result[-1] = merge_tokens([result[-1], token], code)
        else:
            result.append(token)
    return result


def may_begin_number(tokens: Sequence[Token], index: int) -> bool:
    word = tokens[index].word
    if word == "a":
        return get_word(tokens, index + 1) in NUMBER_WORDS
    return word in FIRST_WORDS or (not word.isalpha() and NUMERAL.fullmatch(word) is not None)


def convert_numbers(tokens: Sequence[Token]) -> list[Token]:
    result: list[Token] = []
    index = 0
    while index < len(tokens):
        if not may_begin_number(tokens, index):
            result.append(tokens[index])
            index += 1
            continue
        words = get_phrase(tokens, index, MAX_EXPRESSION_LENGTH)
        context = [token.word for token in result[-CONTEXT_LENGTH:]]
        if not get_preceding_word(tokens, index):
            context.append("")
        expression = read_expression(words, context)
        if expression is None or has_hesitation(tokens[index : index + expression.word_count]):
            spoken = tokens[index : index + count_spoken_words(words)]
            result.extend(mark_spoken_number(spoken, context[-1]))
        elif expression.is_ambiguous:
            spoken = tokens[index : index + expression.word_count]
            result.extend(replace(token, is_ambiguous=True) for token in spoken)
        else:
            result.extend(write_expression(tokens, index, expression))
        while index < len(tokens) and tokens[index].end <= result[-1].end:
            index += 1
    return join_codes(result)
