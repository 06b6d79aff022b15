"""Client managers in which closing a room also disconnects its sockets.

python-socketio relays `close_room` to every process, but can disconnect only a known socket id.
"""

import asyncio

import socketio

from curbnote.settings import get_settings


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]
    async def close_room(self, room: str, namespace: str) -> None:
        socket_ids = [socket_id for socket_id, _ in self.get_participants(namespace, room)]
        await asyncio.gather(
            *(self.server.disconnect(sid, namespace, ignore_queue=True) for sid in socket_ids)
        )


class DisconnectingRedisManager(socketio.AsyncRedisManager, DisconnectingManager):  # type: ignore[misc]
    """AsyncRedisManager passes each relayed `close_room` on to the next base class."""


def create_client_manager() -> socketio.AsyncManager:
    redis_url = get_settings().redis_url
    return DisconnectingRedisManager(redis_url) if redis_url else DisconnectingManager()
