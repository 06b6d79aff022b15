"""Removes hesitation sounds, and the discourse markers that open a statement."""

import re
from collections.abc import Sequence
from dataclasses import replace

from curbnote.drafting.text.tokens import Token, get_word, split_words

HESITATION = re.compile(r"u+m+|u+h+m*|erm+|hm+")
# "er" is also the emergency room, extended release and external rotation.
OPENERS = (
    ("okay",),
    ("ok",),
    ("alright",),
    ("all", "right", "so"),
    ("yeah",),
    ("so",),
    ("oh",),
    ("anyway",),
    ("let's", "see"),
    ("let", "me", "see"),
    ("let", "me", "think"),
    ("what", "else"),
)
# A following word that gives the opener a meaning: "okay to shower", "so far".
MEANINGFUL_CONTINUATIONS = split_words(
    "to for with per by from far that much many long if how whether about can could"
)


def is_hesitation(tokens: Sequence[Token], index: int) -> bool:
    token = tokens[index]
    if token.text.isupper() or token.suffix == "-" or get_word(tokens, index + 1) in ("huh", "oh"):
        return False
    if token.word == "er":
        return token.suffix == "," and (index == 0 or tokens[index - 1].has_pause)
    return HESITATION.fullmatch(token.word) is not None


def remove_hesitations(tokens: Sequence[Token]) -> list[Token]:
    result: list[Token] = []
    removed: list[Token] = []
    for index, token in enumerate(tokens):
        if is_hesitation(tokens, index):
            removed.append(token)
            if result and token.ends_sentence and not result[-1].ends_sentence:
                result[-1] = replace(result[-1], suffix=token.suffix, separator=token.separator)
        elif removed:
            prefix = removed[0].prefix + token.prefix
            result.append(
                replace(token, start=removed[0].start, prefix=prefix, follows_filler=True)
            )
            removed = []
        else:
            result.append(token)
    return result


def count_opener_tokens(statement: Sequence[Token]) -> int:
    """Return how many leading tokens of `statement` are discourse markers."""
    count = 0
    while True:
        words = tuple(token.word for token in statement[count : count + 3])
        length = next((len(opener) for opener in OPENERS if words[: len(opener)] == opener), 0)
        if not length or statement[count].prefix:
            return count
        last = statement[count + length - 1]
        following = get_word(statement, count + length)
        if not last.has_pause and (last.suffix or following in MEANINGFUL_CONTINUATIONS):
            return count
        count += length
