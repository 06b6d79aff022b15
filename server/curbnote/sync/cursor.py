"""The pull cursor: an epoch, and the last version read from each scope."""

import base64
import struct
from uuid import UUID

SCOPE_ENTRY = struct.Struct(">16sq")


def encode_cursor(epoch: UUID, versions: dict[UUID, int]) -> str:
    entries = (SCOPE_ENTRY.pack(scope_id.bytes, version) for scope_id, version in versions.items())
    return base64.urlsafe_b64encode(epoch.bytes + b"".join(entries)).decode().rstrip("=")


def decode_cursor(cursor: str, epoch: UUID) -> dict[UUID, int]:
    """A malformed cursor, or one from another epoch, has no versions: pull restarts from zero."""
    try:
        data = base64.urlsafe_b64decode(cursor + "==")
        if not data.startswith(epoch.bytes):
            return {}
        entries = SCOPE_ENTRY.iter_unpack(data.removeprefix(epoch.bytes))
        return {UUID(bytes=scope_id): max(version, 0) for scope_id, version in entries}
    except (ValueError, struct.error):
        return {}
