from uuid import UUID

from nearbeat.schemas.base import RequestModel, ResponseModel, Timestamp


class SharedData(ResponseModel):
    """The data types that are shared now. An `EndsAt` field is present for timed sharing."""

    heart_rate: bool
    heart_rate_ends_at: int | None = None
    vitals: bool
    vitals_ends_at: int | None = None
    location: bool
    location_ends_at: int | None = None
    is_location_approximate: bool
    trips: bool


class SharePolicyResponse(SharedData):
    """The friend sees no point dated before `locationEnabledAt`, which resuming also moves."""

    updated_at: int
    location_enabled_at: int


class SharePolicyUpdate(RequestModel):
    """Only the fields that change.

    `endsAt` applies to the types that this update turns on; without it they stay on. An update
    that shares more needs `expectedUpdatedAt`, the `updatedAt` of the policy that the user saw.
    """

    heart_rate: bool | None = None
    vitals: bool | None = None
    location: bool | None = None
    trips: bool | None = None
    is_location_approximate: bool | None = None
    ends_at: Timestamp | None = None
    expected_updated_at: Timestamp | None = None


class SharingPauseUpdate(RequestModel):
    is_paused: bool


class PolicyChangedEvent(ResponseModel):
    friend_id: UUID
    access: SharedData


class SharingChangedEvent(ResponseModel):
    """The recipient's own policy for `friendId` has changed, possibly on another device."""

    friend_id: UUID
    policy: SharePolicyResponse
