from datetime import timedelta

from nearbeat.clock import HOUR_MS, get_current_time
from tests.support import take_events


def test_new_friendship_shares_nothing(viewer, friend):
    access = viewer.find_friend(friend)["access"]

    assert not any(access.values())


def test_update_changes_only_the_given_field(viewer, friend):
    friend.share_with(viewer, heartRate=True, vitals=True)

    policy = friend.share_with(viewer, vitals=False)

    assert (policy["heartRate"], policy["vitals"]) == (True, False)


def test_turning_on_is_refused_when_the_policy_has_changed(viewer, friend):
    stale_policy = friend.share_with(viewer, heartRate=True)
    friend.share_with(viewer, heartRate=False)

    response = friend.patch(
        f"/friends/{viewer.id}/sharing",
        {"heartRate": True, "expectedUpdatedAt": stale_policy["updatedAt"]},
    )

    assert (response.status_code, response.json["code"]) == (409, "policy_changed")


def test_turning_off_needs_no_current_policy(viewer, friend):
    friend.share_with(viewer, heartRate=True)

    friend.patch(f"/friends/{viewer.id}/sharing", {"heartRate": False})

    assert viewer.find_friend(friend)["access"]["heartRate"] is False


def test_update_sends_the_new_access_to_the_friend(viewer, friend):
    socket = viewer.connect_socket()

    friend.share_with(viewer, heartRate=True)

    [event] = take_events(socket, "policy:changed")
    assert (event["friendId"], event["access"]["heartRate"]) == (str(friend.id), True)


def test_timed_sharing_expires_on_read(viewer, friend, clock):
    friend.share_with(viewer, heartRate=True, endsAt=get_current_time() + HOUR_MS)

    clock.shift(timedelta(hours=1))

    assert viewer.find_friend(friend)["access"]["heartRate"] is False


def test_update_for_a_stranger_is_refused(viewer, stranger):
    response = viewer.patch(f"/friends/{stranger.id}/sharing", {"heartRate": False})

    assert (response.status_code, response.json["code"]) == (404, "friend_not_found")
