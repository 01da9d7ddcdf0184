from datetime import timedelta

import pytest
from sqlalchemy import event

from nearbeat.clock import DAY_MS, MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.schemas.readings import Measurement
from nearbeat.services import alerts, visibility
from tests.alert_support import enable_alerts, list_alert_kinds, list_alerts
from tests.reading_support import build_reading, upload_readings
from tests.support import create_friend, create_phone


@pytest.fixture
def viewer():
    """A subscriber with every alert on, at the thresholds 120 and 45."""
    phone = create_phone("Viewer", has_plus=True)
    enable_alerts(phone)
    return phone


@pytest.fixture
def friend(viewer):
    """A friend of `viewer` who shares heart rate."""
    phone = create_friend(viewer)
    phone.share_with(viewer, heartRate=True)
    return phone


@pytest.fixture
def upload_series(clock):
    def upload(phone, *values):
        for value in values:
            clock.shift(timedelta(minutes=1))
            upload_readings(phone, build_reading(value=value))

    return upload


@pytest.mark.parametrize(
    ("values", "expected_kinds"),
    [
        ((100, 121), ["hrHigh"]),
        ((120, 121), ["hrHigh"]),
        ((60, 44), ["hrLow"]),
        ((100, 120), []),
        ((60, 45), []),
        ((130, 140), []),
        ((130, 100), []),
        ((140,), []),
    ],
    ids=str,
)
def test_threshold_alert_fires_only_on_crossing(
    viewer, friend, upload_series, values, expected_kinds
):
    upload_series(friend, *values)

    assert list_alert_kinds(viewer) == expected_kinds


def test_threshold_alert_uses_the_viewers_threshold(viewer, friend, upload_series):
    viewer.patch("/alert-settings", {"hrHigh": {"threshold": 100}})

    upload_series(friend, 90, 105)

    assert list_alert_kinds(viewer) == ["hrHigh"]


def test_threshold_alert_names_the_friend_and_no_value(viewer, friend, upload_series):
    upload_series(friend, 100, 137)

    [alert] = list_alerts(viewer)
    assert (alert.title, alert.body) == (
        "Friend",
        "Has a heart-rate reading above the level you set.",
    )


def test_disabled_rule_does_not_fire(viewer, friend, upload_series):
    viewer.patch("/alert-settings", {"hrHigh": {"enabled": False}})

    upload_series(friend, 100, 130)

    assert list_alert_kinds(viewer) == []


def test_threshold_alerts_share_one_hourly_limit(viewer, friend, upload_series):
    upload_series(friend, 100, 130, 100, 130, 40)

    assert list_alert_kinds(viewer) == ["hrHigh"]


def test_threshold_alert_fires_again_after_an_hour(viewer, friend, upload_series, clock):
    upload_series(friend, 100, 130)
    clock.shift(timedelta(hours=1))

    upload_series(friend, 100, 130)

    assert list_alert_kinds(viewer) == ["hrHigh", "hrHigh"]


def test_hourly_limit_is_per_friend(viewer, friend, upload_series):
    other_friend = create_friend(viewer)
    other_friend.share_with(viewer, heartRate=True)
    upload_series(friend, 100, 130)

    upload_series(other_friend, 100, 130)

    assert list_alert_kinds(viewer) == ["hrHigh", "hrHigh"]


@pytest.mark.parametrize(("age_minutes", "expected_kinds"), [(29, ["hrHigh"]), (30, [])])
def test_only_a_reading_under_30_minutes_old_fires(viewer, friend, age_minutes, expected_kinds):
    upload_readings(friend, build_reading(value=100, age_ms=DAY_MS))

    upload_readings(friend, build_reading(value=130, age_ms=age_minutes * MINUTE_MS))

    assert list_alert_kinds(viewer) == expected_kinds


def test_backfill_does_not_fire(viewer, friend):
    upload_readings(friend, build_reading(value=100))

    upload_readings(friend, build_reading(value=130, age_ms=MINUTE_MS))

    assert list_alert_kinds(viewer) == []


