from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.models.base import TABLE_OPTIONS, Base, reference_user


class NotificationKind(StrEnum):
    FRIEND_REQUEST = "friendRequest"
    FRIEND_ACCEPTED = "friendAccepted"
    MESSAGE = "message"
    NUDGE = "nudge"
    TRIP_STARTED = "tripStarted"
    TRIP_ARRIVED = "tripArrived"
    TRIP_ENDED = "tripEnded"
    TRIP_LATE = "tripLate"
    TRIP_REMINDER = "tripReminder"
    HR_HIGH = "hrHigh"
    HR_LOW = "hrLow"
    RESUMED_SHARING = "resumedSharing"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(reference_user())
    kind: Mapped[NotificationKind]
    # The user whom the notification is about.
    actor_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    # The trip, for the trip kinds.
    trip_id: Mapped[UUID | None]
    # The message in the chat with the actor, for the message and nudge kinds.
    message_sequence: Mapped[int | None]
    title: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    # The app route that a tap opens.
    path: Mapped[str] = mapped_column(String(120))
    created_at: Mapped[int]
    expires_at: Mapped[int] = mapped_column(index=True)


class NotificationAcknowledgement(Base):
    """Records that the device of `session_id` has shown `notification_id`."""

    __tablename__ = "notification_acknowledgements"

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Device(Base):
    """The app installation behind a session: the address that a push gateway would use."""

    __tablename__ = "devices"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    push_token: Mapped[str] = mapped_column(String(255), unique=True)
    platform: Mapped[DevicePlatform]
    last_seen_at: Mapped[int]
