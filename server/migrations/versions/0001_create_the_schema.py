"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "moderators",
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("session_id", sa.BINARY(16), nullable=True),
        sa.Column("session_expires_at", sa.BigInteger(), nullable=True),
        sa.PrimaryKeyConstraint("email"),
        sa.UniqueConstraint("session_id", name=op.f("uq_moderators_session_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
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
    op.create_index(
        op.f("ix_users_status_expires_at"), "users", ["status_expires_at"], unique=False
    )
    op.create_table(
        "alert_cooldowns",
        sa.Column("owner_id", sa.BINARY(16), nullable=False),
        sa.Column("viewer_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "kind", sa.Enum("heartRate", "resumedSharing", name="cooldownkind"), nullable=False
        ),
        sa.Column("ends_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_alert_cooldowns_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["viewer_id"],
            ["users.id"],
            name=op.f("fk_alert_cooldowns_viewer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "viewer_id", "kind"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_alert_cooldowns_viewer_id"), "alert_cooldowns", ["viewer_id"], unique=False
    )
    op.create_table(
        "alert_rules",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hrHigh", "hrLow", "resumedSharing", "tripLate", "tripUpdates", name="alertkind"
            ),
            nullable=False,
        ),
        sa.Column("threshold", sa.BigInteger(), nullable=True),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_rules_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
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
        "daily_summaries",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "hr", "restingHr", "steps", "sleepMin", "spo2", "bpSys", "bpDia", name="readingtype"
            ),
            nullable=False,
        ),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("min_value", sa.Double(), nullable=False),
        sa.Column("max_value", sa.Double(), nullable=False),
        sa.Column("value_sum", sa.Double(), nullable=False),
        sa.Column("reading_count", sa.BigInteger(), nullable=False),
        sa.Column("first_measured_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_summaries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "type", "local_date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "entitlements",
        sa.Column("store", sa.Enum("apple", "google", name="store"), nullable=False),
        sa.Column("original_tx_id", sa.String(length=700), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum("app.nearbeat.plus.monthly", "app.nearbeat.plus.annual", name="productid"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.Column("purchased_at", sa.BigInteger(), nullable=False),
        sa.Column("issued_at", sa.BigInteger(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("next_check_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "original_tx_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_entitlements_store_next_check_at"),
        "entitlements",
        ["store", "next_check_at"],
        unique=False,
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"], unique=False)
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
        sa.Column("user_a_final_name", sa.Text(), nullable=True),
        sa.Column("user_b_final_name", sa.Text(), nullable=True),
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
        "health_states",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("utc_offset_minutes", sa.SmallInteger(), nullable=False),
        sa.Column("deleted_until", sa.BigInteger(), nullable=True),
        sa.Column("oldest_measured_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_health_states_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_health_states_oldest_measured_at"),
        "health_states",
        ["oldest_measured_at"],
        unique=False,
    )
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
        "location_settings",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("recording_since", sa.BigInteger(), nullable=True),
        sa.Column("history_deleted_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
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
        sa.Column("message_sequence", sa.BigInteger(), nullable=True),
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
        "readings",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "hr", "restingHr", "steps", "sleepMin", "spo2", "bpSys", "bpDia", name="readingtype"
            ),
            nullable=False,
        ),
        sa.Column("measured_at", sa.BigInteger(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("source", sa.Enum("phone", "watch", name="readingsource"), nullable=False),
        sa.Column("record_id", sa.String(length=128), nullable=True),
        sa.Column("uploaded_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_readings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "type", "measured_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_readings_user_id_record_id"), "readings", ["user_id", "record_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("reporter_id", sa.BINARY(16), nullable=False),
        sa.Column("target_id", sa.BINARY(16), nullable=False),
        sa.Column("target_name", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("spam", "harassment", "impersonation", "other", name="reportreason"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "state", sa.Enum("open", "actioned", "dismissed", name="reportstate"), nullable=False
        ),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["target_id"], ["users.id"], name=op.f("fk_reports_target_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_state_created_at"), "reports", ["state", "created_at"], unique=False
    )
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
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
        sa.Column(
            "is_active",
            sa.Boolean(),
            sa.Computed("IF(state = 'active', 1, NULL)", persisted=True),
            nullable=True,
        ),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("best_remaining_m", sa.Double(), nullable=False),
        sa.Column("started_at", sa.BigInteger(), nullable=False),
        sa.Column("eta_at", sa.BigInteger(), nullable=False),
        sa.Column("ended_at", sa.BigInteger(), nullable=True),
        sa.Column("reminder_sent_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trips_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("is_active", "user_id", name=op.f("uq_trips_is_active_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_trips_started_at"), "trips", ["started_at"], unique=False)
    op.create_index(
        op.f("ix_trips_user_id_ended_at"), "trips", ["user_id", "ended_at"], unique=False
    )
    op.create_table(
        "chat_members",
        sa.Column("friendship_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.Column("unread_count", sa.BigInteger(), nullable=False),
        sa.Column("read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("read_at", sa.BigInteger(), nullable=True),
        sa.Column("nudge_sent_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["friendship_id"],
            ["friendships.id"],
            name=op.f("fk_chat_members_friendship_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("friendship_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_chat_members_user_id"), "chat_members", ["user_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("session_id", sa.BINARY(16), nullable=False),
        sa.Column("push_token", sa.String(length=255), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="deviceplatform"), nullable=False),
        sa.Column("last_seen_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_devices_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id"),
        sa.UniqueConstraint("push_token", name=op.f("uq_devices_push_token")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "messages",
        sa.Column("friendship_id", sa.BINARY(16), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("sender_id", sa.BINARY(16), nullable=False),
        sa.Column("kind", sa.Enum("text", "reaction", "nudge", name="messagekind"), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("read_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["friendship_id"],
            ["friendships.id"],
            name=op.f("fk_messages_friendship_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("friendship_id", "sequence"),
        sa.UniqueConstraint("id", name=op.f("uq_messages_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind", sa.Enum("dismiss", "suspend", "unsuspend", name="actionkind"), nullable=False
        ),
        sa.Column("moderator_email", sa.String(length=254), nullable=False),
        sa.Column("target_id", sa.BINARY(16), nullable=False),
        sa.Column("report_id", sa.BINARY(16), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_moderation_actions_report_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["target_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_target_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_moderation_actions_report_id"), "moderation_actions", ["report_id"], unique=False
    )
    op.create_index(
        op.f("ix_moderation_actions_target_id"), "moderation_actions", ["target_id"], unique=False
    )
    op.create_table(
        "notification_acknowledgements",
        sa.Column("notification_id", sa.BINARY(16), nullable=False),
        sa.Column("session_id", sa.BINARY(16), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_notification_acknowledgements_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_notification_acknowledgements_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id", "session_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_notification_acknowledgements_session_id"),
        "notification_acknowledgements",
        ["session_id"],
        unique=False,
    )
    op.create_table(
        "reported_messages",
        sa.Column("report_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("is_from_reporter", sa.Boolean(), nullable=False),
        sa.Column("kind", sa.Enum("text", "reaction", "nudge", name="messagekind"), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_reported_messages_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id", "position"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("trip_id", sa.BINARY(16), nullable=True),
        sa.Column("started_at", sa.BigInteger(), nullable=False),
        sa.Column("ended_at", sa.BigInteger(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("point_count", sa.BigInteger(), nullable=False),
        sa.Column("thumbnail", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_routes_trip_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_routes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_routes_started_at"), "routes", ["started_at"], unique=False)
    op.create_index(op.f("ix_routes_trip_id"), "routes", ["trip_id"], unique=False)
    op.create_index(
        op.f("ix_routes_user_id_ended_at"), "routes", ["user_id", "ended_at"], unique=False
    )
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
        sa.Column("location_precise_since", sa.BigInteger(), nullable=False),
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
    op.create_table(
        "location_points",
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("recorded_at", sa.BigInteger(), nullable=False),
        sa.Column("route_id", sa.BINARY(16), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["route_id"],
            ["routes.id"],
            name=op.f("fk_location_points_route_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_points_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "recorded_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_location_points_route_id"), "location_points", ["route_id"], unique=False
    )
