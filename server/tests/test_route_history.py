from datetime import timedelta

import pytest

from nearbeat.clock import HOUR_MS, MINUTE_MS, SECOND_MS, get_current_time
from nearbeat.models.locations import LocationPoint, Route
from nearbeat.models.trips import Trip
from nearbeat.services import route_history
from tests.location_support import (
    build_point,
    compute_latitude,
    count_rows,
    end_trip,
    find_active_trip,
    list_routes,
    set_recording,
    start_trip,
    upload_points,
)
from tests.support import create_phone


@pytest.fixture
def recorder(friend, clock):
    """A friend of `viewer` who has recorded routes for two days."""
    set_recording(friend, True)
    clock.shift(timedelta(days=2))
    return friend


def build_walk(*ages_in_minutes):
    """Build the points of a walk north at 100 m a minute."""
    return [build_point(-100 * age, age_ms=age * MINUTE_MS) for age in ages_in_minutes]


def build_dense_walk(point_count):
    return [build_point(-age, age_ms=age * SECOND_MS) for age in reversed(range(point_count))]


def list_distances(phone):
    return [round(route["distanceM"]) for route in list_routes(phone)]


def count_history_rows():
    return sum(count_rows(model) for model in (LocationPoint, Route, Trip))


def test_recording_is_off_by_default(friend):
    assert friend.get("/me/location-settings").json == {"isRecordingRoutes": False}


def test_recording_setting_is_saved(recorder):
    assert recorder.get("/me/location-settings").json == {
        "isRecordingRoutes": True,
        "recordingSince": get_current_time() - 48 * HOUR_MS,
    }


def test_nothing_is_recorded_after_turning_recording_off(recorder):
    set_recording(recorder, False)

    upload_points(recorder, *build_walk(5, 0))

    assert count_history_rows() == 0


def test_points_from_before_turning_recording_on_are_not_recorded(friend):
    set_recording(friend, True)

    upload_points(friend, *build_walk(10, 5))

    assert count_history_rows() == 0


def test_route_has_the_distance_and_duration_of_its_points(recorder):
    upload_points(recorder, *build_walk(10, 5, 0))

    [route] = list_routes(recorder)
    assert route["distanceM"] == pytest.approx(1000)
    assert route["endedAt"] - route["startedAt"] == 10 * MINUTE_MS


@pytest.mark.parametrize(
    ("batches", "distances"),
    [
        ([(35, 30, 10, 0)], [1000, 500]),
        ([(35, 30), (10, 0)], [1000, 500]),
        ([(34, 29), (10, 0)], [3400]),
    ],
)
def test_routes_split_at_a_gap_of_20_minutes(recorder, batches, distances):
    for ages in batches:
        upload_points(recorder, *build_walk(*ages))

    assert list_distances(recorder) == distances


def test_late_point_joins_the_routes_on_both_sides(recorder):
    upload_points(recorder, *build_walk(35, 30, 10, 0))

    upload_points(recorder, *build_walk(20))

    assert list_distances(recorder) == [3500]


def test_repeated_batch_changes_no_route(recorder):
    upload_points(recorder, *build_walk(10, 5, 0))
    routes = list_routes(recorder)

    upload_points(recorder, *build_walk(10, 5, 0))

    assert list_routes(recorder) == routes


def test_phone_at_rest_makes_no_route(recorder):
    upload_points(recorder, build_point(age_ms=MINUTE_MS), build_point(20))

    assert list_routes(recorder) == []


def test_thumbnail_is_the_same_for_any_batching(recorder, viewer, clock):
    set_recording(viewer, True)
    clock.shift(timedelta(hours=1))
    points = build_dense_walk(150)

    upload_points(viewer, *points)
    for start_index in range(0, len(points), 13):
        upload_points(recorder, *points[start_index : start_index + 13])

    assert list_routes(recorder)[0]["thumbnail"] == list_routes(viewer)[0]["thumbnail"]


@pytest.mark.parametrize(("field", "max_count"), [("thumbnail", 33), ("points", 1000)])
def test_long_path_is_sampled_and_keeps_both_ends(recorder, field, max_count):
    points = build_dense_walk(2000)
    upload_points(recorder, *points[:1000])
    upload_points(recorder, *points[1000:])

    path = recorder.get(f"/me/routes/{list_routes(recorder)[0]['id']}").json[field]

    assert max_count / 2 < len(path) <= max_count
    assert (path[0]["lat"], path[-1]["lat"]) == (points[0]["lat"], points[-1]["lat"])


def test_trip_is_listed_only_once_it_has_finished(viewer, friend):
    trip = start_trip(friend, viewer)
    assert list_routes(friend) == []

    end_trip(friend, trip)

    assert [route["trip"]["destName"] for route in list_routes(friend)] == ["Library"]


