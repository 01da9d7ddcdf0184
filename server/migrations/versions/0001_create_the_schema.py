"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("purpose", sa.Enum("member", "moderator", name="codepurpose"), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column(
            "state", sa.Enum("active", "suspended", "deleted", name="userstate"), nullable=False
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("avatar_updated_at", sa.BigInteger(), nullable=True),
        sa.Column("invite_code", sa.String(length=8), nullable=False),
        sa.Column("status_emoji", sa.Text(), nullable=True),
        sa.Column("status_text", sa.Text(), nullable=True),
        sa.Column("status_expires_at", sa.BigInteger(), nullable=True),
        sa.Column("plan_expires_at", sa.BigInteger(), nullable=True),
        sa.Column("is_sharing_paused", sa.Boolean(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_users_invite_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_users_state"), "users", ["state"], unique=False)
    op.create_table(
        "avatars",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("jpeg", mysql.MEDIUMBLOB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_avatars_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.BINARY(16), nullable=False),
        sa.Column("blocked_id", sa.BINARY(16), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "friendships",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("user_a_id", sa.BINARY(16), nullable=False),
        sa.Column("user_b_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "active", "blocked", "removed", name="friendshipstate"),
            nullable=False,
        ),
        sa.Column("requested_by_id", sa.BINARY(16), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_a_id"], ["users.id"], name=op.f("fk_friendships_user_a_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_b_id"], ["users.id"], name=op.f("fk_friendships_user_b_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_a_id", "user_b_id", name=op.f("uq_friendships_user_a_id_user_b_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_friendships_user_b_id"), "friendships", ["user_b_id"], unique=False)
    op.create_table(
        "latest_locations",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("recorded_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_latest_locations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "latest_readings",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "hr", "restingHr", "steps", "sleepMin", "spo2", "bpSys", "bpDia", name="readingtype"
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("measured_at", sa.BigInteger(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_latest_readings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "type"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "friendRequest",
                "friendAccepted",
                "message",
                "nudge",
                "tripStarted",
                "tripArrived",
                "tripEnded",
                "tripLate",
                "tripReminder",
                "hrHigh",
                "hrLow",
                "resumedSharing",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.BINARY(16), nullable=False),
        sa.Column("trip_id", sa.BINARY(16), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("path", sa.String(length=120), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_expires_at"), "notifications", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("socket_id", sa.String(length=64), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("last_seen_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_sessions_last_seen_at"), "sessions", ["last_seen_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "trips",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("dest_name", sa.Text(), nullable=False),
        sa.Column("dest_lat", sa.Double(), nullable=False),
        sa.Column("dest_lng", sa.Double(), nullable=False),
        sa.Column(
            "mode", sa.Enum("walk", "drive", "transit", "cycle", name="travelmode"), nullable=False
        ),
        sa.Column(
            "state",
            sa.Enum("active", "arrived", "ended", "expired", name="tripstate"),
            nullable=False,
        ),
        sa.Column("started_at", sa.BigInteger(), nullable=False),
        sa.Column("eta_at", sa.BigInteger(), nullable=False),
        sa.Column("ended_at", sa.BigInteger(), nullable=True),
        sa.Column("reminder_sent_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_trips_user_id"), "trips", ["user_id"], unique=False)
    op.create_table(
        "share_policies",
        sa.Column("owner_id", sa.BINARY(16), nullable=False),
        sa.Column("friend_id", sa.BINARY(16), nullable=False),
        sa.Column("friendship_id", sa.BINARY(16), nullable=False),
        sa.Column("heart_rate", sa.Boolean(), nullable=False),
        sa.Column("heart_rate_ends_at", sa.BigInteger(), nullable=True),
        sa.Column("vitals", sa.Boolean(), nullable=False),
        sa.Column("vitals_ends_at", sa.BigInteger(), nullable=True),
        sa.Column("location", sa.Boolean(), nullable=False),
        sa.Column("location_ends_at", sa.BigInteger(), nullable=True),
        sa.Column("location_enabled_at", sa.BigInteger(), nullable=False),
        sa.Column("is_location_approximate", sa.Boolean(), nullable=False),
        sa.Column("trips", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["friend_id"],
            ["users.id"],
            name=op.f("fk_share_policies_friend_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["friendship_id"],
            ["friendships.id"],
            name=op.f("fk_share_policies_friendship_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_share_policies_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "friend_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_share_policies_friend_id"), "share_policies", ["friend_id"], unique=False
    )
    op.create_index(
        op.f("ix_share_policies_friendship_id"), "share_policies", ["friendship_id"], unique=False
    )
    op.create_table(
        "trip_followers",
        sa.Column("trip_id", sa.BINARY(16), nullable=False),
        sa.Column("follower_id", sa.BINARY(16), nullable=False),
        sa.ForeignKeyConstraint(
            ["follower_id"],
            ["users.id"],
            name=op.f("fk_trip_followers_follower_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_followers_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "follower_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_trip_followers_follower_id"), "trip_followers", ["follower_id"], unique=False
    )
