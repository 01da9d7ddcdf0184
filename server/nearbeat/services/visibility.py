"""Decides who sees what.

Every response, event and notification that carries one user's data to another asks this module:
what may a viewer see of an owner (`get_access`), and who may receive an owner's
update (`list_viewers`). Timed sharing and Plus expire here, on read.
"""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, select, true
from sqlalchemy.orm import aliased

from nearbeat.clock import DAY_MS, RETENTION_DAYS, get_current_time
from nearbeat.errors import FriendNotFoundError
from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.friends import OPEN_STATES, Friendship, FriendshipState, SharePolicy
from nearbeat.models.notifications import Notification, NotificationKind
from nearbeat.models.readings import ReadingType
from nearbeat.models.trips import Trip, TripFollower
from nearbeat.models.users import Plan, User, UserState, resolve_plan
from nearbeat.schemas.locations import Location
from nearbeat.schemas.sharing import SharedData
from nearbeat.services import users
from nearbeat.services.location_grid import snap_to_grid

HISTORY_DAYS = {Plan.FREE: 7, Plan.PLUS: RETENTION_DAYS}

NOTHING_SHARED = SharedData(
    heart_rate=False, vitals=False, location=False, is_location_approximate=False, trips=False
)


@dataclass(slots=True)
class Access:
    """What `viewer_id` may see of `owner_id` at `evaluated_at`."""

    owner_id: UUID
    viewer_id: UUID
    shared: SharedData
    has_plus: bool
    location_enabled_at: int
    location_precise_since: int
    # The owner's active trip, if the viewer follows it.
    trip_id: UUID | None
    trip_started_at: int | None
    evaluated_at: int

    @property
    def history_days(self) -> int:
        return HISTORY_DAYS[Plan.PLUS if self.has_plus else Plan.FREE]

    @property
    def history_start(self) -> int:
        return self.evaluated_at - self.history_days * DAY_MS

    @property
    def can_see_any_data(self) -> bool:
        return self.shared.heart_rate or self.shared.vitals or self.shared.location

    def can_see_type(self, reading_type: ReadingType) -> bool:
        return self.shared.heart_rate if reading_type is ReadingType.HR else self.shared.vitals

    def can_see_reading(self, reading_type: ReadingType, measured_at: int) -> bool:
        return self.can_see_type(reading_type) and measured_at >= self.history_start

    def filter_location(self, location: Location) -> Location | None:
        """Return `location` as the viewer may see it: precise, approximate or not at all."""
        if self.trip_started_at is not None and location.recorded_at >= self.trip_started_at:
            return location
        visible_since = max(self.location_enabled_at, self.history_start)
        if not self.shared.location or location.recorded_at < visible_since:
            return None
        if (
            self.shared.is_location_approximate
            or location.recorded_at < self.location_precise_since
        ):
            return snap_to_grid(location)
        return location


def is_on(flag: bool, ends_at: int | None, now: int) -> bool:
    return flag and (ends_at is None or ends_at > now)


def evaluate_policy(policy: SharePolicy | AnyRow, now: int) -> dict[str, Any]:
    """Return the fields of `SharedData` for `policy`, with expired timed sharing turned off."""
    heart_rate = is_on(policy.heart_rate, policy.heart_rate_ends_at, now)
    vitals = is_on(policy.vitals, policy.vitals_ends_at, now)
    location = is_on(policy.location, policy.location_ends_at, now)
    return {
        "heart_rate": heart_rate,
        "heart_rate_ends_at": policy.heart_rate_ends_at if heart_rate else None,
        "vitals": vitals,
        "vitals_ends_at": policy.vitals_ends_at if vitals else None,
        "location": location,
        "location_ends_at": policy.location_ends_at if location else None,
        "is_location_approximate": policy.is_location_approximate,
        "trips": policy.trips,
    }


Owner = aliased(User, name="owner")
Viewer = aliased(User, name="viewer")

# One row per direction of each active friendship between two active users.
ACCESS_QUERY: Select[*tuple[Any, ...]] = (
    select(
        SharePolicy.owner_id,
        SharePolicy.friend_id,
        SharePolicy.heart_rate,
        SharePolicy.heart_rate_ends_at,
        SharePolicy.vitals,
        SharePolicy.vitals_ends_at,
        SharePolicy.location,
        SharePolicy.location_ends_at,
        SharePolicy.location_enabled_at,
        SharePolicy.location_precise_since,
        SharePolicy.is_location_approximate,
        SharePolicy.trips,
        Owner.is_sharing_paused,
        Owner.plan_expires_at.label("owner_plan_expires_at"),
        Viewer.plan_expires_at.label("viewer_plan_expires_at"),
        TripFollower.trip_id,
        Trip.started_at.label("trip_started_at"),
    )
    .join(Owner, and_(Owner.id == SharePolicy.owner_id, Owner.state == UserState.ACTIVE))
    .join(Viewer, and_(Viewer.id == SharePolicy.friend_id, Viewer.state == UserState.ACTIVE))
    .outerjoin(Trip, and_(Trip.user_id == SharePolicy.owner_id, Trip.is_active == true()))
    .outerjoin(
        TripFollower,
        and_(TripFollower.trip_id == Trip.id, TripFollower.follower_id == SharePolicy.friend_id),
    )
)
OWNERS_QUERY = ACCESS_QUERY.where(SharePolicy.friend_id == bindparam("viewer_id"))
VIEWERS_QUERY = ACCESS_QUERY.where(SharePolicy.owner_id == bindparam("owner_id"))
PAIR_QUERY = OWNERS_QUERY.where(SharePolicy.owner_id == bindparam("owner_id"))


