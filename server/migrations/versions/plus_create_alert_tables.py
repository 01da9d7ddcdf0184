"""Create the alert tables"""

import sqlalchemy as sa
from alembic import op

revision = "plus_alerts"
down_revision = "0001"


def upgrade() -> None:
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


def downgrade() -> None:
    op.drop_table("alert_cooldowns")
    op.drop_table("alert_rules")
