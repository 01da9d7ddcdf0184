from uuid import UUID

from nearbeat.models.notifications import NotificationKind
from nearbeat.schemas.base import ResponseModel


class NotificationResponse(ResponseModel):
    id: UUID
    kind: NotificationKind
    actor_id: UUID
    title: str
    body: str
    path: str
    created_at: int