def test_late_points_extend_a_finished_trip_only_up_to_its_end(viewer, friend, clock):
    trip = start_trip(friend, viewer)
    clock.shift(timedelta(minutes=10))
    end_trip(friend, trip)
    clock.shift(timedelta(minutes=1))

    upload_points(friend, build_point(400, age_ms=5 * MINUTE_MS), build_point(900))

    assert list_distances(friend) == [400]


def test_trip_separates_the_movement_before_and_after_it(viewer, recorder, clock):
    upload_points(recorder, *build_walk(4, 1))
    trip = start_trip(recorder, viewer)
    clock.shift(timedelta(minutes=2))
    end_trip(recorder, trip)
    clock.shift(timedelta(minutes=5))

    upload_points(recorder, *build_walk(2, 0))

    assert list_distances(recorder) == [200, 0, 300]


@pytest.mark.parametrize(("has_plus", "route_count"), [(False, 0), (True, 1)])
def test_route_older_than_7_days_needs_the_owners_plus(clock, has_plus, route_count):
    phone = create_phone(has_plus=has_plus)
    set_recording(phone, True)
    clock.shift(timedelta(hours=1))
    upload_points(phone, *build_walk(5, 0))

    clock.shift(timedelta(days=7))

    assert len(list_routes(phone)) == route_count


def test_pages_cover_every_route(recorder):
    for age in range(route_history.PAGE_SIZE + 1):
        age_ms = age * HOUR_MS
        upload_points(recorder, build_point(age_ms=age_ms), build_point(200, age_ms=age_ms + 1))

    first_page = recorder.get("/me/routes").json
    last_page = recorder.get(f"/me/routes?before={first_page['nextBefore']}").json

    assert (len(first_page["routes"]), len(last_page["routes"])) == (route_history.PAGE_SIZE, 1)
    assert "nextBefore" not in last_page


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_friend_has_no_access_to_a_route(viewer, recorder, method):
    recorder.share_with(viewer, location=True, trips=True)
    upload_points(recorder, *build_walk(5, 0))

    response = viewer.send_request(method, f"/me/routes/{list_routes(recorder)[0]['id']}")

    assert (response.status_code, response.json["code"]) == (404, "route_not_found")


def test_deleting_a_route_keeps_the_others(recorder):
    upload_points(recorder, *build_walk(35, 30, 10, 0))

    recorder.delete(f"/me/routes/{list_routes(recorder)[0]['id']}")

    assert list_distances(recorder) == [500]


def test_deleting_the_route_of_a_trip_deletes_the_trip(viewer, friend):
    trip = start_trip(friend, viewer)
    end_trip(friend, trip)

    friend.delete(f"/me/routes/{trip['id']}")

    assert count_history_rows() == 0


def test_repeated_upload_does_not_restore_a_deleted_route(recorder):
    upload_points(recorder, *build_walk(5, 0))
    recorder.delete(f"/me/routes/{list_routes(recorder)[0]['id']}")

    upload_points(recorder, *build_walk(5, 0))

    assert count_history_rows() == 0


def test_deleting_history_removes_points_routes_and_trips(viewer, recorder):
    upload_points(recorder, *build_walk(10, 5))
    end_trip(recorder, start_trip(recorder, viewer))

    recorder.delete("/me/locations")

    assert count_history_rows() == 0


def test_only_points_after_the_deletion_of_history_are_recorded(recorder, clock):
    recorder.delete("/me/locations")
    clock.shift(timedelta(minutes=6))

    upload_points(recorder, *build_walk(15, 10, 5, 0))

    assert list_distances(recorder) == [500]


def test_repeated_upload_does_not_restore_deleted_points_dated_in_the_future(recorder):
    points = build_walk(-1, -4)
    upload_points(recorder, *points)
    recorder.delete("/me/locations")

    upload_points(recorder, *points)

    assert count_history_rows() == 0


def test_repeated_upload_does_not_restore_a_deleted_pin_dated_in_the_future(viewer, friend):
    friend.share_with(viewer, location=True)
    point = build_point(age_ms=-MINUTE_MS)
    upload_points(friend, point)
    friend.delete("/me/locations")

    upload_points(friend, point)

    assert "location" not in viewer.find_friend(friend)


def test_active_trip_continues_without_its_path_after_deleting_history(viewer, friend, clock):
    trip = start_trip(friend, viewer)
    friend.delete("/me/locations")
    clock.shift(timedelta(minutes=5))

    upload_points(friend, build_point(300))

    [point] = viewer.get(f"/trips/{trip['id']}/path").json["points"]
    assert point["lat"] == compute_latitude(300)
    assert find_active_trip(friend)["id"] == trip["id"]


@pytest.mark.parametrize(("days", "is_kept"), [(89, True), (91, False)])
def test_job_deletes_history_after_90_days(viewer, recorder, clock, days, is_kept):
    upload_points(recorder, *build_walk(10, 5))
    end_trip(recorder, start_trip(recorder, viewer))
    row_count = count_history_rows()
    clock.shift(timedelta(days=days))

    route_history.delete_expired_routes()

    assert count_history_rows() == (row_count if is_kept else 0)
