"""Shared trips."""

from uuid import UUID

from nearbeat.schemas.trips import FollowedTrip
from nearbeat.services.visibility import Access


def load_followed_trips(accesses: list[Access]) -> dict[UUID, FollowedTrip]:
    """Return the trip of each access that has a `trip_id`, by owner id, in one SQL statement."""
    return {}


def end_active_trip(user_id: UUID) -> None:
    """End the active trip of `user_id`, if any. The caller locks the user and commits."""


def remove_follower(owner_id: UUID, follower_id: UUID) -> None:
    """Drop `follower_id` from the trips of `owner_id`. The caller locks the owner and commits."""
