from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import event, select

from dev.purchase_verifier import build_receipt
from nearbeat.clock import MINUTE_MS, get_current_time
from nearbeat.extensions import db, metadata
from nearbeat.jobs import run_job
from nearbeat.models.billing import ProductId
from nearbeat.models.trips import Trip, TripState
from nearbeat.services import accounts, batches
from tests.chat_support import send_text
from tests.location_support import (
    build_point,
    find_active_trip,
    set_recording,
    start_trip,
    upload_points,
)
from tests.moderation_support import create_moderator_browser, create_report
from tests.reading_support import build_reading, get_latest_values, upload_readings
from tests.support import create_friend, create_phone, run_concurrently, take_events


def fill_account_tables(phone, client):
    picture = BytesIO()
    Image.new("RGB", (8, 8)).save(picture, "PNG")
    phone.put("/me/avatar", data={"image": (BytesIO(picture.getvalue()), "photo.png")})
    phone.put("/me/device", {"pushToken": str(phone.id), "platform": "ios"})
    receipt = build_receipt(phone.id, ProductId.MONTHLY, get_current_time())
    phone.post("/purchases", {"store": "apple", "receipt": receipt})
    client.post("/api/sign-in-codes", json={"email": phone.user.email})


def fill_chat_tables(phone, friend):
    message_id = send_text(friend, phone).json["id"]
    notification_id = phone.get("/notifications").json["notifications"][0]["id"]
    phone.post("/notifications/acknowledgements", {"ids": [notification_id]})
    report = {"targetId": str(friend.id), "reason": "spam", "messageIds": [message_id]}
    phone.post("/reports", report)


def fill_health_tables(phone, friend):
    friend.patch("/alert-settings", {"hrHigh": {"enabled": True, "threshold": 120}})
    phone.share_with(friend, heartRate=True)
    upload_readings(phone, build_reading("hr", 70, age_ms=MINUTE_MS))
    upload_readings(phone, build_reading("hr", 150))


def fill_location_tables(phone, friend):
    phone.share_with(friend, location=True)
    set_recording(phone, True)
    start_trip(phone, friend)
    upload_points(phone, build_point())


def fill_safety_tables(phone, browser):
    blocked = create_friend(phone)
    phone.put(f"/blocks/{blocked.id}")
    blocked.put(f"/blocks/{phone.id}")
    browser.post(f"/reports/{create_report(blocked, phone).id}/dismiss")


@pytest.fixture
def member(client, smtp_sink):
    """A member with rows in every table, both their own and a friend's about them."""
    member = create_phone("Leaving member")
    friend = create_friend(member)
    for phone, other in ((member, friend), (friend, member)):
        fill_account_tables(phone, client)
        fill_chat_tables(phone, other)
        fill_health_tables(phone, other)
        fill_location_tables(phone, other)
    fill_safety_tables(member, create_moderator_browser(smtp_sink))
    return member


def dump_tables():
    """Return the text of all rows, by table name."""
    return {
        table.name: [repr(row._asdict()) for row in db.session.execute(select(table))]
        for table in metadata.sorted_tables
    }


def list_tables_containing(*values):
    return [
        name
        for name, rows in dump_tables().items()
        if any(value in row for row in rows for value in values)
    ]


def test_member_fixture_fills_every_table(member):
    """A failure means that a new table is missing from the purge tests: fill it in `member`."""
    assert [name for name, rows in dump_tables().items() if not rows] == []


def test_purge_leaves_no_trace_in_any_table(member):
    traces = (str(member.id), member.id.hex, member.user.email, member.user.display_name)
    member.delete("/me")

    accounts.purge_deleted_accounts()

    assert list_tables_containing(*traces) == []


def test_purge_commits_in_batches(viewer, monkeypatch):
    upload_readings(viewer, *(build_reading(age_ms=index) for index in range(5)))
    viewer.delete("/me")
    monkeypatch.setattr(batches, "BATCH_SIZE", 2)
    row_counts = set()

    def count_readings(session):
        with db.engine.connect() as connection:
            row_counts.add(len(connection.execute(select(metadata.tables["readings"])).all()))

    event.listen(db.session(), "after_commit", count_readings)

    accounts.purge_deleted_accounts()

    assert row_counts >= {3, 1, 0}


def test_purge_keeps_the_data_of_friends(viewer, friend):
    upload_readings(friend, build_reading("hr", 64))
    viewer.delete("/me")

    accounts.purge_deleted_accounts()

    assert get_latest_values(friend) == {"hr": 64}


def test_concurrent_purges_succeed(app, member):
    member.delete("/me")

    run_concurrently(*[lambda: run_job(app, accounts.purge_deleted_accounts)] * 3)

    assert list_tables_containing(str(member.id)) == []


def test_deletion_revokes_tokens_and_sockets_at_once(viewer):
    socket = viewer.connect_socket()

    viewer.delete("/me")

    assert (viewer.get("/me").status_code, socket.is_connected()) == (401, False)


def test_deletion_ends_friendships_at_once(viewer, friend):
    socket = friend.connect_socket()

    viewer.delete("/me")

    assert take_events(socket, "friend:removed") == [{"friendId": str(viewer.id)}]
    assert friend.find_friend(viewer) is None


def test_deletion_withdraws_requests_at_once(viewer, stranger):
    viewer.post("/friend-requests", {"inviteCode": stranger.user.invite_code})
    socket = stranger.connect_socket()

    viewer.delete("/me")

    assert take_events(socket, "requests:changed") == [{"friendId": str(viewer.id)}]
    assert stranger.get("/friend-requests").json["incoming"] == []


def test_deletion_frees_the_email_before_the_purge(viewer):
    email = viewer.user.email

    viewer.delete("/me")

    assert create_phone(email=email).get("/me").json["email"] == email


def test_friends_can_delete_their_accounts_concurrently(viewer, friend):
    responses = run_concurrently(lambda: viewer.delete("/me"), lambda: friend.delete("/me"))

    assert [response.status_code for response in responses] == [204, 204]


def test_deletion_ends_the_trip_at_once(viewer, friend):
    start_trip(viewer, friend)

    viewer.delete("/me")

    assert db.session.scalar(select(Trip.state)) is TripState.ENDED


def test_deletion_of_the_only_follower_ends_a_trip(viewer, friend):
    start_trip(friend, viewer)

    viewer.delete("/me")

    assert find_active_trip(friend) is None
