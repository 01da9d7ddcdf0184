from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from nearbeat.clock import get_current_time
from nearbeat.models.base import MAX_EMAIL_LENGTH, Base, reference_user
from nearbeat.models.users import User


class Moderator(Base):
    """A back-office account with at most one session. It is unrelated to `users`."""

    __tablename__ = "moderators"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), primary_key=True)
    session_id: Mapped[UUID | None] = mapped_column(unique=True)
    session_expires_at: Mapped[int | None]


class ActionKind(StrEnum):
    DISMISS = "dismiss"
    SUSPEND = "suspend"
    UNSUSPEND = "unsuspend"


class ModerationAction(Base):
    __tablename__ = "moderation_actions"

    id: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[ActionKind]
    # Not a foreign key, so that the entry outlives the moderator.
    moderator_email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH))
    target_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reports.id", ondelete="SET NULL"), index=True
    )
    note: Mapped[str | None] = mapped_column(Text)
    created_at: Mapped[int] = mapped_column(default=get_current_time)

    target: Mapped[User] = relationship(lazy="selectin")
