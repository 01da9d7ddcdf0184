import pytest
from flask import request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from dev.database import execute_on_server
from nearbeat.extensions import db
from nearbeat.routes.sockets import handle_connect
from nearbeat.schemas.friends import FriendEvent
from nearbeat.services.events import publish_event
from tests.chat_support import send_text

CONNECTION_ID_QUERY = select(func.connection_id())


@pytest.fixture
def clock():
    """Leave time unfrozen, since the pool compares the ages of its connections."""


def kill_pooled_connections():
    """Leave only dead connections in the pool, as a restart of MySQL does."""
    db.session.close()
    db.engine.dispose()
    with db.engine.connect() as first, db.engine.connect() as second:
        connection_ids = [first.scalar(CONNECTION_ID_QUERY), second.scalar(CONNECTION_ID_QUERY)]
    for connection_id in connection_ids:
        execute_on_server(db.engine.url, f"KILL {connection_id}")


def test_one_failed_request_renews_the_whole_pool(viewer):
    kill_pooled_connections()

    assert [viewer.get("/circle").status_code for _ in range(3)] == [503, 200, 200]


def test_refresh_is_not_refused_during_an_outage(client, viewer):
    kill_pooled_connections()

    body = {"refreshToken": viewer.tokens.refresh_token}

    assert client.post("/api/sessions/refresh", json=body).status_code == 503


def test_handshake_during_an_outage_is_refused_with_a_reply(app, viewer):
    kill_pooled_connections()

    with app.test_request_context():
        request.sid = "socket-id"
        with pytest.raises(SocketRefusedError) as refusal:
            handle_connect({"token": viewer.tokens.access_token})
    db.session.rollback()

    assert refusal.value.error_args == {"message": "database_unavailable"}


def test_commit_with_an_unknown_outcome_resynchronizes_sockets(viewer, friend):
    socket = viewer.connect_socket()
    publish_event("friend:changed", FriendEvent(friend_id=friend.id), [viewer.id])
    execute_on_server(db.engine.url, f"KILL {db.session.scalar(CONNECTION_ID_QUERY)}")

    with pytest.raises(OperationalError):
        db.session.commit()

    send_text(friend, viewer)
    assert socket.get_received() == []
