"""Requests and sockets to real gunicorn servers."""

import json
import os
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import requests
import websocket

from benchmarks.gunicorn_server import GunicornServer
from faults.processes import TIMEOUT_SECONDS, RedisServer
from faults.socket_protocol import CLOSE, CONNECT, DISCONNECT, EVENT, PING, PONG, SOCKET_PATH
from tests.support import run_concurrently


@dataclass(frozen=True)
class Cluster:
    redis: RedisServer
    first: GunicornServer
    second: GunicornServer


def create_server(app, log_file=Path(os.devnull), **settings):
    server = GunicornServer(app, "tests.process_wsgi:app", **settings)
    server.log_file = log_file
    return server


@contextmanager
def start_cluster(app, smtp_sink):
    with RedisServer() as redis:
        servers = [
            create_server(app, redis_url=redis.url, smtp_port=smtp_sink.port) for _ in range(2)
        ]
        try:
            run_concurrently(*(server.start for server in servers))
            yield Cluster(redis, *servers)
        finally:
            for server in servers:
                server.stop()


def send_request(server, method, path, body=None, *, phone=None, headers=None):
    token_headers = {"Authorization": f"Bearer {phone.tokens.access_token}"} if phone else {}
    return requests.request(
        method,
        f"{server.url}/api{path}",
        json=body,
        headers=token_headers | (headers or {}),
        timeout=TIMEOUT_SECONDS,
    )


def send_text(server, sender, recipient):
    message = {"id": str(uuid4()), "kind": "text", "body": "Hello"}
    return send_request(server, "POST", f"/chats/{recipient.id}/messages", message, phone=sender)


def sign_out(server, phone):
    send_request(server, "DELETE", "/sessions/current", phone=phone).raise_for_status()


def request_code(server, email):
    return send_request(server, "POST", "/sign-in-codes", {"email": email})


class Socket:
    """A blocking Socket.IO client, which reads packets only when a test asks for them."""

    def __init__(self, server, phone):
        url = f"ws://127.0.0.1:{server.port}{SOCKET_PATH}"
        self.connection = websocket.create_connection(url, timeout=TIMEOUT_SECONDS)
        self.connection.recv()
        self.connection.send(CONNECT + json.dumps({"token": phone.tokens.access_token}))
        reply = self.connection.recv()
        assert reply.startswith(CONNECT), reply

    def receive_event_name(self):
        """Return the name of the next event, or None once the server has closed the socket."""
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while (packet := self.connection.recv()) == PING:
            assert time.monotonic() < deadline, "The socket received only pings."
            self.connection.send(PONG)
        if packet in (CLOSE, DISCONNECT, ""):
            self.connection.close()
            return None
        return json.loads(packet.removeprefix(EVENT))[0]
