"""The "Record my routes" setting."""

from uuid import UUID

from nearbeat.clock import get_current_time
from nearbeat.extensions import db
from nearbeat.models.locations import LocationSettings
from nearbeat.schemas.locations import LocationSettingsResponse
from nearbeat.services import users


def lock_settings(user_id: UUID) -> LocationSettings:
    """Lock `user_id` and return their settings, creating the row on first use."""
    users.lock_user(user_id)
    return db.session.merge(LocationSettings(user_id=user_id))


def get_settings(user_id: UUID) -> LocationSettingsResponse:
    settings = db.session.get(LocationSettings, user_id)
    since = settings.recording_since if settings else None
    return LocationSettingsResponse(is_recording_routes=since is not None, recording_since=since)


def set_recording(user_id: UUID, is_recording: bool) -> LocationSettingsResponse:
    settings = lock_settings(user_id)
    if not is_recording:
        settings.recording_since = None
    elif settings.recording_since is None:
        settings.recording_since = get_current_time()
    db.session.commit()
    return get_settings(user_id)
