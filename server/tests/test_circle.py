from datetime import date, timedelta

import pytest
from sqlalchemy import event

from nearbeat.clock import HOUR_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.locations import LatestLocation
from nearbeat.models.readings import LatestReading, ReadingType
from nearbeat.models.users import UserState
from tests.support import create_friend

LAT, LNG = 59.913868, 10.752245


def store_heart_rate(phone):
    reading = LatestReading(
        user_id=phone.id,
        type=ReadingType.HR,
        value=72,
        measured_at=get_current_time(),
        local_date=date(2027, 3, 10),
    )
    db.session.add(reading)
    db.session.commit()


def store_location(phone):
    now = get_current_time()
    db.session.merge(
        LatestLocation(user_id=phone.id, lat=LAT, lng=LNG, accuracy_m=8, recorded_at=now)
    )
    db.session.commit()


def count_circle_statements(phone):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    phone.get("/circle")
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_new_account_has_an_empty_circle(viewer):
    assert viewer.get("/circle").json == {"friends": []}


def test_shared_heart_rate_has_its_measurement_time(viewer, friend):
    store_heart_rate(friend)

    friend.share_with(viewer, heartRate=True)

    expected = {"value": 72, "measuredAt": get_current_time()}
    assert viewer.find_friend(friend)["heartRate"] == expected


def test_vitals_do_not_include_heart_rate(viewer, friend):
    store_heart_rate(friend)

    friend.share_with(viewer, vitals=True)

    assert "heartRate" not in viewer.find_friend(friend)


def test_sharing_is_directional(viewer, friend):
    store_heart_rate(friend)

    viewer.share_with(friend, heartRate=True)

    assert "heartRate" not in viewer.find_friend(friend)


@pytest.mark.parametrize("has_plus", [False, True])
def test_reading_older_than_seven_days_needs_plus(viewer, clock, has_plus):
    friend = create_friend(viewer, has_plus=has_plus)
    friend.share_with(viewer, heartRate=True)
    store_heart_rate(friend)

    clock.shift(timedelta(days=8))

    assert ("heartRate" in viewer.find_friend(friend)) is has_plus


def test_plus_applies_only_to_direct_pairs(viewer, friend):
    subscriber = create_friend(viewer, has_plus=True)

    assert subscriber.find_friend(viewer)["historyDays"] == 90
    assert friend.find_friend(viewer)["historyDays"] == 7


@pytest.mark.parametrize("state", [UserState.SUSPENDED, UserState.DELETED])
def test_inactive_account_is_absent(viewer, friend, state):
    friend.user.state = state
    db.session.commit()

    assert viewer.find_friend(friend) is None


def test_point_recorded_while_sharing_is_visible(viewer, friend):
    friend.share_with(viewer, location=True)

    store_location(friend)

    assert viewer.find_friend(friend)["location"]["lat"] == LAT


def test_point_recorded_before_sharing_is_hidden(viewer, friend, clock):
    store_location(friend)
    clock.shift(timedelta(seconds=1))

    friend.share_with(viewer, location=True)

    assert "location" not in viewer.find_friend(friend)


def test_point_recorded_after_timed_sharing_stays_hidden_on_restart(viewer, friend, clock):
    friend.share_with(viewer, location=True, endsAt=get_current_time() + HOUR_MS)
    clock.shift(timedelta(hours=2))
    store_location(friend)
    clock.shift(timedelta(seconds=1))

    friend.share_with(viewer, location=True)

    assert "location" not in viewer.find_friend(friend)


def test_point_recorded_during_a_pause_stays_hidden(viewer, friend, clock):
    friend.share_with(viewer, location=True)
    friend.put("/me/sharing-pause", {"isPaused": True})
    store_location(friend)
    clock.shift(timedelta(seconds=1))

    friend.put("/me/sharing-pause", {"isPaused": False})

    assert "location" not in viewer.find_friend(friend)


def test_approximate_location_omits_the_precise_point(viewer, friend):
    friend.share_with(viewer, location=True, isLocationApproximate=True)
    store_location(friend)

    location = viewer.find_friend(friend)["location"]

    assert location["isApproximate"]
    assert {location["lat"], location["lng"]}.isdisjoint({LAT, LNG})


def test_point_recorded_while_approximate_stays_approximate(viewer, friend, clock):
    friend.share_with(viewer, location=True, isLocationApproximate=True)
    store_location(friend)
    clock.shift(timedelta(seconds=1))

    friend.share_with(viewer, isLocationApproximate=False)

    assert viewer.find_friend(friend)["location"]["isApproximate"]


def test_point_recorded_after_the_change_to_precise_is_precise(viewer, friend):
    friend.share_with(viewer, location=True, isLocationApproximate=True)
    friend.share_with(viewer, isLocationApproximate=False)

    store_location(friend)

    assert viewer.find_friend(friend)["location"]["lat"] == LAT


def test_statement_count_does_not_depend_on_the_friend_count(viewer, friend):
    count_with_one_friend = count_circle_statements(viewer)
    for _ in range(10):
        other = create_friend(viewer)
        other.share_with(viewer, heartRate=True, location=True)
        store_heart_rate(other)
        store_location(other)

    assert count_circle_statements(viewer) == count_with_one_friend


def test_response_forbids_http_caching(viewer):
    assert viewer.get("/circle").headers["Cache-Control"] == "no-store"
