"""Settings for `gunicorn`, which reads this file from its working directory."""

from typing import Any

wsgi_app = "nearbeat.wsgi:app"
worker_class = "gevent"
# Each open socket occupies one connection.
worker_connections = 20_000


def post_worker_init(worker: Any) -> None:
    # Imported after gevent has patched the worker's standard library.
    from nearbeat.jobs import start_scheduler

    start_scheduler(worker.wsgi)
