"""The application with development settings and gateways.

`flask --app dev.app` finds `create_app` here.
"""

from typing import Any

from apiflask import APIFlask

import nearbeat.app
from dev.database import build_database_url
from dev.purchase_verifier import FakePurchaseVerifier
from dev.push_sender import LoggingPushSender
from nearbeat.gateways import Gateways
from nearbeat.models.billing import Store
from nearbeat.settings import Settings


def build_settings(**overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": build_database_url().render_as_string(hide_password=False),
        "secret_key": "development-only-secret-key-0123456789",
        "redis_url": None,
        "smtp_host": "127.0.0.1",
        "smtp_use_tls": False,
        "smtp_username": None,
        "mail_sender": "Nearbeat <hello@nearbeat.example>",
        "socket_async_mode": "threading",
    }
    return Settings(**values | overrides)


def create_app(**overrides: Any) -> APIFlask:
    gateways = Gateways(
        push_sender=LoggingPushSender(),
        purchase_verifiers=dict.fromkeys(Store, FakePurchaseVerifier()),
    )
    return nearbeat.app.create_app(build_settings(**overrides), gateways)
