"""Signing in as a moderator, by emailed code."""

from apiflask import APIBlueprint
from flask import g, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from nearbeat.errors import ApiError
from nearbeat.models.sessions import CodePurpose
from nearbeat.routes.sign_in_limits import limit_code_requests, limit_sign_in_by_ip
from nearbeat.schemas.moderation import CodeForm
from nearbeat.schemas.sessions import CodeRequest
from nearbeat.services import moderators, sign_in_codes

CODE_ERROR_TEXTS = {
    "code_incorrect": "That code isn’t right. Check the email and try again.",
    "code_expired": "That code has expired. Send a new one.",
    "not_moderator": "This address doesn’t have moderator access.",
}

blueprint = APIBlueprint("sign_in", __name__, url_prefix="/sign-in", enable_openapi=False)


def require_moderator() -> ResponseReturnValue | None:
    """Set `g.moderator`, or redirect to the sign-in page."""
    session_id = session.get("moderator_session_id")
    g.moderator = moderators.find_by_session(session_id) if session_id else None
    return None if g.moderator else redirect(url_for("moderation.sign_in.show_email_form"))


@blueprint.get("")
def show_email_form() -> ResponseReturnValue:
    return render_template("moderation/sign_in_email.html")


@blueprint.post("")
def send_code() -> ResponseReturnValue:
    try:
        email = CodeRequest(email=request.form.get("email", "")).email
    except ValidationError:
        error_text = "Enter an email address, like name@example.com."
        return render_template("moderation/sign_in_email.html", error=error_text), 422
    with limit_sign_in_by_ip(), limit_code_requests(email):
        sign_in_codes.send_code(email, CodePurpose.MODERATOR)
    session["email"] = email
    return redirect(url_for(".show_code_form"))


@blueprint.get("/code")
def show_code_form() -> ResponseReturnValue:
    if "email" not in session:
        return redirect(url_for(".show_email_form"))
    return render_template("moderation/sign_in_code.html")


@blueprint.post("/code")
def verify_code() -> ResponseReturnValue:
    if "email" not in session:
        return redirect(url_for(".show_email_form"))
    form = CodeForm.model_validate(request.form.to_dict())
    try:
        with limit_sign_in_by_ip():
            session_id = moderators.sign_in(session["email"], form.code)
    except ApiError as error:
        error_text = CODE_ERROR_TEXTS[error.code]
        return render_template("moderation/sign_in_code.html", error=error_text), error.status_code
    session.clear()
    session["moderator_session_id"] = session_id
    return redirect(url_for("moderation.pages.show_queue"))
