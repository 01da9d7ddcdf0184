"""Each signed-in device's registration, and the notifications that it has yet to show."""

from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.mysql import insert

from nearbeat.clock import get_current_time
from nearbeat.extensions import db
from nearbeat.models.notifications import Device, Notification, NotificationAcknowledgement
from nearbeat.models.sessions import UserSession
from nearbeat.schemas.notifications import (
    DeviceRegistration,
    NotificationList,
    NotificationResponse,
)
from nearbeat.services import sessions, visibility

MAX_PENDING_COUNT = 100

PENDING_QUERY = (
    select(Notification)
    .join(UserSession, UserSession.user_id == Notification.user_id)
    .where(
        UserSession.id == bindparam("session_id"),
        Notification.created_at >= UserSession.created_at,
        Notification.expires_at > bindparam("now"),
        ~exists().where(
            NotificationAcknowledgement.notification_id == Notification.id,
            NotificationAcknowledgement.session_id == UserSession.id,
        ),
    )
    .order_by(Notification.created_at.desc())
    .limit(MAX_PENDING_COUNT)
)


def register_device(session_id: UUID, registration: DeviceRegistration) -> None:
    """Bind the installation to `session_id`, and unbind it from any earlier session."""
    sessions.lock_session(session_id)
    db.session.execute(delete(Device).filter_by(session_id=session_id))
    values = {
        "session_id": session_id,
        "platform": registration.platform,
        "last_seen_at": get_current_time(),
    }
    db.session.execute(
        insert(Device)
        .values(push_token=registration.push_token, **values)
        .on_duplicate_key_update(values)
    )
    db.session.commit()


def list_pending_notifications(session_id: UUID) -> NotificationList:
    """Return what the device has not acknowledged and its user may still see, oldest first."""
    parameters = {"session_id": session_id, "now": get_current_time()}
    newest_first = db.session.scalars(PENDING_QUERY, parameters).all()
    return NotificationList(
        notifications=[
            NotificationResponse.model_validate(notification)
            for notification in reversed(newest_first)
            if visibility.can_receive_notification(notification)
        ]
    )


def acknowledge_notifications(session_id: UUID, notification_ids: list[UUID]) -> None:
    """Record that the device has shown `notification_ids`. Unknown ids are ignored."""
    session = sessions.lock_session(session_id)
    # The shared lock prevents a deletion before the insert.
    own_ids = db.session.scalars(
        select(Notification.id)
        .where(Notification.user_id == session.user_id, Notification.id.in_(notification_ids))
        .with_for_update(read=True)
    ).all()
    if own_ids:
        db.session.execute(
            insert(NotificationAcknowledgement)
            .values([{"notification_id": own_id, "session_id": session_id} for own_id in own_ids])
            .on_duplicate_key_update(session_id=session_id)
        )
    db.session.commit()
