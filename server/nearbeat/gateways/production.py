"""The gateways of the production entry point. A store without credentials gets no verifier."""

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier
from google.oauth2.service_account import Credentials

from nearbeat.gateways import Gateways
from nearbeat.gateways.app_store import AppStoreVerifier
from nearbeat.gateways.google_play import OAUTH_SCOPE, GooglePlayVerifier
from nearbeat.gateways.purchases import PurchaseVerifier
from nearbeat.gateways.push import SocketPushSender
from nearbeat.models.billing import Store
from nearbeat.settings import Settings


def build_app_store_verifier(settings: Settings) -> AppStoreVerifier | None:
    if not settings.apple_root_certificate_files:
        return None
    root_certificates = [path.read_bytes() for path in settings.apple_root_certificate_files]
    return AppStoreVerifier(
        [
            SignedDataVerifier(
                root_certificates,
                enable_online_checks=settings.apple_check_revocation,
                environment=Environment(name),
                bundle_id=settings.app_bundle_id,
                app_apple_id=settings.apple_app_id,
            )
            for name in settings.apple_environments
        ]
    )


def build_google_play_verifier(settings: Settings) -> GooglePlayVerifier | None:
    if settings.google_play_key_file is None:
        return None
    credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
        settings.google_play_key_file, scopes=[OAUTH_SCOPE]
    )
    return GooglePlayVerifier(credentials, settings.google_play_api_url, settings.app_bundle_id)


def build_gateways(settings: Settings) -> Gateways:
    purchase_verifiers: dict[Store, PurchaseVerifier] = {}
    if app_store := build_app_store_verifier(settings):
        purchase_verifiers[Store.APPLE] = app_store
    if google_play := build_google_play_verifier(settings):
        purchase_verifiers[Store.GOOGLE] = google_play
    return Gateways(
        push_sender=SocketPushSender(),
        purchase_verifiers=purchase_verifiers,
        app_store_notification_verifier=app_store,
    )
