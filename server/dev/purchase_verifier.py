"""Stands in for both stores. A receipt is `dev:USER_ID:PRODUCT_ID:PURCHASED_AT`, unsigned."""

import re
from uuid import UUID

from nearbeat.clock import DAY_MS
from nearbeat.gateways.purchases import InvalidReceiptError, Purchase, parse_product_id
from nearbeat.models.billing import ProductId

RECEIPT_PATTERN = re.compile(r"dev:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):(.+):(\d{1,13})")
PERIODS_MS = {ProductId.MONTHLY: 30 * DAY_MS, ProductId.ANNUAL: 365 * DAY_MS}


def build_receipt(user_id: UUID, product_id: ProductId, purchased_at: int) -> str:
    return f"dev:{user_id}:{product_id}:{purchased_at}"


class FakePurchaseVerifier:
    """Each receipt is a subscription that lasts one period and never renews."""

    def verify_receipt(self, receipt: str) -> Purchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt is not dev:USER_ID:PRODUCT_ID:PURCHASED_AT.")
        product_id, purchased_at = parse_product_id(match[2]), int(match[3])
        return Purchase(
            original_tx_id=receipt,
            product_id=product_id,
            user_id=UUID(match[1]),
            expires_at=purchased_at + PERIODS_MS[product_id],
            purchased_at=purchased_at,
            issued_at=purchased_at,
        )

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Do nothing: a fake purchase needs no acknowledgement."""
