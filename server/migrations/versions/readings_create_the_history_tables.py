"""Create the tables of reading history"""

import sqlalchemy as sa
from alembic import op

revision = "readings"
down_revision = "0001"

TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}
READING_TYPE = sa.Enum(
    "hr", "restingHr", "steps", "sleepMin", "spo2", "bpSys", "bpDia", name="readingtype"
)


def build_user_column(table_name: str) -> sa.Column:
    foreign_key = sa.ForeignKey("users.id", name=f"fk_{table_name}_user_id", ondelete="CASCADE")
    return sa.Column("user_id", sa.BINARY(16), foreign_key, primary_key=True)


def upgrade() -> None:
    op.create_table(
        "readings",
        build_user_column("readings"),
        sa.Column("type", READING_TYPE, primary_key=True),
        sa.Column("measured_at", sa.BigInteger(), primary_key=True),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("source", sa.Enum("phone", "watch", name="readingsource"), nullable=False),
        sa.Column("record_id", sa.String(length=128), nullable=True),
        sa.Column("uploaded_at", sa.BigInteger(), nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_index("ix_readings_user_id_record_id", "readings", ["user_id", "record_id"])
    op.create_table(
        "daily_summaries",
        build_user_column("daily_summaries"),
        sa.Column("type", READING_TYPE, primary_key=True),
        sa.Column("local_date", sa.Date(), primary_key=True),
        sa.Column("min_value", sa.Double(), nullable=False),
        sa.Column("max_value", sa.Double(), nullable=False),
        sa.Column("value_sum", sa.Double(), nullable=False),
        sa.Column("reading_count", sa.BigInteger(), nullable=False),
        sa.Column("first_measured_at", sa.BigInteger(), nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "health_states",
        build_user_column("health_states"),
        sa.Column("utc_offset_minutes", sa.SmallInteger(), nullable=False),
        sa.Column("deleted_until", sa.BigInteger(), nullable=True),
        sa.Column("oldest_measured_at", sa.BigInteger(), nullable=True),
        **TABLE_OPTIONS,
    )
    op.create_index("ix_health_states_oldest_measured_at", "health_states", ["oldest_measured_at"])
