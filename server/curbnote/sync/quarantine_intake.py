"""Holds the clinical work that a former member pushes to their old organization."""

from functools import cached_property
from uuid import UUID

from sqlalchemy import select

from curbnote import clock
from curbnote.errors import ForbiddenError
from curbnote.sync import access
from curbnote.sync.apply import FullPayloadRequiredError
from curbnote.sync.batch import Batch, RecordKey, read_id
from curbnote.sync.models import Payload, QuarantinedItem
from curbnote.sync.payloads import merge_payload
from curbnote.sync.records import list_former_org_ids, mark_scopes_changed
from curbnote.sync.registry import DEFINITIONS
from curbnote.sync.schemas import PushItem, PushResult

REVIEWED_ENTITIES = ("visit", "note", "addendum", "document")
MAX_HELD_ITEM_COUNT = 5000


def get_parent_key(entity: str, payload: Payload | None) -> RecordKey | None:
    link = DEFINITIONS[entity].parent
    parent_id = read_id(payload, link.field) if link else None
    return (link.entity, parent_id) if link and parent_id else None


class QuarantineIntake:
    def __init__(self, batch: Batch) -> None:
        self.batch = batch

    @cached_property
    def former_org_ids(self) -> set[UUID]:
        return list_former_org_ids(self.batch.session, self.batch.author)

    @cached_property
    def held_items(self) -> dict[RecordKey, QuarantinedItem]:
        query = select(QuarantinedItem).where(QuarantinedItem.author_id == self.batch.author.id)
        return {(row.entity, row.record_id): row for row in self.batch.session.scalars(query)}

    def find_former_org_id(self, item: PushItem) -> UUID | None:
        """The organization that `item` is for, if its author used to be a member of it."""
        if item.op == "delete" or not self.former_org_ids:
            return None
        org_id = read_id(item.payload, "orgId") or item.org_id
        for key in (get_parent_key(item.entity, item.payload), (item.entity, item.record_id)):
            if key and (stored := self.batch.records.get(key)):
                org_id = stored.scope_id
            elif key and (held := self.held_items.get(key)):
                org_id = held.org_id
        return org_id if org_id in self.former_org_ids else None

    def hold_item(self, item: PushItem, org_id: UUID) -> PushResult:
        """Answer 202 for clinical work, and raise ForbiddenError for any other write.

        A refused new patient or appointment is held too, unlisted, because a visit under it
        could not be accepted without it.
        """
        author, definition = self.batch.author, DEFINITIONS[item.entity]
        key = (item.entity, item.record_id)
        stored, held = self.batch.records.get(key), self.held_items.get(key)
        refusal = ForbiddenError("membership_revoked", f"user is not a member of orgId={org_id}")
        is_reviewed = item.entity in REVIEWED_ENTITIES
        if stored and not (is_reviewed and stored.owner_id == author.id):
            raise refusal
        if held is None and len(self.held_items) >= MAX_HELD_ITEM_COUNT:
            raise refusal
        if item.is_partial:
            raise FullPayloadRequiredError

        previous = held.payload if held else stored.payload if stored else None
        payload = merge_payload(definition, item, previous, owner_id=author.id, now=self.batch.now)
        if stored:
            access.check_parent_unchanged(definition, payload, stored)
        if is_reviewed:
            self.batch.prepare_write(definition, None, payload)
        if held is None:
            held = QuarantinedItem(entity=item.entity, record_id=item.record_id)
            self.held_items[key] = held
        held.org_id, held.base_version, held.payload = org_id, item.base_version, payload
        held.author_id, held.author_name = author.id, author.display_name or author.email
        held.author_credentials = payload.get("signerCredentials") or author.credentials
        held.created_at = clock.get_current_time()
        self.batch.session.add(held)
        if not is_reviewed:
            raise refusal
        # An admin's phone reloads the review list after each sync.
        mark_scopes_changed(self.batch.session, [org_id])
        return PushResult(id=item.id, status=202, scope_id=org_id)