def build_shared_data(row: AnyRow, now: int) -> SharedData:
    if row.is_sharing_paused:
        return NOTHING_SHARED
    fields = evaluate_policy(row, now)
    # Without `location` the setting is hidden, so a pause looks the same as sharing nothing.
    fields["is_location_approximate"] &= fields["location"]
    return SharedData(**fields)


def build_access(row: AnyRow, now: int) -> Access:
    """Evaluate a row that has the columns of `ACCESS_QUERY`."""
    shared = build_shared_data(row, now)
    is_following = shared.trips and row.trip_id is not None
    plans = (
        resolve_plan(row.owner_plan_expires_at, now),
        resolve_plan(row.viewer_plan_expires_at, now),
    )
    return Access(
        owner_id=row.owner_id,
        viewer_id=row.friend_id,
        shared=shared,
        has_plus=Plan.PLUS in plans,
        location_enabled_at=row.location_enabled_at,
        location_precise_since=row.location_precise_since,
        trip_id=row.trip_id if is_following else None,
        trip_started_at=row.trip_started_at if is_following else None,
        evaluated_at=now,
    )


def load_access(query: Select[*tuple[Any, ...]], **parameters: UUID) -> list[Access]:
    now = get_current_time()
    return [build_access(row, now) for row in db.session.execute(query, parameters)]


def list_viewers(owner_id: UUID) -> list[Access]:
    return load_access(VIEWERS_QUERY, owner_id=owner_id)


def group_viewers(owner_ids: Collection[UUID]) -> defaultdict[UUID, list[Access]]:
    """Return the viewers of each of `owner_ids`, in one SQL statement."""
    viewers = defaultdict(list)
    for access in load_access(ACCESS_QUERY.where(SharePolicy.owner_id.in_(owner_ids))):
        viewers[access.owner_id].append(access)
    return viewers


def list_friend_ids(user_id: UUID) -> list[UUID]:
    return [access.viewer_id for access in list_viewers(user_id)]


def find_access(viewer_id: UUID, owner_id: UUID) -> Access | None:
    matches = load_access(PAIR_QUERY, viewer_id=viewer_id, owner_id=owner_id)
    return matches[0] if matches else None


def get_access(viewer_id: UUID, owner_id: UUID) -> Access:
    """Like `find_access`, but raise unless the two are friends."""
    access = find_access(viewer_id, owner_id)
    if access is None:
        raise FriendNotFoundError(owner_id)
    return access


def get_own_access(user_id: UUID) -> Access:
    """Return the access of `user_id` to their own data: all of it, within their plan's window."""
    return Access(
        owner_id=user_id,
        viewer_id=user_id,
        shared=SharedData(
            heart_rate=True, vitals=True, location=True, is_location_approximate=False, trips=True
        ),
        has_plus=users.get_user(user_id).plan is Plan.PLUS,
        location_enabled_at=0,
        location_precise_since=0,
        trip_id=None,
        trip_started_at=None,
        evaluated_at=get_current_time(),
    )


def find_visible_friendship(viewer_id: UUID, other_id: UUID) -> Friendship | None:
    """Return the pending or active friendship of the two, if the account `other_id` is active."""
    user_a_id, user_b_id = sorted((viewer_id, other_id))
    return db.session.scalar(
        select(Friendship)
        .filter_by(user_a_id=user_a_id, user_b_id=user_b_id)
        .join(User, and_(User.id == other_id, User.state == UserState.ACTIVE))
        .where(Friendship.state.in_(OPEN_STATES))
    )


def can_see_avatar(viewer_id: UUID, owner_id: UUID) -> bool:
    return viewer_id == owner_id or find_visible_friendship(viewer_id, owner_id) is not None


def can_see_trip_path(viewer_id: UUID, trip: Trip) -> bool:
    if trip.user_id == viewer_id:
        return trip.started_at >= get_own_access(viewer_id).history_start
    access = find_access(viewer_id, trip.user_id)
    return access is not None and access.trip_id == trip.id


def can_receive_notification(notification: Notification) -> bool:
    """Tell whether the recipient may, at this moment, learn what `notification` says."""
    kind = notification.kind
    if notification.user_id == notification.actor_id:
        return True

    friendship = find_visible_friendship(notification.user_id, notification.actor_id)
    if friendship is None or friendship.created_at > notification.created_at:
        return False
    if kind is NotificationKind.FRIEND_REQUEST:
        return friendship.state is FriendshipState.PENDING

    access = find_access(notification.user_id, notification.actor_id)
    if access is None:
        return False
    shared = access.shared
    match kind:
        case NotificationKind.FRIEND_ACCEPTED | NotificationKind.MESSAGE | NotificationKind.NUDGE:
            return True
        case NotificationKind.HR_HIGH | NotificationKind.HR_LOW:
            return access.has_plus and shared.heart_rate
        case NotificationKind.RESUMED_SHARING:
            return access.has_plus and access.can_see_any_data
        case NotificationKind.TRIP_STARTED:
            return access.trip_id == notification.trip_id
        case NotificationKind.TRIP_LATE:
            return access.has_plus and access.trip_id == notification.trip_id
        case NotificationKind.TRIP_ARRIVED:
            return shared.trips and was_follower(notification)
        case NotificationKind.TRIP_ENDED:
            # Names no destination, so it also reaches followers of a trip that a pause ended.
            return was_follower(notification)
        case NotificationKind.TRIP_REMINDER:
            return False


def was_follower(notification: Notification) -> bool:
    return db.session.get(TripFollower, (notification.trip_id, notification.user_id)) is not None
