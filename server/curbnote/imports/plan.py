"""Decides what importing a table would do. It reads and writes nothing else."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from curbnote.errors import InvalidInputError
from curbnote.imports.birth_dates import find_ambiguous_date, infer_date_order
from curbnote.imports.columns import list_missing_fields, map_headers
from curbnote.imports.duplicates import PatientIndex, build_identity
from curbnote.imports.problems import RowError
from curbnote.imports.rows import NAME_FIELDS, Values, build_patient, read_values
from curbnote.imports.schemas import (
    DateOrder,
    DuplicateReason,
    ImportColumn,
    ImportField,
    ImportPreview,
    ProblemReason,
    SkippedRow,
)
from curbnote.imports.table import Row, Table
from curbnote.patients.entities import PatientDetails

PREVIEW_PATIENT_COUNT = 3
MAX_EXCERPT_LENGTH = 80


class ImportChoices(NamedTuple):
    """The user's answers. None leaves a choice to the file."""

    fields: Sequence[ImportField | None] | None = None
    date_order: DateOrder | None = None


def describe_columns(table: Table, fields: Sequence[ImportField | None]) -> list[ImportColumn]:
    if len(fields) != len(table.headers):
        raise InvalidInputError(
            "invalid_input", f"fields has {len(fields)} items for {len(table.headers)} columns"
        )
    columns = []
    for index, (header, field) in enumerate(zip(table.headers, fields, strict=True)):
        cells = (row.cells[index] for row in table.rows if index < len(row.cells))
        example = next(filter(None, cells), "")[:MAX_EXCERPT_LENGTH]
        columns.append(
            ImportColumn(header=header[:MAX_EXCERPT_LENGTH], field=field, example=example)
        )
    return columns


def describe_row(
    row: Row,
    values: Values,
    reason: ProblemReason | DuplicateReason,
    field: ImportField | None = None,
) -> SkippedRow:
    name = " ".join(filter(None, (values[name_field] for name_field in NAME_FIELDS)))
    return SkippedRow(
        row_number=row.number,
        name=name[:MAX_EXCERPT_LENGTH],
        reason=reason,
        field=field,
        value=values[field][:MAX_EXCERPT_LENGTH] if field else "",
    )


def check_cell_count(table: Table, row: Row) -> None:
    """An unquoted delimiter inside a value moves every later cell into the wrong column."""
    if len(row.cells) > table.usual_cell_count or any(row.cells[len(table.headers) :]):
        raise RowError("extra_cells")


def plan_import(
    table: Table, choices: ImportChoices, caseload: PatientIndex, today: date
) -> tuple[ImportPreview, list[PatientDetails]]:
    """Return the preview and the patients to add."""
    fields = choices.fields or map_headers(table.headers)
    preview = ImportPreview(
        columns=describe_columns(table, fields), missing_fields=list_missing_fields(fields)
    )
    if preview.missing_fields:
        return preview, []
    row_values = [read_values(row.cells, fields) for row in table.rows]
    dates = [values["dob"] for values in row_values]
    preview.ambiguous_date = find_ambiguous_date(dates)
    preview.date_order = choices.date_order or infer_date_order(dates)
    if preview.ambiguous_date and preview.date_order is None:
        return preview, []

    patients: list[PatientDetails] = []
    earlier_rows = PatientIndex()
    for row, values in zip(table.rows, row_values, strict=True):
        try:
            check_cell_count(table, row)
            patient = build_patient(values, preview.date_order, today)
            identity = build_identity(
                patient.first_name, patient.last_name, patient.dob.isoformat(), patient.mrn
            )
            if caseload.has_patient(identity):
                preview.duplicates.append(describe_row(row, values, "duplicate_in_caseload"))
            elif earlier_rows.has_patient(identity):
                preview.duplicates.append(describe_row(row, values, "duplicate_in_file"))
            else:
                earlier_rows.add_patient(identity)
                patients.append(patient)
        except RowError as error:
            preview.problems.append(describe_row(row, values, error.reason, error.field))
    preview.new_count = len(patients)
    preview.first_patients = patients[:PREVIEW_PATIENT_COUNT]
    return preview, patients
