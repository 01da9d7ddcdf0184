from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from nearbeat.clock import DAY_MS, HOUR_MS
from nearbeat.extensions import db
from nearbeat.models.notifications import Notification
from nearbeat.services import alerts
from tests.reading_support import build_pressure, build_reading, upload_readings
from tests.support import (
    create_friend,
    create_phone,
    run_concurrently,
    take_event_names,
    take_events,
)


@pytest.fixture
def owner(viewer, friend):
    """A friend who shares heart rate and vitals with `viewer`."""
    friend.share_with(viewer, heartRate=True, vitals=True)
    return friend


@pytest.fixture
def notify_heart_rate(monkeypatch):
    mock = Mock()
    monkeypatch.setattr(alerts, "notify_heart_rate", mock)
    return mock


def test_new_reading_reaches_the_viewer(viewer, owner):
    socket = viewer.connect_socket()
    reading = build_reading("hr", 72)

    upload_readings(owner, reading)

    assert take_events(socket, "reading:new") == [
        {
            "friendId": str(owner.id),
            "type": "hr",
            "value": 72,
            "measuredAt": reading["measuredAt"],
            "localDate": "2027-03-10",
        }
    ]


def test_new_reading_reaches_the_devices_of_its_owner(viewer):
    socket = viewer.connect_socket()

    upload_readings(viewer, build_reading())

    assert take_event_names(socket) == ["reading:new"]


@pytest.mark.parametrize(
    ("policy", "reading_type"), [({"heartRate": True}, "spo2"), ({"vitals": True}, "hr")]
)
def test_unshared_type_sends_no_event(viewer, friend, policy, reading_type):
    friend.share_with(viewer, **policy)
    socket = viewer.connect_socket()

    upload_readings(friend, *(build_reading(reading_type, 97, age_ms=age) for age in (0, HOUR_MS)))

    assert take_event_names(socket) == []


def test_repeated_batch_sends_no_event(viewer, owner):
    batch = [build_reading(recordId="a"), build_reading("steps", 3000), *build_pressure(120, 80)]
    upload_readings(owner, *batch)
    socket = viewer.connect_socket()

    upload_readings(owner, *batch)

    assert take_event_names(socket) == []


@pytest.mark.parametrize("reading_type", ["hr", "steps"])
def test_single_newer_reading_sends_only_reading_new(viewer, owner, reading_type):
    upload_readings(owner, build_reading(reading_type, 70, age_ms=HOUR_MS))
    socket = viewer.connect_socket()

    upload_readings(owner, build_reading(reading_type, 90))

    assert take_event_names(socket) == ["reading:new"]


def test_completed_pair_sends_both_halves(viewer, owner):
    systolic, diastolic = build_pressure(120, 80)
    upload_readings(owner, systolic)
    socket = viewer.connect_socket()

    upload_readings(owner, diastolic)

    assert {event["value"] for event in take_events(socket, "reading:new")} == {120, 80}


def test_backfill_sends_only_readings_changed(viewer, owner):
    upload_readings(owner, build_reading())
    socket = viewer.connect_socket()

    upload_readings(owner, build_reading(age_ms=DAY_MS))

    [event] = socket.get_received()
    assert event["name"] == "readings:changed"
    assert event["args"] == [{"friendId": str(owner.id), "types": ["hr"], "isLatestStale": False}]


def test_reading_before_the_window_sends_no_event(viewer, owner):
    socket = viewer.connect_socket()

    upload_readings(owner, build_reading(age_ms=8 * DAY_MS), build_reading(age_ms=9 * DAY_MS))

    assert take_event_names(socket) == []


def test_deleting_the_latest_reading_marks_it_stale(viewer, owner):
    upload_readings(owner, build_reading(recordId="a"), build_reading(age_ms=HOUR_MS))
    socket = viewer.connect_socket()

    upload_readings(owner, deleted_record_ids=["a"])

    [event] = socket.get_received()
    assert (event["name"], event["args"][0]["isLatestStale"]) == ("readings:changed", True)


def test_deleting_the_history_names_only_shared_types(viewer, friend):
    friend.share_with(viewer, heartRate=True)
    upload_readings(friend, build_reading("hr"), build_reading("spo2", 97))
    socket = viewer.connect_socket()

    friend.delete("/me/readings")

    assert take_events(socket, "readings:changed") == [
        {"friendId": str(friend.id), "types": ["hr"], "isLatestStale": True}
    ]


def test_newer_heart_rate_is_checked_for_alerts(viewer, owner, notify_heart_rate):
    upload_readings(owner, build_reading("hr", 70, age_ms=HOUR_MS))

    upload_readings(owner, build_reading("hr", 150))

    [access], previous, latest = notify_heart_rate.call_args.args
    assert (access.viewer_id, previous.value, latest.value) == (viewer.id, 70, 150)


def test_older_heart_rate_causes_no_alert(owner, notify_heart_rate):
    upload_readings(owner, build_reading("hr", 70))
    notify_heart_rate.reset_mock()

    upload_readings(owner, build_reading("hr", 150, age_ms=1))

    notify_heart_rate.assert_not_called()


def test_concurrent_uploads_that_alert_each_other_both_succeed():
    first = create_phone(has_plus=True)
    second = create_friend(first)
    for phone, other in ((first, second), (second, first)):
        phone.share_with(other, heartRate=True)
        phone.patch("/alert-settings", {"hrHigh": {"enabled": True, "threshold": 120}})
        upload_readings(phone, build_reading("hr", 70, age_ms=HOUR_MS))
    reading = build_reading("hr", 150)

    run_concurrently(*(partial(upload_readings, phone, reading) for phone in (first, second)))

    recipient_ids = db.session.scalars(select(Notification.user_id).filter_by(kind="hrHigh"))
    assert sorted(recipient_ids) == sorted([first.id, second.id])
