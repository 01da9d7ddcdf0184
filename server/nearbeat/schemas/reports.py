from typing import Annotated
from uuid import UUID

from pydantic import Field

from nearbeat.models.reports import ReportReason
from nearbeat.schemas.base import RequestModel, limit_characters

MAX_NOTE_LENGTH = 1000
MAX_ATTACHED_MESSAGE_COUNT = 50


class ReportCreate(RequestModel):
    target_id: UUID
    reason: ReportReason
    note: Annotated[str, limit_characters(MAX_NOTE_LENGTH, allow_blank=True)] | None = None
    message_ids: list[UUID] = Field(default_factory=list, max_length=MAX_ATTACHED_MESSAGE_COUNT)
    should_block: bool = False
