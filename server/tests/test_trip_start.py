from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from nearbeat.clock import MINUTE_MS
from nearbeat.extensions import db
from nearbeat.models.notifications import NotificationKind
from nearbeat.models.trips import Trip
from nearbeat.schemas.trips import TripCreate
from nearbeat.services import trip_start
from tests.location_support import (
    ORIGIN_LAT,
    ORIGIN_LNG,
    TRIP_DISTANCE_M,
    build_position,
    build_trip_request,
    compute_latitude,
    count_rows,
    end_trip,
    find_active_trip,
    list_notification_bodies,
    start_trip,
)
from tests.support import create_friend, run_concurrently, take_events


@pytest.fixture
def owner(viewer, friend):
    """A friend who allows `viewer` to follow trips."""
    friend.share_with(viewer, trips=True)
    return friend


def send_start_request(owner, *followers, **fields):
    response = owner.post("/trips", build_trip_request(*followers, **fields))
    return response.status_code, response.json.get("code")


def test_owner_has_no_active_trip_at_first(owner):
    assert owner.get("/me/trip").json == {}


def test_owner_sees_the_active_trip_with_its_followers(viewer, owner):
    trip = start_trip(owner, viewer)

    assert find_active_trip(owner) == trip
    assert trip["followerIds"] == [str(viewer.id)]


def test_follower_sees_the_trip_without_its_followers(viewer, owner):
    trip = start_trip(owner, viewer)

    del trip["followerIds"]
    assert viewer.find_friend(owner)["trip"] == trip


def test_walk_of_2_km_takes_34_minutes(viewer, owner):
    trip = start_trip(owner, viewer)

    assert round((trip["etaAt"] - trip["startedAt"]) / MINUTE_MS) == 34


def test_estimate_equals_the_eta_of_the_started_trip(viewer, owner):
    destination = {"destLat": compute_latitude(TRIP_DISTANCE_M), "destLng": ORIGIN_LNG}
    response = owner.post("/trip-estimates", {"lat": ORIGIN_LAT, "lng": ORIGIN_LNG, **destination})

    trip = start_trip(owner, viewer, mode="drive")

    expected = {"mode": "drive", "durationMs": trip["etaAt"] - trip["startedAt"]}
    assert expected in response.json["modes"]


def test_follower_is_notified_of_the_departure(viewer, owner):
    start_trip(owner, viewer)

    bodies = list_notification_bodies(viewer, NotificationKind.TRIP_STARTED)
    assert bodies == ["Is on the way to Library."]


def test_follower_event_omits_the_followers(viewer, owner):
    socket = viewer.connect_socket()

    trip = start_trip(owner, viewer)

    del trip["followerIds"]
    assert take_events(socket, "trip:update") == [{"friendId": str(owner.id), "trip": trip}]


def test_owner_event_lists_the_followers(viewer, owner):
    socket = owner.connect_socket()

    trip = start_trip(owner, viewer)

    assert take_events(socket, "trip:update") == [{"friendId": str(owner.id), "trip": trip}]


def test_retry_returns_the_same_trip_and_notifies_once(viewer, owner):
    trip = start_trip(owner, viewer)

    assert start_trip(owner, viewer, id=trip["id"]) == trip
    assert len(list_notification_bodies(viewer, NotificationKind.TRIP_STARTED)) == 1


def test_retry_does_not_restart_a_finished_trip(viewer, owner):
    trip = start_trip(owner, viewer)
    end_trip(owner, trip)

    assert start_trip(owner, viewer, id=trip["id"])["state"] == "ended"


def test_id_of_another_members_trip_is_refused(viewer, owner):
    trip = start_trip(viewer, owner)

    assert send_start_request(owner, viewer, id=trip["id"]) == (409, "trip_id_taken")


def test_second_active_trip_is_refused(viewer, owner):
    start_trip(owner, viewer)

    assert send_start_request(owner, viewer) == (409, "trip_already_active")


def test_concurrent_starts_create_one_trip(viewer, owner):
    results = run_concurrently(*[partial(send_start_request, owner, viewer)] * 3)

    assert sorted(status_code for status_code, _ in results) == [200, 409, 409]


def test_database_refuses_a_second_active_trip(viewer, owner):
    start_trip(owner, viewer)
    request = TripCreate.model_validate(build_trip_request(viewer))
    db.session.add(trip_start.build_trip(owner.id, request))

    with pytest.raises(IntegrityError):
        db.session.flush()


def test_finished_trips_do_not_prevent_a_new_one(viewer, owner):
    for _ in range(3):
        end_trip(owner, start_trip(owner, viewer))

    assert count_rows(Trip) == 3


def test_trip_needs_a_follower(owner):
    assert send_start_request(owner) == (422, "validation_failed")


def test_every_follower_needs_trips_allowed(viewer, owner):
    assert send_start_request(owner, viewer, create_friend(owner)) == (422, "follower_not_allowed")


def test_stranger_cannot_be_a_follower(owner, stranger):
    assert send_start_request(owner, stranger) == (422, "follower_not_allowed")


@pytest.mark.parametrize("fields", [{"lat": 0, "lng": 0}, {"accuracyM": 501}])
def test_trip_needs_a_usable_position(viewer, owner, fields):
    result = send_start_request(owner, viewer, position=build_position(**fields))

    assert result == (422, "position_unusable")


@pytest.mark.parametrize(
    ("north_m", "expected"), [(99, (422, "destination_too_close")), (101, (200, None))]
)
def test_destination_must_be_over_100_m_away(viewer, owner, north_m, expected):
    assert send_start_request(owner, viewer, destLat=compute_latitude(north_m)) == expected


def test_trip_is_refused_while_sharing_is_paused(viewer, owner):
    owner.put("/me/sharing-pause", {"isPaused": True})

    assert send_start_request(owner, viewer) == (409, "sharing_paused")
