from uuid import UUID, uuid4

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.models.base import TABLE_OPTIONS, Base, reference_user


class LatestLocation(Base):
    """The user's pin. The row exists only while a friend may see it."""

    __tablename__ = "latest_locations"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    recorded_at: Mapped[int]


class LocationSettings(Base):
    __tablename__ = "location_settings"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    # None while "Record my routes" is off. An earlier point joins no recorded route.
    recording_since: Mapped[int | None]
    # A point recorded up to this time is discarded, so that a queued upload cannot restore it.
    history_deleted_at: Mapped[int | None]


class Route(Base):
    """The summary of a trip's points, under the trip's id, or of recorded movement."""

    __tablename__ = "routes"
    __table_args__ = (Index(None, "user_id", "ended_at"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(reference_user())
    trip_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), index=True
    )
    started_at: Mapped[int] = mapped_column(index=True)
    ended_at: Mapped[int]
    distance_m: Mapped[float] = mapped_column(default=0)
    # 0 while the trip is active: its points are summarized when it finishes.
    point_count: Mapped[int] = mapped_column(default=0)
    # Evenly sampled [lat, lng] pairs, followed by the last point.
    thumbnail: Mapped[list[list[float]]] = mapped_column(JSON, default=list)


class LocationPoint(Base):
    __tablename__ = "location_points"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    recorded_at: Mapped[int] = mapped_column(primary_key=True)
    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"), index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
