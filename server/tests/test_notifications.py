from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import select

from nearbeat.extensions import db
from nearbeat.gateways import get_gateways
from nearbeat.models.notifications import Device, Notification
from nearbeat.services import batches, notifications
from tests.chat_support import list_bodies, mark_read, send_nudge, send_reaction, send_text
from tests.support import Phone, create_friend, take_events


def list_pending(phone):
    return phone.get("/notifications").json["notifications"]


def acknowledge_notification(phone, notification_id):
    return phone.post("/notifications/acknowledgements", {"ids": [notification_id]})


def register_device(phone, push_token="installation-1"):
    return phone.put("/me/device", {"pushToken": push_token, "platform": "ios"})


def list_devices():
    return db.session.execute(select(Device.session_id, Device.push_token)).all()


@pytest.fixture
def failing_push_sender(monkeypatch):
    monkeypatch.setattr(get_gateways().push_sender, "send", Mock(side_effect=ConnectionError))


@pytest.mark.parametrize(
    ("send", "expected_kind", "expected_body"),
    [
        (send_text, "message", "Sent you a message."),
        (send_reaction, "message", "Sent you 👍"),
        (send_nudge, "nudge", "Nudged you."),
    ],
)
def test_chat_write_notifies_the_recipient(viewer, friend, send, expected_kind, expected_body):
    send(friend, viewer)

    [notification] = list_pending(viewer)

    assert (notification["kind"], notification["body"]) == (expected_kind, expected_body)
    assert (notification["title"], notification["path"]) == ("Friend", f"/chats/{friend.id}")


def test_sender_is_not_notified(viewer, friend):
    send_text(viewer, friend)

    assert list_pending(viewer) == []


def test_connected_device_receives_the_notification_over_the_socket(viewer, friend):
    socket = viewer.connect_socket()

    send_text(friend, viewer)

    [notification] = take_events(socket, "notification:new")
    assert list_pending(viewer) == [notification]


def test_pending_notifications_are_ordered_oldest_first(viewer, friend, clock):
    send_nudge(friend, viewer)
    clock.shift(timedelta(seconds=1))
    send_text(friend, viewer)

    assert [notification["kind"] for notification in list_pending(viewer)] == ["nudge", "message"]


def test_newer_message_replaces_the_pending_notification_of_its_chat(viewer, friend):
    send_text(create_friend(viewer, "Other"), viewer)
    send_text(friend, viewer)

    send_reaction(friend, viewer)

    bodies = sorted((item["title"], item["body"]) for item in list_pending(viewer))
    assert bodies == [("Friend", "Sent you 👍"), ("Other", "Sent you a message.")]


def test_acknowledged_notification_is_no_longer_pending(viewer, friend):
    send_text(friend, viewer)

    acknowledge_notification(viewer, list_pending(viewer)[0]["id"])

    assert list_pending(viewer) == []


def test_acknowledgement_applies_to_one_device(viewer, friend):
    second_phone = Phone(viewer.user)
    send_text(friend, viewer)
    [notification] = list_pending(viewer)

    acknowledge_notification(viewer, notification["id"])

    assert list_pending(second_phone) == [notification]


def test_repeated_acknowledgement_succeeds(viewer, friend):
    send_text(friend, viewer)
    [notification] = list_pending(viewer)
    acknowledge_notification(viewer, notification["id"])

    assert acknowledge_notification(viewer, notification["id"]).status_code == 204


def test_acknowledgement_ignores_an_unknown_id(viewer):
    assert acknowledge_notification(viewer, str(uuid4())).status_code == 204


def test_notification_older_than_the_session_is_not_pending(viewer, friend, clock):
    send_text(friend, viewer)
    clock.shift(timedelta(seconds=1))

    assert list_pending(Phone(viewer.user)) == []


def test_expired_notification_is_not_pending(viewer, friend, clock):
    send_text(friend, viewer)

    clock.shift(timedelta(days=1))

    assert list_pending(viewer) == []


def test_notification_of_a_removed_friend_is_not_pending(viewer, friend):
    send_text(friend, viewer)

    viewer.delete(f"/friends/{friend.id}")

    assert list_pending(viewer) == []


def test_reading_withdraws_the_notifications_of_read_messages_on_all_devices(viewer, friend):
    second_phone = Phone(viewer.user)
    send_text(friend, viewer)
    send_nudge(friend, viewer)

    mark_read(viewer, friend, 1)

    assert [notification["kind"] for notification in list_pending(second_phone)] == ["nudge"]


@pytest.mark.usefixtures("failing_push_sender")
def test_failing_push_sender_does_not_block_the_write(viewer, friend):
    response = send_text(friend, viewer, "Delivered")

    assert (response.status_code, list_bodies(viewer, friend)) == (201, ["Delivered"])


@pytest.mark.usefixtures("failing_push_sender")
def test_notification_stays_pending_when_the_push_sender_fails(viewer, friend):
    send_text(friend, viewer)

    assert len(list_pending(viewer)) == 1


def test_job_deletes_all_expired_notifications_and_no_others(viewer, friend, clock, monkeypatch):
    monkeypatch.setattr(batches, "BATCH_SIZE", 1)
    send_text(friend, viewer)
    send_nudge(friend, viewer)
    clock.shift(timedelta(days=1))
    send_text(viewer, friend)

    notifications.delete_expired_notifications()

    assert db.session.scalars(select(Notification.user_id)).all() == [friend.id]


def test_registration_replaces_the_token_of_the_session(viewer):
    register_device(viewer, "installation-1")

    register_device(viewer, "installation-2")

    assert list_devices() == [(viewer.session_id, "installation-2")]


def test_registration_moves_an_installation_to_its_new_session(viewer, stranger):
    register_device(viewer)

    register_device(stranger)

    assert list_devices() == [(stranger.session_id, "installation-1")]


def test_sign_out_removes_the_registration(viewer, stranger):
    register_device(viewer, "installation-1")
    register_device(stranger, "installation-2")

    viewer.delete("/sessions/current")

    assert list_devices() == [(stranger.session_id, "installation-2")]


def test_oversized_token_is_refused(viewer):
    response = register_device(viewer, "a" * 256)

    assert (response.status_code, list(response.json["fields"])) == (422, ["pushToken"])
