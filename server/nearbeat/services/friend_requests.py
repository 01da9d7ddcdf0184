"""Friend requests and the free plan's friend limit."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, case, or_, select

from nearbeat.errors import ConflictError, ForbiddenError, NotFoundError, UnprocessableError
from nearbeat.extensions import db
from nearbeat.models.friends import OPEN_STATES, Block, Friendship, FriendshipState
from nearbeat.models.notifications import NotificationKind
from nearbeat.models.users import Plan, User, UserState
from nearbeat.schemas.friends import FriendRequestList, FriendRequestResult
from nearbeat.services import friendships, notifications, profiles, users, visibility
from nearbeat.services.notifications import NotificationContent

FREE_FRIEND_LIMIT = 5


def list_relations(user_id: UUID) -> Sequence[Row[Friendship, User]]:
    """Return the pending and active friendships of `user_id`, each with the other active user."""
    other_id = case(
        (Friendship.user_a_id == user_id, Friendship.user_b_id), else_=Friendship.user_a_id
    )
    return db.session.execute(
        select(Friendship, User)
        .join(User, User.id == other_id)
        .where(
            or_(Friendship.user_a_id == user_id, Friendship.user_b_id == user_id),
            Friendship.state.in_(OPEN_STATES),
            User.state == UserState.ACTIVE,
        )
        .order_by(Friendship.created_at.desc())
    ).all()


def list_requests(user_id: UUID) -> FriendRequestList:
    requests = FriendRequestList(incoming=[], outgoing=[])
    for friendship, other in list_relations(user_id):
        if friendship.state is FriendshipState.PENDING:
            is_outgoing = friendship.requested_by_id == user_id
            people = requests.outgoing if is_outgoing else requests.incoming
            people.append(profiles.build_person(other))
    return requests


def can_add_friend(user: User, new_friend_id: UUID) -> bool:
    """Apply the free limit, which counts active friendships and outgoing requests."""
    if user.plan is Plan.PLUS:
        return True
    used_count = sum(
        friendship.state is FriendshipState.ACTIVE or friendship.requested_by_id == user.id
        for friendship, other in list_relations(user.id)
        if other.id != new_friend_id
    )
    return used_count < FREE_FRIEND_LIMIT


def check_friend_limit(user: User, new_friend_id: UUID) -> None:
    if not can_add_friend(user, new_friend_id):
        raise ForbiddenError(
            "friend_limit_reached", f"The free plan allows {FREE_FRIEND_LIMIT} friends."
        )


def send_request(user_id: UUID, invite_code: str) -> FriendRequestResult:
    """Ask the owner of `invite_code`. A request that crosses theirs starts the friendship."""
    user, other = lock_pair_by_code(user_id, invite_code)
    friendship = friendships.find_friendship(user.id, other.id)

    if friendship is not None and friendship.state is FriendshipState.ACTIVE:
        raise ConflictError("already_friends", "inviteCode belongs to a friend.")
    if friendship is None or friendship.state is not FriendshipState.PENDING:
        friendship = create_request(user, other, ended_friendship=friendship)
    elif friendship.requested_by_id == other.id:
        confirm_request(friendship, user, requester=other)

    db.session.commit()
    return FriendRequestResult(person=profiles.build_person(other), state=friendship.state)


def lock_pair_by_code(user_id: UUID, invite_code: str) -> tuple[User, User]:
    unknown_code = NotFoundError("invite_code_unknown", "inviteCode belongs to no user.")
    other_id = db.session.scalar(select(User.id).filter_by(invite_code=invite_code))
    if other_id is None:
        raise unknown_code
    if other_id == user_id:
        raise UnprocessableError("invite_code_own", "inviteCode is the user's own code.")

    locked = users.lock_users(user_id, other_id)
    is_blocked = db.session.get(Block, (other_id, user_id)) is not None
    other = locked.get(other_id)
    if is_blocked or other is None or other.state is not UserState.ACTIVE:
        raise unknown_code
    if db.session.get(Block, (user_id, other_id)) is not None:
        raise ConflictError("person_blocked", "inviteCode belongs to a blocked user.")
    return locked[user_id], other


def create_request(user: User, other: User, ended_friendship: Friendship | None) -> Friendship:
    check_friend_limit(user, other.id)
    if ended_friendship is not None:
        db.session.delete(ended_friendship)
        db.session.flush()

    user_a_id, user_b_id = sorted((user.id, other.id))
    friendship = Friendship(
        user_a_id=user_a_id,
        user_b_id=user_b_id,
        state=FriendshipState.PENDING,
        requested_by_id=user.id,
    )
    db.session.add(friendship)
    db.session.flush()
    friendships.publish_to_pair("requests:changed", friendship)
    notifications.send(
        other.id,
        NotificationContent(
            kind=NotificationKind.FRIEND_REQUEST,
            actor_id=user.id,
            title=user.display_name,
            body="Would like to join your circle.",
            path="/add-friend",
        ),
    )
    return friendship


def confirm_request(friendship: Friendship, user: User, requester: User) -> None:
    check_friend_limit(user, requester.id)
    if not can_add_friend(requester, user.id):
        raise ConflictError("requester_limit_reached", "The requester is at the friend limit.")

    friendships.activate_friendship(friendship)
    friendships.publish_to_pair("requests:changed", friendship)
    notifications.send(
        requester.id,
        NotificationContent(
            kind=NotificationKind.FRIEND_ACCEPTED,
            actor_id=user.id,
            title=user.display_name,
            body="Joined your circle. Choose what you’d like to share.",
            path=f"/friends/{user.id}/sharing",
        ),
    )


def get_pending_request(user_id: UUID, other_id: UUID) -> Friendship:
    friendship = visibility.find_visible_friendship(user_id, other_id)
    if friendship is None or friendship.state is not FriendshipState.PENDING:
        raise NotFoundError("request_not_found", f"No request with user {other_id} is pending.")
    return friendship


def accept_request(user_id: UUID, requester_id: UUID) -> None:
    locked = users.lock_users(user_id, requester_id)
    friendship = get_pending_request(user_id, requester_id)
    if friendship.requested_by_id == user_id:
        raise NotFoundError("request_not_found", f"User {requester_id} has sent no request.")
    confirm_request(friendship, locked[user_id], locked[requester_id])
    db.session.commit()


def delete_request(user_id: UUID, other_id: UUID) -> None:
    """Decline or cancel the pair's request, without a notification."""
    users.lock_users(user_id, other_id)
    friendships.end_friendship(get_pending_request(user_id, other_id), FriendshipState.REMOVED)
    db.session.commit()
