from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import ValidationError

from dev.app import build_settings
from dev.purchase_verifier import build_receipt
from nearbeat.clock import DAY_MS, get_current_time
from nearbeat.extensions import db
from nearbeat.gateways.production import build_gateways
from nearbeat.models.billing import ProductId
from nearbeat.models.users import UserState
from tests.app_store_signer import AppStoreSigner

APPLE_APP_ID = 1234567890
SIGNER = AppStoreSigner()


@pytest.fixture(autouse=True)
def configure_app_store(app, monkeypatch, tmp_path):
    """Install the production gateways, trusting `SIGNER` and making no OCSP request."""
    root_file = tmp_path / "root.cer"
    root_file.write_bytes(SIGNER.root_certificate)

    def configure(**overrides):
        settings = build_settings(
            apple_root_certificate_files=[root_file],
            apple_app_id=APPLE_APP_ID,
            apple_check_revocation=False,
            **overrides,
        )
        monkeypatch.setitem(app.extensions, "gateways", build_gateways(settings))

    configure()
    return configure


def build_transaction(phone, **overrides):
    now = get_current_time()
    return {
        "originalTransactionId": "1000",
        "bundleId": "app.nearbeat",
        "environment": "Production",
        "productId": ProductId.MONTHLY,
        "appAccountToken": str(phone.id),
        "purchaseDate": now,
        "expiresDate": now + 30 * DAY_MS,
        "signedDate": now,
        **overrides,
    }


def build_refund(transaction):
    now = get_current_time()
    return {**transaction, "revocationDate": now, "signedDate": now}


def submit_receipt(phone, receipt):
    return phone.post("/purchases", {"store": "apple", "receipt": receipt})


def submit_transaction(phone, transaction):
    return submit_receipt(phone, SIGNER.sign_payload(transaction))


def send_notification(client, notification_type, transaction=None, *, renewal=None, signer=SIGNER):
    data = {"bundleId": "app.nearbeat", "appAppleId": APPLE_APP_ID, "environment": "Production"}
    if transaction:
        data["signedTransactionInfo"] = signer.sign_payload(transaction)
    if renewal:
        data["signedRenewalInfo"] = signer.sign_payload({"environment": "Production", **renewal})
    payload = {
        "notificationType": notification_type,
        "data": data,
        "signedDate": get_current_time(),
    }
    body = {"signedPayload": signer.sign_payload(payload)}
    return client.post("/api/app-store-notifications", json=body)


def get_plan(phone):
    return phone.get("/me").json["plan"]


@pytest.fixture
def first_period(viewer, clock):
    """The transaction of a subscription that `viewer` bought and submitted a day ago."""
    transaction = build_transaction(viewer)
    submit_transaction(viewer, transaction)
    clock.shift(timedelta(days=1))
    return transaction


def test_signed_transaction_grants_plus_until_its_expiry(viewer):
    transaction = build_transaction(viewer)

    submit_transaction(viewer, transaction)

    profile = viewer.get("/me").json
    assert (profile["plan"], profile["planExpiresAt"]) == ("plus", transaction["expiresDate"])


def test_transaction_from_another_root_certificate_is_refused(viewer):
    response = submit_receipt(viewer, AppStoreSigner().sign_payload(build_transaction(viewer)))

    assert (response.json["code"], get_plan(viewer)) == ("receipt_invalid", "free")


def test_transaction_with_an_altered_payload_is_refused(viewer):
    header, _, signature = SIGNER.sign_payload(build_transaction(viewer)).split(".")
    annual = build_transaction(viewer, productId=ProductId.ANNUAL)
    _, altered_payload, _ = SIGNER.sign_payload(annual).split(".")

    response = submit_receipt(viewer, f"{header}.{altered_payload}.{signature}")

    assert response.json["code"] == "receipt_invalid"


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "app.other"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"productId": "app.nearbeat.other"},
        {"expiresDate": None},
    ],
    ids=str,
)
def test_transaction_for_something_else_is_refused(viewer, overrides):
    response = submit_transaction(viewer, build_transaction(viewer, **overrides))

    assert (response.status_code, response.json["code"]) == (422, "receipt_invalid")


def test_sandbox_transaction_is_accepted_when_configured(viewer, configure_app_store):
    configure_app_store(apple_environments=["Production", "Sandbox"])

    submit_transaction(viewer, build_transaction(viewer, environment="Sandbox"))

    assert get_plan(viewer) == "plus"


@pytest.mark.parametrize("environment", ["Xcode", "LocalTesting"])
def test_settings_refuse_an_unsigned_environment(environment):
    with pytest.raises(ValidationError, match="apple_environments"):
        build_settings(apple_environments=[environment])


