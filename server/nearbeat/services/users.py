"""User rows: creation, lookup and locking."""

import secrets
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select

from nearbeat.extensions import db
from nearbeat.models.users import INVITE_CODE_LENGTH, User

# Omits the look-alike characters 0, O, 1, I and L.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def create_user(email: str) -> User:
    user = User(email=email, invite_code=generate_invite_code())
    db.session.add(user)
    db.session.flush()
    return user


def get_user(user_id: UUID) -> User:
    return db.session.get_one(User, user_id)


def build_lock_query(user_ids: Collection[UUID]) -> Select[User]:
    """Build the query that locks `user_ids`, in primary key order to prevent deadlocks."""
    return select(User).where(User.id.in_(user_ids)).order_by(User.id).with_for_update()


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    """Lock and reload `user_ids`. A write does this first, for every user whose data it changes."""
    query = build_lock_query(user_ids).execution_options(populate_existing=True)
    return {user.id: user for user in db.session.scalars(query)}


def lock_user(user_id: UUID) -> User:
    return lock_users(user_id)[user_id]
