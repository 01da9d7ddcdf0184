from datetime import timedelta

import jwt
import pytest
from flask_jwt_extended import decode_token

from nearbeat.services import sessions
from tests.support import Phone, connect_socket


def get_profile(client, token):
    return client.get("/api/me", headers={"Authorization": f"Bearer {token}"})


def refresh_session(client, token):
    return client.post("/api/sessions/refresh", json={"refreshToken": token})


@pytest.fixture
def tablet(viewer):
    """A second device of `viewer`."""
    return Phone(viewer.user)


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_lasts_fifteen_minutes(client, viewer, clock, age_minutes, expected_status):
    clock.shift(timedelta(minutes=age_minutes))

    assert get_profile(client, viewer.tokens.access_token).status_code == expected_status


def test_access_token_expires_after_it_has_been_used(client, viewer, clock):
    get_profile(client, viewer.tokens.access_token)

    clock.shift(timedelta(minutes=15))

    assert get_profile(client, viewer.tokens.access_token).status_code == 401


def test_token_signed_with_another_key_is_refused(client, viewer):
    token = jwt.encode(decode_token(viewer.tokens.access_token), "x" * 32, algorithm="HS256")

    assert get_profile(client, token).status_code == 401


def test_refresh_issues_a_valid_access_token(client, viewer, clock):
    clock.shift(timedelta(days=30))

    tokens = refresh_session(client, viewer.tokens.refresh_token).json

    assert get_profile(client, tokens["accessToken"]).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, viewer):
    refresh_session(client, viewer.tokens.refresh_token)

    assert refresh_session(client, viewer.tokens.refresh_token).status_code == 200


def test_access_token_cannot_refresh(client, viewer):
    assert refresh_session(client, viewer.tokens.access_token).status_code == 401


def test_sign_out_revokes_the_access_token(viewer):
    viewer.delete("/sessions/current")

    assert viewer.get("/me").status_code == 401


def test_sign_out_revokes_the_refresh_token(client, viewer):
    viewer.delete("/sessions/current")

    assert refresh_session(client, viewer.tokens.refresh_token).status_code == 401


def test_device_list_marks_the_current_device(viewer, tablet, stranger):
    devices = viewer.get("/sessions").json["sessions"]

    assert {device["id"]: device["isCurrent"] for device in devices} == {
        str(viewer.session_id): True,
        str(tablet.session_id): False,
    }


def test_revoking_a_device_signs_out_only_that_device(viewer, tablet):
    viewer.delete(f"/sessions/{tablet.session_id}")

    assert (viewer.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)


def test_revoking_a_device_disconnects_only_its_socket(viewer, tablet):
    sockets = [viewer.connect_socket(), tablet.connect_socket()]

    viewer.delete(f"/sessions/{tablet.session_id}")

    assert [socket.is_connected() for socket in sockets] == [True, False]


def test_new_socket_replaces_the_previous_socket_of_its_session(viewer):
    sockets = [viewer.connect_socket(), viewer.connect_socket()]

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_handshake_refuses_a_revoked_session(viewer):
    viewer.delete("/sessions/current")

    assert not viewer.connect_socket().is_connected()


def test_handshake_refuses_a_refresh_token(viewer):
    assert not connect_socket({"token": viewer.tokens.refresh_token}).is_connected()


@pytest.mark.parametrize("auth", [None, "token", {}, {"token": 1}, {"token": "\ud800"}])
def test_handshake_refuses_malformed_authentication(auth):
    assert not connect_socket(auth).is_connected()


def test_job_deletes_only_idle_sessions(client, viewer, tablet, clock):
    clock.shift(timedelta(days=100))
    refresh_session(client, viewer.tokens.refresh_token)
    clock.shift(timedelta(days=100))

    sessions.delete_idle_sessions()

    assert (viewer.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)
