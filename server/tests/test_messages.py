from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from nearbeat.clock import get_current_time
from tests.chat_support import (
    get_page,
    list_bodies,
    mark_read,
    send_nudge,
    send_reaction,
    send_text,
)
from tests.support import create_friend, run_concurrently, take_events

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


def test_sent_text_appears_for_both_people(viewer, friend):
    send_text(viewer, friend, "See you soon")

    assert list_bodies(viewer, friend) == list_bodies(friend, viewer) == ["See you soon"]


def test_messages_of_one_millisecond_keep_their_order(viewer, friend):
    for body in "abcde":
        send_text(viewer, friend, body)

    assert list_bodies(friend, viewer) == list("abcde")


def test_concurrent_messages_get_consecutive_sequences(viewer, friend):
    calls = [partial(send_text, viewer, friend), partial(send_text, friend, viewer)] * 5

    responses = run_concurrently(*calls)

    assert sorted(response.json["sequence"] for response in responses) == list(range(1, 11))


def test_retry_returns_the_stored_message(viewer, friend, clock):
    stored_message = send_text(viewer, friend).json
    clock.shift(timedelta(minutes=1))

    response = send_text(viewer, friend, id=stored_message["id"])

    assert (response.status_code, response.json) == (201, stored_message)


def test_retry_sends_no_event_or_notification(viewer, friend):
    message_id = send_text(viewer, friend).json["id"]
    socket = friend.connect_socket()

    send_text(viewer, friend, id=message_id)

    assert socket.get_received() == []


def test_concurrent_retries_store_one_message(viewer, friend):
    run_concurrently(*[partial(send_text, viewer, friend, "Once", id=str(uuid4()))] * 10)

    assert list_bodies(friend, viewer) == ["Once"]


def test_id_of_the_friends_message_is_refused(viewer, friend):
    message_id = send_text(friend, viewer).json["id"]

    response = send_text(viewer, friend, id=message_id)

    assert (response.status_code, response.json["code"]) == (409, "message_id_conflict")


def test_id_from_another_chat_is_refused_without_its_content(viewer, friend, stranger):
    message_id = send_text(viewer, friend, "Private").json["id"]

    response = send_text(stranger, create_friend(stranger), id=message_id)

    assert response.json == {
        "code": "message_id_conflict",
        "message": "id belongs to another message.",
    }


def test_text_of_1000_composed_characters_is_stored(viewer, friend):
    send_text(viewer, friend, FAMILY_EMOJI * 1000)

    assert list_bodies(friend, viewer) == [FAMILY_EMOJI * 1000]


@pytest.mark.parametrize(
    "body",
    ["", " \n ", "a" * 1001, "\ud83d", None],
    ids=["empty", "whitespace", "too long", "lone surrogate", "null"],
)
def test_invalid_text_is_refused(viewer, friend, body):
    response = send_text(viewer, friend, body)

    assert (response.status_code, list(response.json["fields"])) == (422, ["body"])


@pytest.mark.parametrize("emoji", ["❤️", "👍", "😂", "😮", "🙏"])
def test_reaction_is_stored(viewer, friend, emoji):
    message = send_reaction(viewer, friend, emoji).json

    assert (message["kind"], message["body"]) == ("reaction", emoji)


@pytest.mark.parametrize(("typed", "expected"), [("\u2764", "\u2764\ufe0f"), ("👍\ufe0f", "👍")])
def test_variation_selector_of_a_reaction_is_normalized(viewer, friend, typed, expected):
    assert send_reaction(viewer, friend, typed).json["body"] == expected


def test_other_emoji_is_not_a_reaction(viewer, friend):
    response = send_reaction(viewer, friend, "🎉")

    assert (response.status_code, list(response.json["fields"])) == (422, ["body"])


def test_sending_is_rate_limited(viewer, friend):
    message_id = str(uuid4())
    for _ in range(300):
        send_text(viewer, friend, id=message_id)

    assert send_text(viewer, friend).json["code"] == "rate_limited"


