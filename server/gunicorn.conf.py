"""Settings for `gunicorn`, which reads this file from its working directory."""

import gc
from typing import Any

wsgi_app = "nearbeat.wsgi:app"
worker_class = "gevent"
# Each open socket occupies one connection.
worker_connections = 20_000
# A phone that has lost its network never confirms that its socket is closed.
graceful_timeout = 10


def post_worker_init(worker: Any) -> None:
    # Imported after gevent has patched the worker's standard library.
    from nearbeat.worker import start_background_tasks

    start_background_tasks(worker)
    # Later garbage collections skip the objects of the imported modules.
    gc.freeze()


def worker_exit(server: Any, worker: Any) -> None:
    if worker.booted:
        from nearbeat.worker import stop_background_tasks

        stop_background_tasks()
