"""Verifies and acknowledges subscriptions through the Google Play Developer API."""

import re
from datetime import datetime
from http import HTTPStatus
from typing import Any
from uuid import UUID

from google.auth.credentials import Credentials
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from requests import RequestException, Response

from nearbeat.clock import SECOND_MS, get_current_time
from nearbeat.errors import ConflictError
from nearbeat.gateways.purchases import (
    InvalidReceiptError,
    Purchase,
    StoreUnavailableError,
    parse_product_id,
)
from nearbeat.models.billing import MAX_TRANSACTION_ID_LENGTH

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 5
# A token becomes a segment of the request path.
TOKEN_PATTERN = re.compile(r"\w[\w.-]*", re.ASCII)
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
GRANTING_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


def parse_time(text: str | None) -> int:
    return round(datetime.fromisoformat(text).timestamp() * SECOND_MS) if text else 0


def parse_user_id(subscription: dict[str, Any]) -> UUID | None:
    try:
        return UUID(subscription["externalAccountIdentifiers"]["obfuscatedExternalAccountId"])
    except (KeyError, ValueError):
        return None


def build_purchase(token: str, subscription: dict[str, Any], requested_at: int) -> Purchase:
    """Convert a `SubscriptionPurchaseV2` resource."""
    state = subscription["subscriptionState"]
    if state == "SUBSCRIPTION_STATE_PENDING":
        raise ConflictError("purchase_pending", "The payment is not complete yet.")
    # After a deferred plan change, the item of the next plan has no `expiryTime` yet.
    item = max(subscription["lineItems"], key=lambda item: parse_time(item.get("expiryTime")))
    expires_at = parse_time(item.get("expiryTime"))
    return Purchase(
        original_tx_id=token,
        product_id=parse_product_id(item["productId"]),
        user_id=parse_user_id(subscription),
        expires_at=expires_at if state in GRANTING_STATES else min(expires_at, requested_at),
        purchased_at=parse_time(subscription.get("startTime")),
        issued_at=requested_at,
        replaced_tx_id=subscription.get("linkedPurchaseToken"),
        needs_acknowledgement=(
            subscription.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
    )


class GooglePlayVerifier:
    def __init__(self, credentials: Credentials, api_url: str, package_name: str) -> None:
        self.session = AuthorizedSession(credentials)  # type: ignore[no-untyped-call]
        self.purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"

    def send_request(self, method: str, path: str, body: dict[str, Any] | None = None) -> Response:
        try:
            response: Response = self.session.request(  # type: ignore[no-untyped-call]
                method, f"{self.purchases_url}/{path}", json=body, timeout=TIMEOUT_SECONDS
            )
        except (GoogleAuthError, RequestException) as error:
            # The cause is dropped because its text contains the purchase token.
            raise StoreUnavailableError(f"Google Play failed: {type(error).__name__}.") from None
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play answered with status {response.status_code}.")
        if not response.ok:
            raise StoreUnavailableError(f"Google Play answered with status {response.status_code}.")
        return response

    def verify_receipt(self, receipt: str) -> Purchase:
        if len(receipt) > MAX_TRANSACTION_ID_LENGTH or not TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a purchase token.")
        requested_at = get_current_time()
        response = self.send_request("GET", f"subscriptionsv2/tokens/{receipt}")
        return build_purchase(receipt, response.json(), requested_at)

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        path = f"subscriptions/{purchase.product_id}/tokens/{purchase.original_tx_id}:acknowledge"
        self.send_request("POST", path, body={})
