"""Stores points in routes and keeps each route's summary current.

Every function runs in a transaction that has locked the routes' owner.
"""

from bisect import bisect_right
from collections.abc import Sequence
from itertools import groupby
from uuid import UUID

from sqlalchemy import bindparam, or_, select, update
from sqlalchemy.dialects.mysql import insert

from nearbeat.clock import MINUTE_MS
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.locations import LocationPoint, Route
from nearbeat.models.trips import Trip, TripState
from nearbeat.schemas.locations import Location
from nearbeat.services.geometry import measure_path

ROUTE_GAP_MS = 20 * MINUTE_MS
MAX_THUMBNAIL_SAMPLE_COUNT = 32

POINT_INSERT = insert(LocationPoint.metadata.tables[LocationPoint.__tablename__])
POINT_INSERT_ONCE = POINT_INSERT.on_duplicate_key_update(user_id=POINT_INSERT.inserted.user_id)
STORED_TIMES_QUERY = select(LocationPoint.recorded_at).where(
    LocationPoint.user_id == bindparam("user_id"),
    LocationPoint.recorded_at.between(bindparam("start"), bindparam("end")),
)
OVERLAPPING_ROUTES_QUERY = (
    select(Route)
    .where(
        Route.user_id == bindparam("user_id"),
        Route.trip_id.is_(None),
        Route.ended_at > bindparam("start"),
        Route.started_at < bindparam("end"),
    )
    .order_by(Route.ended_at)
)


def insert_points(user_id: UUID, route_id: UUID, points: list[Location]) -> None:
    rows = [
        {
            "user_id": user_id,
            "route_id": route_id,
            "recorded_at": point.recorded_at,
            "lat": point.lat,
            "lng": point.lng,
            "accuracy_m": point.accuracy_m,
        }
        for point in points
    ]
    db.session.connection().execute(POINT_INSERT_ONCE, rows)


def compute_thumbnail_stride(point_count: int) -> int:
    """Return a power of two, so that a longer route's samples are a subset of the earlier ones."""
    stride = 1
    while point_count > stride * MAX_THUMBNAIL_SAMPLE_COUNT:
        stride *= 2
    return stride


