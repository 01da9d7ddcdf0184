from datetime import timedelta

import pytest

from nearbeat.clock import HOUR_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.services import accounts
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


def test_update_sends_the_new_policy_to_the_owner(viewer, friend):
    socket = friend.connect_socket()

    policy = friend.share_with(viewer, heartRate=True)

    assert [(event["name"], *event["args"]) for event in socket.get_received()] == [
        ("sharing:changed", {"friendId": str(viewer.id), "policy": policy})
    ]


def update_during_suspension(owner, suspended, change):
    accounts.suspend_account(accounts.lock_account(suspended.id))
    db.session.commit()
    response = owner.patch(f"/friends/{suspended.id}/sharing", change)
    accounts.unsuspend_account(accounts.lock_account(suspended.id))
    db.session.commit()
    return response


def test_restriction_during_a_suspension_applies_afterwards(viewer, friend):
    friend.share_with(viewer, location=True)

    update_during_suspension(friend, viewer, {"location": False})

    assert friend.find_friend(viewer)["policy"]["location"] is False


def test_restriction_does_not_reveal_a_suspension(viewer, friend):
    response = update_during_suspension(friend, viewer, {"location": False})

    assert (response.status_code, response.json["code"]) == (404, "friend_not_found")


def test_turning_on_during_a_suspension_has_no_effect(viewer, friend):
    updated_at = friend.find_friend(viewer)["policy"]["updatedAt"]

    update_during_suspension(friend, viewer, {"location": True, "expectedUpdatedAt": updated_at})

    assert friend.find_friend(viewer)["policy"]["location"] is False


def test_timed_sharing_expires_on_read(viewer, friend, clock):
    friend.share_with(viewer, heartRate=True, endsAt=get_current_time() + HOUR_MS)

    clock.shift(timedelta(hours=1))

    assert viewer.find_friend(friend)["access"]["heartRate"] is False


def test_update_for_a_stranger_is_refused(viewer, stranger):
    response = viewer.patch(f"/friends/{stranger.id}/sharing", {"heartRate": False})

    assert (response.status_code, response.json["code"]) == (404, "friend_not_found")


def test_timed_sharing_tells_the_friend_its_end(viewer, friend):
    ends_at = get_current_time() + HOUR_MS

    friend.share_with(viewer, vitals=True, endsAt=ends_at)

    assert viewer.find_friend(friend)["access"]["vitalsEndsAt"] == ends_at


def test_end_time_applies_only_to_the_types_of_its_update(viewer, friend, clock):
    friend.share_with(viewer, heartRate=True)
    friend.share_with(viewer, location=True, endsAt=get_current_time() + HOUR_MS)

    clock.shift(timedelta(hours=1))

    access = viewer.find_friend(friend)["access"]
    assert (access["heartRate"], access["location"]) == (True, False)


def test_turning_on_without_an_end_time_removes_the_previous_one(viewer, friend):
    friend.share_with(viewer, heartRate=True, endsAt=get_current_time() + HOUR_MS)

    assert "heartRateEndsAt" not in friend.share_with(viewer, heartRate=True)


@pytest.mark.parametrize(("is_on", "expected_status"), [(True, 422), (False, 200)])
def test_past_end_time_is_refused_only_when_turning_on(viewer, friend, is_on, expected_status):
    updated_at = friend.find_friend(viewer)["policy"]["updatedAt"]
    body = {"heartRate": is_on, "endsAt": get_current_time(), "expectedUpdatedAt": updated_at}

    assert friend.patch(f"/friends/{viewer.id}/sharing", body).status_code == expected_status


def test_change_to_precise_needs_the_current_policy(viewer, friend):
    friend.share_with(viewer, location=True, isLocationApproximate=True)

    response = friend.patch(f"/friends/{viewer.id}/sharing", {"isLocationApproximate": False})

    assert response.json["code"] == "policy_changed"


def test_stopping_sends_no_notification(viewer, friend):
    friend.share_with(viewer, heartRate=True)
    socket = viewer.connect_socket()

    friend.share_with(viewer, heartRate=False)

    assert [event["name"] for event in socket.get_received()] == ["policy:changed"]


def set_paused(phone, is_paused):
    phone.put("/me/sharing-pause", {"isPaused": is_paused})


def test_pause_is_indistinguishable_from_sharing_nothing(viewer, friend):
    entry_without_sharing = viewer.find_friend(friend)
    friend.share_with(viewer, heartRate=True, location=True, isLocationApproximate=True, trips=True)

    set_paused(friend, True)

    assert viewer.find_friend(friend) == entry_without_sharing


def test_resuming_restores_the_previous_access(viewer, friend):
    friend.share_with(viewer, vitals=True, location=True, isLocationApproximate=True)
    previous_access = viewer.find_friend(friend)["access"]
    set_paused(friend, True)

    set_paused(friend, False)

    assert viewer.find_friend(friend)["access"] == previous_access


def test_pausing_and_resuming_send_no_notification(viewer, friend, clock):
    friend.share_with(viewer, heartRate=True)
    socket = viewer.connect_socket()

    set_paused(friend, True)
    clock.shift(timedelta(hours=2))
    set_paused(friend, False)

    assert [event["name"] for event in socket.get_received()] == ["policy:changed"] * 2


def test_type_turned_on_during_a_pause_is_not_sent_to_the_friend(viewer, friend):
    set_paused(friend, True)
    socket = viewer.connect_socket()

    friend.share_with(viewer, heartRate=True)

    assert socket.get_received() == []


def test_paused_member_still_sees_their_friends(viewer, friend):
    friend.share_with(viewer, heartRate=True)

    set_paused(viewer, True)

    assert viewer.find_friend(friend)["access"]["heartRate"] is True
