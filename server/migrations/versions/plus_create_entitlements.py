"""Create the entitlements table"""

import sqlalchemy as sa
from alembic import op

revision = "plus_billing"
down_revision = "0001"


def upgrade() -> None:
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


def downgrade() -> None:
    op.drop_table("entitlements")
