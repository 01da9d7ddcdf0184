from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.models.base import Base, reference_user


class AlertKind(StrEnum):
    HR_HIGH = "hrHigh"
    HR_LOW = "hrLow"
    RESUMED_SHARING = "resumedSharing"
    TRIP_LATE = "tripLate"
    # Arrival and departure notifications: the only kind that is free and on by default.
    TRIP_UPDATES = "tripUpdates"


class AlertRule(Base):
    """What `user_id` is told about their friends. A kind without a row has its default."""

    __tablename__ = "alert_rules"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    kind: Mapped[AlertKind] = mapped_column(primary_key=True)
    # Beats per minute, for the heart-rate kinds.
    threshold: Mapped[int | None]
    enabled: Mapped[bool]


class CooldownKind(StrEnum):
    HEART_RATE = "heartRate"
    RESUMED_SHARING = "resumedSharing"


class AlertCooldown(Base):
    """Until `ends_at`, `viewer_id` gets no further alert of this kind about `owner_id`."""

    __tablename__ = "alert_cooldowns"

    owner_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    viewer_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True, index=True)
    kind: Mapped[CooldownKind] = mapped_column(primary_key=True)
    ends_at: Mapped[int]
