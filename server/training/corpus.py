"""Reads labelled notes as the cleaned tokens that the model sees."""

import json
from bisect import bisect_right
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from itertools import accumulate, groupby
from pathlib import Path
from typing import Any

from curbnote.drafting.sentences import SECTIONS
from curbnote.drafting.text.cleaning import clean_transcript
from curbnote.drafting.text.tokens import Token

DATA_DIRECTORY = Path(__file__).with_name("data")
# A source's share of the training signal, where a dictation has 1. MTS-Dialog is 97% subjective.
SOURCE_WEIGHTS = {"aci-bench": 0.6, "primock57": 0.6, "mts-dialog": 0.2}

Record = Mapping[str, Any]


@dataclass(frozen=True)
class LabelledStatement:
    tokens: list[Token]
    section_index: int


@dataclass(frozen=True)
class Note:
    statements: list[LabelledStatement]
    weight: float

    @property
    def tokens(self) -> list[Token]:
        return [token for statement in self.statements for token in statement.tokens]


def read_records(paths: Iterable[Path]) -> list[Record]:
    lines = (line for path in paths for line in path.read_text(encoding="utf-8").splitlines())
    return [json.loads(line) for line in lines]


def build_transcript(record: Record) -> str:
    return " ".join(statement["text"] for statement in record["statements"])


def build_note(record: Record) -> Note:
    """Clean the whole transcript, as the drafter does, and then label its tokens by offset."""
    labelled = record["statements"]
    end_offsets = list(accumulate(len(statement["text"]) + 1 for statement in labelled))
    groups = groupby(
        clean_transcript(build_transcript(record)),
        key=lambda token: bisect_right(end_offsets, token.end - 1),
    )
    statements = [
        LabelledStatement(list(tokens), SECTIONS.index(labelled[index]["section"]))
        for index, tokens in groups
    ]
    return Note(statements, SOURCE_WEIGHTS.get(record.get("source", ""), 1.0))
