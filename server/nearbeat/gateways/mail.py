from flask_mail import Message

from nearbeat.errors import UnavailableError
from nearbeat.extensions import mail


def send_mail(recipient: str, subject: str, body: str) -> None:
    try:
        mail.send(Message(subject=subject, recipients=[recipient], body=body))
    except OSError as error:
        raise UnavailableError("mail_unavailable", "The SMTP server refused the mail.") from error
