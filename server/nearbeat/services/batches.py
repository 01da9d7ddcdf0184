"""Large deletions and updates, split into short transactions."""

from sqlalchemy import Delete, Update

from nearbeat.extensions import db

BATCH_SIZE = 5000


def execute_in_batches(statement: Delete | Update, batch_size: int | None = None) -> None:
    """Repeat `statement` until it matches no more rows, committing after each batch."""
    batch_size = batch_size or BATCH_SIZE
    batch_statement = statement.with_dialect_options(mysql_limit=batch_size)
    row_count = batch_size
    while row_count == batch_size:
        row_count = db.session.connection().execute(batch_statement).rowcount
        db.session.commit()
