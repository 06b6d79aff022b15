"""Reaches sockets from synchronous code: a request's thread, a Celery task or a command.

Without REDIS_URL only the sockets of the calling process are reached.
"""

import asyncio
from collections.abc import Iterable
from functools import cache
from typing import Any, Protocol
from uuid import UUID

import socketio
from sqlalchemy import event
from sqlalchemy.orm import Session

from curbnote.settings import get_settings

NAMESPACE = "/"
REDIS_TIMEOUT_SECONDS = 2


class Publisher(Protocol):
    def emit(self, event: str, data: Any, namespace: str, room: list[str]) -> None: ...

    def close_room(self, room: str, namespace: str) -> None: ...


class LocalPublisher:
    """Hands calls to the event loop of this process's socket server, once that has a client."""

    def __init__(self) -> None:
        self.target: tuple[socketio.AsyncManager, asyncio.AbstractEventLoop] | None = None

    def emit(self, event: str, data: Any, namespace: str, room: list[str]) -> None:
        if self.target:
            manager, loop = self.target
            asyncio.run_coroutine_threadsafe(manager.emit(event, data, namespace, room=room), loop)

    def close_room(self, room: str, namespace: str) -> None:
        if self.target:
            manager, loop = self.target
            asyncio.run_coroutine_threadsafe(manager.close_room(room, namespace), loop)


local_publisher = LocalPublisher()


@cache
def get_publisher() -> Publisher:
    redis_url = get_settings().redis_url
    if redis_url is None:
        return local_publisher
    timeouts = dict.fromkeys(("socket_timeout", "socket_connect_timeout"), REDIS_TIMEOUT_SECONDS)
    manager: Publisher = socketio.RedisManager(redis_url, write_only=True, redis_options=timeouts)
    return manager


def get_scope_room(scope_id: UUID) -> str:
    return f"scope:{scope_id}"


def get_device_room(device_session_id: UUID) -> str:
    return f"device:{device_session_id}"


def suppress_signal(session: Session, scope_id: UUID) -> None:
    """Send no `sync:changed` for the changes that `session` has made to the scope so far."""
    session.info["changed_scope_ids"].discard(scope_id)


def signal_scopes(scope_ids: Iterable[UUID]) -> None:
    if rooms := [get_scope_room(scope_id) for scope_id in scope_ids]:
        get_publisher().emit("sync:changed", {}, NAMESPACE, room=rooms)


def disconnect_user(user_id: UUID) -> None:
    """Close the user's sockets. Call after commit: devices that are still signed in reconnect."""
    get_publisher().close_room(get_scope_room(user_id), NAMESPACE)


@event.listens_for(Session, "after_commit")
def signal_committed_scopes(session: Session) -> None:
    # The event also fires when a savepoint is released, before other connections see its rows.
    if not session.in_nested_transaction():
        signal_scopes(session.info.pop("changed_scope_ids", ()))
