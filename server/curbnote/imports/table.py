"""Turns the bytes of a CSV file into a header and numbered rows."""

import csv
import io
import math
import unicodedata
from collections import Counter
from collections.abc import Iterator
from contextlib import suppress
from itertools import islice
from typing import NamedTuple

from curbnote.errors import InvalidInputError
from curbnote.imports.columns import map_headers
from curbnote.schemas import FieldError

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 30
MIN_KNOWN_HEADER_COUNT = 2
DELIMITERS = ",;\t|"
# What Excel writes for "CSV UTF-8", "Unicode Text" and "CSV".
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The first bytes of .xlsx and .numbers, .xls, and .pdf files.
BINARY_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0", b"%PDF")


class Row(NamedTuple):
    number: int
    cells: list[str]


class Table(NamedTuple):
    headers: list[str]
    rows: list[Row]
    usual_cell_count: int


def decode_text(content: bytes) -> str:
    import charset_normalizer

    # By our order, not the library's score, which can prefer cp1252 for valid UTF-8.
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None or content.startswith(BINARY_SIGNATURES) or "\0" in str(match):
        raise InvalidInputError("not_csv", f"file is not text in one of encodings={ENCODINGS}")
    return unicodedata.normalize("NFC", str(match))


def read_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[Row]:
    """Yield the rows that are not blank, with their white space collapsed."""
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                yield Row(number, [" ".join(cell.split()) for cell in cells])
    except csv.Error:
        raise InvalidInputError(
            "unbalanced_quotes",
            f"row={number + 1} has a quotation mark that does not enclose a cell",
            [FieldError(field=f"rows.{number + 1}", code="unbalanced_quotes")],
        ) from None


def find_header(text: str) -> tuple[str, Row]:
    """Return the delimiter and the row that together give the most known headers."""
    candidates = []
    for delimiter in DELIMITERS:
        # Under the wrong delimiter, a quotation mark can make a cell exceed csv's size limit.
        with suppress(InvalidInputError):
            for row in islice(read_rows(text, delimiter, is_strict=False), HEADER_SEARCH_ROW_COUNT):
                known_count = sum(map(bool, map_headers(row.cells[:MAX_COLUMN_COUNT])))
                if known_count >= MIN_KNOWN_HEADER_COUNT:
                    candidates.append((known_count, delimiter, row))
    if not candidates:
        raise InvalidInputError("header_not_found", "no row has headers such as Name and DOB")
    _, delimiter, header = max(candidates, key=lambda candidate: candidate[0])
    return delimiter, header


def read_table(content: bytes) -> Table:
    text = decode_text(content)
    delimiter, header = find_header(text)
    # A report repeats its header on each page.
    data_rows = (
        row
        for row in read_rows(text, delimiter, is_strict=True)
        if row.number > header.number and row.cells != header.cells
    )
    if len(header.cells) > MAX_COLUMN_COUNT:
        raise InvalidInputError("too_many_columns", f"file has over {MAX_COLUMN_COUNT} columns")
    rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidInputError("too_many_rows", f"file has over {MAX_ROW_COUNT} rows")
    if not rows:
        raise InvalidInputError("no_rows", f"file has no row after header row={header.number}")
    [(usual_cell_count, _)] = Counter(len(row.cells) for row in rows).most_common(1)
    return Table(header.cells, rows, max(usual_cell_count, len(header.cells)))
