"""Purchases, renewals and refunds. A store is never called while a row is locked."""

import logging
from uuid import UUID

from sqlalchemy import select

from nearbeat.clock import HOUR_MS, get_current_time
from nearbeat.errors import ApiError, ConflictError, UnavailableError, UnprocessableError
from nearbeat.extensions import db
from nearbeat.gateways import get_gateways
from nearbeat.gateways.purchases import Purchase, PurchaseVerifier, StoreUnavailableError
from nearbeat.models.billing import Entitlement, Store
from nearbeat.models.users import User
from nearbeat.schemas.billing import PlanResponse, PurchaseCreate
from nearbeat.services import entitlements

logger = logging.getLogger(__name__)

MAX_CHECK_COUNT = 500
RETRY_DELAY_MS = HOUR_MS


def build_unconfigured_error(store: Store) -> UnavailableError:
    return UnavailableError("store_not_configured", f"The server has no credentials for {store}.")


def acknowledge_purchase(verifier: PurchaseVerifier, purchase: Purchase) -> None:
    """Confirm delivery to the store. After a failure, the next check tries again."""
    if not purchase.needs_acknowledgement or purchase.expires_at <= get_current_time():
        return
    try:
        verifier.acknowledge_purchase(purchase)
    except ApiError as error:
        logger.warning("Acknowledging a purchase failed: %s", error.message)


def check_grant(state: Purchase | Entitlement, user_id: UUID) -> None:
    if state.user_id != user_id:
        raise ConflictError("purchase_of_other_account", "receipt belongs to another account.")
    if state.expires_at <= get_current_time():
        raise UnprocessableError("purchase_expired", "The subscription is expired or refunded.")


def submit_purchase(user_id: UUID, request: PurchaseCreate) -> PlanResponse:
    """Grant Plus for a new, renewed or restored purchase. Repeating a request is harmless."""
    verifier = get_gateways().purchase_verifiers.get(request.store)
    if verifier is None:
        raise build_unconfigured_error(request.store)
    purchase = verifier.verify_receipt(request.receipt)
    check_grant(purchase, user_id)
    entitlement = entitlements.record_purchase(request.store, purchase, user_id)
    # The stored state differs from the receipt's if it is newer, as after a refund.
    check_grant(entitlement, user_id)
    acknowledge_purchase(verifier, purchase)
    return entitlements.get_plan(user_id)


def handle_app_store_notification(signed_payload: str) -> None:
    """Record the notified state, even if the app has not submitted the purchase yet."""
    verifier = get_gateways().app_store_notification_verifier
    if verifier is None:
        raise build_unconfigured_error(Store.APPLE)
    purchase = verifier.verify_notification(signed_payload)
    if purchase and purchase.user_id and db.session.get(User, purchase.user_id):
        entitlements.record_purchase(Store.APPLE, purchase, purchase.user_id)


def claim_due_entitlement() -> Entitlement | None:
    """Take one Google Play entitlement whose check is due, hiding it from other processes."""
    now = get_current_time()
    entitlement = db.session.scalar(
        select(Entitlement)
        .where(Entitlement.store == Store.GOOGLE, Entitlement.next_check_at <= now)
        .order_by(Entitlement.next_check_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if entitlement is not None:
        is_token_expired = now - entitlement.expires_at >= entitlements.TOKEN_RETENTION_MS
        entitlement.next_check_at = None if is_token_expired else now + RETRY_DELAY_MS
    db.session.commit()
    return entitlement


def refresh_google_play_entitlements() -> None:
    """Ask Google Play for the renewals and refunds of up to `MAX_CHECK_COUNT` subscriptions."""
    verifier = get_gateways().purchase_verifiers.get(Store.GOOGLE)
    if verifier is None:
        return
    for _ in range(MAX_CHECK_COUNT):
        entitlement = claim_due_entitlement()
        if entitlement is None:
            return
        try:
            purchase = verifier.verify_receipt(entitlement.original_tx_id)
        except StoreUnavailableError as error:
            logger.warning("Refreshing entitlements stopped: %s", error.message)
            return
        except ApiError as error:
            logger.warning("Google Play refused a stored purchase: %s", error.message)
            continue
        entitlements.record_purchase(Store.GOOGLE, purchase, entitlement.user_id)
        acknowledge_purchase(verifier, purchase)
