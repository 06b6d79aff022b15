"""The Socket.IO server. Database work runs in the thread pool that also serves HTTP requests."""

import asyncio
from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID
from weakref import WeakValueDictionary

import socketio
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError
from starlette.concurrency import run_in_threadpool
from starlette.types import ASGIApp

from curbnote import clock
from curbnote.auth.tokens import authenticate_device, authenticate_token, decode_token
from curbnote.database import open_transaction
from curbnote.errors import ApiError, UnauthorizedError, build_validation_error
from curbnote.messaging.schemas import MessageAck, MessageSend
from curbnote.messaging.service import Delivery, send_message
from curbnote.realtime.managers import create_client_manager
from curbnote.realtime.signals import get_device_room, get_scope_room, local_publisher
from curbnote.sync.records import list_scope_ids


@dataclass(frozen=True)
class Connection:
    token: str
    expiry_timer: asyncio.TimerHandle
    send_lock: asyncio.Lock


class Authorization(NamedTuple):
    rooms: list[str]
    org_id: UUID | None
    lifetime_seconds: float


def authorize_connection(token: object) -> Authorization:
    if not isinstance(token, str) or not token.isascii():
        raise UnauthorizedError("token_missing", "auth.token is not an ASCII string")
    with open_transaction() as session:
        user, device_session = authenticate_device(session, token)
    rooms = [get_device_room(device_session.id), *map(get_scope_room, list_scope_ids(user))]
    lifetime_seconds = decode_token(token).expiry_timestamp - clock.get_current_time().timestamp()
    return Authorization(rooms, user.org_id, lifetime_seconds)


def store_message(token: str, data: object) -> Delivery:
    try:
        request = MessageSend.model_validate(data)
    except ValidationError as error:
        raise build_validation_error(error.errors()) from None
    with open_transaction() as session:
        return send_message(session, authenticate_token(session, token), request)


def build_refusal(data: object, error: ApiError) -> MessageAck:
    client_id = data.get("clientId") if isinstance(data, dict) else None
    return MessageAck(
        client_id=client_id if isinstance(client_id, str) and client_id.isascii() else None,
        status="failed",
        error=error.body,
    )


class SocketHandlers:
    def __init__(self, server: socketio.AsyncServer) -> None:
        self.server = server
        self.connections: dict[str, Connection] = {}
        # After a restart every phone connects at once, and would take every database connection.
        self.connect_lock = asyncio.Lock()
        # An organization's sends are serial anyway, under its scope lock. Waiting here takes no
        # thread and no database connection, so a burst cannot exhaust the pool for other requests.
        self.send_locks = WeakValueDictionary[UUID | None, asyncio.Lock]()

    async def handle_connect(self, socket_id: str, _environ: object, auth: Any) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            async with self.connect_lock:
                rooms, org_id, lifetime_seconds = await run_in_threadpool(
                    authorize_connection, token
                )
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.body.code) from None
        except SQLAlchemyError:
            # Any other exception would leave the client waiting on an open transport.
            raise socketio.exceptions.ConnectionRefusedError("service_unavailable") from None
        loop = asyncio.get_running_loop()
        local_publisher.target = (self.server.manager, loop)
        timer = loop.call_later(
            lifetime_seconds, self.server.start_background_task, self.server.disconnect, socket_id
        )
        send_lock = self.send_locks.setdefault(org_id, asyncio.Lock())
        self.connections[socket_id] = Connection(str(token), timer, send_lock)
        for room in rooms:
            await self.server.enter_room(socket_id, room)

    async def handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self.connections.pop(socket_id).expiry_timer.cancel()

    async def handle_message_send(self, socket_id: str, data: object = None, *_: object) -> None:
        connection = self.connections[socket_id]
        try:
            async with connection.send_lock:
                delivery = await run_in_threadpool(store_message, connection.token, data)
        except UnauthorizedError:
            # Not a refusal: the message stays queued on the phone until the next sign-in.
            await self.server.disconnect(socket_id)
            return
        except ApiError as error:
            await self.acknowledge_message(socket_id, build_refusal(data, error))
            return
        message = delivery.message
        if rooms := [get_device_room(device_id) for device_id in delivery.device_session_ids]:
            await self.server.emit("message:new", message.model_dump(mode="json"), to=rooms)
        ack = MessageAck(client_id=message.client_id, status="sent", message=message)
        await self.acknowledge_message(socket_id, ack)

    async def acknowledge_message(self, socket_id: str, ack: MessageAck) -> None:
        payload = ack.model_dump(mode="json")
        await self.server.emit("message:ack", payload, to=socket_id, ignore_queue=True)


def create_socket_server() -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_client_manager(),
        # Handles one socket's events in the order that they were sent.
        async_handlers=False,
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        cors_credentials=False,
    )
    handlers = SocketHandlers(server)
    server.on("connect", handlers.handle_connect)
    server.on("disconnect", handlers.handle_disconnect)
    server.on("message:send", handlers.handle_message_send)
    return server


def wrap_with_sockets(api: ASGIApp) -> ASGIApp:
    """Serve Socket.IO at /socket.io/, and pass every other request to `api`."""
    app: ASGIApp = socketio.ASGIApp(create_socket_server(), other_asgi_app=api)
    return app
