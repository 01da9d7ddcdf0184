"""Maya's annual subscription and her alert rules."""

from dev.purchase_verifier import build_receipt
from nearbeat.clock import DAY_MS, get_current_time
from nearbeat.models.billing import ProductId, Store
from nearbeat.models.users import User
from nearbeat.schemas.alerts import AlertSettingsUpdate, AlertSettingUpdate, HighThresholdUpdate
from nearbeat.schemas.billing import PurchaseCreate
from nearbeat.services import alert_settings, billing


def seed_plus(members: dict[str, User]) -> None:
    user_id = members["Maya"].id
    receipt = build_receipt(user_id, ProductId.ANNUAL, get_current_time() - 100 * DAY_MS)
    billing.submit_purchase(user_id, PurchaseCreate(store=Store.APPLE, receipt=receipt))
    rules = AlertSettingsUpdate(
        hr_high=HighThresholdUpdate(enabled=True, threshold=130),
        trip_late=AlertSettingUpdate(enabled=True),
    )
    alert_settings.update_settings(user_id, rules)