def extend_summary(route: Route, points: Sequence[Location | AnyRow]) -> None:
    """Add `points`, which are sorted and later than the route's others, without reading those."""
    path = [[point.lat, point.lng] for point in points]
    previous_stride = compute_thumbnail_stride(route.point_count)
    stride = compute_thumbnail_stride(route.point_count + len(path))
    # The thumbnail is every `stride`th point, followed by the last point.
    kept_samples = route.thumbnail[: -1 : stride // previous_stride]
    first_sample_index = -route.point_count % stride

    route.distance_m += measure_path(route.thumbnail[-1:] + path)
    route.thumbnail = [*kept_samples, *path[first_sample_index::stride], path[-1]]
    route.point_count += len(path)
    route.ended_at = points[-1].recorded_at


def rebuild_summary(route: Route) -> None:
    points = db.session.execute(
        select(LocationPoint.lat, LocationPoint.lng, LocationPoint.recorded_at)
        .filter_by(route_id=route.id)
        .order_by(LocationPoint.recorded_at)
    ).all()
    route.distance_m, route.point_count, route.thumbnail = 0, 0, []
    if points:
        route.started_at = points[0].recorded_at
        extend_summary(route, points)


def save_trip_route(trip: Trip) -> Route:
    route = db.session.merge(
        Route(
            id=trip.id,
            user_id=trip.user_id,
            trip_id=trip.id,
            started_at=trip.started_at,
            ended_at=trip.started_at,
        )
    )
    db.session.flush()
    return route


def summarize_trip(trip: Trip) -> None:
    """Put the finished `trip` in route history. An expired trip's route ends at its last point."""
    route = db.session.get(Route, trip.id) or save_trip_route(trip)
    rebuild_summary(route)
    if trip.ended_at is not None and trip.state is not TripState.EXPIRED:
        route.ended_at = max(route.ended_at, trip.ended_at)


def list_trips_since(user_id: UUID, earliest_end: int) -> Sequence[Trip]:
    """Return the trips that are active or ended at `earliest_end` or later, oldest first."""
    return db.session.scalars(
        select(Trip)
        .filter_by(user_id=user_id)
        .where(or_(Trip.ended_at.is_(None), Trip.ended_at >= earliest_end))
        .order_by(Trip.started_at)
    ).all()


def store_points(
    user_id: UUID, points: list[Location], trips: Sequence[Trip], recording_since: int | None
) -> None:
    """Store those of the sorted `points` that fall in one of `trips` or after `recording_since`."""
    start_times = [trip.started_at for trip in trips]
    for started_count, group in groupby(
        points, key=lambda point: bisect_right(start_times, point.recorded_at)
    ):
        remaining = list(group)
        if started_count:
            remaining = store_trip_points(trips[started_count - 1], remaining)
        if recording_since is not None:
            recorded = [point for point in remaining if point.recorded_at >= recording_since]
            for segment in split_at_gaps(exclude_stored(user_id, recorded)):
                record_segment(user_id, segment, start_times)


def store_trip_points(trip: Trip, points: list[Location]) -> list[Location]:
    """Store the `points` up to the end of `trip`, and return the later ones."""
    ended_at = trip.ended_at
    trip_points = [point for point in points if ended_at is None or point.recorded_at <= ended_at]
    if trip_points:
        insert_points(trip.user_id, trip.id, trip_points)
        if ended_at is not None:
            summarize_trip(trip)
    return points[len(trip_points) :]


def exclude_stored(user_id: UUID, points: list[Location]) -> list[Location]:
    if not points:
        return []
    parameters = {"user_id": user_id, "start": points[0].recorded_at, "end": points[-1].recorded_at}
    stored_times = set(db.session.connection().scalars(STORED_TIMES_QUERY, parameters))
    return [point for point in points if point.recorded_at not in stored_times]


def split_at_gaps(points: list[Location]) -> list[list[Location]]:
    segments: list[list[Location]] = []
    for point in points:
        if not segments or point.recorded_at - segments[-1][-1].recorded_at >= ROUTE_GAP_MS:
            segments.append([])
        segments[-1].append(point)
    return segments


def list_adjacent_routes(
    user_id: UUID, segment: list[Location], trip_start_times: list[int]
) -> list[Route]:
    """Return the recorded routes that neither a gap nor a trip separates from `segment`."""
    parameters = {
        "user_id": user_id,
        "start": segment[0].recorded_at - ROUTE_GAP_MS,
        "end": segment[-1].recorded_at + ROUTE_GAP_MS,
    }
    routes = db.session.scalars(OVERLAPPING_ROUTES_QUERY, parameters)
    started_count = bisect_right(trip_start_times, segment[0].recorded_at)
    return [
        route for route in routes if bisect_right(trip_start_times, route.ended_at) == started_count
    ]


def record_segment(user_id: UUID, segment: list[Location], trip_start_times: list[int]) -> None:
    started_at = segment[0].recorded_at
    routes = list_adjacent_routes(user_id, segment, trip_start_times)
    if not routes:
        routes = [Route(user_id=user_id, started_at=started_at, ended_at=started_at)]
        db.session.add(routes[0])
        db.session.flush()
    route, *later_routes = routes
    insert_points(user_id, route.id, segment)

    if route.ended_at <= started_at and not later_routes:
        extend_summary(route, segment)
        return
    # Late points fall before the route's end, or close the gap to the next route.
    for later_route in later_routes:
        db.session.execute(
            update(LocationPoint).filter_by(route_id=later_route.id).values(route_id=route.id)
        )
        db.session.delete(later_route)
    rebuild_summary(route)
