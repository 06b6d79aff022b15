"""Socket.IO servers on loopback, and a blocking client for them."""

import queue
import threading
import time
from contextlib import ExitStack, contextmanager
from uuid import uuid4

import socketio
import uvicorn
from anyio.from_thread import start_blocking_portal

from curbnote.realtime.server import wrap_with_sockets
from tests.ports import find_free_port

TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"timed out after {TIMEOUT_SECONDS} seconds"
        time.sleep(0.02)


@contextmanager
def serve_in_thread(api):
    """Yield the URL of a server in this process, which the test client's commits signal."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(wrap_with_sockets(api), port=port, log_config=None))
    thread = threading.Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{port}"
    finally:
        server.should_exit = True
        thread.join()


class SocketClient:
    def __init__(self, portal):
        self.portal = portal
        self.events = queue.Queue()
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, data: self.events.put((name, data)))
        self.client.on("disconnect", lambda _reason: self.events.put(("disconnect", None)))

    async def connect(self, url, auth):
        await self.client.connect(
            url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def emit(self, name, data):
        self.portal.call(self.client.emit, name, data)

    def collect_events_until(self, expected_name):
        events = [self.events.get(timeout=TIMEOUT_SECONDS)]
        while events[-1][0] != expected_name:
            events.append(self.events.get(timeout=TIMEOUT_SECONDS))
        return events

    def wait_for_event(self, name):
        return self.collect_events_until(name)[-1][1]

    def send_message(self, thread_id, body="Grab bars go in on Friday.", client_id=None):
        """Return the acknowledgement."""
        data = {"threadId": thread_id, "body": body, "clientId": client_id or str(uuid4())}
        self.emit("message:send", data)
        return self.wait_for_event("message:ack")

    def drain_event_names(self):
        """Return the events that the server has sent so far, using a round trip as the barrier."""
        self.emit("message:send", {})
        return [name for name, _ in self.collect_events_until("message:ack")[:-1]]


@contextmanager
def open_socket_factory(default_url):
    """Yield a function that connects an account. Every socket is closed on exit."""
    with start_blocking_portal() as portal, ExitStack() as stack:

        def connect_socket(account, *, url=default_url, auth=None):
            socket = SocketClient(portal)
            stack.callback(portal.call, socket.client.disconnect)
            portal.call(socket.connect, url, {"token": account.token} if account else auth)
            return socket

        yield connect_socket


def create_thread(client, account, *colleagues, **fields):
    body = {"id": str(uuid4()), "memberIds": [colleague.id for colleague in colleagues], **fields}
    response = client.post("/threads", json=body, headers=account.headers)
    assert response.status_code == 200, response.text
    return response.json()["id"]
