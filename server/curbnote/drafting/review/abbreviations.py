"""Finds do-not-use abbreviations: U, IU, QD, QOD and a trailing zero in a dose."""

import re

DO_NOT_USE = re.compile(
    r"""
      (?<![\w.])[0-9]+(?:\.[0-9]+)?\ ?u(?![\w/-])(?!\ (?:turns?|shaped?)\b)
    | (?<![a-z])i\.?u\b
    | \bq[.\ ]?(?:o[.\ ]?)?d\b
    | (?<![\w.])[0-9]+\.[0-9]*0\ ?(?:mg|mcg|g|grams?|ml|meq|units?|tabs?|tablets?)\b(?!/(?:dl|l)\b)
    """,
    re.IGNORECASE | re.VERBOSE,
)


def find_do_not_use_abbreviations(text: str) -> list[str]:
    return DO_NOT_USE.findall(text)
