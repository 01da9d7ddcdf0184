from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import String, Text
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.clock import get_current_time
from nearbeat.models.base import MAX_EMAIL_LENGTH, Base, reference_user

INVITE_CODE_LENGTH = 8


class UserState(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class Plan(StrEnum):
    FREE = "free"
    PLUS = "plus"


def resolve_plan(plan_expires_at: int | None, now: int) -> Plan:
    return Plan.PLUS if plan_expires_at is not None and plan_expires_at > now else Plan.FREE


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Cleared on deletion, so the address can register again before the purge job runs.
    email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    state: Mapped[UserState] = mapped_column(default=UserState.ACTIVE, index=True)
    display_name: Mapped[str] = mapped_column(Text, default="New member")
    avatar_updated_at: Mapped[int | None]
    invite_code: Mapped[str] = mapped_column(String(INVITE_CODE_LENGTH), unique=True)
    status_emoji: Mapped[str | None] = mapped_column(Text)
    status_text: Mapped[str | None] = mapped_column(Text)
    status_expires_at: Mapped[int | None] = mapped_column(index=True)
    plan_expires_at: Mapped[int | None]
    is_sharing_paused: Mapped[bool] = mapped_column(default=False)
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[int] = mapped_column(default=get_current_time)

    @property
    def plan(self) -> Plan:
        return resolve_plan(self.plan_expires_at, get_current_time())


class Avatar(Base):
    __tablename__ = "avatars"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    jpeg: Mapped[bytes] = mapped_column(MEDIUMBLOB)
