"""Builds members and friendships directly in the database, for the seed, tests and benchmarks."""

from typing import Any
from uuid import UUID, uuid4

from nearbeat.clock import DAY_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.friends import Friendship, FriendshipState, SharePolicy
from nearbeat.models.users import User
from nearbeat.services import friendships, users


def create_member(
    display_name: str = "Member",
    *,
    email: str | None = None,
    has_plus: bool = False,
    user_id: UUID | None = None,
) -> User:
    user = users.create_user(email or f"{uuid4().hex}@example.com")
    user.id = user_id or user.id
    user.display_name = display_name
    user.is_onboarded = True
    if has_plus:
        user.plan_expires_at = get_current_time() + 365 * DAY_MS
    db.session.commit()
    return user


def create_friendship(requester: User, recipient: User) -> Friendship:
    user_a_id, user_b_id = sorted((requester.id, recipient.id))
    friendship = Friendship(
        user_a_id=user_a_id,
        user_b_id=user_b_id,
        state=FriendshipState.PENDING,
        requested_by_id=requester.id,
    )
    db.session.add(friendship)
    db.session.flush()
    friendships.activate_friendship(friendship)
    db.session.commit()
    return friendship


def set_policy(owner: User, friend: User, **columns: Any) -> None:
    """Set `columns` of what `owner` shares with `friend`, without events or alerts."""
    policy = db.session.get_one(SharePolicy, (owner.id, friend.id))
    for name, value in columns.items():
        setattr(policy, name, value)
    db.session.commit()
