"""Makes push idempotent. A receipt commits with its item's writes."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

import orjson
from sqlalchemy import bindparam, delete, select, text
from sqlalchemy.orm import Session

from curbnote import clock
from curbnote.sync.id_arrays import ANY_ID, format_id_array
from curbnote.sync.models import PushReceipt

# A later repeat is applied as a concurrent edit, which loses nothing either.
RECEIPT_LIFETIME = timedelta(days=90)

SELECT_RECEIPTS = select(PushReceipt.item_id, PushReceipt.result).where(
    PushReceipt.user_id == bindparam("user_id"), PushReceipt.item_id == ANY_ID
)
INSERT_RECEIPTS = text("""
    INSERT INTO push_receipts (user_id, item_id, result, created_at)
    SELECT :user_id, CAST(key AS uuid), value, :now FROM json_each_text(CAST(:results AS json))
""")


def load_receipts(session: Session, user_id: UUID, item_ids: Iterable[UUID]) -> dict[UUID, str]:
    """Return the PushResult, as JSON, of each item that has already been applied."""
    parameters = {"user_id": user_id, "ids": format_id_array(item_ids)}
    return {row.item_id: row.result for row in session.execute(SELECT_RECEIPTS, parameters)}


def store_receipts(session: Session, user_id: UUID, results: dict[UUID, str]) -> None:
    if results:
        fragments = {item_id: orjson.Fragment(result) for item_id, result in results.items()}
        results_json = orjson.dumps(fragments, option=orjson.OPT_NON_STR_KEYS).decode()
        parameters = {"user_id": user_id, "now": clock.get_current_time(), "results": results_json}
        session.execute(INSERT_RECEIPTS, parameters)


def delete_expired_receipts(session: Session) -> None:
    cutoff = clock.get_current_time() - RECEIPT_LIFETIME
    session.execute(delete(PushReceipt).where(PushReceipt.created_at < cutoff))
