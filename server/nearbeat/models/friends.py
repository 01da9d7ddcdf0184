from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.clock import get_current_time
from nearbeat.models.base import TABLE_OPTIONS, Base, reference_user


class FriendshipState(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    BLOCKED = "blocked"
    REMOVED = "removed"


OPEN_STATES = (FriendshipState.PENDING, FriendshipState.ACTIVE)


class Friendship(Base):
    """The relation of two users, with `user_a_id` < `user_b_id`.

    A new request replaces an ended row, so `id` identifies one friendship and its chat.
    """

    __tablename__ = "friendships"
    __table_args__ = (UniqueConstraint("user_a_id", "user_b_id"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_a_id: Mapped[UUID] = mapped_column(reference_user())
    user_b_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    state: Mapped[FriendshipState]
    requested_by_id: Mapped[UUID]
    created_at: Mapped[int] = mapped_column(default=get_current_time)
    # The display names when the relation ended. Neither user may see a later name of the other.
    user_a_final_name: Mapped[str | None] = mapped_column(Text)
    user_b_final_name: Mapped[str | None] = mapped_column(Text)

    def get_other_id(self, user_id: UUID) -> UUID:
        return self.user_b_id if user_id == self.user_a_id else self.user_a_id

    def get_final_name(self, user_id: UUID) -> str | None:
        return self.user_a_final_name if user_id == self.user_a_id else self.user_b_final_name


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True, index=True)
    created_at: Mapped[int] = mapped_column(default=get_current_time)


class SharePolicy(Base):
    """What `owner_id` shares with `friend_id`.

    The two rows of a pair exist exactly while its friendship is active. An `_ends_at` column holds
    the end of timed sharing or, once its flag is off, the time at which sharing stopped.
    """

    __tablename__ = "share_policies"

    owner_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    friend_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True, index=True)
    friendship_id: Mapped[UUID] = mapped_column(
        ForeignKey("friendships.id", ondelete="CASCADE"), index=True
    )
    heart_rate: Mapped[bool] = mapped_column(default=False)
    heart_rate_ends_at: Mapped[int | None]
    vitals: Mapped[bool] = mapped_column(default=False)
    vitals_ends_at: Mapped[int | None]
    location: Mapped[bool] = mapped_column(default=False)
    location_ends_at: Mapped[int | None]
    location_enabled_at: Mapped[int] = mapped_column(default=0)
    location_precise_since: Mapped[int] = mapped_column(default=0)
    is_location_approximate: Mapped[bool] = mapped_column(default=False)
    trips: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[int] = mapped_column(default=get_current_time)
