from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.errors import ApiError, ConflictError, ForbiddenError, NotFoundError
from curbnote.sync.apply import apply_item
from curbnote.sync.batch import Batch, open_batch
from curbnote.sync.batch_writer import write_batch
from curbnote.sync.epoch import get_epoch
from curbnote.sync.quarantine_intake import QuarantineIntake
from curbnote.sync.receipts import load_receipts, store_receipts
from curbnote.sync.registry import DEFINITIONS
from curbnote.sync.schemas import PushItem, PushRequest, PushResult
from curbnote.users.models import User

RECOVERY_PERIOD = timedelta(days=90)
APPLIED_STATUSES = frozenset({200, 202, 409})
ENTITY_RANKS = {name: rank for rank, name in enumerate(DEFINITIONS)}


def push_items(session: Session, user: User, request: PushRequest) -> str:
    """Apply the items in the caller's transaction, and return a PushResponse as JSON."""
    epoch = get_epoch(session)
    if request.epoch and request.epoch != epoch.id:
        raise ConflictError("epoch_changed", f"epoch={request.epoch} is not current; pull first")
    batch = open_batch(session, user, request.items)
    batch.accepts_recovery = (
        epoch.restored_at is not None
        and clock.get_current_time() < epoch.restored_at + RECOVERY_PERIOD
    )
    intake = QuarantineIntake(batch)
    # Read under the lock of the user's scope, so that two copies of a request cannot both apply.
    results = load_receipts(session, user.id, (item.id for item in request.items))
    new_receipts: dict[UUID, str] = {}
    for item in sorted(request.items, key=lambda item: ENTITY_RANKS.get(item.entity, 0)):
        if item.id not in results:
            result = process_item(batch, intake, item)
            results[item.id] = result.model_dump_json()
            if result.status in APPLIED_STATUSES:
                new_receipts[item.id] = results[item.id]
    write_batch(batch)
    store_receipts(session, user.id, new_receipts)
    return f'{{"results":[{",".join(results[item.id] for item in request.items)}]}}'


def process_item(batch: Batch, intake: QuarantineIntake, item: PushItem) -> PushResult:
    try:
        try:
            return apply_item(batch, item)
        except (ForbiddenError, NotFoundError):
            if org_id := intake.find_former_org_id(item):
                return intake.hold_item(item, org_id)
            raise
    except ApiError as error:
        stored = batch.records.get((item.entity, item.record_id))
        version = stored.version if stored and stored.scope_id in batch.writable_scope_ids else None
        return PushResult(id=item.id, status=error.status_code, version=version, error=error.body)
