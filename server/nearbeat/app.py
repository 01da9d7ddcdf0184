"""The application factory."""

from pathlib import Path
from typing import Any

from apiflask import APIFlask
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from nearbeat.commands import moderators_cli
from nearbeat.extensions import db, jwt, limiter, mail, migrate, socketio
from nearbeat.gateways import Gateways
from nearbeat.gateways.realtime import create_client_manager
from nearbeat.json_provider import PydanticJsonProvider
from nearbeat.routes.api import create_api_blueprint
from nearbeat.routes.error_handlers import register_error_handlers
from nearbeat.routes.moderation import register_moderation
from nearbeat.routes.openapi import configure_openapi
from nearbeat.routes.sockets import handle_connect
from nearbeat.settings import Settings
from nearbeat.socket_compression import disable_socket_compression

MAX_JSON_BYTES = 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def build_config(settings: Settings) -> dict[str, Any]:
    return {
        "SECRET_KEY": settings.secret_key,
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(drivername="mysql+pymysql"),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # At REPEATABLE READ, gap locks make concurrent uploads deadlock.
            "isolation_level": "READ COMMITTED",
            # Keeps health values and coordinates out of logged exceptions.
            "hide_parameters": True,
            "pool_size": 20,
            "pool_recycle": 1800,
            # Closing a session or a connection already rolls its transaction back.
            "pool_reset_on_return": None,
        },
        "MAIL_SERVER": settings.smtp_host,
        "MAIL_PORT": settings.smtp_port,
        "MAIL_USE_TLS": settings.smtp_use_tls,
        "MAIL_USERNAME": settings.smtp_username,
        "MAIL_PASSWORD": settings.smtp_password,
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        "RATELIMIT_STORAGE_URI": settings.redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": {"socket_timeout": 0.5},
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        # Of the concurrent requests that find Redis down, only the first uses the fallback.
        "RATELIMIT_SWALLOW_ERRORS": True,
        "SIGN_IN_LIMIT_PER_IP": settings.sign_in_limit_per_ip,
    }


def create_app(settings: Settings, gateways: Gateways) -> APIFlask:
    app = APIFlask(__name__, title="Nearbeat", version="1.0.0", docs_path=None, spec_path=None)
    app.config.update(build_config(settings))
    app.json = PydanticJsonProvider(app)
    app.extensions["gateways"] = gateways

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    socketio.init_app(
        app,
        async_mode=settings.socket_async_mode,
        client_manager=create_client_manager(settings.redis_url),
        transports=["websocket"],
        manage_session=False,
        # The handshake carries a token, never a cookie, so the Origin header proves nothing.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", handle_connect)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        disable_socket_compression(app.wsgi_app),
        x_for=settings.trusted_proxy_count,
        x_proto=settings.trusted_proxy_count,
    )

    app.register_blueprint(create_api_blueprint())
    register_moderation(app)
    register_error_handlers(app)
    configure_openapi(app)
    app.cli.add_command(moderators_cli)
    return app
