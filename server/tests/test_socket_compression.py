from nearbeat.socket_compression import disable_socket_compression


def test_offer_of_compression_does_not_reach_the_socket_server():
    list_environ_keys = disable_socket_compression(lambda environ, _: list(environ))
    environ = {"HTTP_UPGRADE": "websocket", "HTTP_SEC_WEBSOCKET_EXTENSIONS": "permessage-deflate"}

    assert list_environ_keys(environ, None) == ["HTTP_UPGRADE"]
