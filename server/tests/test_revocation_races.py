from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import event

from dev.factories import set_policy
from nearbeat.extensions import db
from nearbeat.services import users
from tests.location_support import build_point, upload_points
from tests.reading_support import build_reading, upload_readings


@pytest.mark.parametrize(
    ("upload", "build_item"), [(upload_readings, build_reading), (upload_points, build_point)]
)
def test_upload_that_waits_for_a_revocation_sends_no_event(viewer, friend, upload, build_item):
    friend.share_with(viewer, heartRate=True, location=True)
    socket = viewer.connect_socket()
    lock_requested = Event()
    users.lock_user(friend.id)

    def detect_lock_request(connection, cursor, statement, *_):
        if "FOR UPDATE" in statement:
            lock_requested.set()

    event.listen(db.engine, "before_cursor_execute", detect_lock_request)
    with ThreadPoolExecutor() as executor:
        pending_upload = executor.submit(upload, friend, build_item())
        assert lock_requested.wait(timeout=30)
        set_policy(friend.user, viewer.user, heart_rate=False, location=False)
        pending_upload.result()
    event.remove(db.engine, "before_cursor_execute", detect_lock_request)

    assert socket.get_received() == []
