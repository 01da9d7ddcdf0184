"""Emailed one-time codes."""

import hmac
import secrets

from flask import current_app
from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert

from nearbeat.clock import MINUTE_MS, get_current_time
from nearbeat.errors import UnprocessableError
from nearbeat.extensions import db
from nearbeat.gateways.mail import send_mail
from nearbeat.models.sessions import CodePurpose, SignInCode
from nearbeat.services.batches import execute_in_batches

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def hash_code(email: str, code: str) -> str:
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def send_code(email: str, purpose: CodePurpose) -> None:
    """Mail a new code to `email`, replacing the previous one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(email, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME_MINUTES * MINUTE_MS,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, purpose=purpose, **values)
        .on_duplicate_key_update(values)
    )
    db.session.commit()
    send_mail(
        email,
        subject="Your Nearbeat code",
        body=(
            f"Your Nearbeat code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this email."
        ),
    )


def consume_code(email: str, code: str, purpose: CodePurpose) -> None:
    """Delete the code of `email` if it equals `code`, in the caller's transaction; else raise."""
    stored = db.session.get(SignInCode, (email, purpose), with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= get_current_time()
        or stored.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise UnprocessableError("code_expired", "No usable code exists for this email.")
    if not hmac.compare_digest(stored.code_hash, hash_code(email, code)):
        stored.attempt_count += 1
        db.session.commit()
        raise UnprocessableError("code_incorrect", "code does not match.")
    db.session.delete(stored)


def delete_expired_codes() -> None:
    execute_in_batches(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
