from apiflask import APIBlueprint

from nearbeat.extensions import limiter
from nearbeat.routes.authentication import current_user, get_user_limit_key, public
from nearbeat.schemas.billing import AppStoreNotification, PlanResponse, PurchaseCreate
from nearbeat.services import billing, entitlements

blueprint = APIBlueprint("billing", __name__)


@blueprint.post("/purchases")
@blueprint.input(PurchaseCreate, arg_name="body")
@blueprint.output(PlanResponse)
@limiter.limit("60 per hour", key_func=get_user_limit_key)
def submit_purchase(body: PurchaseCreate) -> PlanResponse:
    """Verify a new, renewed or restored purchase with its store, and grant Plus."""
    return billing.submit_purchase(current_user.id, body)


@blueprint.get("/me/entitlement")
@blueprint.output(PlanResponse)
def get_entitlement() -> PlanResponse:
    """Get the signed-in user's plan and the subscription that grants it."""
    return entitlements.get_plan(current_user.id)


@blueprint.post("/app-store-notifications")
@blueprint.input(AppStoreNotification, arg_name="body")
@blueprint.output({}, status_code=204)
@public
def receive_app_store_notification(body: AppStoreNotification) -> None:
    """Receive an App Store Server Notification V2, authenticated by Apple's signature."""
    billing.handle_app_store_notification(body.signed_payload)
