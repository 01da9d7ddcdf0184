"""Moderator accounts and their sessions."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from nearbeat.clock import HOUR_MS, get_current_time
from nearbeat.errors import ForbiddenError, NotFoundError
from nearbeat.extensions import db
from nearbeat.models.moderation import Moderator
from nearbeat.models.sessions import CodePurpose
from nearbeat.services import sign_in_codes

SESSION_LIFETIME_MS = HOUR_MS


def add_moderator(email: str) -> None:
    db.session.merge(Moderator(email=email))
    db.session.commit()


def remove_moderator(email: str) -> None:
    moderator = db.session.get(Moderator, email)
    if moderator is None:
        raise NotFoundError("not_found", f"{email} is not a moderator.")
    db.session.delete(moderator)
    db.session.commit()


def list_emails() -> Sequence[str]:
    return db.session.scalars(select(Moderator.email).order_by(Moderator.email)).all()


def sign_in(email: str, code: str) -> UUID:
    """Exchange an emailed code for a session id, which replaces the moderator's previous one.

    Any address gets a code and the role is checked last, so only the owner of the mailbox can
    tell, by response or by timing, whether `email` is a moderator.
    """
    sign_in_codes.consume_code(email, code, CodePurpose.MODERATOR)
    moderator = db.session.get(Moderator, email, with_for_update=True)
    if moderator is None:
        db.session.commit()
        raise ForbiddenError("not_moderator", "email belongs to no moderator.")
    session_id = uuid4()
    moderator.session_id = session_id
    moderator.session_expires_at = get_current_time() + SESSION_LIFETIME_MS
    db.session.commit()
    return session_id


def find_by_session(session_id: UUID) -> Moderator | None:
    return db.session.scalar(
        select(Moderator).where(
            Moderator.session_id == session_id, Moderator.session_expires_at > get_current_time()
        )
    )


def sign_out(moderator: Moderator) -> None:
    moderator.session_id = moderator.session_expires_at = None
    db.session.commit()
