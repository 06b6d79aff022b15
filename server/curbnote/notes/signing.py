"""The rules for signing a note or an addendum."""

from collections.abc import Sequence
from typing import get_args

from curbnote.drafting.schemas import Section
from curbnote.errors import InvalidInputError
from curbnote.schemas import FieldError
from curbnote.sync.definition import PushedWrite
from curbnote.users.models import User


def prepare_note_write(write: PushedWrite) -> None:
    apply_signature(write, required_fields=get_args(Section), error_code="note_incomplete")


def prepare_addendum_write(write: PushedWrite) -> None:
    apply_signature(write, required_fields=["body"], error_code="addendum_empty")


def apply_signature(write: PushedWrite, *, required_fields: Sequence[str], error_code: str) -> None:
    payload = write.payload
    if write.stored_payload and write.stored_payload["status"] == "signed":
        return
    if payload["status"] != "signed":
        payload.update(signedAt=None, signerName=None, signerCredentials=None)
        return
    if empty_fields := [field for field in required_fields if not payload[field].strip()]:
        raise InvalidInputError(
            error_code,
            f"status=signed requires non-empty fields: {', '.join(empty_fields)}",
            [FieldError(field=field, code="missing") for field in empty_fields],
        )
    # A signature made offline keeps the phone's time, unless that time is in the future.
    payload.update(
        signedAt=min(payload["signedAt"] or write.now, write.now),
        signerName=write.user.display_name or write.user.email,
        signerCredentials=get_credentials(write.user),
    )


def get_credentials(user: User) -> str:
    return user.credentials or ("" if user.discipline == "other" else user.discipline)
