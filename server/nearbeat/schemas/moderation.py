"""The query strings and forms of the moderator pages."""

from typing import Annotated, Literal

from pydantic import BaseModel, Field

from nearbeat.models.reports import ReportReason, ReportState
from nearbeat.schemas.base import Code, SingleLine, limit_characters

MAX_ACTION_NOTE_LENGTH = 200
MAX_PAGE_NUMBER = 1_000_000


class PageQuery(BaseModel):
    page: int = Field(default=1, ge=1, le=MAX_PAGE_NUMBER)


class QueueQuery(PageQuery):
    state: ReportState | Literal["all"] = ReportState.OPEN
    reason: ReportReason | None = None


class CodeForm(BaseModel):
    code: Code


class ActionForm(BaseModel):
    note: Annotated[SingleLine, limit_characters(MAX_ACTION_NOTE_LENGTH, allow_blank=True)] = ""
