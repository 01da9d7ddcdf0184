"""Large deletions, split into short transactions."""

from sqlalchemy import Delete

from nearbeat.extensions import db

DELETE_BATCH_SIZE = 5000


def delete_in_batches(statement: Delete) -> None:
    """Repeat `statement` until it matches no more rows, committing after each batch."""
    batch_statement = statement.with_dialect_options(mysql_limit=DELETE_BATCH_SIZE)
    row_count = DELETE_BATCH_SIZE
    while row_count == DELETE_BATCH_SIZE:
        row_count = db.session.connection().execute(batch_statement).rowcount
        db.session.commit()
