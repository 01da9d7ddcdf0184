from uuid import UUID

from nearbeat.models.trips import TravelMode, TripState
from nearbeat.schemas.base import RequestModel, ResponseModel, Timestamp


class Coordinates(ResponseModel):
    lat: float
    lng: float


class PathPoint(Coordinates):
    recorded_at: int


class TripPath(ResponseModel):
    points: list[PathPoint]


class RouteTrip(ResponseModel):
    dest_name: str
    dest_lat: float
    dest_lng: float
    mode: TravelMode
    state: TripState


class RouteSummary(ResponseModel):
    """A finished trip or, without `trip`, recorded movement. `distanceM` follows the path."""

    id: UUID
    started_at: int
    ended_at: int
    distance_m: float
    thumbnail: list[Coordinates]
    trip: RouteTrip | None = None


class RouteDetail(RouteSummary):
    points: list[PathPoint]


class RoutePageQuery(RequestModel):
    before: Timestamp | None = None


class RoutePage(ResponseModel):
    """The newest routes first. `nextBefore` is the `before` of the next page, if there is one."""

    routes: list[RouteSummary]
    history_days: int
    next_before: int | None = None
