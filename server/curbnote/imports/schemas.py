from typing import Literal

from curbnote.patients.entities import PatientDetails
from curbnote.schemas import ApiModel

ImportField = Literal[
    "fullName",
    "firstName",
    "lastName",
    "dob",
    "mrn",
    "diagnosis",
    "precautions",
    "address",
    "unit",
    "city",
    "state",
    "zip",
    "phone",
    "payer",
]
DateOrder = Literal["month_first", "day_first"]
ProblemReason = Literal[
    "missing",
    "too_long",
    "extra_cells",
    "incomplete_name",
    "rounded_number",
    "date_serial",
    "date_unreadable",
    "date_impossible",
    "date_future",
    "date_too_old",
    "year_ambiguous",
    "mrn_conflict",
]
DuplicateReason = Literal["duplicate_in_caseload", "duplicate_in_file"]


class ImportColumn(ApiModel):
    header: str
    # Null for a column that is not imported.
    field: ImportField | None
    example: str


class SkippedRow(ApiModel):
    # As a spreadsheet numbers it, from 1.
    row_number: int
    name: str
    reason: ProblemReason | DuplicateReason
    field: ImportField | None = None
    value: str = ""


class ImportPreview(ApiModel):
    """Rows are read only when no field is missing and the date order is settled."""

    columns: list[ImportColumn]
    missing_fields: list[ImportField] = []
    # A date of the file that reads differently in the two orders, if it has one.
    ambiguous_date: str | None = None
    # As requested, or as the file's other dates show. Null with `ambiguous_date`: ask the user.
    date_order: DateOrder | None = None
    new_count: int = 0
    first_patients: list[PatientDetails] = []
    problems: list[SkippedRow] = []
    duplicates: list[SkippedRow] = []


class ImportResult(ApiModel):
    added_count: int
