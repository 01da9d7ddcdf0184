"""Authentication and authorization of every operation."""

from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import select

from nearbeat.extensions import db, metadata
from tests.chat_support import send_text
from tests.location_support import end_trip, start_trip
from tests.operation_support import (
    EXAMPLE_QUERIES,
    OPERATIONS,
    build_example_bodies,
    build_target,
)
from tests.reading_support import build_reading, upload_readings
from tests.support import create_phone

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /app-store-notifications",
    "POST /sessions",
    "POST /sessions/refresh",
    "POST /sign-in-codes",
}
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if operation not in PUBLIC_OPERATIONS]
OPERATIONS_WITH_IDS = [
    *(operation for operation in OPERATIONS if "{" in operation),
    "POST /reports",
]
# These succeed without effect when the caller has no such resource.
IDEMPOTENT_DELETIONS = {"DELETE /blocks/{user_id}"}


def test_document_marks_only_the_expected_operations_as_public():
    unsecured = {name for name, definition in OPERATIONS.items() if "security" not in definition}

    assert unsecured == PUBLIC_OPERATIONS


def list_accepting_operations(client, headers):
    targets = {operation: build_target(operation) for operation in PRIVATE_OPERATIONS}
    return [
        operation
        for operation, (method, path) in targets.items()
        if client.open(f"/api{path}", method=method, headers=headers).status_code != 401
    ]


def test_private_operations_refuse_a_missing_token(client):
    assert list_accepting_operations(client, {}) == []


def test_private_operations_refuse_a_refresh_token(client, viewer):
    headers = {"Authorization": f"Bearer {viewer.tokens.refresh_token}"}

    assert list_accepting_operations(client, headers) == []


def test_private_operations_refuse_a_revoked_token(client, viewer):
    viewer.delete("/sessions/current")
    headers = {"Authorization": f"Bearer {viewer.tokens.access_token}"}

    assert list_accepting_operations(client, headers) == []


@pytest.fixture
def friend_resource_ids(viewer, friend):
    """Give `friend` every kind of resource, shared with `viewer`. Return the ids by parameter."""
    friend.share_with(viewer, heartRate=True, vitals=True, location=True, trips=True)
    image = BytesIO()
    Image.new("RGB", (8, 8)).save(image, "PNG")
    friend.put("/me/avatar", data={"image": (BytesIO(image.getvalue()), "avatar.png")})
    upload_readings(friend, build_reading())
    send_text(friend, viewer)
    friend.post("/friend-requests", {"inviteCode": create_phone().user.invite_code})
    finished_trip = start_trip(friend, viewer)
    end_trip(friend, finished_trip)
    return {
        "friend_id": friend.id,
        "user_id": friend.id,
        "session_id": friend.session_id,
        "route_id": finished_trip["id"],
        "trip_id": start_trip(friend, viewer)["id"],
    }


def read_all_rows():
    return [db.session.execute(select(table)).all() for table in metadata.sorted_tables]


@pytest.mark.parametrize("operation", OPERATIONS_WITH_IDS)
def test_operation_refuses_the_ids_of_another_member(
    stranger, friend, friend_resource_ids, operation
):
    method, template = operation.split()
    body = build_example_bodies(stranger, friend).get(operation)
    previous_rows = read_all_rows()

    response = stranger.send_request(
        method,
        template.format(**friend_resource_ids),
        body,
        query_string=EXAMPLE_QUERIES.get(operation),
    )

    assert response.status_code == (204 if operation in IDEMPOTENT_DELETIONS else 404)
    assert read_all_rows() == previous_rows
