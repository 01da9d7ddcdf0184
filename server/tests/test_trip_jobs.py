from datetime import timedelta

import pytest

from nearbeat.clock import DAY_MS, MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.alerts import AlertKind, AlertRule
from nearbeat.models.notifications import NotificationKind
from nearbeat.models.trips import TravelMode
from nearbeat.services import trip_jobs
from nearbeat.services.trip_progress import estimate_duration
from tests.location_support import (
    build_point,
    end_trip,
    find_active_trip,
    list_notification_bodies,
    list_routes,
    start_trip,
    upload_points,
)
from tests.support import create_friend, run_concurrently, take_events


@pytest.fixture
def trip(viewer, friend):
    """A trip of `friend`, followed by `viewer`."""
    return start_trip(friend, viewer)


@pytest.fixture
def overdue_trip(trip, clock):
    clock.shift(timedelta(milliseconds=trip["etaAt"] - trip["startedAt"], minutes=31))
    return trip


def count_reminders(phone):
    return len(list_notification_bodies(phone, NotificationKind.TRIP_REMINDER))


def test_eta_after_progress_counts_from_the_time_of_the_point(friend, trip, clock):
    clock.shift(timedelta(minutes=20))
    point = build_point(500, age_ms=4 * MINUTE_MS)
    upload_points(friend, point)

    trip_jobs.refresh_etas()

    expected = point["recordedAt"] + estimate_duration(TravelMode.WALK, 1500)
    assert find_active_trip(friend)["etaAt"] == expected


@pytest.mark.parametrize("north_m", [99, -500])
def test_eta_stays_without_100_m_of_progress(friend, trip, clock, north_m):
    clock.shift(timedelta(minutes=20))
    upload_points(friend, build_point(north_m))

    trip_jobs.refresh_etas()

    assert find_active_trip(friend)["etaAt"] == trip["etaAt"]


def test_progress_is_measured_against_the_best_so_far(friend, trip, clock):
    eta_times = set()
    for north_m in (500, 0, 550):
        clock.shift(timedelta(minutes=5))
        upload_points(friend, build_point(north_m))
        trip_jobs.refresh_etas()
        eta_times.add(find_active_trip(friend)["etaAt"])

    assert len(eta_times) == 1


def test_follower_receives_the_new_eta(viewer, friend, trip, clock):
    clock.shift(timedelta(minutes=20))
    upload_points(friend, build_point(500))
    socket = viewer.connect_socket()

    trip_jobs.refresh_etas()

    [event] = take_events(socket, "trip:update")
    assert event["trip"]["etaAt"] > trip["etaAt"]


def test_no_reminder_until_30_minutes_after_the_eta(friend, trip, clock):
    clock.shift(timedelta(milliseconds=trip["etaAt"] - trip["startedAt"], minutes=29))

    trip_jobs.send_reminders()

    assert count_reminders(friend) == 0


def test_silent_phone_gets_exactly_one_reminder(friend, trip, clock):
    for _ in range(24):
        clock.shift(timedelta(minutes=5))
        trip_jobs.refresh_etas()
        trip_jobs.send_reminders()

    assert count_reminders(friend) == 1


def test_concurrent_schedulers_send_one_reminder(app, friend, overdue_trip):
    def run_job():
        with app.app_context():
            trip_jobs.send_reminders()

    run_concurrently(*[run_job] * 4)

    assert count_reminders(friend) == 1


def test_job_reaches_the_trips_of_every_batch(viewer, clock, monkeypatch):
    monkeypatch.setattr(trip_jobs, "BATCH_SIZE", 2)
    owners = [create_friend(viewer) for _ in range(3)]
    for owner in owners:
        start_trip(owner, viewer)
    clock.shift(timedelta(hours=2))

    trip_jobs.send_reminders()

    assert [count_reminders(owner) for owner in owners] == [1, 1, 1]


def test_progress_since_the_last_refresh_prevents_the_reminder(friend, overdue_trip):
    upload_points(friend, build_point(500))

    trip_jobs.send_reminders()

    assert count_reminders(friend) == 0


def test_ending_the_trip_withdraws_its_reminder(friend, overdue_trip):
    trip_jobs.send_reminders()

    end_trip(friend, overdue_trip)

    assert count_reminders(friend) == 0


@pytest.mark.parametrize(("has_plus", "alert_count"), [(True, 1), (False, 0)])
def test_late_alert_needs_plus(viewer, overdue_trip, has_plus, alert_count):
    viewer.user.plan_expires_at = get_current_time() + DAY_MS if has_plus else None
    db.session.add(AlertRule(user_id=viewer.id, kind=AlertKind.TRIP_LATE, enabled=True))
    db.session.commit()

    trip_jobs.send_reminders()

    assert len(list_notification_bodies(viewer, NotificationKind.TRIP_LATE)) == alert_count


@pytest.mark.parametrize(("minutes", "is_active"), [(719, True), (720, False)])
def test_trip_expires_after_12_hours(friend, trip, clock, minutes, is_active):
    clock.shift(timedelta(minutes=minutes))

    trip_jobs.expire_trips()

    assert (find_active_trip(friend) is not None) == is_active


def test_expiry_is_reported_as_an_end_and_never_as_an_arrival(viewer, trip, clock):
    clock.shift(timedelta(hours=12))

    trip_jobs.expire_trips()

    assert len(list_notification_bodies(viewer, NotificationKind.TRIP_ENDED)) == 1
    assert list_notification_bodies(viewer, NotificationKind.TRIP_ARRIVED) == []


def test_route_of_an_expired_trip_ends_at_its_last_point(friend, trip, clock):
    clock.shift(timedelta(minutes=5))
    point = build_point(300)
    upload_points(friend, point)
    clock.shift(timedelta(hours=12))

    trip_jobs.expire_trips()

    assert list_routes(friend)[0]["endedAt"] == point["recordedAt"]
