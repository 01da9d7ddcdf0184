"""The API's operations, each named "METHOD /path", for tests that cover all of them."""

import re
from uuid import uuid4

from dev.app import create_app
from dev.purchase_verifier import build_receipt
from nearbeat.clock import HOUR_MS, get_current_time
from nearbeat.models.billing import ProductId
from tests.location_support import build_point, build_trip_request
from tests.reading_support import build_reading

# Parametrization needs the document during collection, before the `app` fixture exists.
OPENAPI_DOCUMENT = create_app().spec
OPERATIONS = {
    f"{method.upper()} {path.removeprefix('/api')}": definition
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in path_item.items()
}
JSON_OPERATIONS = [
    operation
    for operation, definition in OPERATIONS.items()
    if "application/json" in definition.get("requestBody", {}).get("content", {})
]

EXAMPLE_QUERIES = {
    "GET /chats/{friend_id}/messages": {"before": 10, "limit": 10},
    "GET /me/routes": {"before": 0},
    "GET /users/{user_id}/history": {"metric": "hr", "range": "week"},
}


def build_example_bodies(phone, other):
    """Build a well-formed body per JSON operation, as `phone` would send it about `other`."""
    now = get_current_time()
    receipt = build_receipt(phone.id, ProductId.MONTHLY, now)
    return {
        "PATCH /alert-settings": {"tripUpdates": {"enabled": False}, "hrHigh": {"threshold": 120}},
        "PATCH /friends/{friend_id}/sharing": {"heartRate": False, "endsAt": now + HOUR_MS},
        "PATCH /me": {"displayName": "Ada", "isOnboarded": True},
        "POST /app-store-notifications": {"signedPayload": "a.b.c"},
        "POST /chats/{friend_id}/messages": {"id": str(uuid4()), "kind": "text", "body": "Hi"},
        "POST /chats/{friend_id}/nudges": {"id": str(uuid4())},
        "POST /chats/{friend_id}/read-receipts": {"sequence": 1},
        "POST /friend-requests": {"inviteCode": other.user.invite_code},
        "POST /notifications/acknowledgements": {"ids": [str(uuid4())]},
        "POST /purchases": {"store": "apple", "receipt": receipt},
        "POST /readings": {
            "readings": [build_reading(recordId="new")],
            "deletedRecordIds": ["old"],
            "utcOffsetMinutes": 0,
        },
        "POST /reports": {"targetId": str(other.id), "reason": "spam", "note": "Links"},
        "POST /sessions": {"email": "ada@example.com", "code": "123456", "deviceName": "Pixel"},
        "POST /sessions/refresh": {"refreshToken": phone.tokens.refresh_token},
        "POST /sign-in-codes": {"email": "ada@example.com"},
        "POST /locations": {"points": [build_point()]},
        "POST /trip-estimates": {"lat": 43.65, "lng": -79.38, "destLat": 43.67, "destLng": -79.39},
        "POST /trips": build_trip_request(other),
        "POST /trips/{trip_id}/arrive": {"endedAt": now},
        "POST /trips/{trip_id}/end": {"endedAt": now},
        "PUT /me/location-settings": {"isRecordingRoutes": True},
        "PUT /me/device": {"pushToken": "token", "platform": "ios"},
        "PUT /me/sharing-pause": {"isPaused": False},
        "PUT /me/status": {"emoji": "☕", "text": "Slow morning"},
    }


def build_target(operation, **ids):
    """Return the method and path of `operation`. A path parameter not in `ids` is random."""
    method, template = operation.split()
    return method, re.sub(r"{(\w+)}", lambda match: str(ids.get(match[1], uuid4())), template)
