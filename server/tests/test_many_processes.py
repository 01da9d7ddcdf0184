"""Two gunicorn servers that share MySQL and Redis."""

from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import update

from faults.processes import TIMEOUT_SECONDS
from nearbeat.clock import HOUR_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.notifications import NotificationKind
from nearbeat.models.trips import Trip
from tests.location_support import list_notification_bodies, start_trip
from tests.process_support import (
    Socket,
    create_server,
    request_code,
    send_request,
    send_text,
    sign_out,
    start_cluster,
)
from tests.support import create_friend, run_concurrently


@pytest.fixture
def clock():
    """Leave time unfrozen, as it is in the servers."""


@pytest.fixture(scope="module")
def cluster(app, smtp_sink):
    with start_cluster(app, smtp_sink) as cluster:
        yield cluster


def test_event_reaches_a_socket_on_another_server(cluster, viewer, friend):
    socket = Socket(cluster.second, viewer)

    send_text(cluster.first, friend, viewer)

    assert socket.receive_event_name() == "message:new"


def test_event_reaches_a_socket_on_its_own_server_once(cluster, viewer, friend):
    socket = Socket(cluster.first, viewer)

    send_text(cluster.first, friend, viewer)
    sign_out(cluster.second, viewer)

    assert list(iter(socket.receive_event_name, None)) == ["message:new", "notification:new"]


def test_sign_out_disconnects_a_socket_on_another_server(cluster, viewer):
    socket = Socket(cluster.second, viewer)

    sign_out(cluster.first, viewer)

    assert socket.receive_event_name() is None


def test_new_socket_replaces_the_previous_one_on_another_server(cluster, viewer):
    previous_socket = Socket(cluster.first, viewer)

    Socket(cluster.second, viewer)

    assert previous_socket.receive_event_name() is None


def test_rate_limit_counts_the_requests_to_both_servers(cluster):
    email = f"{uuid4().hex}@example.com"

    responses = [request_code(server, email) for server in [cluster.first, cluster.second] * 3]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_job_in_both_servers_reminds_each_owner_once(cluster, viewer):
    owners = [create_friend(viewer) for _ in range(5)]
    for owner in owners:
        start_trip(owner, viewer)
    db.session.execute(update(Trip).values(eta_at=get_current_time() - HOUR_MS))
    db.session.commit()

    responses = run_concurrently(
        partial(send_request, cluster.first, "POST", "/jobs/send-reminders"),
        partial(send_request, cluster.second, "POST", "/jobs/send-reminders"),
    )

    assert [response.status_code for response in responses] == [204, 204]
    reminders = [
        list_notification_bodies(owner, NotificationKind.TRIP_REMINDER) for owner in owners
    ]
    assert [len(bodies) for bodies in reminders] == [1] * len(owners)


def test_shutdown_closes_sockets_without_reaching_the_graceful_timeout(
    app, cluster, viewer, tmp_path
):
    log_file = tmp_path / "server.log"
    with create_server(app, log_file, redis_url=cluster.redis.url) as server:
        socket = Socket(server, viewer)

        server.process.terminate()

        assert socket.receive_event_name() is None
        assert server.process.wait(TIMEOUT_SECONDS) == 0
        assert "graceful timeout" not in log_file.read_text()
