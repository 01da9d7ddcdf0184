"""Add reports and moderation"""

import sqlalchemy as sa
from alembic import op

revision = "safety"
down_revision = "0001"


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
