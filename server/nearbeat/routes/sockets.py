"""The Socket.IO handshake. Sockets only receive events; all writes use HTTP."""

import logging

from flask import request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from nearbeat.errors import UnauthorizedError
from nearbeat.gateways.realtime import get_room_name
from nearbeat.routes.authentication import decode_identity
from nearbeat.services import sessions

logger = logging.getLogger(__name__)


def handle_connect(auth: object = None) -> None:
    """Accept a socket whose `auth` is `{"token": access_token}`."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        identity = decode_identity(str(token), "access")
        sessions.attach_socket(identity.session_id, request.sid)  # type: ignore[attr-defined]
    except UnauthorizedError as error:
        raise SocketRefusedError(error.code) from error
    except (OperationalError, PoolTimeoutError) as error:
        # The app retries after a refusal, but would wait indefinitely for a missing reply.
        logger.exception("A database operation failed")
        raise SocketRefusedError("database_unavailable") from error
    join_room(get_room_name(identity.id))
