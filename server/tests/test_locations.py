from datetime import timedelta

import pytest

from nearbeat.clock import DAY_MS, HOUR_MS, MINUTE_MS, get_current_time
from nearbeat.models.locations import LatestLocation, LocationPoint
from nearbeat.services import pins
from tests.location_support import (
    build_point,
    compute_latitude,
    count_rows,
    start_trip,
    upload_points,
)
from tests.support import create_friend, take_events


@pytest.fixture
def sharer(viewer, friend, clock):
    """A friend who has shared location with `viewer` for an hour."""
    friend.share_with(viewer, location=True)
    clock.shift(timedelta(hours=1))
    return friend


def test_pin_is_the_newest_point_of_a_batch(viewer, sharer):
    upload_points(sharer, build_point(200), build_point(100, age_ms=MINUTE_MS))

    assert viewer.find_friend(sharer)["location"]["lat"] == compute_latitude(200)


def test_late_point_does_not_move_the_pin_back(viewer, sharer):
    upload_points(sharer, build_point(200))

    upload_points(sharer, build_point(100, age_ms=MINUTE_MS))

    assert viewer.find_friend(sharer)["location"]["lat"] == compute_latitude(200)


@pytest.mark.parametrize(
    ("fields", "reason"),
    [
        ({"lat": 0, "lng": 0}, "invalid_coordinates"),
        ({"lat": 90.1}, "invalid_coordinates"),
        ({"lng": -180.1}, "invalid_coordinates"),
        ({"lat": float("nan")}, "invalid_coordinates"),
        ({"accuracyM": -1}, "inaccurate"),
        ({"accuracyM": 500.1}, "inaccurate"),
        ({"accuracyM": float("inf")}, "inaccurate"),
        ({"age_ms": -5 * MINUTE_MS - 1}, "in_future"),
        ({"age_ms": 90 * DAY_MS + 1}, "too_old"),
    ],
)
def test_unusable_point_is_reported_and_the_rest_is_stored(viewer, sharer, fields, reason):
    result = upload_points(sharer, build_point(100, age_ms=MINUTE_MS), build_point(**fields))

    assert result["dropped"] == [{"index": 1, "reason": reason}]
    assert viewer.find_friend(sharer)["location"]["lat"] == compute_latitude(100)


@pytest.mark.parametrize(
    "fields", [{"accuracyM": 0}, {"accuracyM": 500}, {"age_ms": -5 * MINUTE_MS}, {"lat": 0}]
)
def test_point_at_a_limit_is_accepted(sharer, fields):
    assert upload_points(sharer, build_point(**fields))["dropped"] == []


def test_batch_over_1000_points_is_refused(sharer):
    response = sharer.post("/locations", {"points": [build_point()] * 1001})

    assert (response.status_code, list(response.json["fields"])) == (422, ["points"])


def test_viewer_receives_the_new_pin(viewer, sharer):
    socket = viewer.connect_socket()
    point = build_point(100)

    upload_points(sharer, point)

    assert take_events(socket, "location:update") == [
        {"friendId": str(sharer.id), "location": {**point, "isApproximate": False}}
    ]


def test_repeated_batch_causes_one_event(viewer, sharer):
    socket = viewer.connect_socket()

    upload_points(sharer, build_point())
    upload_points(sharer, build_point())

    assert len(take_events(socket, "location:update")) == 1


def test_friend_without_location_receives_no_event(sharer):
    socket = create_friend(sharer).connect_socket()

    upload_points(sharer, build_point())

    assert socket.get_received() == []


def test_approximate_viewer_receives_the_cell_beside_a_precise_viewer(sharer):
    approximate_viewer = create_friend(sharer)
    sharer.share_with(approximate_viewer, location=True, isLocationApproximate=True)
    socket = approximate_viewer.connect_socket()

    upload_points(sharer, build_point())

    [event] = take_events(socket, "location:update")
    assert event["location"]["isApproximate"]
    assert event["location"]["lat"] != compute_latitude(0)


@pytest.mark.parametrize(("north_m", "event_count"), [(10, 0), (3000, 1)])
def test_approximate_viewer_receives_only_a_change_of_cell(viewer, sharer, north_m, event_count):
    sharer.share_with(viewer, isLocationApproximate=True)
    upload_points(sharer, build_point(age_ms=MINUTE_MS))
    socket = viewer.connect_socket()

    upload_points(sharer, build_point(north_m))

    assert len(take_events(socket, "location:update")) == event_count


def test_nothing_is_stored_when_nobody_may_see_it(friend):
    upload_points(friend, build_point())

    assert (count_rows(LatestLocation), count_rows(LocationPoint)) == (0, 0)


def test_point_from_before_sharing_began_is_not_stored(sharer):
    upload_points(sharer, build_point(age_ms=2 * HOUR_MS))

    assert count_rows(LatestLocation) == 0


def test_sharing_location_stores_no_history(sharer):
    upload_points(sharer, build_point())

    assert count_rows(LocationPoint) == 0


def test_upload_after_sharing_stopped_deletes_the_pin(viewer, sharer):
    upload_points(sharer, build_point(age_ms=MINUTE_MS))
    sharer.share_with(viewer, location=False)

    upload_points(sharer, build_point())

    assert count_rows(LatestLocation) == 0


def test_job_deletes_the_pin_once_timed_sharing_has_ended(viewer, friend, clock):
    friend.share_with(viewer, location=True, endsAt=get_current_time() + HOUR_MS)
    upload_points(friend, build_point())
    clock.shift(timedelta(hours=1))

    pins.delete_unshared_pins()

    assert count_rows(LatestLocation) == 0


def test_job_keeps_a_visible_pin(sharer):
    upload_points(sharer, build_point())

    pins.delete_unshared_pins()

    assert count_rows(LatestLocation) == 1


def test_job_keeps_the_pin_of_an_active_trip(viewer, friend):
    start_trip(friend, viewer)

    pins.delete_unshared_pins()

    assert count_rows(LatestLocation) == 1


def test_deleting_history_removes_the_pin_from_the_viewer(viewer, sharer):
    upload_points(sharer, build_point())
    socket = viewer.connect_socket()

    sharer.delete("/me/locations")

    assert take_events(socket, "location:update") == [{"friendId": str(sharer.id)}]
    assert "location" not in viewer.find_friend(sharer)


def test_queued_point_does_not_restore_a_deleted_pin(viewer, sharer):
    sharer.delete("/me/locations")

    upload_points(sharer, build_point(age_ms=MINUTE_MS))

    assert "location" not in viewer.find_friend(sharer)
