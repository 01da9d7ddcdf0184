from uuid import UUID

from apiflask import APIBlueprint

from nearbeat.models.sessions import CodePurpose
from nearbeat.routes.authentication import current_user, decode_identity, public
from nearbeat.routes.sign_in_limits import limit_code_requests, limit_sign_in_by_ip
from nearbeat.schemas.sessions import (
    CodeRequest,
    RefreshRequest,
    SessionList,
    SignInRequest,
    Tokens,
)
from nearbeat.services import sessions, sign_in_codes

blueprint = APIBlueprint("sessions", __name__)


@blueprint.post("/sign-in-codes")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@public
def send_sign_in_code(body: CodeRequest) -> None:
    """Mail a one-time code. The response is the same whether or not the account exists."""
    with limit_sign_in_by_ip(), limit_code_requests(body.email):
        sign_in_codes.send_code(body.email, CodePurpose.MEMBER)


@blueprint.post("/sessions")
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(Tokens, status_code=201)
@public
def sign_in(body: SignInRequest) -> Tokens:
    """Exchange a one-time code for tokens."""
    with limit_sign_in_by_ip():
        return sessions.sign_in(body)


@blueprint.post("/sessions/refresh")
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output(Tokens)
@public
def refresh_session(body: RefreshRequest) -> Tokens:
    """Exchange a refresh token for new tokens."""
    return sessions.refresh_session(decode_identity(body.refresh_token, "refresh").session_id)


@blueprint.get("/sessions")
@blueprint.output(SessionList)
def list_sessions() -> SessionList:
    """List the signed-in devices."""
    return sessions.list_sessions(current_user.id, current_user.session_id)


@blueprint.delete("/sessions/current")
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    """Sign out this device."""
    sessions.sign_out(current_user.id, current_user.session_id)


@blueprint.delete("/sessions/<uuid:session_id>")
@blueprint.output({}, status_code=204)
def revoke_session(session_id: UUID) -> None:
    """Sign out the device `session_id`."""
    sessions.sign_out(current_user.id, session_id)
