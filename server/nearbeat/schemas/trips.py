from uuid import UUID

from nearbeat.models.trips import TravelMode, TripState
from nearbeat.schemas.base import ResponseModel


class FollowedTrip(ResponseModel):
    id: UUID
    dest_name: str
    dest_lat: float
    dest_lng: float
    mode: TravelMode
    state: TripState
    started_at: int
    eta_at: int
