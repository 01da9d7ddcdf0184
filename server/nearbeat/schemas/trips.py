from typing import Annotated
from uuid import UUID

from pydantic import Field

from nearbeat.models.trips import TravelMode, TripState
from nearbeat.schemas.base import (
    RequestModel,
    ResponseModel,
    SingleLine,
    Timestamp,
    limit_characters,
)
from nearbeat.schemas.locations import Latitude, Longitude, PositionFix

MAX_DESTINATION_NAME_LENGTH = 80
MAX_FOLLOWER_COUNT = 200


class FollowedTrip(ResponseModel):
    """`distanceM` is the great-circle distance from the start to the destination.

    While the trip is active, `remainingM` is that from the latest point, recorded at `locatedAt`.
    """

    id: UUID
    dest_name: str
    dest_lat: float
    dest_lng: float
    mode: TravelMode
    state: TripState
    started_at: int
    eta_at: int
    ended_at: int | None = None
    distance_m: float
    remaining_m: float | None = None
    located_at: int | None = None


class OwnTrip(FollowedTrip):
    """`followerIds` is empty once the trip has finished."""

    follower_ids: list[UUID]


class ActiveTrip(ResponseModel):
    trip: OwnTrip | None = None


class TripCreate(RequestModel):
    """The phone chooses `id`, so a retry returns the trip of the first attempt."""

    id: UUID
    dest_name: Annotated[SingleLine, limit_characters(MAX_DESTINATION_NAME_LENGTH)]
    dest_lat: Latitude
    dest_lng: Longitude
    mode: TravelMode
    follower_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_FOLLOWER_COUNT)]
    position: PositionFix


class TripFinish(RequestModel):
    """`endedAt` is the time of the user's action, for a request that was queued offline."""

    ended_at: Timestamp | None = None


class TripUpdateEvent(ResponseModel):
    """`friendId` is the trip's owner, whose own devices receive an `OwnTrip`."""

    friend_id: UUID
    trip: OwnTrip | FollowedTrip


class TripEstimateRequest(RequestModel):
    lat: Latitude
    lng: Longitude
    dest_lat: Latitude
    dest_lng: Longitude


class ModeEstimate(ResponseModel):
    mode: TravelMode
    duration_ms: int


class TripEstimate(ResponseModel):
    distance_m: float
    modes: list[ModeEstimate]
