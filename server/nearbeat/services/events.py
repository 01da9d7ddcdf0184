"""Side effects that run only once the current transaction has committed."""

import logging
from collections.abc import Callable, Collection
from uuid import UUID

from flask import has_app_context
from sqlalchemy import Engine, event
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.orm import Session

from nearbeat.extensions import db
from nearbeat.gateways import realtime
from nearbeat.schemas.base import ResponseModel

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], None]) -> None:
    """Run `callback` after the commit. It cannot use the database, and its failure is logged."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def publish_event(name: str, payload: ResponseModel, user_ids: Collection[UUID]) -> None:
    run_after_commit(lambda: realtime.emit_event(name, payload, user_ids))


@event.listens_for(db.session, "after_commit")
def run_callbacks(session: Session) -> None:
    for callback in session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed")


@event.listens_for(db.session, "after_rollback")
def discard_callbacks(session: Session) -> None:
    session.info.pop(CALLBACKS_KEY, None)


@event.listens_for(Engine, "handle_error")
def report_uncertain_commit(context: ExceptionContext) -> None:
    """A commit whose connection broke may have succeeded, although its callbacks never run."""
    if context.is_disconnect and has_app_context() and db.session.info.get(CALLBACKS_KEY):
        realtime.report_lost_events()
