"""Repeats a request whose transaction MySQL rolled back to resolve a deadlock.

A write locks its user's row. Inserting a row that references a friend, such as a notification,
then takes a shared lock on the friend's row, so two friends who write at once can deadlock.
"""

from collections.abc import Callable
from functools import wraps
from typing import Any

from sqlalchemy.exc import OperationalError

from nearbeat.extensions import db

ER_LOCK_DEADLOCK = 1213
MAX_RETRY_COUNT = 3


def is_deadlock(error: OperationalError) -> bool:
    return error.orig is not None and error.orig.args[0] == ER_LOCK_DEADLOCK


def retry_on_deadlock(view: Callable[..., Any]) -> Callable[..., Any]:
    @wraps(view)
    def run_view(**path_parameters: Any) -> Any:
        for _ in range(MAX_RETRY_COUNT):
            try:
                return view(**path_parameters)
            except OperationalError as error:
                if not is_deadlock(error):
                    raise
                db.session.rollback()
        return view(**path_parameters)

    return run_view
