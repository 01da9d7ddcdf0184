"""The server side of `PushService`."""

from dataclasses import asdict, dataclass
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete

from nearbeat.clock import DAY_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.gateways import get_gateways
from nearbeat.models.notifications import Notification, NotificationKind
from nearbeat.schemas.notifications import NotificationResponse
from nearbeat.services import visibility
from nearbeat.services.batches import execute_in_batches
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
    message_sequence: int | None = None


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


def delete_previous(user_id: UUID, payload: NotificationContent) -> None:
    """Delete the notifications with the kind and actor of `payload`. The caller commits."""
    db.session.execute(
        delete(Notification).filter_by(
            user_id=user_id, actor_id=payload.actor_id, kind=payload.kind
        )
    )


def delete_for_read_messages(reader_id: UUID, sender_id: UUID, sequence: int) -> None:
    """Delete the notifications of the messages up to `sequence`. The caller commits."""
    db.session.execute(
        delete(Notification)
        .filter_by(user_id=reader_id, actor_id=sender_id)
        .where(Notification.message_sequence <= sequence)
    )


def delete_expired_notifications() -> None:
    execute_in_batches(delete(Notification).where(Notification.expires_at <= get_current_time()))
