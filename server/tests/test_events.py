import pytest

from nearbeat.extensions import db
from nearbeat.schemas.friends import FriendEvent
from nearbeat.services import users
from nearbeat.services.events import publish_event, run_after_commit
from tests.support import take_events


@pytest.fixture
def socket(viewer):
    socket = viewer.connect_socket()
    users.lock_user(viewer.id)
    return socket


def publish_change(owner, recipient_ids):
    publish_event("friend:changed", FriendEvent(friend_id=owner.id), recipient_ids)


def test_event_without_recipients_reaches_nobody(viewer, socket):
    publish_change(viewer, [])

    db.session.commit()

    assert socket.get_received() == []


def test_event_is_not_sent_before_the_commit(viewer, socket):
    publish_change(viewer, [viewer.id])

    db.session.flush()

    assert socket.get_received() == []


def test_event_of_a_rolled_back_transaction_is_discarded(viewer, socket):
    publish_change(viewer, [viewer.id])

    db.session.rollback()
    db.session.commit()

    assert socket.get_received() == []


def test_failing_callback_does_not_suppress_later_events(viewer, socket):
    def raise_error():
        raise ConnectionError

    run_after_commit(raise_error)
    publish_change(viewer, [viewer.id])

    db.session.commit()

    assert len(take_events(socket, "friend:changed")) == 1
