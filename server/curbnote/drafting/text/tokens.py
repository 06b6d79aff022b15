"""Splits a transcript into words that keep their punctuation and their source offsets."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from typing import Final

PLACEHOLDER = re.compile(r"\[[A-Z]+_\d+\]")
# A run of non-space characters, split after a hyphen that joins two letters.
CHUNK = re.compile(r"([^\s-]++(?!-)|\S+?(?:(?<=[A-Za-z]-)(?=[A-Za-z])|(?!\S)))(\s*)")
OPENING_MARKS = "\"“‘'("
CLOSING_MARKS = ".,;:!?…\"”’')"
SENTENCE_END_MARKS = frozenset(".!?…。！？")


def split_words(words: str) -> frozenset[str]:
    return frozenset(words.split())


ABBREVIATIONS = split_words("dr mr mrs ms st vs approx cont e.g i.e")


@dataclass(slots=True)
class Token:
    """`start` and `end` cover the transcript text that the token stands for, removals included.

    The fields are `Final` because a frozen dataclass takes several times as long to construct.
    """

    text: Final[str]
    start: Final[int]
    end: Final[int]
    prefix: Final[str] = ""
    suffix: Final[str] = ""
    separator: Final[str] = " "
    follows_filler: Final[bool] = False
    # The token begins the new wording of a self-correction, applied or not.
    is_correction: Final[bool] = False
    # The token is part of a number that stays as spoken because it has two readings.
    is_ambiguous: Final[bool] = False
    word: str = field(init=False)
    # Whether punctuation or a line break follows. A hyphen is no pause.
    has_pause: bool = field(init=False)
    ends_sentence: bool = field(init=False)

    def __post_init__(self) -> None:
        self.word = self.text.lower().replace("’", "'")
        self.has_pause = self.ends_sentence = self.separator == "\n"
        if self.suffix not in ("", "-"):
            self.has_pause = True
            if self.word not in ABBREVIATIONS and not SENTENCE_END_MARKS.isdisjoint(self.suffix):
                self.ends_sentence = True


def build_token(match: re.Match[str]) -> Token:
    chunk, whitespace = match.groups()
    start, end = match.span(1)
    if whitespace == " " and chunk.isalnum():
        return Token(chunk, start, end)
    if not whitespace and match.end() < len(match.string):
        separator, closing_marks = "", "-"
    else:
        separator, closing_marks = "\n" if "\n" in whitespace else " ", CLOSING_MARKS
    unprefixed = chunk.lstrip(OPENING_MARKS)
    text = unprefixed.rstrip(closing_marks)
    if not text:
        return Token(chunk, start, end, separator=separator)
    prefix = chunk[: len(chunk) - len(unprefixed)]
    return Token(text, start, end, prefix, unprefixed[len(text) :], separator)


def tokenize_text(text: str) -> list[Token]:
    return [build_token(match) for match in CHUNK.finditer(text)]


def join_tokens(tokens: Sequence[Token]) -> str:
    parts = [token.prefix + token.text + token.suffix + token.separator for token in tokens]
    return "".join(parts).replace("\n", " ").strip()


def merge_tokens(tokens: Sequence[Token], text: str) -> Token:
    """Return one token that reads `text` and stands for all of `tokens`."""
    last = tokens[-1]
    return replace(tokens[0], text=text, end=last.end, suffix=last.suffix, separator=last.separator)


def get_word(tokens: Sequence[Token], index: int) -> str:
    """Return the word at `index`, or "" outside the transcript."""
    return tokens[index].word if 0 <= index < len(tokens) else ""


def get_preceding_word(tokens: Sequence[Token], index: int) -> str:
    """Return the word before `index`, or "" if a pause separates them."""
    return tokens[index - 1].word if index > 0 and not tokens[index - 1].has_pause else ""


def get_phrase(tokens: Sequence[Token], index: int, max_length: int) -> list[str]:
    """Return up to `max_length` words from `index`, stopping at the first pause."""
    words: list[str] = []
    for token in tokens[index : index + max_length]:
        if words and token.prefix:
            break
        words.append(token.word)
        if token.has_pause:
            break
    return words


def get_following_words(tokens: Sequence[Token], index: int, max_length: int) -> list[str]:
    """Return up to `max_length` words after `index`, stopping at the first pause."""
    return get_phrase(tokens, index, max_length + 1)[1:]
