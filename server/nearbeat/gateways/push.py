from typing import Protocol
from uuid import UUID

from nearbeat.gateways.realtime import emit_event
from nearbeat.schemas.notifications import NotificationResponse


class PushSender(Protocol):
    def send(self, user_id: UUID, payload: NotificationResponse) -> None: ...


class SocketPushSender:
    """Delivers to connected phones. The others fetch the notification at their next wake-up."""

    def send(self, user_id: UUID, payload: NotificationResponse) -> None:
        emit_event("notification:new", payload, [user_id])
