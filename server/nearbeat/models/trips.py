from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.models.base import Base, reference_user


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

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    dest_name: Mapped[str] = mapped_column(Text)
    dest_lat: Mapped[float]
    dest_lng: Mapped[float]
    mode: Mapped[TravelMode]
    state: Mapped[TripState]
    started_at: Mapped[int]
    eta_at: Mapped[int]
    ended_at: Mapped[int | None]
    reminder_sent_at: Mapped[int | None]


class TripFollower(Base):
    __tablename__ = "trip_followers"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    follower_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True, index=True)
