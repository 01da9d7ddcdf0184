"""What the gateways of both stores have in common."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from nearbeat.errors import UnavailableError, UnprocessableError
from nearbeat.models.billing import ProductId


class InvalidReceiptError(UnprocessableError):
    def __init__(self, message: str) -> None:
        super().__init__("receipt_invalid", message)


class StoreUnavailableError(UnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("store_unavailable", message)


@dataclass(frozen=True, kw_only=True)
class Purchase:
    """The verified state of a subscription, as its store reported it at `issued_at`."""

    original_tx_id: str
    product_id: ProductId
    # The user id that the app attached to the purchase.
    user_id: UUID | None
    # The end of access: it includes a grace period, and a refund moves it into the past.
    expires_at: int
    # The time of the payment that this state describes.
    purchased_at: int
    issued_at: int
    replaced_tx_id: str | None = None
    needs_acknowledgement: bool = False


class PurchaseVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> Purchase: ...

    def acknowledge_purchase(self, purchase: Purchase) -> None: ...


class StoreNotificationVerifier(Protocol):
    def verify_notification(self, signed_payload: str) -> Purchase | None: ...


def parse_product_id(product_id: str | None) -> ProductId:
    try:
        return ProductId(str(product_id))
    except ValueError as error:
        raise InvalidReceiptError(f"Product {product_id} is not a Plus subscription.") from error
