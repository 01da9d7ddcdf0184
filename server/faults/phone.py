"""A simulated phone with the retry rules of the app's client, socket, outbox and queries."""

import asyncio
import json
import random
from collections import Counter, deque
from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from aiohttp import ClientError, ClientResponseError, ClientSession, ClientWebSocketResponse

from faults import socket_protocol
from nearbeat.clock import get_current_time
from nearbeat.schemas.sessions import Tokens
from nearbeat.services.local_days import get_local_date

REQUEST_ERRORS = (ClientError, TimeoutError)
MAX_OUTBOX_DELAY_SECONDS = 60
MAX_RECONNECT_DELAY_SECONDS = 15
REFUSAL_DELAY_SECONDS = 3
REFETCH_RETRY_DELAY_SECONDS = 10


@dataclass(frozen=True)
class Network:
    """Picks a server at random for each request and socket, as a load balancer does."""

    http: ClientSession
    server_urls: list[str]
    counts: Counter[str]

    async def send_request(self, method: str, path: str, body: Any, token: str = "") -> Any:
        url = f"{random.choice(self.server_urls)}/api{path}"
        headers = {"Authorization": f"Bearer {token}"}
        async with self.http.request(method, url, json=body, headers=headers) as response:
            self.counts[f"responses_{response.status}"] += 1
            response.raise_for_status()
            return await response.json(content_type=None)


