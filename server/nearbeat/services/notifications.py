"""The server side of `PushService`."""

from dataclasses import asdict, dataclass
from functools import partial
from uuid import UUID, uuid4

from nearbeat.clock import DAY_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.gateways import get_gateways
from nearbeat.models.notifications import Notification, NotificationKind
from nearbeat.schemas.notifications import NotificationResponse
from nearbeat.services import visibility
from nearbeat.services.events import run_after_commit


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    """`title` and `body` appear on lock screens: they carry no health values or coordinates."""

    kind: NotificationKind
    actor_id: UUID
    title: str
    body: str
    path: str
    trip_id: UUID | None = None


def send(user_id: UUID, payload: NotificationContent, lifetime_ms: int = DAY_MS) -> None:
    """Store a notification in the caller's transaction and push it after the commit."""
    now = get_current_time()
    notification = Notification(
        id=uuid4(), user_id=user_id, created_at=now, expires_at=now + lifetime_ms, **asdict(payload)
    )
    if not visibility.can_receive_notification(notification):
        return
    db.session.add(notification)
    response = NotificationResponse.model_validate(notification)
    run_after_commit(partial(get_gateways().push_sender.send, user_id, response))
