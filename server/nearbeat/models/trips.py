from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.models.base import TABLE_OPTIONS, Base, reference_user


class TravelMode(StrEnum):
    WALK = "walk"
    DRIVE = "drive"
    TRANSIT = "transit"
    CYCLE = "cycle"


class TripState(StrEnum):
    ACTIVE = "active"
    ARRIVED = "arrived"
    ENDED = "ended"
    EXPIRED = "expired"


class Trip(Base):
    __tablename__ = "trips"
    __table_args__ = (
        UniqueConstraint("is_active", "user_id"),
        Index(None, "user_id", "ended_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(reference_user())
    dest_name: Mapped[str] = mapped_column(Text)
    dest_lat: Mapped[float]
    dest_lng: Mapped[float]
    mode: Mapped[TravelMode]
    state: Mapped[TripState]
    # True or NULL. NULLs never collide, so the unique constraint allows one active trip per user.
    is_active: Mapped[bool | None] = mapped_column(
        Computed("IF(state = 'active', 1, NULL)", persisted=True)
    )
    # The great-circle distance to the destination: at the start, and when `eta_at` last moved.
    distance_m: Mapped[float] = mapped_column(default=0)
    best_remaining_m: Mapped[float] = mapped_column(default=0)
    started_at: Mapped[int] = mapped_column(index=True)
    eta_at: Mapped[int]
    ended_at: Mapped[int | None]
    reminder_sent_at: Mapped[int | None]


class TripFollower(Base):
    __tablename__ = "trip_followers"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    follower_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True, index=True)