def test_development_receipt_is_refused(viewer):
    receipt = build_receipt(viewer.id, ProductId.ANNUAL, get_current_time())

    assert submit_receipt(viewer, receipt).json["code"] == "receipt_invalid"


def test_expired_transaction_is_refused(viewer):
    response = submit_transaction(viewer, build_transaction(viewer, expiresDate=get_current_time()))

    assert (response.status_code, response.json["code"]) == (422, "purchase_expired")


def test_refunded_transaction_is_refused(viewer):
    response = submit_transaction(viewer, build_refund(build_transaction(viewer)))

    assert response.json["code"] == "purchase_expired"


def test_transaction_of_another_account_is_refused(stranger, first_period):
    response = submit_transaction(stranger, first_period)

    assert (response.json["code"], get_plan(stranger)) == ("purchase_of_other_account", "free")


def test_transaction_without_an_account_token_is_refused(viewer):
    response = submit_transaction(viewer, build_transaction(viewer, appAccountToken=None))

    assert response.json["code"] == "purchase_of_other_account"


def test_one_payment_cannot_serve_two_accounts(stranger, first_period):
    relabelled = {"appAccountToken": str(stranger.id), "signedDate": get_current_time()}

    response = submit_transaction(stranger, first_period | relabelled)

    assert (response.json["code"], get_plan(stranger)) == ("purchase_of_other_account", "free")


def test_later_payment_by_another_account_moves_the_subscription(viewer, stranger, first_period):
    submit_transaction(stranger, build_transaction(stranger, productId=ProductId.ANNUAL))

    assert (get_plan(viewer), get_plan(stranger)) == ("free", "plus")


def test_renewal_notification_extends_plus(client, viewer, first_period, clock):
    clock.shift(timedelta(days=29))

    send_notification(client, "DID_RENEW", build_transaction(viewer))

    assert get_plan(viewer) == "plus"


def test_grace_period_extends_plus(client, viewer, first_period, clock):
    clock.shift(timedelta(days=29))
    now = get_current_time()

    send_notification(
        client,
        "DID_FAIL_TO_RENEW",
        {**first_period, "signedDate": now},
        renewal={"gracePeriodExpiresDate": now + 16 * DAY_MS},
    )

    assert get_plan(viewer) == "plus"


def test_refund_notification_ends_plus(client, viewer, first_period):
    send_notification(client, "REFUND", build_refund(first_period))

    assert get_plan(viewer) == "free"


def test_replayed_receipt_does_not_undo_a_refund(client, viewer, first_period):
    send_notification(client, "REFUND", build_refund(first_period))

    response = submit_transaction(viewer, first_period)

    assert (response.json["code"], get_plan(viewer)) == ("purchase_expired", "free")


def test_receipt_first_submitted_after_its_refund_is_refused(client, viewer, clock):
    transaction = build_transaction(viewer)
    clock.shift(timedelta(days=1))
    send_notification(client, "REFUND", build_refund(transaction))

    response = submit_transaction(viewer, transaction)

    assert (response.json["code"], get_plan(viewer)) == ("purchase_expired", "free")


def test_delayed_notification_does_not_undo_a_refund(client, viewer, first_period):
    send_notification(client, "REFUND", build_refund(first_period))

    send_notification(client, "SUBSCRIBED", first_period)

    assert get_plan(viewer) == "free"


def test_reversed_refund_restores_plus(client, viewer, first_period, clock):
    send_notification(client, "REFUND", build_refund(first_period))
    clock.shift(timedelta(days=1))

    send_notification(client, "REFUND_REVERSED", {**first_period, "signedDate": get_current_time()})

    assert get_plan(viewer) == "plus"


def test_refund_of_an_earlier_period_keeps_the_current_one(client, viewer, first_period, clock):
    clock.shift(timedelta(days=29))
    send_notification(client, "DID_RENEW", build_transaction(viewer))
    clock.shift(timedelta(days=1))

    send_notification(client, "REFUND", build_refund(first_period))

    assert get_plan(viewer) == "plus"


def test_forged_notification_is_refused(client, viewer):
    response = send_notification(
        client, "SUBSCRIBED", build_transaction(viewer), signer=AppStoreSigner()
    )

    assert (response.status_code, get_plan(viewer)) == (422, "free")


def test_notification_without_a_transaction_is_accepted(client):
    assert send_notification(client, "TEST").status_code == 204


def test_notification_for_an_unknown_account_is_accepted(client, viewer):
    transaction = build_transaction(viewer, appAccountToken=str(uuid4()))

    assert send_notification(client, "DID_RENEW", transaction).status_code == 204


def test_notification_for_a_deleted_account_is_accepted(client, viewer):
    viewer.user.state, viewer.user.email = UserState.DELETED, None
    db.session.commit()

    assert send_notification(client, "DID_RENEW", build_transaction(viewer)).status_code == 204
