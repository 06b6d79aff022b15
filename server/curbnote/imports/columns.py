"""Maps a file's headers to patient fields."""

import re
from collections.abc import Sequence

from curbnote.imports.keys import build_text_key
from curbnote.imports.schemas import ImportField

# When several columns name one field, the earliest header in its list wins.
HEADERS_BY_FIELD: dict[ImportField, str] = {
    "firstName": "first name, first, given name, fname, forename, name first, legal first name",
    "lastName": "last name, last, surname, family name, lname, name last, legal last name",
    "fullName": "full name, name, patient, client, last first, first last, last name first name",
    "dob": "date of birth, dob, birth date, birthday, born, birth dt, date birth",
    "mrn": (
        "mrn, medical record number, medical record no, medical record, mrn number, mr, mr number,"
        " mr no, record number, record no, chart number, chart no, chart, patient id, client id,"
        " patient number"
    ),
    "diagnosis": "primary diagnosis, diagnosis, primary dx, dx, diagnoses, condition",
    "precautions": "precautions, precaution, safety precautions, alerts",
    "address": (
        "address, street address, address 1, address line 1, home address, service address,"
        " full address, street, street 1, addr, addr 1"
    ),
    "unit": "address 2, address line 2, street 2, addr 2, apt, apartment, unit, apt unit, suite",
    "city": "city, town, city town",
    "state": "state, st",
    "zip": "zip, zip code, postal code, postcode, zip postal code, postal",
    "phone": (
        "phone, phone number, primary phone, telephone, tel, phone no, phone 1, home phone,"
        " cell phone, mobile phone, cell, mobile"
    ),
    "payer": "payer, payor, primary payer, primary payor, insurance, primary insurance, insurer",
}

SUBJECT_PREFIXES = ("patient", "patients", "client", "clients", "pt")

FIELD_AND_RANK_BY_KEY = {
    build_text_key(header): (field, rank)
    for field, headers in HEADERS_BY_FIELD.items()
    for rank, header in enumerate(headers.split(","))
}


def match_header(header: str) -> tuple[ImportField, int] | None:
    """Match whole headers only: "Emergency contact phone" is not the patient's phone."""
    without_remark = re.sub(r"\([^()]*\)|\[[^\[\]]*\]", "", header)
    for key in (build_text_key(header), build_text_key(without_remark)):
        for candidate in (key, *(key.removeprefix(word) for word in SUBJECT_PREFIXES)):
            if candidate in FIELD_AND_RANK_BY_KEY:
                return FIELD_AND_RANK_BY_KEY[candidate]
    return None


def map_headers(headers: Sequence[str]) -> list[ImportField | None]:
    """Return each column's field. No field has more than one column."""
    matches = [
        (match, index) for index, text in enumerate(headers) if (match := match_header(text))
    ]
    index_by_field: dict[ImportField, int] = {}
    for (field, _rank), index in sorted(matches):
        index_by_field.setdefault(field, index)
    if "firstName" in index_by_field and "lastName" in index_by_field:
        index_by_field.pop("fullName", None)
    field_by_index = {index: field for field, index in index_by_field.items()}
    return [field_by_index.get(index) for index in range(len(headers))]


def list_missing_fields(fields: Sequence[ImportField | None]) -> list[ImportField]:
    has_full_name = "fullName" in fields and not {"firstName", "lastName"} & set(fields)
    required: list[ImportField] = ["dob"] if has_full_name else ["firstName", "lastName", "dob"]
    return [field for field in required if field not in fields]
