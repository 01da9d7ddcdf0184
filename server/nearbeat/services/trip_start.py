"""The start of a trip."""

from uuid import UUID

from nearbeat.clock import get_current_time
from nearbeat.errors import ConflictError, UnprocessableError
from nearbeat.extensions import db
from nearbeat.models.locations import Route
from nearbeat.models.trips import Trip, TripFollower, TripState
from nearbeat.models.users import User
from nearbeat.schemas.locations import Location
from nearbeat.schemas.trips import OwnTrip, TripCreate
from nearbeat.services import (
    pins,
    point_validation,
    route_recording,
    trip_progress,
    trip_updates,
    trips,
    users,
    visibility,
)
from nearbeat.services.geometry import measure_distance
from nearbeat.services.trip_progress import ARRIVAL_RADIUS_M


def start_trip(user_id: UUID, request: TripCreate) -> OwnTrip:
    owner = users.lock_users(user_id, *request.follower_ids)[user_id]
    existing_trip = db.session.get(Trip, request.id)
    if existing_trip is not None and existing_trip.user_id == user_id:
        return trips.load_own_trip(existing_trip)
    check_preconditions(owner, request)

    trip = build_trip(user_id, request)
    db.session.add(trip)
    db.session.flush()
    db.session.add_all(
        TripFollower(trip_id=trip.id, follower_id=follower_id)
        for follower_id in set(request.follower_ids)
    )
    # The position takes the trip's start time: followers see no point from before it.
    pin = Location(**request.position.model_dump(), recorded_at=trip.started_at)
    route_recording.save_trip_route(trip)
    route_recording.insert_points(user_id, trip.id, [pin])
    previous_pin = pins.find_pin(user_id)
    pins.save_pin(user_id, pin)

    viewers = visibility.list_viewers(user_id)
    followers = trip_updates.filter_followers(trip, viewers)
    trip_updates.publish_trip(trip, pin, followers)
    pins.publish_move(viewers, previous_pin, pin)
    trip_updates.notify_followers(trip, followers)
    db.session.commit()
    return trip_updates.build_own_trip(trip_updates.build_followed_trip(trip, pin), followers)


def check_preconditions(owner: User, request: TripCreate) -> None:
    # Every trip has a route with the same id.
    if db.session.get(Route, request.id) is not None:
        raise ConflictError("trip_id_taken", f"The id {request.id} is in use.")
    if owner.is_sharing_paused:
        raise ConflictError("sharing_paused", "A trip cannot start while sharing is paused.")
    if trips.find_active_trip(owner.id) is not None:
        raise ConflictError("trip_already_active", "The user already has an active trip.")
    if defect := point_validation.find_fix_defect(request.position):
        raise UnprocessableError("position_unusable", f"position is unusable: {defect}.")
    viewers = visibility.list_viewers(owner.id)
    allowed_ids = {access.viewer_id for access in viewers if access.shared.trips}
    if not allowed_ids.issuperset(request.follower_ids):
        raise UnprocessableError(
            "follower_not_allowed", "followerIds must name only friends with trips allowed."
        )


def build_trip(user_id: UUID, request: TripCreate) -> Trip:
    position = request.position
    distance_m = measure_distance(
        (position.lat, position.lng), (request.dest_lat, request.dest_lng)
    )
    if distance_m <= ARRIVAL_RADIUS_M:
        raise UnprocessableError(
            "destination_too_close",
            f"The destination must be more than {ARRIVAL_RADIUS_M} m from position.",
        )
    now = get_current_time()
    return Trip(
        id=request.id,
        user_id=user_id,
        dest_name=request.dest_name,
        dest_lat=request.dest_lat,
        dest_lng=request.dest_lng,
        mode=request.mode,
        state=TripState.ACTIVE,
        distance_m=distance_m,
        best_remaining_m=distance_m,
        started_at=now,
        eta_at=now + trip_progress.estimate_duration(request.mode, distance_m),
    )
