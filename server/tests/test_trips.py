from datetime import timedelta
from functools import partial

import pytest

from nearbeat.clock import HOUR_MS, MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.models.alerts import AlertKind, AlertRule
from nearbeat.models.locations import LatestLocation
from nearbeat.models.notifications import NotificationKind
from tests.location_support import (
    TRIP_DISTANCE_M,
    build_point,
    compute_latitude,
    count_rows,
    end_trip,
    find_active_trip,
    list_notification_bodies,
    list_routes,
    set_recording,
    start_trip,
    upload_points,
)
from tests.support import create_friend, run_concurrently, take_events


@pytest.fixture
def trip(viewer, friend, clock):
    """A trip of `friend` that started 10 minutes ago. `viewer` follows it with location off."""
    trip = start_trip(friend, viewer)
    clock.shift(timedelta(minutes=10))
    return trip


def get_path(phone, trip):
    return phone.get(f"/trips/{trip['id']}/path")


def list_path_latitudes(phone, trip):
    return [point["lat"] for point in get_path(phone, trip).json["points"]]


def test_follower_sees_the_pin_with_location_off(viewer, friend, trip):
    upload_points(friend, build_point(500))

    assert viewer.find_friend(friend)["location"]["lat"] == compute_latitude(500)


def test_upload_sends_the_progress_to_the_follower(viewer, friend, trip):
    socket = viewer.connect_socket()

    upload_points(friend, build_point(500, age_ms=MINUTE_MS))

    [event] = take_events(socket, "trip:update")
    assert event["trip"]["remainingM"] == pytest.approx(1500)
    assert event["trip"]["locatedAt"] == get_current_time() - MINUTE_MS


def test_friend_who_does_not_follow_learns_nothing_of_the_trip(viewer, friend):
    other = create_friend(friend)
    friend.share_with(other, trips=True, location=True)
    socket = other.connect_socket()

    trip = start_trip(friend, viewer)

    assert "trip" not in other.find_friend(friend)
    assert take_events(socket, "trip:update") == []
    assert get_path(other, trip).status_code == 404


def test_path_holds_each_point_once_in_order(viewer, friend, trip):
    upload_points(friend, build_point(500))
    upload_points(friend, build_point(500), build_point(250, age_ms=MINUTE_MS))

    assert list_path_latitudes(viewer, trip) == [compute_latitude(m) for m in (0, 250, 500)]


def test_path_holds_no_point_from_before_the_start(viewer, friend, clock):
    set_recording(friend, True)
    clock.shift(timedelta(minutes=10))
    trip = start_trip(friend, viewer)

    upload_points(friend, build_point(-300, age_ms=1))

    assert list_path_latitudes(viewer, trip) == [compute_latitude(0)]


def test_path_is_for_the_owner_alone_after_the_end(viewer, friend, trip):
    end_trip(friend, trip)

    assert (get_path(viewer, trip).status_code, get_path(friend, trip).status_code) == (404, 200)


def test_follower_receives_nothing_that_is_uploaded_after_the_end(viewer, friend, trip):
    end_trip(friend, trip)
    socket = viewer.connect_socket()

    upload_points(friend, build_point(500, age_ms=MINUTE_MS))

    assert socket.get_received() == []
    assert not {"location", "trip"} & viewer.find_friend(friend).keys()


def test_end_withdraws_a_pin_that_only_the_trip_showed(viewer, friend, trip):
    socket = viewer.connect_socket()

    end_trip(friend, trip)

    assert take_events(socket, "location:update") == [{"friendId": str(friend.id)}]
    assert count_rows(LatestLocation) == 0


def test_end_returns_an_approximate_follower_to_the_cell(viewer, friend):
    friend.share_with(viewer, location=True, isLocationApproximate=True)
    trip = start_trip(friend, viewer)
    socket = viewer.connect_socket()

    end_trip(friend, trip)

    [event] = take_events(socket, "location:update")
    assert event["location"]["isApproximate"]


def test_repeated_end_notifies_once_and_names_no_destination(viewer, friend, trip):
    end_trip(friend, trip)
    end_trip(friend, trip)

    bodies = list_notification_bodies(viewer, NotificationKind.TRIP_ENDED)
    assert bodies == ["Stopped sharing their trip."]


@pytest.mark.parametrize(
    ("offset_ms", "expected_ms"), [(MINUTE_MS, MINUTE_MS), (-1, 0), (HOUR_MS, 10 * MINUTE_MS)]
)
def test_queued_end_time_is_kept_within_the_trip(friend, trip, offset_ms, expected_ms):
    response = end_trip(friend, trip, endedAt=trip["startedAt"] + offset_ms)

    assert response.json["endedAt"] - trip["startedAt"] == expected_ms


