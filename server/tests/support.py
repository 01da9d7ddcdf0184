"""Signed-in test clients."""

from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from threading import Barrier
from uuid import UUID

from flask import current_app
from flask.testing import FlaskClient
from flask_jwt_extended import decode_token
from sqlalchemy import delete

from dev.factories import create_friendship, create_member
from nearbeat.extensions import db, limiter, metadata, socketio
from nearbeat.models.sessions import UserSession
from nearbeat.services import sessions


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        """Run the request outside the test's application context, with its own database session."""
        return Context().run(super().open, *args, **kwargs)


class Phone:
    """A signed-in device of `user`. Its token follows the test clock, so it never expires."""

    def __init__(self, user):
        self.app = current_app._get_current_object()
        self.user = user
        self.id = user.id
        self.tokens = sessions.start_session(user, "Test phone")
        self.session_id = UUID(decode_token(self.tokens.access_token)["sid"])

    def create_access_token(self):
        with self.app.app_context():
            session = UserSession(id=self.session_id, user_id=self.id)
            return sessions.create_tokens(session).access_token

    def send_request(self, method, path, json=None, **options):
        headers = {"Authorization": f"Bearer {self.create_access_token()}"}
        return self.app.test_client().open(
            f"/api{path}", method=method, json=json, headers=headers, **options
        )

    def get(self, path, **options):
        return self.send_request("GET", path, **options)

    def post(self, path, json=None, **options):
        return self.send_request("POST", path, json, **options)

    def put(self, path, json=None, **options):
        return self.send_request("PUT", path, json, **options)

    def patch(self, path, json=None, **options):
        return self.send_request("PATCH", path, json, **options)

    def delete(self, path, **options):
        return self.send_request("DELETE", path, **options)

    def connect_socket(self):
        return connect_socket({"token": self.create_access_token()})

    def find_friend(self, other):
        """Return the circle entry of `other`, or None."""
        friends = self.get("/circle").json["friends"]
        return next((entry for entry in friends if entry["id"] == str(other.id)), None)

    def share_with(self, other, **change):
        """Update the policy for `other` as the app does. `change` has the API's field names."""
        updated_at = self.find_friend(other)["policy"]["updatedAt"]
        body = {**change, "expectedUpdatedAt": updated_at}
        response = self.patch(f"/friends/{other.id}/sharing", body)
        assert response.status_code == 200, response.json
        return response.json


def create_phone(display_name="Member", **options):
    return Phone(create_member(display_name, **options))


def create_friend(phone, display_name="Friend", **options):
    friend = create_phone(display_name, **options)
    create_friendship(phone.user, friend.user)
    return friend


def connect_socket(auth):
    return Context().run(socketio.test_client, current_app._get_current_object(), auth=auth)


def take_events(socket, name):
    """Return the payloads of the events called `name`, and empty the socket's queue."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == name]


def take_event_names(socket):
    return [event["name"] for event in socket.get_received()]


def reload_rows():
    """Expire the rows that the test's database session has loaded."""
    db.session.expire_all()


def delete_all_rows():
    """Empty every table and the rate limit counters."""
    db.session.close()
    for table in reversed(metadata.sorted_tables):
        db.session.execute(delete(table))
    db.session.commit()
    limiter.reset()


def run_concurrently(*calls):
    """Start all `calls` at the same moment and return their results."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
