"""Malformed input to every operation."""

import json
import math

import pytest

from nearbeat.app import MAX_JSON_BYTES
from nearbeat.extensions import limiter
from tests.operation_support import (
    EXAMPLE_QUERIES,
    JSON_OPERATIONS,
    build_example_bodies,
    build_target,
)

# name: (body, expected status)
MALFORMED_BODIES = {
    "oversized": (b'{"a": "' + b"x" * MAX_JSON_BYTES + b'"}', 413),
    "nested arrays": (b"[" * 100_000 + b"]" * 100_000, 400),
    "nested objects": (b'{"a":' * 100_000 + b"1" + b"}" * 100_000, 400),
    "long integer": (b'{"a": ' + b"9" * 100_000 + b"}", 400),
    "truncated": (b'{"a": ', 400),
    "empty": (b"", 400),
    "invalid UTF-8": (b'{"a": "\xff"}', 400),
    "array": (b"[]", 422),
    "string": (b'"text"', 422),
    "number": (b"1", 422),
}
INVALID_VALUES = ["\ud800", "x" * 200_000, 10**30, -(10**30), 10**400, math.nan, math.inf, [[]]]


@pytest.fixture
def send_input(viewer, friend, app_store_verifier):
    friend.share_with(viewer, heartRate=True, trips=True)

    def send(operation, **options):
        limiter.reset()
        target = build_target(operation, friend_id=friend.id, user_id=friend.id)
        return viewer.send_request(*target, content_type="application/json", **options)

    return send


def replace_each_leaf(document, value):
    """Yield each leaf's dotted path, with a copy of `document` in which that leaf is `value`."""
    if not isinstance(document, dict | list):
        yield "", value
        return
    for key in document if isinstance(document, dict) else range(len(document)):
        for path, child in replace_each_leaf(document[key], value):
            copy = document.copy()
            copy[key] = child
            yield f"{key}.{path}".rstrip("."), copy


def is_refusal_of(response, path):
    """Tell whether `response` names the field at `path` or, for a batch, the invalid item."""
    if response.status_code == 200:
        return bool(response.json.get("rejected") or response.json.get("dropped"))
    names = response.json.get("fields") or [response.json["message"].split()[0]]
    return response.status_code == 422 and any(path.startswith(name) for name in names)


def test_every_json_operation_has_an_example_body(viewer, friend):
    assert set(build_example_bodies(viewer, friend)) == set(JSON_OPERATIONS)


@pytest.mark.parametrize("name", MALFORMED_BODIES)
def test_malformed_body_is_refused(send_input, name):
    body, expected_status = MALFORMED_BODIES[name]

    statuses = {
        operation: send_input(operation, data=body).status_code for operation in JSON_OPERATIONS
    }

    assert statuses == dict.fromkeys(JSON_OPERATIONS, expected_status)


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
def test_invalid_value_is_refused_with_the_name_of_its_field(send_input, viewer, friend, operation):
    example = build_example_bodies(viewer, friend)[operation]

    for value in INVALID_VALUES:
        for path, body in replace_each_leaf(example, value):
            response = send_input(operation, data=json.dumps(body))

            assert is_refusal_of(response, path), (path, value)


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
def test_nul_character_is_refused(send_input, viewer, friend, operation):
    example = build_example_bodies(viewer, friend)[operation]

    for path, body in replace_each_leaf(example, "a\0b"):
        response = send_input(operation, data=json.dumps(body))

        assert 400 <= response.status_code < 500 or is_refusal_of(response, path), path


@pytest.mark.parametrize("key", ["\ud800", "\0"])
def test_unknown_field_with_an_unprintable_name_is_refused(send_input, key):
    assert send_input("PATCH /me", data=json.dumps({key: 1})).status_code == 422


@pytest.mark.parametrize("operation", EXAMPLE_QUERIES)
@pytest.mark.parametrize("value", ["", "\0", "-1", "9" * 5000])
def test_invalid_query_parameter_is_refused_with_its_name(send_input, operation, value):
    for name, query in replace_each_leaf(EXAMPLE_QUERIES[operation], value):
        assert name in send_input(operation, query_string=query).json["fields"]


def test_object_with_many_unknown_keys_gets_a_single_error(send_input):
    body = json.dumps(dict.fromkeys(range(50_000), 0))

    assert len(send_input("POST /sign-in-codes", data=body).json["fields"]) == 1


def test_syntax_error_names_its_position(send_input):
    response = send_input("PATCH /me", data=b'{"displayName": "Ada",}')

    assert "line 1 column" in response.json["message"]


def test_size_error_names_the_limit(send_input):
    response = send_input("PATCH /me", data=b" " * (MAX_JSON_BYTES + 1))

    assert str(MAX_JSON_BYTES) in response.json["message"]


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [
        ("GET", "/unknown", "not_found"),
        ("DELETE", "/friends/not-a-uuid", "not_found"),
        ("POST", "/circle", "method_not_allowed"),
    ],
)
def test_routing_error_has_a_code(viewer, method, path, expected_code):
    assert viewer.send_request(method, path).json["code"] == expected_code
