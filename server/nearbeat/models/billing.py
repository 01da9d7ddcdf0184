from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.models.base import TABLE_OPTIONS, Base, reference_user

MAX_TRANSACTION_ID_LENGTH = 700


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class ProductId(StrEnum):
    MONTHLY = "app.nearbeat.plus.monthly"
    ANNUAL = "app.nearbeat.plus.annual"


class Entitlement(Base):
    """The newest known state of one store subscription. It grants Plus until `expires_at`."""

    __tablename__ = "entitlements"
    __table_args__ = (Index(None, "store", "next_check_at"), TABLE_OPTIONS)

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's `originalTransactionId`, or Google's purchase token.
    original_tx_id: Mapped[str] = mapped_column(String(MAX_TRANSACTION_ID_LENGTH), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    product_id: Mapped[ProductId]
    expires_at: Mapped[int]
    purchased_at: Mapped[int]
    issued_at: Mapped[int]
    # A replaced subscription never grants Plus again.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    # When to ask Google Play for the state again; None if no further check is needed.
    next_check_at: Mapped[int | None]
