from nearbeat.schemas.base import ResponseModel
from nearbeat.schemas.locations import Location
from nearbeat.schemas.profiles import Person, Status
from nearbeat.schemas.readings import Measurement
from nearbeat.schemas.sharing import SharedData, SharePolicyResponse
from nearbeat.schemas.trips import FollowedTrip


class Friend(Person):
    """`access` is what the friend shares with the viewer; `policy` is what the viewer shares."""

    access: SharedData
    policy: SharePolicyResponse
    history_days: int
    status: Status | None = None
    heart_rate: Measurement | None = None
    location: Location | None = None
    trip: FollowedTrip | None = None


class Circle(ResponseModel):
    friends: list[Friend]
