"""Reads and deletes stored routes. Only an active trip's path is ever shown to a friend."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, func, or_, select

from nearbeat.clock import get_current_time, get_retention_cutoff
from nearbeat.errors import NotFoundError
from nearbeat.extensions import db
from nearbeat.models.locations import LocationPoint, Route
from nearbeat.models.trips import Trip
from nearbeat.schemas.route_history import (
    Coordinates,
    PathPoint,
    RouteDetail,
    RoutePage,
    RouteSummary,
    RouteTrip,
    TripPath,
)
from nearbeat.services import location_settings, pins, trips, visibility
from nearbeat.services.batches import execute_in_batches
from nearbeat.services.visibility import Access

PAGE_SIZE = 30
MAX_PATH_POINT_COUNT = 1000
# Less than this is a phone at rest, not recorded movement.
MIN_RECORDED_DISTANCE_M = 100
# Small, because each deleted row cascades to its points.
DELETION_BATCH_SIZE = 100


def load_path(route_id: UUID) -> list[PathPoint]:
    """Return at most `MAX_PATH_POINT_COUNT` evenly sampled points, with the first and the last."""
    numbered = (
        select(
            LocationPoint.lat,
            LocationPoint.lng,
            LocationPoint.recorded_at,
            (func.row_number().over(order_by=LocationPoint.recorded_at) - 1).label("point_index"),
            func.count().over().label("point_count"),
        )
        .filter_by(route_id=route_id)
        .subquery()
    )
    index, count = numbered.c.point_index, numbered.c.point_count
    stride = func.ceil(count / (MAX_PATH_POINT_COUNT - 1))
    rows = db.session.execute(
        select(numbered.c.lat, numbered.c.lng, numbered.c.recorded_at)
        .where(or_(index % stride == 0, index == count - 1))
        .order_by(index)
    )
    return [PathPoint(lat=lat, lng=lng, recorded_at=recorded_at) for lat, lng, recorded_at in rows]


def get_trip_path(viewer_id: UUID, trip_id: UUID) -> TripPath:
    trip = db.session.get(Trip, trip_id)
    if trip is None or not visibility.can_see_trip_path(viewer_id, trip):
        raise NotFoundError("trip_not_found", f"The user may see no trip {trip_id}.")
    return TripPath(points=load_path(trip_id))


def select_visible_routes(access: Access) -> Select[*tuple[Any, ...]]:
    return (
        select(Route, Trip)
        .outerjoin(Trip, Trip.id == Route.trip_id)
        .where(
            Route.user_id == access.owner_id,
            Route.started_at >= access.history_start,
            Route.point_count > 0,
            or_(Route.trip_id.is_not(None), Route.distance_m >= MIN_RECORDED_DISTANCE_M),
        )
    )


def build_summary(route: Route, trip: Trip | None) -> RouteSummary:
    return RouteSummary(
        id=route.id,
        started_at=route.started_at,
        ended_at=route.ended_at,
        distance_m=route.distance_m,
        thumbnail=[Coordinates(lat=lat, lng=lng) for lat, lng in route.thumbnail],
        trip=RouteTrip.model_validate(trip) if trip else None,
    )


def list_routes(user_id: UUID, before: int | None) -> RoutePage:
    access = visibility.get_own_access(user_id)
    query = select_visible_routes(access).order_by(Route.ended_at.desc()).limit(PAGE_SIZE + 1)
    if before is not None:
        query = query.where(Route.ended_at < before)
    rows = db.session.execute(query).all()
    routes = [build_summary(route, trip) for route, trip in rows[:PAGE_SIZE]]
    return RoutePage(
        routes=routes,
        history_days=access.history_days,
        next_before=routes[-1].ended_at if len(rows) > PAGE_SIZE else None,
    )


def load_summary(user_id: UUID, route_id: UUID) -> RouteSummary:
    query = select_visible_routes(visibility.get_own_access(user_id)).where(Route.id == route_id)
    row = db.session.execute(query).first()
    if row is None:
        raise NotFoundError("route_not_found", f"The user has no route {route_id}.")
    return build_summary(row.Route, row.Trip)


def get_route(user_id: UUID, route_id: UUID) -> RouteDetail:
    return RouteDetail(**vars(load_summary(user_id, route_id)), points=load_path(route_id))


def delete_route(user_id: UUID, route_id: UUID) -> None:
    settings = location_settings.lock_settings(user_id)
    route = load_summary(user_id, route_id)
    if settings.recording_since is not None:
        # A repeated upload must not record the route again.
        settings.recording_since = max(settings.recording_since, route.ended_at + 1)
    db.session.execute(delete(Route).filter_by(id=route_id))
    db.session.execute(delete(Trip).filter_by(id=route_id, user_id=user_id))
    db.session.commit()


def delete_location_history(user_id: UUID) -> None:
    """Delete every point, route and finished trip. An active trip continues and keeps its pin."""
    settings = location_settings.lock_settings(user_id)
    pin = pins.find_pin(user_id)
    newest_recorded_at = db.session.scalar(
        select(func.max(LocationPoint.recorded_at)).where(LocationPoint.user_id == user_id)
    )
    # A point from a phone whose clock is ahead lies in the future.
    settings.history_deleted_at = max(
        get_current_time(),
        settings.history_deleted_at or 0,
        newest_recorded_at or 0,
        pin.recorded_at if pin else 0,
    )
    db.session.execute(delete(LocationPoint).filter_by(user_id=user_id))
    db.session.execute(delete(Route).filter_by(user_id=user_id, trip_id=None))
    db.session.execute(delete(Trip).filter_by(user_id=user_id).where(Trip.ended_at.is_not(None)))
    if trips.find_active_trip(user_id) is None:
        viewers = visibility.list_viewers(user_id)
        viewer_ids = [access.viewer_id for access in viewers if pins.filter_pin(access, pin)]
        pins.delete_pin(user_id)
        pins.publish_pin(user_id, None, viewer_ids)
    db.session.commit()


def delete_expired_routes() -> None:
    """Delete the routes and trips that started before the retention period, with their points."""
    cutoff = get_retention_cutoff(get_current_time())
    for model in (Trip, Route):
        execute_in_batches(delete(model).where(model.started_at < cutoff), DELETION_BATCH_SIZE)
