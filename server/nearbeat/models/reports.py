from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from nearbeat.clock import get_current_time
from nearbeat.models.base import TABLE_OPTIONS, Base, reference_user
from nearbeat.models.messages import MessageKind
from nearbeat.models.users import User


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    IMPERSONATION = "impersonation"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ReportedMessage(Base):
    """A copy of a chat message, which outlives the chat."""

    __tablename__ = "reported_messages"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    is_from_reporter: Mapped[bool]
    kind: Mapped[MessageKind]
    body: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[int]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "state", "created_at"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    target_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    # The display name at `created_at`, which the target may have changed since.
    target_name: Mapped[str] = mapped_column(Text)
    reason: Mapped[ReportReason]
    note: Mapped[str | None] = mapped_column(Text)
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[int] = mapped_column(default=get_current_time)

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id, lazy="selectin")
    target: Mapped[User] = relationship(foreign_keys=target_id, lazy="selectin")
    messages: Mapped[list[ReportedMessage]] = relationship(order_by=ReportedMessage.position)
