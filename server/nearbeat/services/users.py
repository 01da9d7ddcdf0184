"""User rows: creation, lookup and locking."""

import secrets
from uuid import UUID

from sqlalchemy import select

from nearbeat.extensions import db
from nearbeat.models.users import User

# Omits the look-alike characters 0, O, 1, I and L.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def create_user(email: str) -> User:
    user = User(email=email, invite_code=generate_invite_code())
    db.session.add(user)
    db.session.flush()
    return user


def get_user(user_id: UUID) -> User:
    return db.session.get_one(User, user_id)


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    """Lock and reload the rows of `user_ids`, in primary key order to prevent deadlocks.

    A write takes this lock first, on every user whose data it changes.
    """
    users = db.session.scalars(
        select(User)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return {user.id: user for user in users}


def lock_user(user_id: UUID) -> User:
    return lock_users(user_id)[user_id]
