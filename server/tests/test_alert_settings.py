from datetime import timedelta

import pytest

from nearbeat.services import alerts
from tests.support import create_friend, create_phone

PLUS_KINDS = ["hrHigh", "hrLow", "resumedSharing", "tripLate"]


@pytest.fixture
def subscriber():
    return create_phone("Maya", has_plus=True)


def test_only_trip_updates_are_on_by_default(viewer):
    assert viewer.get("/alert-settings").json == {
        "tripUpdates": {"enabled": True},
        "hrHigh": {"enabled": False, "threshold": 120},
        "hrLow": {"enabled": False, "threshold": 45},
        "resumedSharing": {"enabled": False},
        "tripLate": {"enabled": False},
        "hasPlusAlerts": False,
        "plusFriends": [],
    }


def test_update_changes_only_the_given_field(subscriber):
    subscriber.patch("/alert-settings", {"hrHigh": {"threshold": 140}})

    subscriber.patch("/alert-settings", {"hrHigh": {"enabled": True}})

    assert subscriber.get("/alert-settings").json["hrHigh"] == {"enabled": True, "threshold": 140}


@pytest.mark.parametrize("kind", PLUS_KINDS)
def test_turning_on_an_alert_needs_plus(viewer, friend, kind):
    response = viewer.patch("/alert-settings", {kind: {"enabled": True}})

    assert (response.status_code, response.json["code"]) == (403, "plus_required")


@pytest.mark.parametrize("kind", PLUS_KINDS)
def test_friend_of_a_subscriber_can_turn_on_an_alert(subscriber, kind):
    friend = create_friend(subscriber)

    response = friend.patch("/alert-settings", {kind: {"enabled": True}})

    assert response.json[kind]["enabled"] is True


def test_settings_name_the_friends_who_have_plus(viewer, friend):
    create_friend(viewer, "Maya", has_plus=True)

    settings = viewer.get("/alert-settings").json

    assert [person["displayName"] for person in settings["plusFriends"]] == ["Maya"]


def test_plus_does_not_reach_a_friend_of_a_friend(subscriber):
    friend_of_friend = create_friend(create_friend(subscriber))

    assert friend_of_friend.get("/alert-settings").json["hasPlusAlerts"] is False


def test_turning_off_works_after_plus_has_lapsed(subscriber, clock):
    subscriber.patch("/alert-settings", {"hrLow": {"enabled": True}})
    clock.shift(timedelta(days=366))

    response = subscriber.patch("/alert-settings", {"hrLow": {"enabled": False}})

    assert response.json["hrLow"]["enabled"] is False


def test_trip_updates_can_be_turned_on_again_without_plus(viewer):
    viewer.patch("/alert-settings", {"tripUpdates": {"enabled": False}})

    response = viewer.patch("/alert-settings", {"tripUpdates": {"enabled": True}})

    assert response.json["tripUpdates"] == {"enabled": True}


def test_trip_update_recipients_exclude_users_who_turned_them_off(viewer, friend):
    friend.patch("/alert-settings", {"tripUpdates": {"enabled": False}})

    assert alerts.filter_trip_update_recipients([viewer.id, friend.id]) == [viewer.id]


@pytest.mark.parametrize(
    ("kind", "threshold"), [("hrHigh", 89), ("hrHigh", 221), ("hrLow", 29), ("hrLow", 81)]
)
def test_threshold_out_of_range_is_refused(subscriber, kind, threshold):
    response = subscriber.patch("/alert-settings", {kind: {"threshold": threshold}})

    assert (response.status_code, list(response.json["fields"])) == (422, [f"{kind}.threshold"])
