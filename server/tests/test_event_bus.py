import time

import pytest

from nearbeat.gateways.event_bus import HEARTBEAT_TIMEOUT_SECONDS, RedisEventBus


@pytest.fixture
def event_bus():
    """An event bus that is never started, so it opens no connection."""
    return RedisEventBus("redis://127.0.0.1:1", on_message_loss=lambda: None)


@pytest.fixture
def receive_message(event_bus, monkeypatch):
    def update_hosts(host_id, method, *, seconds):
        with monkeypatch.context() as patch:
            patch.setattr(time, "monotonic", lambda: seconds)
            return event_bus.update_hosts({"host_id": host_id, "method": method})

    return update_hosts


def test_process_without_a_heartbeat_times_out_once(receive_message):
    receive_message("crashed", "heartbeat", seconds=0)

    results = [
        receive_message("running", "heartbeat", seconds=HEARTBEAT_TIMEOUT_SECONDS + offset)
        for offset in (0, 1, 2)
    ]

    assert results == [False, True, False]


def test_process_that_stopped_gracefully_does_not_time_out(receive_message):
    receive_message("stopped", "heartbeat", seconds=0)
    receive_message("stopped", "stop", seconds=1)

    assert not receive_message("running", "heartbeat", seconds=2 * HEARTBEAT_TIMEOUT_SECONDS)
