from apiflask import APIBlueprint

from nearbeat.routes.authentication import current_user
from nearbeat.schemas.locations import (
    LocationBatch,
    LocationBatchResult,
    LocationSettingsResponse,
    LocationSettingsUpdate,
)
from nearbeat.services import location_settings, locations, route_history

blueprint = APIBlueprint("locations", __name__)


@blueprint.post("/locations")
@blueprint.input(LocationBatch, arg_name="body")
@blueprint.output(LocationBatchResult)
def upload_locations(body: LocationBatch) -> LocationBatchResult:
    """Upload points in any order. A repeated point is ignored and an unusable one is reported."""
    return locations.upload_points(current_user.id, body)


@blueprint.delete("/me/locations")
@blueprint.output({}, status_code=204)
def delete_location_history() -> None:
    """Delete the signed-in user's points, routes and finished trips."""
    route_history.delete_location_history(current_user.id)


@blueprint.get("/me/location-settings")
@blueprint.output(LocationSettingsResponse)
def get_location_settings() -> LocationSettingsResponse:
    """Tell whether movement outside trips is recorded."""
    return location_settings.get_settings(current_user.id)


@blueprint.put("/me/location-settings")
@blueprint.input(LocationSettingsUpdate, arg_name="body")
@blueprint.output(LocationSettingsResponse)
def set_location_settings(body: LocationSettingsUpdate) -> LocationSettingsResponse:
    """Start or stop recording movement outside trips."""
    return location_settings.set_recording(current_user.id, body.is_recording_routes)
