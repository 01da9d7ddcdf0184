"""Compares what a phone receives with what the visibility model allows."""

from uuid import UUID

from tests.chat_support import get_page
from tests.reading_support import request_history
from tests.visibility_model import DATA_TYPES

DATA_TYPES_BY_READING = {"hr": "heartRate", "spo2": "vitals"}


def check_access(model, owner, viewer, access):
    shared_types = {data_type for data_type in DATA_TYPES if access[data_type]}
    assert shared_types == model.get_shared_types(owner, viewer)


def check_location(model, owner, viewer, location):
    member = model.members[owner]
    precision = model.get_location_precision(owner, viewer)
    if location is None:
        # The server may discard an earlier point that nobody could see at some moment.
        assert precision is None or member.sampled_at < model.now
        return
    is_precise = location["lat"] == member.position["lat"]
    assert precision == ("precise" if is_precise else "approximate")


def check_notification(model, recipient, notification):
    assert model.can_be_notified(notification["kind"], UUID(notification["actorId"]), recipient)


def check_circle(model, phone):
    viewer = phone.id
    entries = {UUID(entry["id"]): entry for entry in phone.get("/circle").json["friends"]}
    assert set(entries) == {owner for owner in model.members if model.are_friends(owner, viewer)}
    for owner, entry in entries.items():
        check_access(model, owner, viewer, entry["access"])
        check_location(model, owner, viewer, entry.get("location"))
        assert ("heartRate" in entry) == model.can_see_sample(owner, viewer, "heartRate")
        assert ("trip" in entry) == (viewer in model.members[owner].followers)


def check_pending_notifications(model, phone):
    for notification in phone.get("/notifications").json["notifications"]:
        check_notification(model, phone.id, notification)


def check_friend_page(model, phone, owner_phone):
    """Check everything that `phone` can request about the user of `owner_phone`."""
    viewer, owner = phone.id, owner_phone.id
    member = model.members[owner]

    readings = phone.get(f"/users/{owner}/readings/latest").json.get("readings", [])
    assert {DATA_TYPES_BY_READING[reading["type"]] for reading in readings} == {
        data_type
        for data_type in DATA_TYPES_BY_READING.values()
        if model.can_see_sample(owner, viewer, data_type)
    }

    history = request_history(phone, owner_phone, metric="spo2", history_range="quarter")
    is_shared = "vitals" in model.get_shared_types(owner, viewer)
    assert (history.status_code == 200) == (is_shared and model.has_plus(owner, viewer))

    bodies = [message["body"] for message in get_page(phone, owner_phone).json.get("messages", [])]
    assert bodies == (model.chats[owner, viewer] if model.are_friends(owner, viewer) else [])

    if member.trip_id is not None:
        path = phone.get(f"/trips/{member.trip_id}/path")
        assert (path.status_code == 200) == (viewer in member.followers)


def check_event(model, previous_model, viewer, name, payload):
    """Check a socket event of the step that changed `previous_model` into `model`."""
    owner = UUID(payload["friendId"]) if "friendId" in payload else None
    if owner == viewer:
        return
    match name, payload:
        case ("notification:new", {"kind": "tripEnded", "actorId": owner_id}) | (
            "trip:update",
            {"friendId": owner_id, "trip": {"endedAt": _}},
        ):
            assert viewer in previous_model.members[UUID(owner_id)].followers
        case "notification:new", _:
            check_notification(model, viewer, payload)
        case "trip:update", _:
            assert viewer in model.members[owner].followers
        case "location:update", {"location": {"isApproximate": True}} if (
            viewer in previous_model.members[owner].followers
        ):
            # A trip's end coarsens the pin before a pause or suspension of the same step hides it.
            assert "location" in previous_model.get_shared_types(owner, viewer)
        case "location:update", {"location": location}:
            check_location(model, owner, viewer, location)
        case "reading:new", {"type": reading_type}:
            assert model.can_see_sample(owner, viewer, DATA_TYPES_BY_READING[reading_type])
        case "policy:changed", {"access": access}:
            check_access(model, owner, viewer, access)
        case "message:new" | "friend:changed" | "sharing:changed", _:
            assert model.are_friends(owner, viewer)
        case _:
            # Any other event may only tell the phone to reload or remove a member.
            assert set(payload) <= {"friendId"}, name
