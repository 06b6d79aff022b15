"""The input features of the network and of the statement classifier."""

import re
from collections.abc import Sequence
from itertools import pairwise

from curbnote.drafting.text.tokens import PLACEHOLDER, Token
from curbnote.drafting.text.word_classes import get_word_class

DIGITS = re.compile(r"\d+")
TOKEN_FEATURE_COUNT = 9
CHARACTER_NGRAM_LENGTHS = (3, 4, 5)
MAX_WORD_LENGTH = 24


def normalize_word(token: Token) -> str:
    """Reduce a number to its shape and a placeholder to one symbol."""
    if PLACEHOLDER.search(token.text):
        return "<placeholder>"
    return DIGITS.sub(lambda match: "0" * min(len(match[0]), 3), token.word)[:MAX_WORD_LENGTH]


def get_letter_case(token: Token) -> str:
    if token.text.isupper():
        return "upper"
    return "title" if token.text[0].isupper() else "lower"


def extract_token_features(tokens: Sequence[Token]) -> list[list[str]]:
    """Return TOKEN_FEATURE_COUNT features for each token."""
    words = [normalize_word(token) for token in tokens]
    return [
        [
            f"word={word}",
            f"bigram={preceding} {word}",
            f"prefix4={word[:4]}",
            f"prefix6={word[:6]}",
            f"suffix2={word[-2:]}",
            f"suffix3={word[-3:]}",
            f"class={get_word_class(token.word)}",
            f"case={get_letter_case(token)} filler={token.follows_filler}",
            f"mark={'.' if token.ends_sentence else token.suffix[-1:].strip('.')}",
        ]
        for token, (preceding, word) in zip(tokens, pairwise(["", *words]), strict=True)
    ]


def extract_word_ngrams(statement: Sequence[Token]) -> set[str]:
    words = ["<s>", *map(normalize_word, statement), "</s>"]
    return {
        *words,
        *(f"{first} {second}" for first, second in pairwise(words)),
        *(" ".join(words[index : index + 3]) for index in range(len(words) - 2)),
        *(f"class={get_word_class(token.word)}" for token in statement),
        f"length={len(statement).bit_length()}",
    }


def extract_character_ngrams(statement: Sequence[Token]) -> set[str]:
    return {
        f"#{word[index : index + length]}"
        for word in (f" {normalize_word(token)} " for token in statement)
        for length in CHARACTER_NGRAM_LENGTHS
        for index in range(len(word) - length + 1)
    }
