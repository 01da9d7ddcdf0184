from pydantic import ConfigDict, Field

from nearbeat.models.billing import ProductId, Store
from nearbeat.models.users import Plan
from nearbeat.schemas.base import RequestModel, ResponseModel

MAX_SIGNED_DATA_LENGTH = 100_000


class PurchaseCreate(RequestModel):
    """`receipt` is StoreKit's signed transaction (JWS), or Google Play's purchase token."""

    store: Store
    receipt: str = Field(min_length=1, max_length=MAX_SIGNED_DATA_LENGTH)


class AppStoreNotification(RequestModel):
    model_config = ConfigDict(extra="ignore")

    signed_payload: str = Field(min_length=1, max_length=MAX_SIGNED_DATA_LENGTH)


class EntitlementResponse(ResponseModel):
    product_id: ProductId
    store: Store
    expires_at: int


class PlanResponse(ResponseModel):
    """`entitlement` is the subscription that grants Plus now."""

    plan: Plan
    entitlement: EntitlementResponse | None = None
