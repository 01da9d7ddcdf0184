from uuid import UUID

from apiflask import APIBlueprint

from nearbeat.extensions import limiter
from nearbeat.models.trips import TripState
from nearbeat.routes.authentication import current_user, get_user_limit_key
from nearbeat.schemas.route_history import TripPath
from nearbeat.schemas.trips import (
    ActiveTrip,
    OwnTrip,
    TripCreate,
    TripEstimate,
    TripEstimateRequest,
    TripFinish,
)
from nearbeat.services import route_history, trip_progress, trip_start, trips

blueprint = APIBlueprint("trips", __name__)


@blueprint.post("/trip-estimates")
@blueprint.input(TripEstimateRequest, arg_name="body")
@blueprint.output(TripEstimate)
def estimate_trip(body: TripEstimateRequest) -> TripEstimate:
    """Estimate the duration in each mode. A POST keeps the coordinates out of access logs."""
    return trip_progress.estimate_trip(body)


@blueprint.post("/trips")
@blueprint.input(TripCreate, arg_name="body")
@blueprint.output(OwnTrip)
@limiter.limit("60 per hour", key_func=get_user_limit_key)
def start_trip(body: TripCreate) -> OwnTrip:
    """Start sharing a trip from `position`."""
    return trip_start.start_trip(current_user.id, body)


@blueprint.get("/me/trip")
@blueprint.output(ActiveTrip)
def get_active_trip() -> ActiveTrip:
    """Return the signed-in user's active trip, if any."""
    return trips.get_active_trip(current_user.id)


@blueprint.post("/trips/<uuid:trip_id>/end")
@blueprint.input(TripFinish, arg_name="body")
@blueprint.output(OwnTrip)
def end_trip(trip_id: UUID, body: TripFinish) -> OwnTrip:
    """End the trip without an arrival. A finished trip is returned unchanged."""
    return trips.finish_trip(current_user.id, trip_id, TripState.ENDED, body.ended_at)


@blueprint.post("/trips/<uuid:trip_id>/arrive")
@blueprint.input(TripFinish, arg_name="body")
@blueprint.output(OwnTrip)
def confirm_arrival(trip_id: UUID, body: TripFinish) -> OwnTrip:
    """Mark the trip as arrived, at any distance. A finished trip is returned unchanged."""
    return trips.finish_trip(current_user.id, trip_id, TripState.ARRIVED, body.ended_at)


@blueprint.get("/trips/<uuid:trip_id>/path")
@blueprint.output(TripPath)
def get_trip_path(trip_id: UUID) -> TripPath:
    """Return the travelled path to the owner or, while the trip is active, to a follower."""
    return route_history.get_trip_path(current_user.id, trip_id)
