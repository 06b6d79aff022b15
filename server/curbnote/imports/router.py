from typing import Annotated, cast, get_args

from fastapi import APIRouter, Depends, Query
from starlette.datastructures import UploadFile

from curbnote.auth.dependencies import CurrentUser
from curbnote.database import DatabaseSession
from curbnote.documents.uploads import FILE_REQUEST_SCHEMA, build_file_dependency
from curbnote.errors import InvalidInputError
from curbnote.imports import service
from curbnote.imports.plan import ImportChoices
from curbnote.imports.schemas import DateOrder, ImportField, ImportPreview, ImportResult
from curbnote.imports.table import MAX_FILE_BYTES

FIELDS_DESCRIPTION = "Each column's field, separated by commas; empty for a column to leave out."


def read_choices(
    fields: Annotated[str | None, Query(description=FIELDS_DESCRIPTION)] = None,
    date_order: Annotated[DateOrder | None, Query(alias="dateOrder")] = None,
) -> ImportChoices:
    if fields is None:
        return ImportChoices(date_order=date_order)
    names = fields.split(",")
    chosen_names = [name for name in names if name]
    if len(set(chosen_names) & set(get_args(ImportField))) != len(chosen_names):
        raise InvalidInputError("invalid_input", "fields has an unknown or repeated name")
    return ImportChoices([cast(ImportField, name) or None for name in names], date_order)


CsvFile = Annotated[UploadFile, Depends(build_file_dependency(MAX_FILE_BYTES))]
Choices = Annotated[ImportChoices, Depends(read_choices)]

router = APIRouter(tags=["imports"])


@router.post("/imports/patients/preview", openapi_extra=FILE_REQUEST_SCHEMA)
def preview_patient_import(
    upload: CsvFile, choices: Choices, session: DatabaseSession, user: CurrentUser
) -> ImportPreview:
    """Stores nothing: the import sends the file again."""
    preview, _ = service.plan_file_import(session, user, upload.file.read(), choices)
    return preview


@router.post("/imports/patients", openapi_extra=FILE_REQUEST_SCHEMA)
def import_patients(
    upload: CsvFile,
    choices: Choices,
    session: DatabaseSession,
    user: CurrentUser,
    is_shared: Annotated[bool, Query(alias="isShared")] = True,
) -> ImportResult:
    content = upload.file.read()
    added_count = service.import_patients(session, user, content, choices, is_shared=is_shared)
    return ImportResult(added_count=added_count)
