from shutil import copyfileobj
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from curbnote.audit.events import Event, record_events
from curbnote.documents.storage import delete_files, open_file
from curbnote.errors import ForbiddenError, InvalidInputError, NotFoundError
from curbnote.sync.models import Payload, QuarantinedItem, Record
from curbnote.sync.quarantine import find_quarantined
from curbnote.sync.records import (
    get_record_in_scope,
    list_former_org_ids,
    list_scope_ids,
    lock_scopes,
    save_records,
)
from curbnote.users.models import User


def get_own_document(session: Session, user: User, document_id: UUID) -> Record | QuarantinedItem:
    """A former member still finishes an upload, since their phone has the only copy."""
    record = session.get(Record, (document_id, "document"), populate_existing=True)
    if record and record.owner_id == user.id and not record.is_deleted:
        return record
    if record is None and (held := find_quarantined(session, user.id, "document", document_id)):
        return held
    get_record_in_scope(session, user, "document", document_id)
    raise ForbiddenError("record_forbidden", f"documentId={document_id} is another user's")


def store_file(
    session: Session, user: User, document_id: UUID, *, content: BinaryIO, size_bytes: int | None
) -> None:
    """Store a document's file, once: a repeated upload changes nothing."""
    payload = get_own_document(session, user, document_id).payload
    if payload["storageId"]:
        return
    if size_bytes != payload["sizeBytes"]:
        raise InvalidInputError(
            "size_mismatch", f"file has {size_bytes} bytes, sizeBytes={payload['sizeBytes']}"
        )
    storage_id = uuid4().hex
    is_linked = False
    try:
        # Before the scope lock, so that slow storage does not delay anyone's sync.
        with open_file(storage_id, "wb") as stored_file:
            copyfileobj(content, stored_file)
        is_linked = link_file(session, user, document_id, storage_id)
    finally:
        if not is_linked:
            delete_files([storage_id])


def link_file(session: Session, user: User, document_id: UUID, storage_id: str) -> bool:
    """Return False if a concurrent upload linked its file first."""
    lock_scopes(session, [*list_scope_ids(user), *list_former_org_ids(session, user)])
    document = get_own_document(session, user, document_id)
    if document.payload["storageId"]:
        return False
    document.payload = {**document.payload, "storageId": storage_id}
    if isinstance(document, Record):
        save_records(session, [document])
    return True


def open_document(session: Session, user: User, document_id: UUID) -> tuple[Payload, BinaryIO]:
    record = get_record_in_scope(session, user, "document", document_id)
    get_record_in_scope(session, user, "patient", record.root_id)
    not_stored = NotFoundError("file_not_found", f"documentId={document_id} has no stored file")
    if not record.payload["storageId"]:
        raise not_stored
    org_id = user.org_id if record.scope_id == user.org_id else None
    record_events(session, user.id, [Event(org_id, "document_downloaded", "document", record.id)])
    try:
        return record.payload, open_file(record.payload["storageId"], "rb")
    except FileNotFoundError:
        raise not_stored from None
