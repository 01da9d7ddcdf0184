"""The production entry point, for gunicorn and the `flask` command."""

from nearbeat.app import create_app
from nearbeat.gateways import Gateways
from nearbeat.gateways.push import SocketPushSender
from nearbeat.settings import Settings

app = create_app(Settings(), Gateways(push_sender=SocketPushSender()))
