"""Writes a statement as a sentence. Only capitals and punctuation change."""

from collections.abc import Mapping, Sequence
from dataclasses import replace

from curbnote.drafting.text.tokens import SENTENCE_END_MARKS, Token, join_tokens

TITLES = frozenset(("mr", "mrs", "dr"))


def restore_capitals(token: Token, spellings: Mapping[str, str]) -> Token:
    if not token.text.islower():
        return token
    if token.word == "i" or token.word.startswith("i'") or token.word in TITLES:
        return replace(token, text=token.text.capitalize())
    return replace(token, text=spellings[token.text]) if token.text in spellings else token


def capitalize_token(token: Token) -> Token:
    """Leave mixed case ("pH") and letters whose capital means something else ("µ") unchanged."""
    initial = token.text[0]
    if not token.text.islower() or initial.upper().lower() != initial:
        return token
    return replace(token, text=initial.upper() + token.text[1:])


def end_sentence(token: Token) -> Token:
    if not SENTENCE_END_MARKS.isdisjoint(token.text[-1] + token.suffix):
        return token
    return replace(token, suffix=token.suffix.rstrip(",;:") + ".")


def write_sentence(statement: Sequence[Token], spellings: Mapping[str, str]) -> str:
    tokens = [restore_capitals(token, spellings) for token in statement]
    tokens[0] = capitalize_token(tokens[0])
    tokens[-1] = end_sentence(tokens[-1])
    return join_tokens(tokens)