def test_unshared_heart_rate_does_not_fire(viewer, friend, upload_series):
    friend.share_with(viewer, heartRate=False, vitals=True)

    upload_series(friend, 100, 130)

    assert list_alert_kinds(viewer) == []


def test_previous_reading_outside_the_history_window_does_not_fire(
    viewer, friend, upload_series, clock
):
    upload_series(friend, 100)
    clock.shift(timedelta(days=91))

    upload_series(friend, 130)

    assert list_alert_kinds(viewer) == []


def test_free_member_is_alerted_about_a_plus_friend(viewer, friend, upload_series):
    enable_alerts(friend)
    viewer.share_with(friend, heartRate=True)

    upload_series(viewer, 100, 130)

    assert list_alert_kinds(friend) == ["hrHigh"]


def test_free_member_is_not_alerted_about_a_free_friend(friend, upload_series):
    enable_alerts(friend)
    friend_of_friend = create_friend(friend)
    friend_of_friend.share_with(friend, heartRate=True)

    upload_series(friend_of_friend, 100, 130)

    assert list_alert_kinds(friend) == []


def test_alerts_stop_when_plus_lapses(viewer, friend, upload_series, clock):
    clock.shift(timedelta(days=365))

    upload_series(friend, 100, 130)

    assert list_alert_kinds(viewer) == []


@pytest.mark.parametrize(("has_plus", "expected_count"), [(False, 0), (True, 1)])
def test_heart_rate_without_rules_costs_at_most_one_statement(has_plus, expected_count):
    owner = create_phone(has_plus=has_plus)
    for _ in range(3):
        owner.share_with(create_friend(owner), heartRate=True)
    viewers = visibility.list_viewers(owner.id)
    previous = Measurement(value=100, measured_at=get_current_time() - MINUTE_MS)
    latest = Measurement(value=130, measured_at=get_current_time())
    statements = []
    event.listen(db.session(), "do_orm_execute", statements.append)

    alerts.notify_heart_rate(viewers, previous, latest)

    assert len(statements) == expected_count


@pytest.fixture
def interrupt_sharing(viewer, friend, clock):
    def interrupt(**duration):
        friend.share_with(viewer, heartRate=False)
        clock.shift(timedelta(**duration))
        friend.share_with(viewer, heartRate=True)

    return interrupt


@pytest.mark.parametrize(("minutes", "expected_kinds"), [(59, []), (60, ["resumedSharing"])])
def test_resumed_sharing_needs_an_hour_off(viewer, interrupt_sharing, minutes, expected_kinds):
    interrupt_sharing(minutes=minutes)

    assert list_alert_kinds(viewer) == expected_kinds


def test_first_sharing_is_not_resumed_sharing(viewer, friend, clock):
    clock.shift(timedelta(hours=2))

    friend.share_with(viewer, vitals=True)

    assert list_alert_kinds(viewer) == []


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 2)])
def test_resumed_sharing_fires_once_a_day(viewer, interrupt_sharing, hours, expected_count):
    interrupt_sharing(hours=1)

    interrupt_sharing(hours=hours)

    assert len(list_alerts(viewer)) == expected_count


def test_resumed_sharing_reaches_only_the_friend_who_regains_access(friend, interrupt_sharing):
    bystander = create_friend(friend, has_plus=True)
    enable_alerts(bystander)
    friend.share_with(bystander, heartRate=True)

    interrupt_sharing(hours=1)

    assert list_alert_kinds(bystander) == []


def test_resumed_sharing_does_not_fire_during_a_pause(viewer, friend, interrupt_sharing):
    friend.put("/me/sharing-pause", {"isPaused": True})

    interrupt_sharing(hours=1)

    assert list_alert_kinds(viewer) == []


def test_resumed_sharing_needs_its_rule(viewer, interrupt_sharing):
    viewer.patch("/alert-settings", {"resumedSharing": {"enabled": False}})

    interrupt_sharing(hours=1)

    assert list_alert_kinds(viewer) == []
