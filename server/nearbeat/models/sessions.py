from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.clock import get_current_time
from nearbeat.models.base import MAX_EMAIL_LENGTH, Base, reference_user


class CodePurpose(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(64))
    attempt_count: Mapped[int]
    expires_at: Mapped[int] = mapped_column(index=True)


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    device_name: Mapped[str] = mapped_column(Text)
    socket_id: Mapped[str | None] = mapped_column(String(64))
    created_at: Mapped[int] = mapped_column(default=get_current_time)
    last_seen_at: Mapped[int] = mapped_column(default=get_current_time, index=True)
