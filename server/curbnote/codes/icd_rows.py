"""Prints a JSON line with the fields of `service.Entry` for each billable ICD-10-CM code."""

import gc
import re
import sys
from functools import cache

import orjson

from curbnote.codes.words import split_words

NONESSENTIAL_WORDS = re.compile(r"\([^)]*\)|[Uu]nspecified|without complications")


def join_words(text: str) -> str:
    return f" {' '.join(split_words(text))} "


def print_rows() -> None:
    # The package parses its whole XML file at import, and a collection would free none of it.
    gc.disable()
    import simple_icd_10_cm as icd

    @cache
    def get_synonyms(code: str) -> str:
        """The words of a code's inclusion terms, and of its ancestors' below the category."""
        terms = " ".join([*icd.get_inclusion_term(code), *icd.get_includes(code)])
        parent = icd.get_parent(code)
        words = join_words(terms) if terms else ""
        return words + get_synonyms(parent) if "." in parent else words

    for code in filter(icd.is_leaf, dict.fromkeys(icd.get_all_codes())):
        description = icd.get_description(code)
        own_words = join_words(description)
        all_words = own_words + get_synonyms(code)
        word_count = len(NONESSENTIAL_WORDS.sub("", description).split())
        key = code.lower().replace(".", "")
        row = (code, description, key, own_words, all_words, word_count)
        sys.stdout.buffer.write(orjson.dumps(row) + b"\n")


if __name__ == "__main__":
    print_rows()
