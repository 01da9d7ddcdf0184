"""Changes to what a user shares."""

from uuid import UUID

from sqlalchemy import update

from nearbeat.clock import get_current_time
from nearbeat.errors import ConflictError, FriendNotFoundError, UnprocessableError
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.friends import SharePolicy
from nearbeat.schemas.profiles import Profile
from nearbeat.schemas.sharing import (
    PolicyChangedEvent,
    SharePolicyResponse,
    SharePolicyUpdate,
    SharingChangedEvent,
)
from nearbeat.services import alerts, profiles, trips, users, visibility
from nearbeat.services.events import publish_event
from nearbeat.services.visibility import Access

TIMED_FIELDS = ("heart_rate", "vitals", "location")


def build_policy_response(policy: SharePolicy | AnyRow, now: int) -> SharePolicyResponse:
    fields = visibility.evaluate_policy(policy, now)
    return SharePolicyResponse(
        **fields, updated_at=policy.updated_at, location_enabled_at=policy.location_enabled_at
    )


def update_policy(
    owner_id: UUID, friend_id: UUID, change: SharePolicyUpdate
) -> SharePolicyResponse:
    users.lock_users(owner_id, friend_id)
    try:
        previous_access = visibility.get_access(friend_id, owner_id)
    except FriendNotFoundError:
        restrict_suspended_friend(owner_id, friend_id, change)
        raise
    policy = db.session.get_one(SharePolicy, (owner_id, friend_id))
    now = get_current_time()

    if is_widening(change) and change.expected_updated_at != policy.updated_at:
        raise ConflictError("policy_changed", "expectedUpdatedAt is not the policy's updatedAt.")
    if is_widening(change) and change.ends_at is not None and change.ends_at <= now:
        raise UnprocessableError("ends_at_in_past", "endsAt must be in the future.")

    stop_times = apply_change(policy, change, now)
    if change.trips is False:
        trips.remove_follower(owner_id, friend_id)

    access = visibility.get_access(friend_id, owner_id)
    publish_access_change(previous_access, access)
    response = build_policy_response(policy, now)
    event = SharingChangedEvent(friend_id=friend_id, policy=response)
    publish_event("sharing:changed", event, [owner_id])
    if stop_times:
        alerts.notify_resumed_sharing(access, stopped_at=min(stop_times))
    db.session.commit()
    return response


def restrict_suspended_friend(owner_id: UUID, friend_id: UUID, change: SharePolicyUpdate) -> None:
    """Commit a restricting `change` to a policy that applies again when a suspension ends."""
    policy = db.session.get(SharePolicy, (owner_id, friend_id))
    if policy is not None and not is_widening(change):
        apply_change(policy, change, get_current_time())
        db.session.commit()


def is_widening(change: SharePolicyUpdate) -> bool:
    turns_on = any((change.heart_rate, change.vitals, change.location, change.trips))
    return turns_on or change.is_location_approximate is False


def apply_change(policy: SharePolicy, change: SharePolicyUpdate, now: int) -> list[int]:
    """Write `change` to `policy`. Return the time at which each restarted type had stopped."""
    previous = visibility.evaluate_policy(policy, now)
    stop_times = []
    for field in TIMED_FIELDS:
        is_enabled, was_enabled = getattr(change, field), previous[field]
        stopped_at = getattr(policy, f"{field}_ends_at")
        if is_enabled and not was_enabled and stopped_at is not None:
            stop_times.append(stopped_at)
        if is_enabled or (is_enabled is False and was_enabled):
            setattr(policy, field, is_enabled)
            setattr(policy, f"{field}_ends_at", change.ends_at if is_enabled else now)

    if change.location and not previous["location"]:
        policy.location_enabled_at = now
    if change.is_location_approximate is False and policy.is_location_approximate:
        policy.location_precise_since = now
    if change.is_location_approximate is not None:
        policy.is_location_approximate = change.is_location_approximate
    if change.trips is not None:
        policy.trips = change.trips
    policy.updated_at = max(now, policy.updated_at + 1)
    return stop_times


def publish_access_change(previous_access: Access, access: Access) -> None:
    if access.shared != previous_access.shared:
        event = PolicyChangedEvent(friend_id=access.owner_id, access=access.shared)
        publish_event("policy:changed", event, [access.viewer_id])


def set_sharing_paused(owner_id: UUID, is_paused: bool) -> Profile:
    """Hide everything from every friend, or restore it. The policies keep their settings."""
    owner = users.lock_user(owner_id)
    if owner.is_sharing_paused == is_paused:
        return profiles.build_profile(owner)

    previous = {access.viewer_id: access for access in visibility.list_viewers(owner_id)}
    if is_paused:
        trips.end_active_trip(owner_id)
    else:
        # A point recorded during the pause stays hidden.
        db.session.execute(
            update(SharePolicy)
            .filter_by(owner_id=owner_id)
            .values(location_enabled_at=get_current_time())
        )
    owner.is_sharing_paused = is_paused

    for access in visibility.list_viewers(owner_id):
        publish_access_change(previous.get(access.viewer_id, access), access)
    profiles.publish_profile_change(owner_id)
    db.session.commit()
    return profiles.build_profile(owner)
