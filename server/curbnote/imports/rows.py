"""Turns the cells of one row into a patient."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import cast

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from curbnote.imports.birth_dates import parse_birth_date
from curbnote.imports.problems import RowError
from curbnote.imports.schemas import DateOrder, ImportField
from curbnote.patients.entities import PatientDetails

Values = defaultdict[ImportField, str]

NAME_FIELDS: tuple[ImportField, ...] = ("fullName", "firstName", "lastName")
# Identifiers that a spreadsheet mistakes for numbers.
DIGIT_FIELDS: tuple[ImportField, ...] = ("mrn", "zip", "phone")
PLACEHOLDER = re.compile(r"n/?a|#n/a|nan|null|none|unknown|tbd|pending|[-–—?.]+", re.IGNORECASE)
# ="004417" and '004417 are how exports make a spreadsheet keep leading zeros.
TEXT_GUARD = re.compile(r"^=\"(.*)\"$|^'(?=[\d+])")
FORMATTED_NUMBER = re.compile(r"(\d+|\d{1,3}(?:,\d{3})+)(?:\.0)?")
SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.IGNORECASE)
NAME_SUFFIX = re.compile(r",? ((?:jr|sr|ii|iii|iv)\.?)$", re.IGNORECASE)


def remove_number_format(text: str) -> str:
    """Undo "1,204,417" and "4417.0". Spaces and periods between digits can be an MRN's own."""
    text = unicodedata.normalize("NFKC", text)
    match = FORMATTED_NUMBER.fullmatch(text)
    return match[1].replace(",", "") if match else text


def read_values(cells: Sequence[str], fields: Sequence[ImportField | None]) -> Values:
    values: Values = defaultdict(str)
    for field, cell in zip(fields, cells, strict=False):
        # "Na" and "Null" are real names, and "None" is a real answer about precautions.
        is_placeholder = field not in (*NAME_FIELDS, "precautions") and PLACEHOLDER.fullmatch(cell)
        if field and not is_placeholder:
            value = TEXT_GUARD.sub(r"\1", cell)
            values[field] = remove_number_format(value) if field in DIGIT_FIELDS else value
    return values


def split_full_name(full_name: str) -> tuple[str, str]:
    """Return first and last name of "Last, First" or "First Last"."""
    suffix = NAME_SUFFIX.search(full_name)
    name = full_name[: suffix.start()] if suffix else full_name
    if "," in name:
        last_name, _, first_name = name.partition(",")
    else:
        first_name, _, last_name = name.rpartition(" ")
    if not (first_name.strip() and last_name.strip()):
        raise RowError("incomplete_name", "fullName")
    return first_name.strip(), last_name.strip() + (f" {suffix[1]}" if suffix else "")


def restore_zip(text: str) -> str:
    """Put back the leading zeros that a spreadsheet drops."""
    if re.fullmatch(r"\d{3,4}", text):
        return text.zfill(5)
    if re.fullmatch(r"\d{7,9}", text):
        return f"{text.zfill(9)[:5]}-{text[-4:]}"
    return text


def join_address(values: Values) -> str:
    unit = f"#{values['unit']}" if re.fullmatch(r"\d+\w?|\w", values["unit"]) else values["unit"]
    region = f"{values['state']} {restore_zip(values['zip'])}".strip()
    return ", ".join(filter(None, [values["address"], unit, values["city"], region]))


def build_patient(values: Values, order: DateOrder | None, today: date) -> PatientDetails:
    first_name, last_name = values["firstName"], values["lastName"]
    if values["fullName"] and not (first_name or last_name):
        first_name, last_name = split_full_name(values["fullName"])
    required: dict[ImportField, str] = {
        "firstName": first_name,
        "lastName": last_name,
        "dob": values["dob"],
    }
    for field, value in required.items():
        if not value:
            raise RowError("missing", field)
    for field in DIGIT_FIELDS:
        if SCIENTIFIC_NOTATION.fullmatch(values[field]):
            raise RowError("rounded_number", field)
    try:
        return PatientDetails(
            first_name=first_name,
            last_name=last_name,
            dob=parse_birth_date(values["dob"], order, today),
            mrn=values["mrn"] or None,
            diagnosis=values["diagnosis"],
            precautions=values["precautions"],
            address=join_address(values),
            city=values["city"],
            zip=restore_zip(values["zip"])[:5],
            phone=values["phone"] or None,
            payer=values["payer"] or None,
        )
    except ValidationError as error:
        field_name = to_camel(str(error.errors()[0]["loc"][0]))
        raise RowError("too_long", cast(ImportField, field_name)) from None
