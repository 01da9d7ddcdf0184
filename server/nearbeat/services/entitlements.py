"""Stores verified purchases and derives each user's plan from them."""

from uuid import UUID

from sqlalchemy import func, select

from nearbeat.clock import DAY_MS, HOUR_MS, MINUTE_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.gateways.purchases import Purchase
from nearbeat.models.billing import Entitlement, Store
from nearbeat.models.users import UserState
from nearbeat.schemas.billing import PlanResponse
from nearbeat.services import profiles, users

MIN_CHECK_INTERVAL_MS = 5 * MINUTE_MS
MAX_CHECK_INTERVAL_MS = 6 * HOUR_MS
# Google Play rejects a purchase token this long after its subscription's expiry.
TOKEN_RETENTION_MS = 60 * DAY_MS


def get_plan(user_id: UUID) -> PlanResponse:
    entitlement = db.session.scalar(
        select(Entitlement)
        .where(Entitlement.user_id == user_id, Entitlement.expires_at > get_current_time())
        .order_by(Entitlement.expires_at.desc())
        .limit(1)
    )
    return PlanResponse(plan=users.get_user(user_id).plan, entitlement=entitlement)


def calculate_next_check(expires_at: int, now: int) -> int | None:
    """Return the time of the next check: by `expires_at`, and after it with exponential backoff."""
    if now < expires_at:
        return min(expires_at, now + MAX_CHECK_INTERVAL_MS)
    lapse_ms = now - expires_at
    if lapse_ms >= TOKEN_RETENTION_MS:
        return None
    return now + min(max(lapse_ms, MIN_CHECK_INTERVAL_MS), MAX_CHECK_INTERVAL_MS)


def lock_entitlement(store: Store, original_tx_id: str) -> Entitlement | None:
    return db.session.get(
        Entitlement, (store, original_tx_id), with_for_update=True, populate_existing=True
    )


def is_newer(purchase: Purchase, entitlement: Entitlement, user_id: UUID) -> bool:
    """Order states by payment, then by issue time, whatever the order of their arrival.

    A refund of an earlier period thus leaves the current one intact, and a receipt that predates
    its refund restores nothing. Only a later payment moves a subscription to another account.
    """
    if entitlement.is_replaced:
        return False
    if purchase.purchased_at != entitlement.purchased_at:
        return purchase.purchased_at > entitlement.purchased_at
    return entitlement.user_id == user_id and purchase.issued_at > entitlement.issued_at


def copy_state(purchase: Purchase, entitlement: Entitlement, user_id: UUID) -> None:
    entitlement.user_id = user_id
    entitlement.product_id = purchase.product_id
    entitlement.expires_at = purchase.expires_at
    entitlement.purchased_at = purchase.purchased_at
    entitlement.issued_at = purchase.issued_at
    db.session.add(entitlement)


def retire_entitlement(
    store: Store, original_tx_id: str, successor: Purchase, user_id: UUID
) -> UUID:
    """End the subscription `original_tx_id`, even an unknown one, and return its user's id."""
    entitlement = lock_entitlement(store, original_tx_id)
    if entitlement is None:
        entitlement = Entitlement(store=store, original_tx_id=original_tx_id)
        copy_state(successor, entitlement, user_id)
    entitlement.expires_at = min(entitlement.expires_at, get_current_time())
    entitlement.is_replaced = True
    entitlement.next_check_at = None
    return entitlement.user_id


def commit_plans(user_ids: set[UUID]) -> None:
    """Set the plan of each of `user_ids` from their entitlements, and commit."""
    changed_users = []
    for user in users.lock_users(*user_ids).values():
        expires_at = db.session.scalar(
            select(func.max(Entitlement.expires_at)).where(Entitlement.user_id == user.id)
        )
        if user.plan_expires_at != expires_at and user.state is not UserState.DELETED:
            user.plan_expires_at = expires_at
            changed_users.append(user)
    for user in changed_users:
        profiles.commit_profile_change(user)
    db.session.commit()


def record_purchase(store: Store, purchase: Purchase, user_id: UUID) -> Entitlement:
    """Store `purchase` for `user_id` unless a newer state is known, and commit."""
    users.lock_users(user_id)
    entitlement = lock_entitlement(store, purchase.original_tx_id)
    if entitlement is None:
        entitlement = Entitlement(
            store=store, original_tx_id=purchase.original_tx_id, user_id=user_id
        )
    elif not is_newer(purchase, entitlement, user_id):
        db.session.commit()
        return entitlement

    affected_ids = {user_id, entitlement.user_id}
    copy_state(purchase, entitlement, user_id)
    if store is Store.GOOGLE:
        entitlement.next_check_at = calculate_next_check(purchase.expires_at, get_current_time())
    if purchase.replaced_tx_id is not None:
        affected_ids.add(retire_entitlement(store, purchase.replaced_tx_id, purchase, user_id))
    commit_plans(affected_ids)
    return entitlement
