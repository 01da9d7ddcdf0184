"""The user's name, status and invite code."""

from uuid import UUID

from sqlalchemy import update

from nearbeat.clock import DAY_MS, get_current_time
from nearbeat.errors import UnauthorizedError
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.users import User
from nearbeat.schemas.base import ResponseModel
from nearbeat.schemas.friends import FriendEvent
from nearbeat.schemas.profiles import Person, Profile, ProfileUpdate, Status, StatusUpdate
from nearbeat.services import users, visibility
from nearbeat.services.batches import execute_in_batches
from nearbeat.services.events import publish_event

STATUS_LIFETIME_MS = DAY_MS


def build_avatar_url(user_id: UUID, avatar_updated_at: int | None) -> str | None:
    if avatar_updated_at is None:
        return None
    return f"/api/users/{user_id}/avatar?version={avatar_updated_at}"


def build_status(user: User | AnyRow, now: int) -> Status | None:
    if user.status_expires_at is None or user.status_expires_at <= now:
        return None
    return Status(emoji=user.status_emoji, text=user.status_text, expires_at=user.status_expires_at)


def build_person(user: User) -> Person:
    return Person(
        id=user.id,
        display_name=user.display_name,
        avatar_url=build_avatar_url(user.id, user.avatar_updated_at),
    )


def build_profile(user: User) -> Profile:
    # The account can be deleted between a request's authentication and its query.
    if user.email is None:
        raise UnauthorizedError("unauthorized", "The account is deleted.")
    return Profile(
        **dict(build_person(user)),
        email=user.email,
        invite_code=user.invite_code,
        status=build_status(user, get_current_time()),
        plan=user.plan,
        plan_expires_at=user.plan_expires_at,
        is_sharing_paused=user.is_sharing_paused,
        is_onboarded=user.is_onboarded,
    )


def get_profile(user_id: UUID) -> Profile:
    return build_profile(users.get_user(user_id))


def publish_profile_change(user_id: UUID) -> None:
    """Tell the devices of `user_id` to reload their profile."""
    publish_event("profile:changed", ResponseModel(), [user_id])


def commit_profile_change(user: User) -> Profile:
    """Commit a change of `user` and tell their devices and friends to reload it."""
    publish_profile_change(user.id)
    friend_ids = visibility.list_friend_ids(user.id)
    publish_event("friend:changed", FriendEvent(friend_id=user.id), friend_ids)
    db.session.commit()
    return build_profile(user)


def update_profile(user_id: UUID, change: ProfileUpdate) -> Profile:
    user = users.lock_user(user_id)
    if change.display_name is not None:
        user.display_name = change.display_name
    if change.is_onboarded is not None:
        user.is_onboarded = change.is_onboarded
    return commit_profile_change(user)


def set_status(user_id: UUID, change: StatusUpdate) -> Profile:
    user = users.lock_user(user_id)
    user.status_emoji = change.emoji
    user.status_text = change.text
    user.status_expires_at = get_current_time() + STATUS_LIFETIME_MS
    return commit_profile_change(user)


def clear_status(user_id: UUID) -> Profile:
    user = users.lock_user(user_id)
    user.status_emoji = user.status_text = user.status_expires_at = None
    return commit_profile_change(user)


def delete_expired_statuses() -> None:
    execute_in_batches(
        update(User)
        .where(User.status_expires_at <= get_current_time())
        .values(status_emoji=None, status_text=None, status_expires_at=None)
    )


def regenerate_invite_code(user_id: UUID) -> Profile:
    user = users.lock_user(user_id)
    user.invite_code = users.generate_invite_code()
    publish_profile_change(user_id)
    db.session.commit()
    return build_profile(user)
