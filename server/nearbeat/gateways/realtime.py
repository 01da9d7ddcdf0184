"""Socket.IO output. Each socket is in exactly one room, named after its user."""

from collections.abc import Collection
from uuid import UUID

from nearbeat.extensions import socketio
from nearbeat.schemas.base import ResponseModel


def get_room_name(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_event(name: str, payload: ResponseModel, user_ids: Collection[UUID]) -> None:
    # Socket.IO broadcasts to every client when `to` is empty.
    if not user_ids:
        return
    rooms = [get_room_name(user_id) for user_id in user_ids]
    socketio.server.emit(name, payload.model_dump(), to=rooms)


def disconnect_socket(socket_id: str) -> None:
    socketio.server.disconnect(socket_id)
