from typing import Annotated
from uuid import UUID

from pydantic import Field

from nearbeat.models.notifications import DevicePlatform, NotificationKind
from nearbeat.schemas.base import MAX_BATCH_SIZE, RequestModel, ResponseModel


class NotificationResponse(ResponseModel):
    id: UUID
    kind: NotificationKind
    actor_id: UUID
    title: str
    body: str
    path: str
    created_at: int


class NotificationList(ResponseModel):
    notifications: list[NotificationResponse]


class AcknowledgementCreate(RequestModel):
    ids: Annotated[list[UUID], Field(max_length=MAX_BATCH_SIZE)]


class DeviceRegistration(RequestModel):
    push_token: Annotated[str, Field(min_length=1, max_length=255, pattern=r"^[^\x00]*$")]
    platform: DevicePlatform
