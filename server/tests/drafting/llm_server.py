"""A chat-completions server on the loopback interface that plays back queued replies."""

import json
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

EMPTY_SECTIONS = {"subjective": "", "objective": "", "assessment": "", "plan": ""}


@dataclass
class ReceivedRequest:
    path: str
    authorization: str | None
    body: dict


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(ReceivedRequest(self.path, self.headers["Authorization"], body))
        status_code, reply = self.server.replies.pop(0) if self.server.replies else (503, {})
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(reply).encode())

    def log_message(self, *_arguments):
        """Keep the test output quiet."""


class LlmServer(HTTPServer):
    """Answers 503 when no reply is queued."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.replies = []
        Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def queue_content(self, content):
        message = {"role": "assistant", "content": content}
        self.replies.append((200, {"choices": [{"message": message, "finish_reason": "stop"}]}))

    def queue_sections(self, **sections):
        self.queue_content(json.dumps(EMPTY_SECTIONS | sections))
