"""Runs migrations on the database of the current Flask application."""

from alembic import context

from nearbeat.extensions import db, metadata
from nearbeat.models.base import BinaryUuid


def render_item(kind: str, item: object, autogen_context: object) -> str | bool:
    """Write the underlying type of a custom column type, so revisions import no model code."""
    return "sa.BINARY(16)" if isinstance(item, BinaryUuid) else False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)  # type: ignore[arg-type]
    with context.begin_transaction():
        context.run_migrations()
