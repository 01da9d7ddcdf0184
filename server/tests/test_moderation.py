import re
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from nearbeat.extensions import db
from nearbeat.models.messages import MessageKind
from nearbeat.models.reports import ReportedMessage, ReportReason, ReportState
from nearbeat.models.trips import Trip, TripState
from nearbeat.services import accounts
from nearbeat.services.moderation import PAGE_SIZE
from tests.location_support import find_active_trip, start_trip
from tests.moderation_support import (
    MODERATOR_EMAIL,
    Browser,
    create_moderator_browser,
    create_report,
)
from tests.support import reload_rows, take_events

MARKUP = "<script>alert(1)</script>"


@pytest.fixture
def browser(smtp_sink):
    return create_moderator_browser(smtp_sink)


@pytest.fixture
def report(viewer, friend):
    """An open report of `viewer` about `friend`."""
    return create_report(viewer, friend)


def list_linked_report_ids(response):
    report_ids = re.findall(r'href="/moderation/reports/([\w-]+)"', response.text)
    return [UUID(report_id) for report_id in report_ids]


def sign_in_to_app(client, smtp_sink, email):
    client.post("/api/sign-in-codes", json={"email": email})
    body = {"email": email, "code": smtp_sink.codes_by_email[email], "deviceName": "Phone"}
    return client.post("/api/sessions", json=body)


def test_queue_lists_open_reports_oldest_first(browser, report, viewer, friend, clock):
    clock.shift(timedelta(minutes=1))
    newer = create_report(viewer, friend)
    create_report(viewer, friend, state=ReportState.DISMISSED)

    assert list_linked_report_ids(browser.get("/")) == [report.id, newer.id]


def test_queue_filters_by_state_and_reason(browser, viewer, friend):
    create_report(viewer, friend, ReportReason.OTHER)
    create_report(viewer, friend, ReportReason.SPAM, state=ReportState.DISMISSED)
    expected = create_report(viewer, friend, ReportReason.OTHER, state=ReportState.DISMISSED)

    assert list_linked_report_ids(browser.get("/?state=dismissed&reason=other")) == [expected.id]


def test_queue_pages_list_each_report_once(browser, viewer, friend):
    expected_ids = [create_report(viewer, friend).id for _ in range(PAGE_SIZE + 1)]

    pages = [list_linked_report_ids(browser.get(f"/?page={number}")) for number in (1, 2)]

    assert sorted(pages[0] + pages[1]) == sorted(expected_ids)


def test_page_beyond_the_end_shows_the_last_page(browser, report):
    assert list_linked_report_ids(browser.get("/?page=9")) == [report.id]


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [("/?page=0", 422), ("/?state=new", 422), ("/unknown", 404), (f"/reports/{uuid4()}", 404)],
    ids=["page", "state", "path", "report"],
)
def test_bad_address_gets_an_html_error_page(browser, path, expected_status):
    response = browser.get(path)

    assert (response.status_code, response.mimetype) == (expected_status, "text/html")


def test_report_page_lists_other_reports_about_the_target(browser, report, friend, stranger):
    other = create_report(stranger, friend)
    create_report(friend, stranger)

    assert list_linked_report_ids(browser.get(f"/reports/{report.id}")) == [other.id]


def test_report_page_shows_the_name_before_a_rename(browser, report, friend):
    friend.patch("/me", {"displayName": "Renamed"})

    assert "Named <strong><bdi>Friend</bdi>" in browser.get(f"/reports/{report.id}").text


@pytest.mark.parametrize("path", ["/?state=all", "/reports/{id}", "/suspended", "/log"])
def test_text_of_members_is_escaped(browser, viewer, friend, path):
    friend.patch("/me", {"displayName": MARKUP})
    message = ReportedMessage(
        position=0, is_from_reporter=False, kind=MessageKind.TEXT, body=MARKUP, created_at=0
    )
    report = create_report(viewer, friend, note=MARKUP, messages=[message])
    browser.post(f"/reports/{report.id}/suspend", note=MARKUP)

    html = browser.get(path.format(id=report.id)).text

    assert ("<script>" in html, "&lt;script&gt;" in html) == (False, True)


def test_report_about_a_deleted_account_is_hidden_before_the_purge(browser, report, friend):
    friend.delete("/me")

    assert list_linked_report_ids(browser.get("/")) == []


def test_dismissal_closes_the_report(browser, report):
    browser.post(f"/reports/{report.id}/dismiss")

    assert list_linked_report_ids(browser.get("/?state=dismissed")) == [report.id]


