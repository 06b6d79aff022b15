"""The input features of the network and of the statement classifier."""

import re
from collections.abc import Sequence
from itertools import pairwise

from curbnote.drafting.text.tokens import PLACEHOLDER, Token
from curbnote.drafting.text.word_classes import get_word_class

DIGITS = re.compile(r"\d+")
CHARACTER_NGRAM_LENGTHS = (3, 4, 5)
MAX_WORD_LENGTH = 24


def normalize_word(token: Token) -> str:
    """Reduce a number to its shape and a placeholder to one symbol."""
    if token.word.isalpha():
        return token.word[:MAX_WORD_LENGTH]
    if PLACEHOLDER.search(token.text):
        return "<placeholder>"
    return DIGITS.sub(lambda match: "0" * min(len(match[0]), 3), token.word)[:MAX_WORD_LENGTH]


def get_letter_case(token: Token) -> str:
    if token.text.isupper():
        return "upper"
    return "title" if token.text[0].isupper() else "lower"


def extract_token_features(tokens: Sequence[Token]) -> dict[str, list[str]]:
    """Return, for each feature name, the value of each token."""
    words = [normalize_word(token) for token in tokens]
    return {
        "word": words,
        "bigram": list(map(" ".join, pairwise(["", *words]))),
        "prefix4": [word[:4] for word in words],
        "prefix6": [word[:6] for word in words],
        "suffix2": [word[-2:] for word in words],
        "suffix3": [word[-3:] for word in words],
        "class": [str(get_word_class(token.word)) for token in tokens],
        "case": [f"{get_letter_case(token)} filler={token.follows_filler}" for token in tokens],
        "mark": ["." if token.ends_sentence else token.suffix[-1:].strip(".") for token in tokens],
    }


def extract_word_ngrams(statement: Sequence[Token]) -> set[str]:
    words = ["<s>", *map(normalize_word, statement), "</s>"]
    word_classes = {get_word_class(token.word) for token in statement}
    return {
        *words,
        *map(" ".join, pairwise(words)),
        *map(" ".join, zip(words, words[1:], words[2:], strict=False)),
        *(f"class={word_class}" for word_class in word_classes),
        f"length={len(statement).bit_length()}",
    }


def extract_character_ngrams(word: str) -> list[str]:
    """`word` is a result of `normalize_word`."""
    padded = f" {word} "
    return [
        f"#{padded[index : index + length]}"
        for length in CHARACTER_NGRAM_LENGTHS
        for index in range(len(padded) - length + 1)
    ]
