"""Recombines short statements, so that the network does not learn that statements are long."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from random import Random

from training.corpus import LabelledStatement, Note

NOTE_COUNT = 1800
STATEMENT_COUNT_RANGE = (2, 8)
TOKEN_COUNTS = range(3, 10)
# A note written in telegraphic style has this many tokens per statement at most, on average.
MAX_MEAN_TOKEN_COUNT = 5
REPEAT_COUNT = 8


def find_short_statements(notes: Sequence[Note]) -> Iterator[LabelledStatement]:
    """Yield each short statement, and the short opening clause of each longer one."""
    for statement in (statement for note in notes for statement in note.statements):
        tokens = statement.tokens
        clause_length = next((index for index, t in enumerate(tokens, 1) if t.suffix == ","), 0)
        if len(tokens) in TOKEN_COUNTS:
            yield statement
        elif clause_length in TOKEN_COUNTS:
            last = replace(tokens[clause_length - 1], suffix=".")
            yield replace(statement, tokens=[*tokens[: clause_length - 1], last])


def build_terse_notes(notes: Sequence[Note], random: Random) -> list[Note]:
    """Return recombined short statements, and copies of the notes that are terse as written."""
    own_notes = [note for note in notes if note.weight == 1]
    statements = list(find_short_statements(own_notes))
    written = [n for n in own_notes if len(n.tokens) <= MAX_MEAN_TOKEN_COUNT * len(n.statements)]
    return written * REPEAT_COUNT + [
        Note(random.choices(statements, k=random.randint(*STATEMENT_COUNT_RANGE)), weight=1)
        for _ in range(min(NOTE_COUNT, len(statements)))
    ]
