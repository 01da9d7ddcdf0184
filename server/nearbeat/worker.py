"""The background tasks of a gunicorn worker."""

from typing import Any

from nearbeat.extensions import socketio
from nearbeat.gateways import realtime
from nearbeat.jobs import start_scheduler

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.25


def start_background_tasks(worker: Any) -> None:
    if event_bus := realtime.get_event_bus():
        event_bus.initialize()
    start_scheduler(worker.wsgi)
    socketio.start_background_task(close_sockets_during_shutdown, worker)


def close_sockets_during_shutdown(worker: Any) -> None:
    """gunicorn waits for an open socket as for a request, and has no hook for SIGTERM."""
    while True:
        socketio.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
        if not worker.alive:
            realtime.close_all_transports()


def stop_background_tasks() -> None:
    if event_bus := realtime.get_event_bus():
        event_bus.stop()
