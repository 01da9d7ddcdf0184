from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine
from hypothesis import settings

from dev.app import build_settings, create_app
from dev.database import build_database_url, create_database, drop_database, migrate_database
from dev.smtp_sink import SmtpSink
from nearbeat.gateways.production import build_gateways
from tests.app_store_signer import AppStoreSigner
from tests.support import ApiClient, create_friend, create_phone, delete_all_rows

settings.register_profile("deterministic", derandomize=True, database=None, deadline=None)
settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def smtp_sink():
    sink = SmtpSink()
    sink.controller.start()
    yield sink
    sink.controller.stop()


@pytest.fixture(scope="session")
def app(smtp_sink):
    url = build_database_url(f"nearbeat_test_{uuid4().hex}")
    create_database(url)
    app = create_app(
        database_url=url.render_as_string(hide_password=False), smtp_port=smtp_sink.port
    )
    app.test_client_class = ApiClient
    migrate_database(app)
    yield app
    drop_database(url)


@pytest.fixture(autouse=True)
def app_context(app):
    """Give the test a database session of its own, and delete all rows afterwards."""
    with app.app_context():
        yield
        delete_all_rows()


@pytest.fixture(autouse=True)
def clock():
    """Freeze time. `clock.shift(timedelta)` advances it."""
    with time_machine.travel(datetime(2027, 3, 10, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def client(app):
    """A client without a token."""
    return app.test_client()


@pytest.fixture
def app_store_verifier(app, monkeypatch, tmp_path):
    """Verify App Store notifications as production does, but with a test root and without OCSP."""
    root_file = tmp_path / "root.cer"
    root_file.write_bytes(AppStoreSigner().root_certificate)
    app_settings = build_settings(
        apple_root_certificate_files=[root_file], apple_app_id=1, apple_check_revocation=False
    )
    verifier = build_gateways(app_settings).app_store_notification_verifier
    gateways = replace(app.extensions["gateways"], app_store_notification_verifier=verifier)
    monkeypatch.setitem(app.extensions, "gateways", gateways)


@pytest.fixture
def viewer():
    return create_phone("Viewer")


@pytest.fixture
def friend(viewer):
    """A friend of `viewer`. Neither shares anything."""
    return create_friend(viewer, "Friend")


@pytest.fixture
def stranger():
    return create_phone("Stranger")
