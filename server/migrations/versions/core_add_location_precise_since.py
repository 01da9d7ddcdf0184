"""Add the time since which a location is shared precisely"""

import sqlalchemy as sa
from alembic import op

revision = "core_precise_since"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "share_policies", sa.Column("location_precise_since", sa.BigInteger(), nullable=False)
    )
