"""Active trips, and the ways in which they finish."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, delete, select, true, union

from nearbeat.clock import get_current_time
from nearbeat.errors import NotFoundError
from nearbeat.extensions import db
from nearbeat.models.locations import LatestLocation
from nearbeat.models.trips import Trip, TripFollower, TripState
from nearbeat.models.users import User
from nearbeat.schemas.trips import ActiveTrip, FollowedTrip, OwnTrip
from nearbeat.services import pins, route_recording, trip_updates, users, visibility
from nearbeat.services.visibility import Access

ACTIVE_TRIPS_QUERY = (
    select(Trip, *pins.PIN_COLUMNS)
    .outerjoin(LatestLocation, LatestLocation.user_id == Trip.user_id)
    .where(Trip.is_active == true())
    .execution_options(populate_existing=True)
)
TRIPS_BY_ID_QUERY = ACTIVE_TRIPS_QUERY.where(Trip.id.in_(bindparam("trip_ids")))


def load_followed_trips(accesses: list[Access]) -> dict[UUID, FollowedTrip]:
    """Return the trip of each access that has a `trip_id`, by owner id, in one SQL statement."""
    trip_ids = [access.trip_id for access in accesses if access.trip_id is not None]
    if not trip_ids:
        return {}
    rows = db.session.execute(TRIPS_BY_ID_QUERY, {"trip_ids": trip_ids})
    return {
        row.Trip.user_id: trip_updates.build_followed_trip(row.Trip, pins.build_pin(row))
        for row in rows
    }


def find_active_trip(user_id: UUID) -> Trip | None:
    trip: Trip | None = db.session.scalar(ACTIVE_TRIPS_QUERY.where(Trip.user_id == user_id))
    return trip


def list_followers(trip: Trip) -> list[Access]:
    return trip_updates.filter_followers(trip, visibility.list_viewers(trip.user_id))


def load_own_trip(trip: Trip) -> OwnTrip:
    followed_trip = trip_updates.build_followed_trip(trip, pins.find_pin(trip.user_id))
    return trip_updates.build_own_trip(followed_trip, list_followers(trip))


def get_active_trip(user_id: UUID) -> ActiveTrip:
    trip = find_active_trip(user_id)
    return ActiveTrip(trip=load_own_trip(trip) if trip else None)


def lock_participants(trip_ids: Collection[UUID]) -> None:
    """Lock the owners and followers of `trip_ids`, in primary key order.

    A notification's foreign key locks its recipient. Without this order, two friends who follow
    each other and arrive together would deadlock.
    """
    user_ids = db.session.scalars(
        union(
            select(Trip.user_id).where(Trip.id.in_(trip_ids)),
            select(TripFollower.follower_id).where(TripFollower.trip_id.in_(trip_ids)),
        )
    ).all()
    db.session.execute(users.build_lock_query(user_ids).with_only_columns(User.id))


def close_trip(trip: Trip, state: TripState, ended_at: int | None = None) -> None:
    """Move the active `trip` to the final `state`. The caller locks its owner and commits."""
    now = get_current_time()
    followers = list_followers(trip)
    trip.state = state
    trip.ended_at = max(trip.started_at, now if ended_at is None else min(ended_at, now))
    route_recording.summarize_trip(trip)

    trip_updates.publish_trip(trip, None, followers)
    trip_updates.notify_followers(trip, followers)
    if trip.reminder_sent_at is not None:
        trip_updates.withdraw_reminder(trip)
    withdraw_trip_pin(trip.user_id, followers)


def withdraw_trip_pin(owner_id: UUID, followers: list[Access]) -> None:
    """Replace the precise pin that `followers` saw with what their policies allow."""
    pin = pins.find_pin(owner_id)
    viewers = visibility.list_viewers(owner_id)
    follower_ids = {access.viewer_id for access in followers}
    for access in viewers:
        visible_pin = pins.filter_pin(access, pin)
        if access.viewer_id in follower_ids and visible_pin != pin:
            pins.publish_pin(owner_id, visible_pin, [access.viewer_id])
    if not pins.is_visible(pin, viewers):
        pins.delete_pin(owner_id)


def finish_trip(user_id: UUID, trip_id: UUID, state: TripState, ended_at: int | None) -> OwnTrip:
    """Finish the trip `trip_id` of `user_id` in `state`. A finished trip keeps its first state."""
    lock_participants([trip_id])
    trip = db.session.get(Trip, trip_id, populate_existing=True)
    if trip is None or trip.user_id != user_id:
        raise NotFoundError("trip_not_found", f"The user has no trip {trip_id}.")
    if trip.state is TripState.ACTIVE:
        close_trip(trip, state, ended_at)
    db.session.commit()
    return trip_updates.build_own_trip(trip_updates.build_followed_trip(trip, None), [])


def end_active_trip(user_id: UUID) -> None:
    """End the active trip of `user_id`, if any. The caller locks the user and commits."""
    if trip := find_active_trip(user_id):
        close_trip(trip, TripState.ENDED)


def remove_follower(owner_id: UUID, follower_id: UUID) -> None:
    """Drop `follower_id` from the trips of `owner_id`. The caller locks the owner and commits."""
    trip = find_active_trip(owner_id)
    was_following = trip and db.session.get(TripFollower, (trip.id, follower_id))
    db.session.execute(
        delete(TripFollower)
        .filter_by(follower_id=follower_id)
        .where(TripFollower.trip_id.in_(select(Trip.id).filter_by(user_id=owner_id)))
    )
    if not trip or not was_following:
        return
    if followers := list_followers(trip):
        trip_updates.publish_trip(trip, pins.find_pin(owner_id), followers)
    else:
        close_trip(trip, TripState.ENDED)
