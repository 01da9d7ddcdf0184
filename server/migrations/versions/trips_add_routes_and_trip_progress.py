"""Add routes, location points, location settings and trip progress"""

import sqlalchemy as sa
from alembic import op

revision = "trips"
down_revision = "0001"

OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


def reference(table: str, column: str, target: str) -> sa.ForeignKeyConstraint:
    name = op.f(f"fk_{table}_{column}")
    return sa.ForeignKeyConstraint([column], [f"{target}.id"], name=name, ondelete="CASCADE")


def upgrade() -> None:
    is_active = sa.Computed("IF(state = 'active', 1, NULL)", persisted=True)
    op.add_column("trips", sa.Column("is_active", sa.Boolean(), is_active))
    op.add_column("trips", sa.Column("distance_m", sa.Double(), nullable=False))
    op.add_column("trips", sa.Column("best_remaining_m", sa.Double(), nullable=False))
    op.create_unique_constraint(
        op.f("uq_trips_is_active_user_id"), "trips", ["is_active", "user_id"]
    )
    op.create_index(op.f("ix_trips_user_id_ended_at"), "trips", ["user_id", "ended_at"])
    op.create_index(op.f("ix_trips_started_at"), "trips", ["started_at"])
    op.drop_index(op.f("ix_trips_user_id"), "trips")
    op.create_table(
        "location_settings",
        sa.Column("user_id", sa.BINARY(16), primary_key=True),
        sa.Column("recording_since", sa.BigInteger()),
        sa.Column("history_deleted_at", sa.BigInteger()),
        reference("location_settings", "user_id", "users"),
        **OPTIONS,
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.BINARY(16), primary_key=True),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("trip_id", sa.BINARY(16), index=True),
        sa.Column("started_at", sa.BigInteger(), nullable=False, index=True),
        sa.Column("ended_at", sa.BigInteger(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("point_count", sa.BigInteger(), nullable=False),
        sa.Column("thumbnail", sa.JSON(), nullable=False),
        sa.Index(op.f("ix_routes_user_id_ended_at"), "user_id", "ended_at"),
        reference("routes", "user_id", "users"),
        reference("routes", "trip_id", "trips"),
        **OPTIONS,
    )
    op.create_table(
        "location_points",
        sa.Column("user_id", sa.BINARY(16), primary_key=True),
        sa.Column("recorded_at", sa.BigInteger(), primary_key=True),
        sa.Column("route_id", sa.BINARY(16), nullable=False, index=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        reference("location_points", "user_id", "users"),
        reference("location_points", "route_id", "routes"),
        **OPTIONS,
    )
