"""Writes a user's data as a ZIP archive: one JSON file per entity, and the attached files."""

import re
import shutil
from collections.abc import Iterable
from itertools import groupby
from operator import itemgetter
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

import orjson
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, aliased

from curbnote.accounts.deletion import get_organization_outcome
from curbnote.documents.storage import open_file
from curbnote.messaging.visibility import build_visibility_filter
from curbnote.sync.models import Payload, Record
from curbnote.sync.records import list_scope_ids
from curbnote.users.models import User
from curbnote.users.schemas import UserProfile

FETCH_BATCH_SIZE = 1000
# Leaves room for the record id within the 255 bytes that file systems allow in a name.
MAX_FILE_NAME_LENGTH = 50
BILLING_FIELDS = frozenset({"payer", "cptCodes", "icdCodes"})


def build_access_filter(user: User) -> ColumnElement[bool]:
    """What pull withholds too: others' threads, and replaced edits of a former organization."""
    is_readable_edit = (Record.entity != "replacedEdit") | Record.root_id.in_(list_scope_ids(user))
    return build_visibility_filter() & is_readable_edit


def omit_billing_fields(payload: Payload) -> Payload:
    """Recurses, since a replaced edit holds another record's payload."""
    return {
        name: omit_billing_fields(value) if isinstance(value, dict) else value
        for name, value in payload.items()
        if name not in BILLING_FIELDS
    }


def build_export_filter(session: Session, user: User) -> ColumnElement[bool]:
    """Everything that deletion removes, and the user's own work with the patients that it names."""
    if get_organization_outcome(session, user) in ("none", "deleted"):
        return Record.scope_id.in_(list_scope_ids(user))
    owned = aliased(Record)
    root_ids = select(owned.root_id).where(owned.scope_id == user.org_id, owned.owner_id == user.id)
    is_own_work = (Record.owner_id == user.id) | (
        (Record.entity == "patient") & Record.id.in_(root_ids)
    )
    return (Record.scope_id == user.id) | ((Record.scope_id == user.org_id) & is_own_work)


def write_payloads(archive: ZipFile, name: str, payloads: Iterable[Payload]) -> None:
    with archive.open(name, "w", force_zip64=True) as entry:
        entry.write(b"[")
        for index, payload in enumerate(payloads):
            entry.write(b",\n" if index else b"\n")
            entry.write(orjson.dumps(payload, option=orjson.OPT_INDENT_2))
        entry.write(b"\n]\n")


def write_attachment(archive: ZipFile, payload: Payload) -> None:
    file_name = re.sub(r"[^\w .,()-]", "_", payload["fileName"])[-MAX_FILE_NAME_LENGTH:]
    with (
        open_file(payload["storageId"], "rb") as source,
        archive.open(f"files/{payload['id']}-{file_name}", "w") as entry,
    ):
        shutil.copyfileobj(source, entry)


def write_export(session: Session, user: User, output: IO[bytes]) -> None:
    is_exported = (
        build_export_filter(session, user) & build_access_filter(user) & ~Record.is_deleted
    )
    parameters = {"member_ids": [str(user.id)]}
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("profile.json", UserProfile.model_validate(user).model_dump_json(indent=2))
        rows = session.execute(
            select(Record.entity, Record.payload)
            .where(is_exported)
            .order_by(Record.entity, Record.version)
            .execution_options(yield_per=FETCH_BATCH_SIZE),
            parameters,
        )
        for entity, entity_rows in groupby(rows, itemgetter(0)):
            payloads = map(itemgetter(1), entity_rows)
            if not user.billing_enabled:
                payloads = map(omit_billing_fields, payloads)
            write_payloads(archive, f"{entity}.json", payloads)

        has_file = Record.payload["storageId"].as_string().is_not(None)
        missing_files = []
        file_query = select(Record.payload).where(is_exported, has_file)
        for payload in session.scalars(file_query, parameters):
            try:
                write_attachment(archive, payload)
            except FileNotFoundError:
                missing_files.append(payload)
        if missing_files:
            write_payloads(archive, "missing-files.json", missing_files)
