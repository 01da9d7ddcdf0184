from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import text

from dev.seed.members import seed_members
from dev.seed.messages import SampleMessage, create_chat, seed_messages
from nearbeat.clock import get_current_time
from nearbeat.extensions import db
from nearbeat.models.users import UserState
from nearbeat.schemas.messages import MessagePageQuery
from nearbeat.services import chats
from tests.chat_support import get_page, list_bodies, mark_read, send_nudge, send_text
from tests.support import Phone, create_friend

CHAT_REQUESTS = [get_page, send_text, send_nudge, partial(mark_read, sequence=0)]


def create_thread(viewer, friend, message_count):
    unread_message = SampleMessage(0, friend.user.display_name, "Hello", is_read=False)
    create_chat(viewer.user, friend.user, [unread_message] * message_count)


def count_row_reads(call):
    """Return the number of rows that MySQL reads while `call` runs in the test's transaction."""

    def get_read_count():
        rows = db.session.execute(text("SHOW SESSION STATUS LIKE 'Handler_read%'"))
        return sum(int(value) for _, value in rows)

    initial_count = get_read_count()
    call()
    return get_read_count() - initial_count


def test_chat_has_the_last_message_and_unread_count(viewer, friend):
    send_text(friend, viewer)
    send_text(friend, viewer)
    last_message = send_text(viewer, friend).json

    [chat] = viewer.get("/chats").json["chats"]

    assert (chat["lastMessage"], chat["unreadCount"]) == (last_message, 2)


def test_chats_are_ordered_by_last_message_with_empty_chats_last(viewer, clock):
    create_friend(viewer, "Empty")
    send_text(viewer, create_friend(viewer, "Earlier"))
    clock.shift(timedelta(seconds=1))
    send_text(viewer, create_friend(viewer, "Later"))

    names = [chat["friend"]["displayName"] for chat in viewer.get("/chats").json["chats"]]

    assert names == ["Later", "Earlier", "Empty"]


def test_empty_chat_has_an_empty_page(viewer, friend):
    page = get_page(viewer, friend).json

    assert (page["messages"], page["hasMore"]) == ([], False)


@pytest.mark.parametrize(
    ("cursor", "expected_sequences", "expected_has_more"),
    [
        ({}, [4, 5], True),
        ({"before": 4}, [2, 3], True),
        ({"before": 3}, [1, 2], False),
        ({"before": 2}, [1], False),
        ({"before": 99}, [4, 5], True),
        ({"after": 0}, [1, 2], True),
        ({"after": 3}, [4, 5], False),
        ({"after": 5}, [], False),
    ],
)
def test_page_is_adjacent_to_its_cursor(
    viewer, friend, cursor, expected_sequences, expected_has_more
):
    create_thread(viewer, friend, 5)

    page = get_page(viewer, friend, limit=2, **cursor).json

    assert [message["sequence"] for message in page["messages"]] == expected_sequences
    assert page["hasMore"] is expected_has_more


@pytest.mark.parametrize(
    "query", [{"limit": 101}, {"limit": 0}, {"before": "x"}, {"after": 2**64}, {"after": -1}]
)
def test_invalid_page_parameter_is_refused(viewer, friend, query):
    response = get_page(viewer, friend, **query)

    assert (response.status_code, list(response.json["fields"])) == (422, list(query))


def test_two_cursors_are_refused(viewer, friend):
    assert get_page(viewer, friend, before=5, after=1).status_code == 422


def test_catch_up_has_the_read_receipt_of_earlier_messages(viewer, friend):
    send_text(viewer, friend)
    mark_read(friend, viewer, 1)

    chat = get_page(viewer, friend, after=1).json["chat"]

    assert (chat["friendReadSequence"], chat["friendReadAt"]) == (1, get_current_time())


def test_opening_a_long_thread_reads_only_one_page_of_rows(viewer, friend):
    create_thread(viewer, friend, 2000)
    query = MessagePageQuery(limit=50)

    assert count_row_reads(lambda: chats.list_messages(viewer.id, friend.id, query)) < 100


def test_chat_list_does_not_scan_a_long_thread(viewer, friend):
    create_thread(viewer, friend, 2000)

    assert count_row_reads(lambda: chats.list_chats(viewer.id)) < 50


@pytest.mark.parametrize("send_request", CHAT_REQUESTS)
def test_chat_is_unavailable_while_a_request_is_pending(viewer, stranger, send_request):
    stranger.post("/friend-requests", {"inviteCode": viewer.user.invite_code})

    response = send_request(stranger, viewer)

    assert (response.status_code, response.json["code"]) == (404, "friend_not_found")


@pytest.mark.parametrize("send_request", CHAT_REQUESTS)
def test_chat_is_unavailable_after_removal(viewer, friend, send_request):
    send_text(viewer, friend)
    friend.delete(f"/friends/{viewer.id}")

    response = send_request(viewer, friend)

    assert (response.status_code, response.json["code"]) == (404, "friend_not_found")


def test_block_hides_the_chat_from_both_people(viewer, friend):
    send_text(viewer, friend)

    friend.put(f"/blocks/{viewer.id}")

    assert viewer.get("/chats").json == friend.get("/chats").json == {"chats": []}


@pytest.mark.parametrize("state", [UserState.SUSPENDED, UserState.DELETED])
def test_chat_with_an_inactive_user_is_not_listed(viewer, friend, state):
    send_text(friend, viewer)

    friend.user.state = state
    db.session.commit()

    assert viewer.get("/chats").json["chats"] == []


def test_new_friendship_starts_with_an_empty_chat(viewer, friend):
    send_text(viewer, friend)
    viewer.delete(f"/friends/{friend.id}")

    viewer.post("/friend-requests", {"inviteCode": friend.user.invite_code})
    friend.post(f"/friend-requests/{viewer.id}/accept")

    assert list_bodies(friend, viewer) == []


def test_seed_leaves_unread_messages_only_from_jonas():
    members = seed_members()

    seed_messages(members)

    unread_counts = {
        chat["friend"]["displayName"]: chat["unreadCount"]
        for chat in Phone(members["Alex"]).get("/chats").json["chats"]
    }
    assert unread_counts == {"Maya": 0, "Jonas": 2, "Dad": 0, "Priya": 0, "Theo": 0}
