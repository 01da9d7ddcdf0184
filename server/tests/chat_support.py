"""Chat requests, as the app makes them."""

from uuid import uuid4


def send_text(sender, recipient, body="Hello", **fields):
    message = {"id": str(uuid4()), "kind": "text", "body": body, **fields}
    return sender.post(f"/chats/{recipient.id}/messages", message)


def send_reaction(sender, recipient, emoji="👍"):
    return send_text(sender, recipient, emoji, kind="reaction")


def send_nudge(sender, recipient, **fields):
    return sender.post(f"/chats/{recipient.id}/nudges", {"id": str(uuid4()), **fields})


def mark_read(reader, friend, sequence):
    return reader.post(f"/chats/{friend.id}/read-receipts", {"sequence": sequence})


def get_page(viewer, friend, **query):
    return viewer.get(f"/chats/{friend.id}/messages", query_string=query)


def list_bodies(viewer, friend):
    return [message.get("body") for message in get_page(viewer, friend).json["messages"]]
