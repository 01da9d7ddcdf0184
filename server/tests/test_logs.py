"""The log of the production entry point under gunicorn."""

import json
from uuid import uuid4

import pytest

from dev.smtp_sink import find_free_port
from tests.location_support import ORIGIN_LAT, build_point
from tests.process_support import Socket, create_server, request_code, send_request
from tests.reading_support import build_reading


@pytest.fixture
def clock():
    """Leave time unfrozen, as it is in the server."""


@pytest.fixture(scope="module")
def server(app, tmp_path_factory):
    """A server whose SMTP port is closed."""
    log_file = tmp_path_factory.mktemp("logs") / "server.log"
    with create_server(app, log_file, smtp_port=find_free_port()) as server:
        yield server


def find_lines(server, response):
    lines = map(json.loads, server.log_file.read_text().splitlines())
    return [line for line in lines if line.get("request_id") == response.headers["X-Request-Id"]]


def test_request_is_logged_under_the_id_of_its_response(server, viewer, friend):
    response = send_request(server, "GET", f"/chats/{friend.id}/messages?limit=7", phone=viewer)

    [line] = find_lines(server, response)
    assert line["route"] == "/api/chats/<uuid:friend_id>/messages"
    assert (line["method"], line["status"], line["user_id"]) == ("GET", 200, str(viewer.id))


def test_request_id_of_the_proxy_is_kept(server):
    request_id = str(uuid4())

    response = send_request(server, "GET", "/unknown", headers={"X-Request-Id": request_id})

    assert response.headers["X-Request-Id"] == request_id


@pytest.mark.parametrize("request_id", ["maya@example.com", "a" * 65, "123456"])
def test_malformed_request_id_is_replaced(server, request_id):
    response = send_request(server, "GET", "/health", headers={"X-Request-Id": request_id})

    assert response.headers["X-Request-Id"] != request_id


def test_exception_is_logged_with_its_frames_but_not_its_message(server):
    response = send_request(server, "POST", "/exception", {"email": "maya@example.com"})

    error_line, _ = find_lines(server, response)
    assert error_line["exception"]["type"] == "builtins.ValueError"
    assert error_line["exception"]["frames"][-1].endswith("in raise_exception")
    assert "maya" not in server.log_file.read_text()


def test_mail_failure_is_logged_with_its_cause(server):
    response = request_code(server, "noor@example.com")

    error_line, _ = find_lines(server, response)
    assert error_line["exception"]["cause"]["type"] == "builtins.ConnectionRefusedError"


def test_exceeded_limit_logs_no_email_address(server):
    responses = [request_code(server, "theo@example.com") for _ in range(6)]

    assert responses[-1].status_code == 429
    assert "theo" not in server.log_file.read_text()


@pytest.mark.parametrize("extra_fields", [{}, {"unknownField": True}], ids=["valid", "invalid"])
def test_requests_log_no_personal_data(server, viewer, extra_fields):
    bodies_by_path = {
        "/readings": {"readings": [build_reading("spo2", 96.125)], "utcOffsetMinutes": 0},
        "/locations": {"points": [build_point()]},
        "/sessions": {"email": "ines@example.com", "code": "314159", "deviceName": "Phone"},
        "/sessions/refresh": {"refreshToken": viewer.tokens.refresh_token},
    }

    Socket(server, viewer)
    for path, body in bodies_by_path.items():
        send_request(server, "POST", path, body | extra_fields, phone=viewer)

    log = server.log_file.read_text()
    tokens = [viewer.tokens.access_token, viewer.tokens.refresh_token]
    values = ["96.125", str(ORIGIN_LAT), "ines@", '"314159"', *tokens]
    assert [value for value in values if value in log] == []
