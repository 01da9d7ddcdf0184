"""Location uploads. A point is stored only for a viewer, a trip or a recorded route."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func, select, true
from sqlalchemy.orm import aliased

from nearbeat.clock import get_current_time
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.locations import LatestLocation, LocationSettings
from nearbeat.models.trips import Trip, TripState
from nearbeat.models.users import User
from nearbeat.schemas.locations import DroppedPoint, Location, LocationBatch, LocationBatchResult
from nearbeat.services import (
    pins,
    point_validation,
    route_recording,
    trip_progress,
    trip_updates,
    trips,
    visibility,
)

FinishedTrip = aliased(Trip, name="finished_trip")

# Every join and the subquery depend on the user's row, so MySQL reads them after locking it.
STATE_QUERY = (
    select(
        Trip,
        *pins.PIN_COLUMNS,
        LocationSettings.recording_since,
        func.coalesce(LocationSettings.history_deleted_at, 0).label("history_deleted_at"),
        select(func.coalesce(func.max(FinishedTrip.ended_at), 0))
        .where(FinishedTrip.user_id == User.id)
        .label("last_trip_ended_at"),
    )
    .select_from(User)
    .outerjoin(Trip, and_(Trip.user_id == User.id, Trip.is_active == true()))
    .outerjoin(LatestLocation, LatestLocation.user_id == User.id)
    .outerjoin(LocationSettings, LocationSettings.user_id == User.id)
    .where(User.id == bindparam("user_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def upload_points(user_id: UUID, batch: LocationBatch) -> LocationBatchResult:
    points, dropped = validate_points(batch)
    state = lock_state(user_id)
    arrived_at = find_arrival_time(state.Trip, points)
    if arrived_at is None:
        commit_points(user_id, state, points)
    else:
        # The trip finishes in between, so that its followers see no later point.
        earlier_points = [point for point in points if point.recorded_at <= arrived_at]
        commit_points(user_id, state, earlier_points)
        trips.finish_trip(user_id, state.Trip.id, TripState.ARRIVED, arrived_at)
        commit_points(user_id, lock_state(user_id), points[len(earlier_points) :])
    return LocationBatchResult(dropped=dropped)


def validate_points(batch: LocationBatch) -> tuple[list[Location], list[DroppedPoint]]:
    """Return the usable points, sorted and with distinct times, and the dropped ones."""
    now = get_current_time()
    points: dict[int, Location] = {}
    dropped = []
    for index, point in enumerate(batch.points):
        if reason := point_validation.find_drop_reason(point, now):
            dropped.append(DroppedPoint(index=index, reason=reason))
        else:
            points.setdefault(point.recorded_at, Location(**vars(point)))
    return [points[recorded_at] for recorded_at in sorted(points)], dropped


def lock_state(user_id: UUID) -> AnyRow:
    """Lock `user_id` and return their row of `STATE_QUERY`."""
    return db.session.execute(STATE_QUERY, {"user_id": user_id}).one()


def find_arrival_time(trip: Trip | None, points: list[Location]) -> int | None:
    if trip is None:
        return None
    arrivals = (point for point in points if trip_progress.is_arrival(trip, point))
    return next((point.recorded_at for point in arrivals), None)


def commit_points(user_id: UUID, state: AnyRow, points: list[Location]) -> None:
    points = [point for point in points if point.recorded_at > state.history_deleted_at]
    if points:
        store_history(user_id, state, points)
        move_pin(user_id, state, points[-1])
    db.session.commit()


def store_history(user_id: UUID, state: AnyRow, points: list[Location]) -> None:
    # A trip that ended earlier neither contains `points` nor separates them from a route.
    earliest_end = points[0].recorded_at - route_recording.ROUTE_GAP_MS
    if state.last_trip_ended_at >= earliest_end:
        nearby_trips = route_recording.list_trips_since(user_id, earliest_end)
    else:
        nearby_trips = [state.Trip] if state.Trip else []
    route_recording.store_points(user_id, points, nearby_trips, state.recording_since)


def move_pin(user_id: UUID, state: AnyRow, pin: Location) -> None:
    previous_pin = pins.build_pin(state)
    if previous_pin is not None and pin.recorded_at <= previous_pin.recorded_at:
        return
    viewers = visibility.list_viewers(user_id)
    if state.Trip is None and not pins.is_visible(pin, viewers):
        if previous_pin is not None:
            pins.delete_pin(user_id)
        return
    pins.save_pin(user_id, pin)
    pins.publish_move(viewers, previous_pin, pin)
    if state.Trip is not None:
        followers = trip_updates.filter_followers(state.Trip, viewers)
        trip_updates.publish_trip(state.Trip, pin, followers)
