"""Suspension and deletion of accounts."""

from uuid import UUID

from sqlalchemy import Column, ForeignKey, Table, delete, select

from nearbeat.extensions import db, metadata
from nearbeat.models.friends import Friendship, FriendshipState
from nearbeat.models.sessions import CodePurpose, SignInCode
from nearbeat.models.users import User, UserState
from nearbeat.schemas.friends import FriendEvent
from nearbeat.services import friend_requests, friendships, sessions, trips, users
from nearbeat.services.batches import execute_in_batches
from nearbeat.services.events import publish_event

PURGE_ACCOUNT_LIMIT = 100


def list_friendships(user_id: UUID) -> list[Friendship]:
    return [friendship for friendship, _ in friend_requests.list_relations(user_id)]


def lock_account(user_id: UUID) -> User:
    """Lock `user_id` together with their friends and requesters, and return the user."""
    other_ids = [friendship.get_other_id(user_id) for friendship in list_friendships(user_id)]
    # The friendships were loaded before the lock, so they may be stale.
    db.session.expire_all()
    return users.lock_users(user_id, *other_ids)[user_id]


def publish_to_relations(user_id: UUID, friend_event_name: str) -> None:
    """Send `friend_event_name` to friends, and `requests:changed` to the other side of requests."""
    for friendship in list_friendships(user_id):
        is_active = friendship.state is FriendshipState.ACTIVE
        publish_event(
            friend_event_name if is_active else "requests:changed",
            FriendEvent(friend_id=user_id),
            [friendship.get_other_id(user_id)],
        )


def suspend_account(user: User) -> None:
    """Hide `user` but keep their friendships. The caller uses `lock_account` and commits."""
    sessions.revoke_all_sessions(user.id)
    trips.end_active_trip(user.id)
    for friendship in list_friendships(user.id):
        trips.remove_follower(friendship.get_other_id(user.id), user.id)
    user.state = UserState.SUSPENDED
    publish_to_relations(user.id, "friend:removed")


def unsuspend_account(user: User) -> None:
    """Show `user` again. The caller locks the user and commits."""
    user.state = UserState.ACTIVE
    publish_to_relations(user.id, "friend:changed")


def delete_account(user_id: UUID) -> None:
    """Hide the account and free its email. `purge_deleted_accounts` deletes its rows."""
    user = lock_account(user_id)
    sessions.revoke_all_sessions(user_id)
    trips.end_active_trip(user_id)
    for friendship in list_friendships(user_id):
        friendships.end_friendship(friendship, FriendshipState.REMOVED)
    db.session.execute(delete(SignInCode).filter_by(email=user.email, purpose=CodePurpose.MEMBER))
    user.state = UserState.DELETED
    user.email = None
    db.session.commit()


def purge_deleted_accounts() -> None:
    query = select(User.id).filter_by(state=UserState.DELETED).limit(PURGE_ACCOUNT_LIMIT)
    for user_id in db.session.scalars(query).all():
        delete_with_dependents(metadata.tables["users"].c.id, user_id)


def list_cascading_keys(parent: Table) -> list[ForeignKey]:
    """Return the single-column foreign keys whose rows are deleted with a row of `parent`."""
    return [
        constraint.elements[0]
        for table in metadata.sorted_tables
        for constraint in table.foreign_key_constraints
        if constraint.referred_table is parent
        and constraint.ondelete == "CASCADE"
        and len(constraint.elements) == 1
    ]


def delete_with_dependents(column: Column[UUID], value: UUID) -> None:
    """Delete the rows whose `column` equals `value`, after the rows that depend on them.

    The database's own cascade would delete millions of rows in one transaction.
    """
    for key in list_cascading_keys(column.table):
        for parent_id in db.session.scalars(select(key.column).where(column == value)).all():
            delete_with_dependents(key.parent, parent_id)
    execute_in_batches(delete(column.table).where(column == value))
