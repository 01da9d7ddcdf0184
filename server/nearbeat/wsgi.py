"""The production entry point, for gunicorn and the `flask` command."""

from nearbeat.app import create_app
from nearbeat.gateways.production import build_gateways
from nearbeat.logs import configure_logging, register_request_log
from nearbeat.settings import load_settings

settings = load_settings()
gateways = build_gateways(settings)
# The JSON log omits exception messages, which an invalid setting needs.
configure_logging()
app = create_app(settings, gateways)
register_request_log(app)
