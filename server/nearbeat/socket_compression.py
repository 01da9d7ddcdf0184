"""Declines WebSocket compression, for which simple-websocket has no setting.

Android offers permessage-deflate. Its zlib state doubles the memory of a socket, and events are
too small to gain from it.
"""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment


def disable_socket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
