"""The path and the packet prefixes of Socket.IO over a WebSocket."""

SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"

CLOSE, PING, PONG = "1", "2", "3"
CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"
