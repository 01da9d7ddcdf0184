from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field

from nearbeat.schemas.base import MAX_BATCH_SIZE, RequestModel, ResponseModel

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Location(ResponseModel):
    """A position. When `isApproximate`, it is a grid cell's centre and `accuracyM` its radius."""

    lat: float
    lng: float
    accuracy_m: float
    recorded_at: int
    is_approximate: bool = False


class PositionFix(RequestModel):
    """A position as the phone reports it. The service, not the schema, checks its values."""

    model_config = ConfigDict(allow_inf_nan=True)

    lat: float
    lng: float
    accuracy_m: float


class PointUpload(PositionFix):
    recorded_at: int


class LocationBatch(RequestModel):
    points: Annotated[list[PointUpload], Field(max_length=MAX_BATCH_SIZE)]


class DropReason(StrEnum):
    INVALID_COORDINATES = "invalid_coordinates"
    INACCURATE = "inaccurate"
    IN_FUTURE = "in_future"
    TOO_OLD = "too_old"


class DroppedPoint(ResponseModel):
    index: int
    reason: DropReason


class LocationBatchResult(ResponseModel):
    dropped: list[DroppedPoint]


class LocationUpdateEvent(ResponseModel):
    """Without `location`, the friend's pin is no longer visible."""

    friend_id: UUID
    location: Location | None = None


class LocationSettingsUpdate(RequestModel):
    is_recording_routes: bool


class LocationSettingsResponse(ResponseModel):
    """Points dated before `recordingSince` are not recorded."""

    is_recording_routes: bool
    recording_since: int | None = None
