"""Two gunicorn servers whose Redis stops, hangs or refuses to publish."""

import signal
from contextlib import contextmanager
from functools import partial
from uuid import uuid4

import pytest
from redis import Redis

from faults.processes import wait_until
from tests.process_support import (
    Socket,
    request_code,
    send_request,
    send_text,
    sign_out,
    start_cluster,
)
from tests.support import create_friend, create_phone, run_concurrently


@pytest.fixture
def clock():
    """Leave time unfrozen, as it is in the servers."""


@pytest.fixture(scope="module")
def cluster(app, smtp_sink):
    with start_cluster(app, smtp_sink) as cluster:
        yield cluster


def can_exchange_events(cluster):
    """Redis delivers in one order, so after three crossings no report of a loss is pending."""
    first, second = cluster.first, cluster.second
    for source, target in [(first, second), (second, first), (first, second)]:
        recipient = create_phone()
        socket = Socket(target, recipient)
        send_text(source, create_friend(recipient), recipient)
        if socket.receive_event_name() is None:
            return False
    return True


def wait_for_recovery(cluster):
    wait_until(partial(can_exchange_events, cluster), "events cross between the servers")


@contextmanager
def stop_redis(cluster):
    cluster.redis.stop()
    try:
        yield
    finally:
        cluster.redis.start()
    wait_for_recovery(cluster)


@contextmanager
def suspend_redis(cluster):
    cluster.redis.process.send_signal(signal.SIGSTOP)
    yield
    cluster.redis.process.send_signal(signal.SIGCONT)
    wait_for_recovery(cluster)


@contextmanager
def refuse_publishing(cluster):
    """Fail at least one publication per server, and leave the subscriptions intact."""
    with Redis.from_url(cluster.redis.url) as redis:
        redis.execute_command("ACL SETUSER default -publish")
        yield
        redis.config_resetstat()
        wait_until(lambda: count_refusals(redis) >= 4, "each server has tried to publish")
        redis.execute_command("ACL SETUSER default +publish")
    wait_for_recovery(cluster)


def count_refusals(redis):
    return redis.info("commandstats").get("cmdstat_publish", {}).get("rejected_calls", 0)


@pytest.mark.parametrize("cause_outage", [stop_redis, suspend_redis])
def test_concurrent_writes_succeed_without_redis(cluster, viewer, friend, cause_outage):
    with cause_outage(cluster):
        responses = run_concurrently(*[partial(send_text, cluster.first, friend, viewer)] * 8)

    assert {response.status_code for response in responses} == {201}


def test_each_server_still_limits_requests_without_redis(cluster):
    email = f"{uuid4().hex}@example.com"

    with stop_redis(cluster):
        responses = [request_code(cluster.first, email) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


@pytest.mark.parametrize("cause_outage", [stop_redis, refuse_publishing])
def test_socket_that_missed_an_event_is_closed(cluster, viewer, friend, cause_outage):
    socket = Socket(cluster.second, viewer)

    with cause_outage(cluster):
        send_text(cluster.first, friend, viewer)

    assert socket.receive_event_name() is None


def test_session_revoked_without_redis_receives_no_more_events(cluster, viewer, friend):
    socket = Socket(cluster.second, viewer)

    with stop_redis(cluster):
        sign_out(cluster.first, viewer)
        send_text(cluster.second, friend, viewer)
    send_text(cluster.first, friend, viewer)

    assert socket.receive_event_name() is None


def test_socket_is_closed_after_a_revocation_while_redis_is_still_down(cluster, viewer, friend):
    friend.share_with(viewer, heartRate=True)
    path = f"/friends/{viewer.id}/sharing"

    with stop_redis(cluster):
        # The second socket shows that a phone which reconnects during the outage is closed again.
        for _ in range(2):
            socket = Socket(cluster.first, viewer)
            send_request(cluster.second, "PATCH", path, {"heartRate": False}, phone=friend)

            assert socket.receive_event_name() is None