@pytest.mark.parametrize(
    ("send", "event_name"),
    [(send_text, "message:new"), (send_reaction, "reaction"), (send_nudge, "nudge")],
)
def test_both_people_receive_the_event(viewer, friend, send, event_name):
    sockets = [viewer.connect_socket(), friend.connect_socket()]

    message = send(viewer, friend).json

    common = {"chatId": get_page(viewer, friend).json["chat"]["id"], "message": message}
    assert [take_events(socket, event_name) for socket in sockets] == [
        [{**common, "friendId": str(friend.id), "unreadCount": 0}],
        [{**common, "friendId": str(viewer.id), "unreadCount": 1}],
    ]


def test_other_friends_receive_no_event(viewer, friend):
    socket = create_friend(viewer).connect_socket()

    send_text(viewer, friend)

    assert socket.get_received() == []


def test_nudge_stores_no_value(viewer, friend):
    viewer.share_with(friend, heartRate=True)

    nudge = send_nudge(viewer, friend).json

    assert set(nudge) == {"id", "sequence", "senderId", "kind", "createdAt"}


def test_second_nudge_within_10_minutes_is_refused(viewer, friend, clock):
    send_nudge(viewer, friend)
    clock.shift(timedelta(minutes=9, seconds=59))

    response = send_nudge(viewer, friend)

    assert (response.status_code, response.json["code"]) == (429, "nudge_rate_limited")


def test_nudge_is_allowed_again_after_10_minutes(viewer, friend, clock):
    send_nudge(viewer, friend)
    clock.shift(timedelta(minutes=10))

    assert send_nudge(viewer, friend).status_code == 201


def test_nudge_limit_is_per_direction(viewer, friend):
    send_nudge(viewer, friend)

    assert send_nudge(friend, viewer).status_code == 201


def test_nudge_limit_is_per_friend(viewer, friend):
    send_nudge(viewer, friend)

    assert send_nudge(viewer, create_friend(viewer)).status_code == 201


def test_retry_of_a_nudge_is_not_rate_limited(viewer, friend):
    nudge = send_nudge(viewer, friend).json

    assert send_nudge(viewer, friend, id=nudge["id"]).json == nudge


def test_20_concurrent_nudges_yield_one(viewer, friend):
    responses = run_concurrently(*[partial(send_nudge, viewer, friend)] * 20)

    assert sorted(response.status_code for response in responses) == [201] + [429] * 19
    assert len(list_bodies(friend, viewer)) == 1


def test_reading_marks_only_received_messages_up_to_the_sequence(viewer, friend):
    send_text(viewer, friend)
    send_text(friend, viewer)
    send_text(friend, viewer)

    mark_read(viewer, friend, 2)

    messages = get_page(friend, viewer).json["messages"]
    assert [message.get("readAt") for message in messages] == [None, get_current_time(), None]


def test_reading_lowers_the_unread_count(viewer, friend):
    for _ in range(3):
        send_text(friend, viewer)

    assert mark_read(viewer, friend, 2).json["unreadCount"] == 1


@pytest.mark.parametrize("sequence", [1, 2])
def test_late_or_repeated_receipt_changes_nothing(viewer, friend, clock, sequence):
    for _ in range(3):
        send_text(friend, viewer)
    mark_read(viewer, friend, 2)
    pages = [get_page(viewer, friend).json, get_page(friend, viewer).json]
    clock.shift(timedelta(minutes=1))

    mark_read(viewer, friend, sequence)

    assert [get_page(viewer, friend).json, get_page(friend, viewer).json] == pages


def test_receipt_beyond_the_last_message_is_refused(viewer, friend):
    send_text(friend, viewer)

    response = mark_read(viewer, friend, 2)

    assert (response.status_code, response.json["code"]) == (422, "sequence_unknown")


def test_both_people_receive_the_read_event(viewer, friend):
    send_text(friend, viewer)
    sockets = [viewer.connect_socket(), friend.connect_socket()]

    chat = mark_read(viewer, friend, 1).json

    common = {
        "chatId": chat["id"],
        "readerId": str(viewer.id),
        "sequence": 1,
        "readAt": get_current_time(),
        "unreadCount": 0,
    }
    assert [take_events(socket, "message:read") for socket in sockets] == [
        [{**common, "friendId": str(friend.id)}],
        [{**common, "friendId": str(viewer.id)}],
    ]
