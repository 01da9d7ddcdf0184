import json
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from threading import Thread

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.app import build_settings
from dev.purchase_verifier import build_receipt
from nearbeat.clock import get_current_time
from nearbeat.gateways import get_gateways
from nearbeat.gateways.google_play import OAUTH_SCOPE, GooglePlayVerifier
from nearbeat.gateways.production import build_gateways
from nearbeat.models.billing import ProductId, Store
from nearbeat.services.billing import refresh_google_play_entitlements
from tests.google_play_mock import GooglePlayMock, MockCredentials
from tests.support import run_concurrently

TOKEN = "abcdefgh.AO-J1Ox_first"
NEW_TOKEN = "abcdefgh.AO-J1Ox_second"
ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


@pytest.fixture
def play(app, monkeypatch):
    mock = GooglePlayMock()
    Thread(target=mock.server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    verifier = GooglePlayVerifier(MockCredentials(), mock.url, "app.nearbeat")
    gateways = replace(get_gateways(), purchase_verifiers={Store.GOOGLE: verifier})
    monkeypatch.setitem(app.extensions, "gateways", gateways)
    yield mock
    mock.server.shutdown()


def format_time(days_from_now):
    return f"{datetime.now(UTC) + timedelta(days=days_from_now):%Y-%m-%dT%H:%M:%S}.000Z"


def build_line_item(days_left=30, product_id=ProductId.MONTHLY):
    return {"productId": product_id, "expiryTime": format_time(days_left)}


def build_subscription(phone, state="ACTIVE", **overrides):
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(phone.id)},
        "startTime": format_time(0),
        "lineItems": [build_line_item()],
        **overrides,
    }


def submit_token(phone, token=TOKEN):
    return phone.post("/purchases", {"store": "google", "receipt": token})


def purchase_subscription(play, phone, state="ACTIVE", token=TOKEN, **overrides):
    play.subscriptions[token] = build_subscription(phone, state, **overrides)
    return submit_token(phone, token)


def get_plan(phone):
    return phone.get("/me/entitlement").json["plan"]


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_paid_subscription_grants_plus(play, viewer, state):
    assert purchase_subscription(play, viewer, state).json["plan"] == "plus"


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED", "PENDING_PURCHASE_CANCELED"])
def test_unpaid_subscription_is_refused(play, viewer, state):
    response = purchase_subscription(play, viewer, state)

    assert (response.json["code"], get_plan(viewer)) == ("purchase_expired", "free")


def test_cancelled_subscription_past_its_expiry_is_refused(play, viewer):
    response = purchase_subscription(play, viewer, "CANCELED", lineItems=[build_line_item(-1)])

    assert response.json["code"] == "purchase_expired"


def test_pending_payment_is_reported(play, viewer):
    response = purchase_subscription(play, viewer, "PENDING")

    assert (response.status_code, response.json["code"]) == (409, "purchase_pending")


def test_unknown_token_is_refused(play, viewer):
    response = submit_token(viewer, "forged")

    assert (response.status_code, response.json["code"]) == (422, "receipt_invalid")


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "é", "a" * 701], ids=lambda text: text[:5])
def test_malformed_token_is_refused_without_a_request(play, viewer, token):
    response = submit_token(viewer, token)

    assert (response.json["code"], play.request_count) == ("receipt_invalid", 0)


def test_development_receipt_is_refused(play, viewer):
    receipt = build_receipt(viewer.id, ProductId.ANNUAL, get_current_time())

    assert submit_token(viewer, receipt).json["code"] == "receipt_invalid"


def test_other_product_is_refused(play, viewer):
    response = purchase_subscription(play, viewer, lineItems=[build_line_item(product_id="other")])

    assert response.json["code"] == "receipt_invalid"


def test_token_of_another_account_is_refused(play, viewer, stranger):
    purchase_subscription(play, viewer)

    response = submit_token(stranger)

    assert (response.json["code"], get_plan(stranger)) == ("purchase_of_other_account", "free")


@pytest.mark.parametrize("status_code", [401, 429, 500])
def test_api_failure_is_reported_as_unavailable(play, viewer, status_code):
    play.failure_statuses["GET"] = status_code

    response = purchase_subscription(play, viewer)

    assert (response.status_code, response.json["code"]) == (503, "store_unavailable")


