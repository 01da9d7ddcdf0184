"""Outbound I/O. An entry point chooses the implementations that `Gateways` holds."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from flask import current_app

from nearbeat.gateways.purchases import PurchaseVerifier, StoreNotificationVerifier
from nearbeat.gateways.push import PushSender
from nearbeat.models.billing import Store


@dataclass(frozen=True)
class Gateways:
    push_sender: PushSender
    purchase_verifiers: Mapping[Store, PurchaseVerifier] = field(default_factory=dict)
    app_store_notification_verifier: StoreNotificationVerifier | None = None


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways
