"""Carries Socket.IO events and disconnections between processes, through Redis.

Redis stores no published message. A process that may have missed one therefore closes its sockets:
each phone reconnects, which checks its session, and refetches. That happens when

- the process has no subscription, repeatedly, so that its phones refetch during an outage,
- the process has subscribed again,
- another process reports that it could not publish a message, or
- the heartbeat of another process stops, since it may have died between a commit and its event.
"""

import json
import logging
import time
from collections.abc import Callable, Iterator
from queue import Empty, Full, Queue
from threading import Event
from typing import Any

from redis import Redis, RedisError
from socketio import PubSubManager

logger = logging.getLogger(__name__)

Message = dict[str, Any]

HEARTBEAT_INTERVAL_SECONDS = 1
HEARTBEAT_TIMEOUT_SECONDS = 10
REDIS_TIMEOUT_SECONDS = 2
RETRY_DELAY_SECONDS = 0.5
SUBSCRIPTION_CHECK_INTERVAL_SECONDS = 3
MAX_QUEUED_MESSAGE_COUNT = 10_000


class RedisEventBus(PubSubManager):  # type: ignore[misc]
    def __init__(self, redis_url: str, on_message_loss: Callable[[], None]) -> None:
        super().__init__(channel="nearbeat-events")
        self.redis = Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
        self.on_message_loss = on_message_loss
        self.outgoing_messages: Queue[Message] = Queue(MAX_QUEUED_MESSAGE_COUNT)
        self.has_unreported_loss = False
        self.last_seen_by_host_id: dict[str, float] = {}
        self.subscribed = Event()
        self.publisher: Any = None

    def initialize(self) -> None:
        """Start publishing and subscribing. Socket.IO calls this again for the first socket."""
        if self.publisher is None:
            self.publisher = self.server.start_background_task(self.publish_queued_messages)
            self.server.start_background_task(self.monitor_subscription)
            super().initialize()
            self.subscribed.wait(REDIS_TIMEOUT_SECONDS)

    def stop(self) -> None:
        """Publish the queued messages, then tell the other processes to expect no heartbeat."""
        self._publish({"method": "stop"})
        self.publisher.join(REDIS_TIMEOUT_SECONDS)

    def report_loss(self) -> None:
        self.has_unreported_loss = True

    def emit(self, *args: Any, **options: Any) -> None:
        # Without a subscription, the sessions of local sockets may have been revoked unnoticed.
        if self.subscribed.is_set():
            super().emit(*args, **options)
        else:
            self.report_loss()

    def _publish(self, data: Message) -> None:
        """Queue `data`, so that no request waits for Redis."""
        try:
            self.outgoing_messages.put_nowait(data)
        except Full:
            self.report_loss()

    def publish_queued_messages(self) -> None:
        while True:
            try:
                message = self.outgoing_messages.get(timeout=HEARTBEAT_INTERVAL_SECONDS)
            except Empty:
                message = {"method": "heartbeat"}
            self.publish_message(message)
            if message["method"] == "stop":
                return

    def publish_message(self, message: Message) -> None:
        follows_loss, self.has_unreported_loss = self.has_unreported_loss, False
        sender_fields = {"host_id": self.host_id, "follows_loss": follows_loss}
        try:
            self.redis.publish(self.channel, json.dumps(message | sender_fields))
        except RedisError:
            if follows_loss or message["method"] != "heartbeat":
                self.report_loss()

    def monitor_subscription(self) -> None:
        """Without this, a socket that stays open during an outage learns of no revocation."""
        while True:
            time.sleep(SUBSCRIPTION_CHECK_INTERVAL_SECONDS)
            if not self.subscribed.is_set():
                self.on_message_loss()

    def _listen(self) -> Iterator[Message]:
        while True:
            try:
                yield from self.receive_messages()
            except RedisError:
                logger.exception("The Redis subscription failed")
            self.subscribed.clear()
            time.sleep(RETRY_DELAY_SECONDS)

    def receive_messages(self) -> Iterator[Message]:
        """Yield messages until none arrives in time, not even this process's heartbeat."""
        with self.redis.pubsub() as subscription:  # type: ignore[no-untyped-call]
            subscription.subscribe(self.channel)
            while reply := subscription.get_message(timeout=HEARTBEAT_TIMEOUT_SECONDS):
                if reply["type"] == "subscribe":
                    self.last_seen_by_host_id.clear()
                    self.on_message_loss()
                    self.subscribed.set()
                    continue
                message = json.loads(reply["data"])
                if self.update_hosts(message) or message["follows_loss"]:
                    self.on_message_loss()
                yield message

    def update_hosts(self, message: Message) -> bool:
        """Record the sender of `message`. Return whether another process has timed out."""
        now = time.monotonic()
        self.last_seen_by_host_id[message["host_id"]] = now
        if message["method"] == "stop":
            del self.last_seen_by_host_id[message["host_id"]]
        timed_out_ids = [
            host_id
            for host_id, last_seen in self.last_seen_by_host_id.items()
            if now - last_seen > HEARTBEAT_TIMEOUT_SECONDS
        ]
        for host_id in timed_out_ids:
            del self.last_seen_by_host_id[host_id]
        return bool(timed_out_ids)
