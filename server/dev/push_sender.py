from uuid import UUID

from nearbeat.gateways.push import SocketPushSender
from nearbeat.schemas.notifications import NotificationResponse


class LoggingPushSender(SocketPushSender):
    """Prints each notification's kind, then delivers it over the local socket."""

    def send(self, user_id: UUID, payload: NotificationResponse) -> None:
        print(f"Notification for {user_id}: {payload.kind}", flush=True)
        super().send(user_id, payload)
