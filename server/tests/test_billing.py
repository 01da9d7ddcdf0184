from datetime import timedelta
from functools import partial

import pytest

from dev.app import build_settings
from dev.purchase_verifier import build_receipt
from dev.seed.plus import seed_plus
from nearbeat.clock import DAY_MS, get_current_time
from nearbeat.gateways.production import build_gateways
from nearbeat.models.billing import ProductId
from tests.support import create_friend, run_concurrently, take_events


def purchase_plus(phone, product_id=ProductId.MONTHLY, store="apple"):
    receipt = build_receipt(phone.id, product_id, get_current_time())
    return phone.post("/purchases", {"store": store, "receipt": receipt})


def test_new_account_has_no_entitlement(viewer):
    assert viewer.get("/me/entitlement").json == {"plan": "free"}


def test_purchase_stores_the_entitlement(viewer):
    purchase_plus(viewer)

    assert viewer.get("/me/entitlement").json == {
        "plan": "plus",
        "entitlement": {
            "productId": "app.nearbeat.plus.monthly",
            "store": "apple",
            "expiresAt": get_current_time() + 30 * DAY_MS,
        },
    }


def test_concurrent_submissions_of_one_receipt_all_succeed(viewer):
    responses = run_concurrently(*[partial(purchase_plus, viewer)] * 3)

    assert [response.status_code for response in responses] == [200] * 3


def test_plan_follows_the_subscription_that_ends_last(viewer):
    purchase_plus(viewer, ProductId.ANNUAL)

    purchase_plus(viewer, ProductId.MONTHLY, store="google")

    assert viewer.get("/me").json["planExpiresAt"] == get_current_time() + 365 * DAY_MS


def test_plus_expires_on_read(viewer, clock):
    purchase_plus(viewer)

    clock.shift(timedelta(days=30))

    assert viewer.get("/me/entitlement").json == {"plan": "free"}


def test_purchase_notifies_the_buyers_devices(viewer):
    socket = viewer.connect_socket()

    purchase_plus(viewer)

    assert take_events(socket, "profile:changed") == [{}]


def test_purchase_notifies_friends(viewer, friend):
    socket = friend.connect_socket()

    purchase_plus(viewer)

    assert take_events(socket, "friend:changed") == [{"friendId": str(viewer.id)}]


def test_purchase_extends_the_history_of_a_direct_friend(viewer, friend):
    purchase_plus(viewer)

    assert friend.find_friend(viewer)["historyDays"] == 90


def test_purchase_does_not_reach_a_friend_of_a_friend(viewer, friend):
    friend_of_friend = create_friend(friend)

    purchase_plus(viewer)

    assert friend_of_friend.find_friend(friend)["historyDays"] == 7


@pytest.fixture
def lapsed_subscriber(viewer, clock):
    """A former subscriber with 12 friends."""
    purchase_plus(viewer)
    for _ in range(12):
        create_friend(viewer)
    clock.shift(timedelta(days=30))
    return viewer


def test_lapse_keeps_every_friend(lapsed_subscriber):
    assert len(lapsed_subscriber.get("/circle").json["friends"]) == 12


def test_lapse_refuses_further_friends(lapsed_subscriber, stranger):
    response = lapsed_subscriber.post("/friend-requests", {"inviteCode": stranger.user.invite_code})

    assert response.json["code"] == "friend_limit_reached"


@pytest.fixture
def unconfigured_stores(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "gateways", build_gateways(build_settings()))


@pytest.mark.parametrize("store", ["apple", "google"])
def test_production_without_credentials_refuses_purchases(viewer, unconfigured_stores, store):
    response = purchase_plus(viewer, store=store)

    assert (response.status_code, response.json["code"]) == (503, "store_not_configured")


def test_production_without_credentials_refuses_notifications(client, unconfigured_stores):
    response = client.post("/api/app-store-notifications", json={"signedPayload": "a.b.c"})

    assert (response.status_code, response.json["code"]) == (503, "store_not_configured")


def test_seed_gives_maya_an_annual_entitlement(viewer):
    seed_plus({"Maya": viewer.user})

    assert viewer.get("/me/entitlement").json["entitlement"]["productId"] == ProductId.ANNUAL
