from apiflask import APIBlueprint

from nearbeat.routes.authentication import current_user
from nearbeat.schemas.notifications import (
    AcknowledgementCreate,
    DeviceRegistration,
    NotificationList,
)
from nearbeat.services import devices

blueprint = APIBlueprint("notifications", __name__)


@blueprint.put("/me/device")
@blueprint.input(DeviceRegistration, arg_name="body")
@blueprint.output({}, status_code=204)
def register_device(body: DeviceRegistration) -> None:
    """Register this installation until its session ends."""
    devices.register_device(current_user.session_id, body)


@blueprint.get("/notifications")
@blueprint.output(NotificationList)
def list_pending_notifications() -> NotificationList:
    """List the notifications that this device has not acknowledged."""
    return devices.list_pending_notifications(current_user.session_id)


@blueprint.post("/notifications/acknowledgements")
@blueprint.input(AcknowledgementCreate, arg_name="body")
@blueprint.output({}, status_code=204)
def acknowledge_notifications(body: AcknowledgementCreate) -> None:
    """Record that this device has shown the given notifications."""
    devices.acknowledge_notifications(current_user.session_id, body.ids)
