from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, String, Text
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
    title: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    # The app route that a tap opens.
    path: Mapped[str] = mapped_column(String(120))
    created_at: Mapped[int]
    expires_at: Mapped[int] = mapped_column(index=True)
