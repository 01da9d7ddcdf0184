"""Verifies StoreKit 2 transactions and App Store Server Notifications V2."""

from collections.abc import Callable, Sequence
from typing import TypeVar
from uuid import UUID

from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from nearbeat.gateways.purchases import (
    InvalidReceiptError,
    Purchase,
    StoreUnavailableError,
    parse_product_id,
)

Payload = TypeVar("Payload")


def build_purchase(transaction: JWSTransactionDecodedPayload, grace_ends_at: int = 0) -> Purchase:
    product_id = parse_product_id(transaction.productId)
    if not (
        transaction.originalTransactionId
        and transaction.expiresDate
        and transaction.purchaseDate
        and transaction.signedDate
    ):
        raise InvalidReceiptError("The transaction lacks a field of a subscription.")
    return Purchase(
        original_tx_id=transaction.originalTransactionId,
        product_id=product_id,
        user_id=UUID(transaction.appAccountToken) if transaction.appAccountToken else None,
        expires_at=transaction.revocationDate or max(transaction.expiresDate, grace_ends_at),
        purchased_at=transaction.purchaseDate,
        issued_at=transaction.signedDate,
    )


class AppStoreVerifier:
    """Accepts the data that one of `verifiers` accepts. There is one per App Store environment."""

    def __init__(self, verifiers: Sequence[SignedDataVerifier]) -> None:
        self.verifiers = verifiers

    def decode_data(
        self, decode: Callable[[SignedDataVerifier, str], Payload], signed_data: str
    ) -> Payload:
        statuses = []
        for verifier in self.verifiers:
            try:
                return decode(verifier, signed_data)
            except VerificationException as error:
                statuses.append(error.status)
        if VerificationStatus.RETRYABLE_VERIFICATION_FAILURE in statuses:
            raise StoreUnavailableError("Apple's certificate status service did not answer.")
        status_names = ", ".join(status.name for status in statuses)
        raise InvalidReceiptError(f"The signed data failed verification: {status_names}.")

    def decode_transaction(self, signed_transaction: str) -> JWSTransactionDecodedPayload:
        return self.decode_data(
            SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction
        )

    def verify_receipt(self, receipt: str) -> Purchase:
        return build_purchase(self.decode_transaction(receipt))

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Do nothing: on iOS the app finishes the transaction."""

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        """Return the subscription's state, or None for a notification without a transaction."""
        data = self.decode_data(
            SignedDataVerifier.verify_and_decode_notification, signed_payload
        ).data
        if data is None or data.signedTransactionInfo is None:
            return None
        transaction = self.decode_transaction(data.signedTransactionInfo)
        if data.signedRenewalInfo is None:
            return build_purchase(transaction)
        renewal = self.decode_data(
            SignedDataVerifier.verify_and_decode_renewal_info, data.signedRenewalInfo
        )
        return build_purchase(transaction, renewal.gracePeriodExpiresDate or 0)
