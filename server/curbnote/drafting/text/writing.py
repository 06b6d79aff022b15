"""Writes a statement as a sentence. Only capitals and punctuation change."""

from collections.abc import Mapping, Sequence
from dataclasses import replace

from curbnote.drafting.text.capitals import SPELLINGS, SPELLINGS_BY_PHRASE, TEST_NAMES
from curbnote.drafting.text.tokens import SENTENCE_END_MARKS, Token, get_word, join_tokens

TITLES = frozenset(("mr", "mrs", "dr"))
PHRASE_FIRST_WORDS = TEST_NAMES.union(phrase[0] for phrase in SPELLINGS_BY_PHRASE)


def restore_capitals(token: Token, spellings: Mapping[str, str]) -> Token:
    if not token.text.islower():
        return token
    if token.word == "i" or token.word.startswith("i'") or token.word in TITLES:
        return replace(token, text=token.text.capitalize())
    spelling = SPELLINGS.get(token.text) or spellings.get(token.text)
    return replace(token, text=spelling) if spelling else token


def restore_phrase_capitals(statement: Sequence[Token]) -> list[Token]:
    """Write "peg tube" as "PEG tube", and leave "peg board" unchanged."""
    tokens = list(statement)
    words = tuple(token.word for token in tokens)
    for index, word in enumerate(words):
        if word not in PHRASE_FIRST_WORDS:
            continue
        spellings = SPELLINGS_BY_PHRASE.get(words[index : index + 2], [])
        spellings = SPELLINGS_BY_PHRASE.get(words[index : index + 3], spellings)
        if word in TEST_NAMES and get_word(tokens, index + 1)[:1].isdigit():
            spellings = [word.upper()]
        for position, spelling in enumerate(spellings, index):
            if spelling.isupper():
                tokens[position] = replace(tokens[position], text=spelling)
    return tokens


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
    tokens = [restore_capitals(token, spellings) for token in restore_phrase_capitals(statement)]
    tokens[0] = capitalize_token(tokens[0])
    tokens[-1] = end_sentence(tokens[-1])
    return join_tokens(tokens)
