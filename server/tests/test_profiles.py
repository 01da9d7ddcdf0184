from datetime import timedelta

import pytest

from nearbeat.errors import UnauthorizedError
from nearbeat.extensions import db
from nearbeat.services import profiles
from tests.support import reload_rows, take_events

FAMILY_EMOJI = "👨‍👩‍👧‍👦"
STATUS = {"emoji": "☕", "text": "Slow morning"}


@pytest.mark.parametrize("name", ["李", "José O’Neil", "مريم", "x" * 40, FAMILY_EMOJI * 40])
def test_name_of_up_to_forty_characters_is_stored(viewer, name):
    viewer.patch("/me", {"displayName": name})

    assert viewer.get("/me").json["displayName"] == name


@pytest.mark.parametrize(
    "name", ["", " \t\n", "\u200b\u3164", "x" * 41, FAMILY_EMOJI * 41, "e" + "\u0301" * 700, "a\0"]
)
def test_invalid_name_is_refused(viewer, name):
    assert list(viewer.patch("/me", {"displayName": name}).json["fields"]) == ["displayName"]


def test_name_is_collapsed_to_one_line(viewer):
    profile = viewer.patch("/me", {"displayName": " Ada \n Lovelace "}).json

    assert profile["displayName"] == "Ada Lovelace"


def test_member_cannot_set_their_own_plan(viewer):
    assert list(viewer.patch("/me", {"plan": "plus"}).json["fields"]) == ["plan"]


def test_profile_of_an_account_deleted_during_the_request_is_unauthorized(viewer):
    viewer.user.email = None
    db.session.commit()

    with pytest.raises(UnauthorizedError):
        profiles.get_profile(viewer.id)


@pytest.mark.parametrize("emoji", ["☕", "❤️", "👍🏽", "🇳🇴", "1️⃣", FAMILY_EMOJI])
def test_status_reaches_a_friend_without_any_sharing(viewer, friend, emoji):
    friend.put("/me/status", {**STATUS, "emoji": emoji})

    assert viewer.find_friend(friend)["status"]["emoji"] == emoji


@pytest.mark.parametrize(
    ("field", "value"),
    [("emoji", ""), ("emoji", "a"), ("emoji", "1"), ("emoji", "☕☕"), ("text", "x" * 61)],
)
def test_invalid_status_is_refused(viewer, field, value):
    assert list(viewer.put("/me/status", {**STATUS, field: value}).json["fields"]) == [field]


def test_status_expires_after_a_day(viewer, friend, clock):
    friend.put("/me/status", STATUS)

    clock.shift(timedelta(hours=24))

    assert "status" not in viewer.find_friend(friend)


def test_job_deletes_only_expired_statuses(viewer, friend, clock):
    friend.put("/me/status", STATUS)
    clock.shift(timedelta(hours=24))
    viewer.put("/me/status", STATUS)

    profiles.delete_expired_statuses()

    reload_rows()
    assert (friend.user.status_text, viewer.user.status_text) == (None, STATUS["text"])


def test_status_can_be_cleared(viewer, friend):
    friend.put("/me/status", STATUS)

    friend.delete("/me/status")

    assert "status" not in viewer.find_friend(friend)


def test_status_change_is_sent_only_to_friends(viewer, friend, stranger):
    sockets = [viewer.connect_socket(), stranger.connect_socket()]

    friend.put("/me/status", STATUS)

    assert [take_events(socket, "friend:changed") for socket in sockets] == [
        [{"friendId": str(friend.id)}],
        [],
    ]
