import email
import email.policy
import re

from aiosmtpd.controller import Controller

from tests.ports import find_free_port


class Mailbox:
    """An SMTP server on loopback that keeps the messages it receives."""

    port = find_free_port()

    def __init__(self):
        self.messages = []
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port)

    def __enter__(self):
        self.controller.start()
        return self

    def __exit__(self, *_exception):
        self.controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def get_latest_body(self, recipient):
        return [message for message in self.messages if message["To"] == recipient][
            -1
        ].get_content()

    def get_latest_code(self, recipient):
        return re.search(r"\d{8}", self.get_latest_body(recipient))[0]