def test_closed_report_cannot_be_dismissed(browser, report):
    browser.post(f"/reports/{report.id}/suspend")

    assert browser.post(f"/reports/{report.id}/dismiss").status_code == 409


def test_signed_out_browser_cannot_suspend(smtp_sink, report, friend):
    Browser(smtp_sink).post(f"/reports/{report.id}/suspend")

    assert friend.get("/me").status_code == 200


def test_suspension_actions_all_open_reports_about_the_target(browser, report, friend, stranger):
    other = create_report(stranger, friend)

    browser.post(f"/reports/{report.id}/suspend")

    reload_rows()
    assert (report.state, other.state) == (ReportState.ACTIONED, ReportState.ACTIONED)


def test_suspension_revokes_tokens_and_sockets(browser, report, friend):
    socket = friend.connect_socket()

    browser.post(f"/reports/{report.id}/suspend")

    assert (friend.get("/me").status_code, socket.is_connected()) == (401, False)


def test_suspended_member_cannot_sign_in(browser, report, friend, client, smtp_sink):
    browser.post(f"/reports/{report.id}/suspend")

    assert sign_in_to_app(client, smtp_sink, friend.user.email).json["code"] == "account_suspended"


def test_suspension_removes_the_member_from_circles(browser, report, viewer, friend):
    socket = viewer.connect_socket()

    browser.post(f"/reports/{report.id}/suspend")

    assert take_events(socket, "friend:removed") == [{"friendId": str(friend.id)}]
    assert viewer.find_friend(friend) is None


def test_suspension_hides_the_requests_of_the_member(browser, report, friend, stranger):
    friend.post("/friend-requests", {"inviteCode": stranger.user.invite_code})
    socket = stranger.connect_socket()

    browser.post(f"/reports/{report.id}/suspend")

    assert take_events(socket, "requests:changed") == [{"friendId": str(friend.id)}]
    assert stranger.get("/friend-requests").json["incoming"] == []


def test_suspension_ends_the_trip_of_the_member(browser, report, viewer, friend):
    start_trip(friend, viewer)

    browser.post(f"/reports/{report.id}/suspend")

    assert db.session.scalar(select(Trip.state)) is TripState.ENDED


def test_suspension_of_the_only_follower_ends_a_trip(browser, report, viewer, friend):
    start_trip(viewer, friend)

    browser.post(f"/reports/{report.id}/suspend")

    assert find_active_trip(viewer) is None


def test_suspended_member_cannot_be_suspended_again(browser, report):
    browser.post(f"/reports/{report.id}/suspend")

    assert browser.post(f"/reports/{report.id}/suspend").status_code == 409


def test_unsuspension_returns_the_member_to_circles(browser, report, viewer, friend):
    browser.post(f"/reports/{report.id}/suspend")
    socket = viewer.connect_socket()

    browser.post(f"/users/{friend.id}/unsuspend")

    assert take_events(socket, "friend:changed") == [{"friendId": str(friend.id)}]
    assert viewer.find_friend(friend) is not None


def test_unsuspension_does_not_restore_a_deleted_account(browser, friend):
    friend.delete("/me")

    assert browser.post(f"/users/{friend.id}/unsuspend").status_code == 409


def test_suspension_can_be_undone_after_the_reporter_is_purged(browser, report, viewer, friend):
    browser.post(f"/reports/{report.id}/suspend")
    viewer.delete("/me")
    accounts.purge_deleted_accounts()

    assert f"/users/{friend.id}/unsuspend" in browser.get("/suspended").text


def test_log_lists_each_action_newest_first(browser, report, friend):
    browser.post(f"/reports/{report.id}/dismiss", note="Note 1")
    browser.post(f"/reports/{report.id}/suspend", note="Note 2")
    browser.post(f"/users/{friend.id}/unsuspend", note="Note 3")

    html = browser.get("/log").text

    assert re.findall(r"Note \d", html) == ["Note 3", "Note 2", "Note 1"]
    assert html.count(f"<span>{MODERATOR_EMAIL}</span>") == 3


def test_action_with_an_overlong_note_changes_nothing(browser, report):
    response = browser.post(f"/reports/{report.id}/dismiss", note="x" * 201)

    db.session.refresh(report)
    assert (response.status_code, report.state) == (422, ReportState.OPEN)


def test_openapi_document_omits_the_pages(app):
    assert [path for path in app.spec["paths"] if path.startswith("/moderation")] == []