def test_follower_cannot_end_the_trip(viewer, trip):
    assert end_trip(viewer, trip).json["code"] == "trip_not_found"


def test_owner_can_confirm_arrival_at_any_distance(viewer, friend, trip):
    friend.post(f"/trips/{trip['id']}/arrive", {})

    bodies = list_notification_bodies(viewer, NotificationKind.TRIP_ARRIVED)
    assert bodies == ["Arrived at Library."]


def test_queued_end_does_not_change_an_arrival(friend, trip):
    upload_points(friend, build_point(TRIP_DISTANCE_M))

    assert end_trip(friend, trip).json["state"] == "arrived"


def test_point_within_100_m_arrives(viewer, friend, trip):
    socket = viewer.connect_socket()

    upload_points(friend, build_point(TRIP_DISTANCE_M - 99, accuracyM=100))

    assert take_events(socket, "trip:update")[-1]["trip"]["state"] == "arrived"


@pytest.mark.parametrize(
    ("north_m", "fields"),
    [
        (TRIP_DISTANCE_M - 101, {}),
        (TRIP_DISTANCE_M, {"accuracyM": 0}),
        (TRIP_DISTANCE_M, {"accuracyM": 101}),
        (TRIP_DISTANCE_M, {"age_ms": 10 * MINUTE_MS}),
    ],
)
def test_distant_inaccurate_or_earlier_point_does_not_arrive(friend, trip, north_m, fields):
    upload_points(friend, build_point(north_m, **fields))

    assert find_active_trip(friend)["state"] == "active"


def test_late_point_at_the_destination_arrives(friend, trip):
    upload_points(friend, build_point(TRIP_DISTANCE_M + 500))

    upload_points(friend, build_point(TRIP_DISTANCE_M, age_ms=MINUTE_MS))

    assert list_routes(friend)[0]["trip"]["state"] == "arrived"


def test_follower_sees_no_point_that_follows_the_arrival_in_its_batch(viewer, friend, trip):
    socket = viewer.connect_socket()

    upload_points(friend, build_point(TRIP_DISTANCE_M, age_ms=MINUTE_MS), build_point(3000))

    arrival, withdrawal = take_events(socket, "location:update")
    assert arrival["location"]["lat"] == compute_latitude(TRIP_DISTANCE_M)
    assert "location" not in withdrawal


def test_concurrent_arrivals_cause_one_notification(viewer, friend, trip):
    upload = partial(upload_points, friend, build_point(TRIP_DISTANCE_M))

    run_concurrently(upload, upload, partial(friend.post, f"/trips/{trip['id']}/arrive", {}))

    assert len(list_notification_bodies(viewer, NotificationKind.TRIP_ARRIVED)) == 1


def test_friends_who_follow_each_other_can_arrive_together(viewer, friend, trip, clock):
    start_trip(viewer, friend)
    clock.shift(timedelta(minutes=10))
    point = build_point(TRIP_DISTANCE_M)

    run_concurrently(partial(upload_points, viewer, point), partial(upload_points, friend, point))

    assert (find_active_trip(viewer), find_active_trip(friend)) == (None, None)


def test_follower_who_opted_out_is_not_notified(viewer, friend, trip):
    db.session.add(AlertRule(user_id=viewer.id, kind=AlertKind.TRIP_UPDATES, enabled=False))
    db.session.commit()

    upload_points(friend, build_point(TRIP_DISTANCE_M))

    assert list_notification_bodies(viewer, NotificationKind.TRIP_ARRIVED) == []


def test_turning_trips_off_removes_that_follower_permanently(viewer, friend):
    other = create_friend(friend)
    start_trip(friend, viewer, other)

    friend.share_with(viewer, trips=False)
    friend.share_with(viewer, trips=True)

    assert find_active_trip(friend)["followerIds"] == [str(other.id)]


def test_losing_the_last_follower_ends_the_trip_silently(viewer, friend, trip):
    friend.share_with(viewer, trips=False)

    assert find_active_trip(friend) is None
    assert list_notification_bodies(viewer, NotificationKind.TRIP_ENDED) == []


def test_removing_a_friend_ends_the_trips_in_both_directions(viewer, friend, trip):
    start_trip(viewer, friend)

    viewer.delete(f"/friends/{friend.id}")

    assert (find_active_trip(viewer), find_active_trip(friend)) == (None, None)


def test_pausing_ends_the_trip_and_tells_the_follower(viewer, friend, trip):
    friend.put("/me/sharing-pause", {"isPaused": True})

    assert find_active_trip(friend) is None
    assert len(list_notification_bodies(viewer, NotificationKind.TRIP_ENDED)) == 1
