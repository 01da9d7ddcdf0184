from uuid import uuid4

import pytest
from sqlalchemy import select

from nearbeat.extensions import db
from nearbeat.models.reports import Report
from tests.chat_support import send_text
from tests.support import create_friend


def send_report(reporter, target, **fields):
    return reporter.post("/reports", {"targetId": str(target.id), "reason": "spam", **fields})


def send_and_get_id(sender, recipient, body):
    return send_text(sender, recipient, body).json["id"]


def get_only_report():
    return db.session.scalars(select(Report)).one()


def list_attached_messages():
    return [(message.is_from_reporter, message.body) for message in get_only_report().messages]


def test_report_is_stored_as_open(viewer, friend):
    send_report(viewer, friend, reason="harassment", note="Keeps writing")

    report = get_only_report()
    assert (report.state, report.reason, report.note) == ("open", "harassment", "Keeps writing")


def test_report_alone_is_invisible_to_the_target(viewer, friend):
    socket = friend.connect_socket()

    send_report(viewer, friend)

    assert socket.get_received() == []
    assert friend.find_friend(viewer) is not None


def test_report_can_block_in_the_same_step(viewer, friend):
    send_report(viewer, friend, shouldBlock=True)

    assert [person["id"] for person in viewer.get("/blocks").json["people"]] == [str(friend.id)]


def test_requester_can_be_reported(viewer, stranger):
    stranger.post("/friend-requests", {"inviteCode": viewer.user.invite_code})

    assert send_report(viewer, stranger).status_code == 204


def test_blocking_first_does_not_prevent_a_report(viewer, friend):
    friend.put(f"/blocks/{viewer.id}")

    assert send_report(viewer, friend).status_code == 204


def test_stranger_cannot_be_reported(viewer, stranger):
    assert send_report(viewer, stranger).json["code"] == "person_not_found"


@pytest.mark.parametrize(
    ("field", "value"),
    [("reason", "rude"), ("note", "x" * 1001), ("messageIds", [str(uuid4())] * 51)],
    ids=["reason", "note", "messageIds"],
)
def test_invalid_field_is_named(viewer, friend, field, value):
    response = send_report(viewer, friend, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_reports_are_rate_limited(viewer, friend):
    status_codes = [send_report(viewer, friend).status_code for _ in range(11)]

    assert status_codes == [204] * 10 + [429]


def test_only_chosen_messages_are_attached_in_chat_order(viewer, friend):
    first_id = send_and_get_id(friend, viewer, "First")
    send_text(friend, viewer, "Private")
    last_id = send_and_get_id(viewer, friend, "Last")

    send_report(viewer, friend, messageIds=[last_id, first_id])

    assert list_attached_messages() == [(False, "First"), (True, "Last")]


def test_message_of_another_chat_is_not_attached(viewer, friend):
    message_id = send_and_get_id(friend, create_friend(friend), "Private")

    send_report(viewer, friend, messageIds=[message_id])

    assert list_attached_messages() == []


def test_attached_messages_outlive_the_chat(viewer, friend):
    send_report(viewer, friend, messageIds=[send_and_get_id(friend, viewer, "Evidence")])

    friend.delete(f"/friends/{viewer.id}")
    friend.post("/friend-requests", {"inviteCode": viewer.user.invite_code})

    assert list_attached_messages() == [(False, "Evidence")]