def test_purchase_is_acknowledged(play, viewer):
    purchase_subscription(play, viewer)

    assert play.subscriptions[TOKEN]["acknowledgementState"] == ACKNOWLEDGED


def test_failed_acknowledgement_still_grants_plus(play, viewer):
    play.failure_statuses["POST"] = 500

    assert purchase_subscription(play, viewer).json["plan"] == "plus"


def test_refresh_retries_a_failed_acknowledgement(play, viewer, clock):
    play.failure_statuses["POST"] = 500
    purchase_subscription(play, viewer)
    play.failure_statuses.clear()
    clock.shift(timedelta(hours=6))

    refresh_google_play_entitlements()

    assert play.subscriptions[TOKEN]["acknowledgementState"] == ACKNOWLEDGED


def test_deferred_plan_change_keeps_the_current_product(play, viewer):
    line_items = [{"productId": ProductId.ANNUAL}, build_line_item()]

    response = purchase_subscription(play, viewer, lineItems=line_items)

    assert response.json["entitlement"]["productId"] == ProductId.MONTHLY


def test_linked_token_stops_granting_plus(play, viewer, stranger):
    purchase_subscription(play, viewer)

    purchase_subscription(play, stranger, token=NEW_TOKEN, linkedPurchaseToken=TOKEN)

    assert (get_plan(viewer), get_plan(stranger)) == ("free", "plus")


def test_linked_token_cannot_be_submitted_later(play, viewer, clock):
    purchase_subscription(play, viewer, token=NEW_TOKEN, linkedPurchaseToken=TOKEN)
    clock.shift(timedelta(minutes=1))

    assert purchase_subscription(play, viewer).json["code"] == "purchase_expired"


def test_refresh_follows_a_renewal(play, viewer, clock):
    purchase_subscription(play, viewer)
    clock.shift(timedelta(days=30))
    play.subscriptions[TOKEN]["lineItems"] = [build_line_item()]

    refresh_google_play_entitlements()

    assert get_plan(viewer) == "plus"


def test_refresh_follows_a_refund(play, viewer, clock):
    purchase_subscription(play, viewer)
    play.subscriptions[TOKEN]["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"
    clock.shift(timedelta(hours=6))

    refresh_google_play_entitlements()

    assert get_plan(viewer) == "free"


def test_refresh_follows_a_recovery_from_account_hold(play, viewer, clock):
    purchase_subscription(play, viewer)
    clock.shift(timedelta(days=31))
    refresh_google_play_entitlements()
    play.subscriptions[TOKEN]["lineItems"] = [build_line_item()]
    clock.shift(timedelta(hours=6))

    refresh_google_play_entitlements()

    assert get_plan(viewer) == "plus"


def test_refresh_keeps_plus_while_the_api_fails(play, viewer, clock):
    purchase_subscription(play, viewer)
    play.failure_statuses["GET"] = 500
    clock.shift(timedelta(hours=6))

    refresh_google_play_entitlements()

    assert get_plan(viewer) == "plus"


def test_refresh_stops_checking_a_token_that_google_has_forgotten(play, viewer, clock):
    purchase_subscription(play, viewer)
    play.failure_statuses["GET"] = 410
    clock.shift(timedelta(days=90))
    refresh_google_play_entitlements()
    clock.shift(timedelta(days=1))
    play.request_count = 0

    refresh_google_play_entitlements()

    assert play.request_count == 0


def test_concurrent_refreshes_check_a_subscription_once(app, play, viewer, clock):
    purchase_subscription(play, viewer)
    clock.shift(timedelta(hours=6))
    play.request_count = 0

    def run_refresh():
        with app.app_context():
            refresh_google_play_entitlements()

    run_concurrently(run_refresh, run_refresh)

    assert play.request_count == 1


def test_production_gateways_load_the_service_account_key(play, tmp_path):
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
    account = {"client_email": "play@example.com", "token_uri": play.url, "private_key": pem}
    key_file = tmp_path / "key.json"
    key_file.write_text(json.dumps(account))

    gateways = build_gateways(
        build_settings(google_play_key_file=key_file, google_play_api_url=play.url)
    )

    credentials = gateways.purchase_verifiers[Store.GOOGLE].session.credentials
    assert (credentials.signer_email, credentials.scopes) == ("play@example.com", [OAUTH_SCOPE])
