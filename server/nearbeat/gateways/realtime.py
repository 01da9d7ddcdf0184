"""Socket.IO output. Each socket is in exactly one room, named after its user."""

import logging
from collections.abc import Collection
from threading import Lock
from uuid import UUID

from socketio import Manager

from nearbeat.extensions import socketio
from nearbeat.gateways.event_bus import RedisEventBus
from nearbeat.schemas.base import ResponseModel

logger = logging.getLogger(__name__)

NAMESPACE = "/"
ROOM_PREFIX = "user:"
# Each closed socket causes a handshake and a refetch.
RESYNCHRONIZED_SOCKETS_PER_SECOND = 100

# Keeps overlapping resynchronizations within that rate.
resynchronization_lock = Lock()


def create_client_manager(redis_url: str | None) -> Manager:
    return RedisEventBus(redis_url, resynchronize_sockets) if redis_url else Manager()


def get_event_bus() -> RedisEventBus | None:
    manager = socketio.server.manager
    return manager if isinstance(manager, RedisEventBus) else None


def get_room_name(user_id: UUID) -> str:
    return f"{ROOM_PREFIX}{user_id}"


def emit_event(name: str, payload: ResponseModel, user_ids: Collection[UUID]) -> None:
    # Socket.IO broadcasts to every client when `to` is empty.
    if not user_ids:
        return
    rooms = [get_room_name(user_id) for user_id in user_ids]
    socketio.server.emit(name, payload.model_dump(), to=rooms)


def disconnect_socket(socket_id: str) -> None:
    socketio.server.disconnect(socket_id)


def report_lost_events() -> None:
    """Resynchronize the sockets of every process."""
    if event_bus := get_event_bus():
        event_bus.report_loss()
    else:
        resynchronize_sockets()


def resynchronize_sockets() -> None:
    """Stop all events to this process's sockets at once, then close them at a limited rate."""
    manager = socketio.server.manager
    transport_ids: list[str] = []
    for room in list(manager.rooms.get(NAMESPACE, {})):
        if room and room.startswith(ROOM_PREFIX):
            transport_ids += dict(manager.get_participants(NAMESPACE, room)).values()
            manager.basic_close_room(room, NAMESPACE)
    if transport_ids:
        logger.warning("Closing %d sockets that may have missed events", len(transport_ids))
        socketio.start_background_task(close_transports_gradually, transport_ids)


def close_transports_gradually(transport_ids: list[str]) -> None:
    with resynchronization_lock:
        for transport_id in transport_ids:
            close_transport(transport_id)
            socketio.sleep(1 / RESYNCHRONIZED_SOCKETS_PER_SECOND)


def close_all_transports() -> None:
    for transport_id in list(socketio.server.eio.sockets):
        close_transport(transport_id)


def close_transport(transport_id: str) -> None:
    """Close a WebSocket. Unlike after `disconnect_socket`, the app refreshes no token first."""
    # The call waits until the client has accepted the queued packets.
    socketio.start_background_task(socketio.server.eio.disconnect, transport_id)
