from uuid import uuid4

from tests.chat_support import get_page, send_text
from tests.location_support import find_active_trip, start_trip
from tests.support import create_friend, run_concurrently, take_event_names


def send_request(sender, recipient):
    return sender.post("/friend-requests", {"inviteCode": recipient.user.invite_code})


def list_blocked_names(phone):
    return [person["displayName"] for person in phone.get("/blocks").json["people"]]


def test_block_removes_each_from_the_circle_of_the_other(viewer, friend):
    viewer.put(f"/blocks/{friend.id}")

    assert (viewer.find_friend(friend), friend.find_friend(viewer)) == (None, None)


def test_block_hides_the_chat_from_both(viewer, friend):
    send_text(friend, viewer)

    viewer.put(f"/blocks/{friend.id}")

    assert {get_page(viewer, friend).status_code, get_page(friend, viewer).status_code} == {404}


def test_blocking_the_only_follower_ends_the_trip(viewer, friend):
    start_trip(viewer, friend)

    viewer.put(f"/blocks/{friend.id}")

    assert find_active_trip(viewer) is None


def test_blocked_list_has_no_avatar(viewer, friend):
    viewer.put(f"/blocks/{friend.id}")

    [person] = viewer.get("/blocks").json["people"]

    assert person.keys() == {"id", "displayName", "blockedAt"}


def test_block_is_listed_only_for_the_blocker(viewer, friend):
    viewer.put(f"/blocks/{friend.id}")

    assert (list_blocked_names(viewer), list_blocked_names(friend)) == (["Friend"], [])


def test_blocking_back_does_not_reveal_a_later_name(viewer, friend):
    viewer.put(f"/blocks/{friend.id}")
    viewer.patch("/me", {"displayName": "New name"})

    friend.put(f"/blocks/{viewer.id}")

    assert list_blocked_names(friend) == ["Viewer"]


def test_blocking_after_a_declined_request_does_not_reveal_a_later_name(viewer, stranger):
    send_request(stranger, viewer)
    viewer.delete(f"/friend-requests/{stranger.id}")
    viewer.patch("/me", {"displayName": "New name"})

    stranger.put(f"/blocks/{viewer.id}")

    assert list_blocked_names(stranger) == ["Viewer"]


def test_block_sends_the_same_events_as_a_removal(viewer, friend):
    removed = create_friend(viewer)
    blocked_socket, removed_socket = friend.connect_socket(), removed.connect_socket()

    viewer.put(f"/blocks/{friend.id}")
    viewer.delete(f"/friends/{removed.id}")

    assert blocked_socket.get_received() == removed_socket.get_received() != []


def test_blocking_a_requester_looks_like_a_decline(viewer, stranger):
    send_request(stranger, viewer)
    socket = stranger.connect_socket()

    viewer.put(f"/blocks/{stranger.id}")

    assert take_event_names(socket) == ["requests:changed"]
    assert stranger.get("/friend-requests").json["outgoing"] == []


def test_blocking_a_removed_friend_sends_them_no_event(viewer, friend):
    friend.delete(f"/friends/{viewer.id}")
    socket = friend.connect_socket()

    viewer.put(f"/blocks/{friend.id}")

    assert (list_blocked_names(viewer), take_event_names(socket)) == (["Friend"], [])


def test_stranger_self_and_unknown_user_cannot_be_blocked(viewer, stranger):
    responses = [viewer.put(f"/blocks/{user_id}") for user_id in (stranger.id, viewer.id, uuid4())]

    assert [response.json["code"] for response in responses] == ["person_not_found"] * 3


def test_concurrent_blocks_store_one_block(viewer, friend):
    responses = run_concurrently(*[lambda: viewer.put(f"/blocks/{friend.id}")] * 4)

    assert {response.status_code for response in responses} == {204}
    assert list_blocked_names(viewer) == ["Friend"]


def test_code_of_the_blocker_answers_like_an_unknown_code(viewer, friend):
    viewer.put(f"/blocks/{friend.id}")

    response = send_request(friend, viewer)

    assert response.json == friend.post("/friend-requests", {"inviteCode": "ZZZZZZZZ"}).json


def test_unblocking_does_not_restore_the_friendship(viewer, friend):
    viewer.put(f"/blocks/{friend.id}")

    viewer.delete(f"/blocks/{friend.id}")

    assert (list_blocked_names(viewer), viewer.find_friend(friend)) == ([], None)


def test_unblocking_allows_a_new_request(viewer, friend):
    viewer.put(f"/blocks/{friend.id}")

    viewer.delete(f"/blocks/{friend.id}")

    assert send_request(friend, viewer).json["state"] == "pending"


def test_blocked_user_cannot_remove_the_block(viewer, friend):
    viewer.put(f"/blocks/{friend.id}")

    response = friend.delete(f"/blocks/{viewer.id}")

    assert (response.status_code, list_blocked_names(viewer)) == (204, ["Friend"])


def test_unblocking_keeps_the_block_in_the_other_direction(viewer, friend):
    viewer.put(f"/blocks/{friend.id}")
    friend.put(f"/blocks/{viewer.id}")

    viewer.delete(f"/blocks/{friend.id}")

    assert send_request(viewer, friend).json["code"] == "invite_code_unknown"
