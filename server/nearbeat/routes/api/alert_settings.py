from apiflask import APIBlueprint

from nearbeat.routes.authentication import current_user
from nearbeat.schemas.alerts import AlertSettings, AlertSettingsUpdate
from nearbeat.services import alert_settings

blueprint = APIBlueprint("alert_settings", __name__)


@blueprint.get("/alert-settings")
@blueprint.output(AlertSettings)
def get_alert_settings() -> AlertSettings:
    """Get the signed-in user's alert rules."""
    return alert_settings.get_settings(current_user.id)


@blueprint.patch("/alert-settings")
@blueprint.input(AlertSettingsUpdate, arg_name="body")
@blueprint.output(AlertSettings)
def update_alert_settings(body: AlertSettingsUpdate) -> AlertSettings:
    """Change the given alert rules."""
    return alert_settings.update_settings(current_user.id, body)
