"""An SMTP server on loopback that keeps the sign-in code of each mail."""

import re
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class SmtpSink:
    def __init__(self, port: int | None = None) -> None:
        self.port = port or find_free_port()
        self.codes_by_email: dict[str, str] = {}
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, ready_timeout=30)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        code = re.findall(r"\b\d{6}\b", message.get_content())[0]
        for email in envelope.rcpt_tos:
            self.codes_by_email[email] = code
            print(f"Sign-in code for {email}: {code}", flush=True)
        return "250 OK"