class Phone:
    """A member with one friend, who shares their heart rate."""

    def __init__(self, tokens: Tokens, friend_id: UUID, expired_access_token: str) -> None:
        self.user_id = tokens.user_id
        self.friend_id = friend_id
        self.access_token = tokens.access_token
        self.refresh_token = tokens.refresh_token
        self.expired_access_token = expired_access_token
        self.is_signed_out = False
        self.is_connected = False

        self.outbox: deque[tuple[str, dict[str, Any]]] = deque()
        self.flush_requested = asyncio.Event()
        self.refetch_requested = asyncio.Event()
        self.last_measured_at = 0
        self.acknowledged_message_ids: list[str] = []
        self.acknowledged_readings: list[tuple[int, float]] = []

        self.received_message_ids: set[str] = set()
        self.friend_measured_at = 0

    async def run(self, network: Network) -> None:
        self.network = network
        await asyncio.gather(self.run_outbox(), self.run_socket(), self.run_refetches())

    def expire_access_token(self) -> None:
        self.access_token = self.expired_access_token

    async def refresh_tokens(self) -> None:
        body = {"refreshToken": self.refresh_token}
        try:
            tokens = await self.network.send_request("POST", "/sessions/refresh", body)
        except ClientResponseError as error:
            self.is_signed_out |= error.status == 401
            raise
        self.network.counts["token_refreshes"] += 1
        self.access_token, self.refresh_token = tokens["accessToken"], tokens["refreshToken"]

    async def send_request(self, method: str, path: str, body: Any = None) -> Any:
        try:
            return await self.network.send_request(method, path, body, self.access_token)
        except ClientResponseError as error:
            if error.status != 401:
                raise
        await self.refresh_tokens()
        return await self.network.send_request(method, path, body, self.access_token)

    def enqueue_message(self) -> None:
        message = {"id": str(uuid4()), "kind": "text", "body": "On my way"}
        self.outbox.append((f"/chats/{self.friend_id}/messages", message))
        self.flush_requested.set()

    def enqueue_reading(self) -> None:
        self.last_measured_at = max(get_current_time(), self.last_measured_at + 1)
        reading = {
            "type": "hr",
            "value": random.randint(55, 140),
            "measuredAt": self.last_measured_at,
            "localDate": get_local_date(self.last_measured_at, 0).isoformat(),
            "source": "watch",
        }
        self.outbox.append(("/readings", {"readings": [reading], "utcOffsetMinutes": 0}))
        self.flush_requested.set()

    async def run_outbox(self) -> None:
        delay_seconds = 1
        while True:
            self.flush_requested.clear()
            try:
                while self.outbox:
                    await self.send_next_item()
                    delay_seconds = 1
                await self.flush_requested.wait()
            except REQUEST_ERRORS:
                self.network.counts["outbox_retries"] += 1
                with suppress(TimeoutError):
                    async with asyncio.timeout(delay_seconds * random.uniform(0.5, 1)):
                        await self.flush_requested.wait()
                delay_seconds = min(2 * delay_seconds, MAX_OUTBOX_DELAY_SECONDS)

    async def send_next_item(self) -> None:
        path, body = self.outbox[0]
        await self.send_request("POST", path, body)
        self.outbox.popleft()
        self.network.counts["acknowledged_writes"] += 1
        if path == "/readings":
            [reading] = body["readings"]
            self.acknowledged_readings.append((reading["measuredAt"], reading["value"]))
        else:
            self.acknowledged_message_ids.append(body["id"])

    async def run_socket(self) -> None:
        delay_seconds = 1
        while True:
            url = random.choice(self.network.server_urls) + socket_protocol.SOCKET_PATH
            is_refused = False
            with suppress(*REQUEST_ERRORS):
                async with self.network.http.ws_connect(url) as socket:
                    delay_seconds = 1
                    is_refused = await self.receive_packets(socket)
            self.is_connected = False
            if is_refused:
                with suppress(*REQUEST_ERRORS):
                    await self.refresh_tokens()
                await asyncio.sleep(REFUSAL_DELAY_SECONDS)
            else:
                await asyncio.sleep(delay_seconds * random.uniform(0.5, 1.5))
                delay_seconds = min(2 * delay_seconds, MAX_RECONNECT_DELAY_SECONDS)

    async def receive_packets(self, socket: ClientWebSocketResponse[Any]) -> bool:
        """Handle packets until `socket` closes. Return whether the server refused or dropped it."""
        await socket.receive()
        await socket.send_str(socket_protocol.CONNECT + json.dumps({"token": self.access_token}))
        async for frame in socket:
            packet = str(frame.data)
            if packet == socket_protocol.PING:
                await socket.send_str(socket_protocol.PONG)
            elif packet.startswith(socket_protocol.CONNECT):
                self.network.counts["socket_connections"] += 1
                self.is_connected = True
                self.refetch_requested.set()
                self.flush_requested.set()
            elif packet.startswith(socket_protocol.EVENT):
                self.handle_event(*json.loads(packet.removeprefix(socket_protocol.EVENT)))
            else:
                return packet.startswith(
                    (socket_protocol.CONNECT_ERROR, socket_protocol.DISCONNECT)
                )
        return False

    def handle_event(self, name: str, payload: dict[str, Any]) -> None:
        if name == "message:new":
            self.received_message_ids.add(payload["message"]["id"])
        elif name == "reading:new" and payload["friendId"] == str(self.friend_id):
            self.friend_measured_at = max(self.friend_measured_at, payload["measuredAt"])

    async def run_refetches(self) -> None:
        while True:
            await self.refetch_requested.wait()
            self.refetch_requested.clear()
            try:
                await self.refetch()
            except REQUEST_ERRORS:
                asyncio.get_running_loop().call_later(
                    REFETCH_RETRY_DELAY_SECONDS, self.refetch_requested.set
                )

    async def refetch(self) -> None:
        page = await self.send_request("GET", f"/chats/{self.friend_id}/messages?limit=100")
        self.received_message_ids.update(message["id"] for message in page["messages"])
        [friend] = (await self.send_request("GET", "/circle"))["friends"]
        measured_at = friend.get("heartRate", {}).get("measuredAt", 0)
        self.friend_measured_at = max(self.friend_measured_at, measured_at)

    def is_caught_up_with(self, friend: "Phone") -> bool:
        return (
            self.is_connected
            and not self.outbox
            and self.received_message_ids.issuperset(friend.acknowledged_message_ids)
            and self.friend_measured_at == friend.last_measured_at
        )
