from datetime import timedelta
from functools import partial

import pytest

from nearbeat.extensions import db
from nearbeat.models.users import UserState
from nearbeat.services.users import generate_invite_code
from tests.support import create_friend, create_phone, run_concurrently, take_events


def send_code(phone, invite_code):
    return phone.post("/friend-requests", {"inviteCode": invite_code})


def send_request(phone, other):
    return send_code(phone, other.user.invite_code)


def accept_request(phone, requester):
    return phone.post(f"/friend-requests/{requester.id}/accept")


def add_friends(phone, count):
    for _ in range(count):
        create_friend(phone)


def count_friends(phone):
    return len(phone.get("/circle").json["friends"])


def list_request_ids(phone, direction):
    return [person["id"] for person in phone.get("/friend-requests").json[direction]]


def test_invite_codes_have_no_look_alike_characters():
    characters = set("".join(generate_invite_code() for _ in range(200)))

    assert characters.isdisjoint("0O1IL")


def test_code_entry_ignores_case_spaces_and_hyphens(viewer, stranger):
    code = stranger.user.invite_code.lower()

    assert send_code(viewer, f" {code[:4]} - {code[4:]}").json["state"] == "pending"


def test_own_code_has_a_distinct_error(viewer):
    assert send_request(viewer, viewer).json["code"] == "invite_code_own"


def test_code_of_a_friend_has_a_distinct_error(viewer, friend):
    assert send_request(viewer, friend).json["code"] == "already_friends"


def test_regenerating_a_code_invalidates_the_previous_one(viewer, stranger):
    previous_code = stranger.user.invite_code

    new_code = stranger.post("/me/invite-code").json["inviteCode"]

    assert [send_code(viewer, code).status_code for code in (previous_code, new_code)] == [404, 200]


def test_code_of_a_suspended_member_is_unknown(viewer, stranger):
    stranger.user.state = UserState.SUSPENDED
    db.session.commit()

    assert send_request(viewer, stranger).json["code"] == "invite_code_unknown"


def test_code_attempts_are_limited_per_member(viewer, stranger):
    for _ in range(30):
        send_code(viewer, "AAAAAAAA")

    assert [send_code(phone, "AAAAAAAA").status_code for phone in (viewer, stranger)] == [429, 404]


def test_request_is_listed_on_both_sides(viewer, stranger):
    send_request(viewer, stranger)

    assert list_request_ids(viewer, "outgoing") == [str(stranger.id)]
    assert list_request_ids(stranger, "incoming") == [str(viewer.id)]


def test_repeated_request_notifies_once(viewer, stranger):
    socket = stranger.connect_socket()

    send_request(viewer, stranger)
    send_request(viewer, stranger)

    assert [event["kind"] for event in take_events(socket, "notification:new")] == ["friendRequest"]


def test_accepting_adds_each_to_the_circle_of_the_other(viewer, stranger):
    send_request(viewer, stranger)

    accept_request(stranger, viewer)

    assert (count_friends(viewer), count_friends(stranger)) == (1, 1)


def test_requester_cannot_accept_their_own_request(viewer, stranger):
    send_request(viewer, stranger)

    assert accept_request(viewer, stranger).json["code"] == "request_not_found"


def test_declining_sends_no_notification(viewer, stranger):
    send_request(viewer, stranger)
    socket = viewer.connect_socket()

    stranger.delete(f"/friend-requests/{viewer.id}")

    assert [event["name"] for event in socket.get_received()] == ["requests:changed"]


def test_cancelled_request_cannot_be_accepted(viewer, stranger):
    send_request(viewer, stranger)

    viewer.delete(f"/friend-requests/{stranger.id}")

    assert accept_request(stranger, viewer).json["code"] == "request_not_found"


def test_concurrent_crossed_requests_become_one_friendship(viewer, stranger):
    responses = run_concurrently(
        partial(send_request, viewer, stranger), partial(send_request, stranger, viewer)
    )

    assert sorted(response.json["state"] for response in responses) == ["active", "pending"]


def test_sixth_request_of_a_free_member_is_refused_and_not_stored(viewer, stranger):
    add_friends(viewer, 5)

    response = send_request(viewer, stranger)

    assert (response.status_code, response.json["code"]) == (403, "friend_limit_reached")
    assert list_request_ids(stranger, "incoming") == []


def test_outgoing_request_counts_toward_the_limit(viewer, stranger):
    add_friends(viewer, 4)
    send_request(viewer, create_phone())

    assert send_request(viewer, stranger).json["code"] == "friend_limit_reached"


def test_incoming_request_does_not_count_toward_the_limit(viewer, stranger):
    add_friends(viewer, 4)
    send_request(create_phone(), viewer)

    assert send_request(viewer, stranger).status_code == 200


def test_request_for_the_fifth_friend_can_be_accepted(viewer, stranger):
    add_friends(viewer, 4)
    send_request(viewer, stranger)

    assert accept_request(stranger, viewer).status_code == 204


def test_friend_with_plus_does_not_raise_the_limit(viewer):
    add_friends(viewer, 4)
    create_friend(viewer, has_plus=True)

    assert send_request(viewer, create_phone(has_plus=True)).json["code"] == "friend_limit_reached"


def test_concurrent_requests_respect_the_limit(viewer):
    add_friends(viewer, 4)
    calls = [partial(send_request, viewer, create_phone()) for _ in range(4)]

    statuses = [response.status_code for response in run_concurrently(*calls)]

    assert sorted(statuses) == [200, 403, 403, 403]


def test_concurrent_accepts_respect_the_limit(viewer):
    add_friends(viewer, 4)
    requesters = [create_phone() for _ in range(4)]
    for requester in requesters:
        send_request(requester, viewer)

    run_concurrently(*[partial(accept_request, viewer, requester) for requester in requesters])

    assert count_friends(viewer) == 5


def test_member_with_plus_has_no_limit(stranger):
    member = create_phone(has_plus=True)
    add_friends(member, 6)

    assert send_request(member, stranger).status_code == 200


@pytest.fixture
def lapsed_member(stranger, clock):
    """A member with six friends and a request to `stranger`, whose Plus has since expired."""
    member = create_phone(has_plus=True)
    add_friends(member, 6)
    send_request(member, stranger)
    clock.shift(timedelta(days=366))
    return member


def test_friendships_remain_when_plus_lapses(lapsed_member):
    assert count_friends(lapsed_member) == 6


def test_request_is_refused_when_plus_has_lapsed(lapsed_member):
    assert send_request(lapsed_member, create_phone()).json["code"] == "friend_limit_reached"


def test_accepting_checks_the_limit_of_the_requester(lapsed_member, stranger):
    assert accept_request(stranger, lapsed_member).json["code"] == "requester_limit_reached"


def test_removal_is_sent_to_both_friends(viewer, friend):
    sockets = [viewer.connect_socket(), friend.connect_socket()]

    viewer.delete(f"/friends/{friend.id}")

    assert [take_events(socket, "friend:removed") for socket in sockets] == [
        [{"friendId": str(friend.id)}],
        [{"friendId": str(viewer.id)}],
    ]


def test_renewed_friendship_shares_nothing(viewer, friend):
    friend.share_with(viewer, heartRate=True, vitals=True, location=True, trips=True)
    viewer.delete(f"/friends/{friend.id}")

    send_request(viewer, friend)
    accept_request(friend, viewer)

    assert not any(viewer.find_friend(friend)["access"].values())
