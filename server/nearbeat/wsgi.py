"""The production entry point, for gunicorn and the `flask` command."""

from nearbeat.app import create_app
from nearbeat.gateways.production import build_gateways
from nearbeat.settings import Settings

settings = Settings()
app = create_app(settings, build_gateways(settings))
