import ssl
from smtplib import SMTP

from flask import current_app
from flask_mail import Connection, Message

from nearbeat.errors import UnavailableError

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> SMTP:
        host = SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def send_mail(recipient: str, subject: str, body: str) -> None:
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject=subject, recipients=[recipient], body=body))
    except OSError as error:
        raise UnavailableError("mail_unavailable", "The SMTP server refused the mail.") from error
