"""Signed-in devices and their tokens."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import bindparam, delete, select

from nearbeat.clock import DAY_MS, get_current_time
from nearbeat.errors import ForbiddenError, NotFoundError, UnauthorizedError
from nearbeat.extensions import db
from nearbeat.gateways import realtime
from nearbeat.models.sessions import CodePurpose, UserSession
from nearbeat.models.users import User, UserState
from nearbeat.schemas.sessions import Session, SessionList, SignInRequest, Tokens
from nearbeat.services import sign_in_codes, trips, users
from nearbeat.services.batches import execute_in_batches
from nearbeat.services.events import run_after_commit

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
MAX_IDLE_DAYS = 180

SESSION_QUERY = select(UserSession.__table__.c.last_seen_at).where(
    UserSession.__table__.c.id == bindparam("session_id")
)


def sign_in(request: SignInRequest) -> Tokens:
    """Exchange an emailed code for tokens, creating the account on first use."""
    sign_in_codes.consume_code(request.email, request.code, CodePurpose.MEMBER)
    user = db.session.scalar(select(User).filter_by(email=request.email).with_for_update())
    return start_session(user or users.create_user(request.email), request.device_name)


def start_session(user: User, device_name: str) -> Tokens:
    if user.state is not UserState.ACTIVE:
        raise ForbiddenError("account_suspended", "The account is suspended.")
    session = UserSession(user_id=user.id, device_name=device_name)
    db.session.add(session)
    db.session.commit()
    return create_tokens(session)


def refresh_session(session_id: UUID) -> Tokens:
    """Issue new tokens. The old refresh token stays valid, so a lost response signs nobody out."""
    session = lock_session(session_id)
    session.last_seen_at = get_current_time()
    db.session.commit()
    return create_tokens(session)


def create_tokens(session: UserSession) -> Tokens:
    identity = str(session.user_id)
    claims = {"sid": str(session.id)}
    return Tokens(
        user_id=session.user_id,
        access_token=create_access_token(
            identity, additional_claims=claims, expires_delta=ACCESS_TOKEN_LIFETIME
        ),
        refresh_token=create_refresh_token(
            identity, additional_claims=claims, expires_delta=timedelta(days=MAX_IDLE_DAYS)
        ),
    )


def is_session_active(session_id: UUID) -> bool:
    return db.session.connection().scalar(SESSION_QUERY, {"session_id": session_id}) is not None


def lock_session(session_id: UUID) -> UserSession:
    session = db.session.get(UserSession, session_id, with_for_update=True)
    if session is None:
        raise UnauthorizedError("unauthorized", "The session is revoked.")
    return session


def attach_socket(session_id: UUID, socket_id: str) -> None:
    """Make `socket_id` the only socket of `session_id`, so that revocation can disconnect it."""
    session = lock_session(session_id)
    disconnect_socket(session)
    session.socket_id = socket_id
    db.session.commit()


def disconnect_socket(session: UserSession) -> None:
    if session.socket_id is not None:
        run_after_commit(partial(realtime.disconnect_socket, session.socket_id))


def list_sessions(user_id: UUID, current_session_id: UUID) -> SessionList:
    sessions = db.session.scalars(
        select(UserSession).filter_by(user_id=user_id).order_by(UserSession.last_seen_at.desc())
    )
    return SessionList(
        sessions=[
            Session(
                id=session.id,
                device_name=session.device_name,
                last_seen_at=session.last_seen_at,
                is_current=session.id == current_session_id,
            )
            for session in sessions
        ]
    )


def sign_out(user_id: UUID, session_id: UUID) -> None:
    """Revoke `session_id`. Any device may be the one on a trip, so an active trip ends."""
    users.lock_user(user_id)
    sessions = [session for session in lock_sessions(user_id) if session.id == session_id]
    if not sessions:
        raise NotFoundError("not_found", f"The user has no session {session_id}.")
    trips.end_active_trip(user_id)
    revoke_sessions(sessions)
    db.session.commit()


def revoke_all_sessions(user_id: UUID) -> None:
    """Revoke every session of `user_id`, in the caller's transaction."""
    revoke_sessions(lock_sessions(user_id))


def lock_sessions(user_id: UUID) -> Sequence[UserSession]:
    query = select(UserSession).filter_by(user_id=user_id).with_for_update()
    return db.session.scalars(query).all()


def revoke_sessions(sessions: Iterable[UserSession]) -> None:
    for session in sessions:
        disconnect_socket(session)
        db.session.delete(session)


def delete_idle_sessions() -> None:
    cutoff = get_current_time() - MAX_IDLE_DAYS * DAY_MS
    execute_in_batches(delete(UserSession).where(UserSession.last_seen_at < cutoff))
