"""Finds the words of a sentence whose reading the transcript leaves open."""

import re
from collections.abc import Iterable, Sequence
from itertools import groupby
from operator import attrgetter

from curbnote.drafting.text.negation_scope import count_finding_tokens, may_continue_negated_list
from curbnote.drafting.text.tokens import Token


def find_spelling(source: Sequence[Token], text: str) -> str:
    """Return the words of `source` as `text` spells them, or all of `text` if it lacks them."""
    pattern = r"\W+".join(re.escape(token.text) for token in source)
    match = re.search(rf"(?<!\w){pattern}(?!\w)", text, re.IGNORECASE)
    return match[0] if match else text


def find_ambiguous_numbers(source: Sequence[Token]) -> Iterable[list[Token]]:
    """Return the tokens of each distinct number that has two readings."""
    groups = groupby(source, key=attrgetter("is_ambiguous"))
    runs = [list(run) for is_ambiguous, run in groups if is_ambiguous]
    return {tuple(token.word for token in run): run for run in runs}.values()


def find_detached_findings(tokens: Sequence[Token], start: int, text: str) -> list[str]:
    """Find "nausea" if the sentence at `start` was split from "denies fever" with no full stop."""
    if not may_continue_negated_list(tokens, start):
        return []
    length = max(count_finding_tokens(tokens, start), 1)
    return [find_spelling(tokens[start : start + length], text)]
