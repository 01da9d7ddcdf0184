from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from dev.smtp_sink import find_free_port
from nearbeat.extensions import db
from nearbeat.models.sessions import CodePurpose, SignInCode
from nearbeat.models.users import UserState
from nearbeat.services import sign_in_codes
from tests.support import run_concurrently

EMAIL = "ada@example.com"


def request_code(client, email=EMAIL, **options):
    return client.post("/api/sign-in-codes", json={"email": email}, **options)


def sign_in(client, code, email=EMAIL):
    return client.post("/api/sessions", json={"email": email, "code": code, "deviceName": "Pixel"})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(client, smtp_sink):
    request_code(client)
    return smtp_sink.codes_by_email[EMAIL]


def test_first_sign_in_creates_an_account(client, code):
    token = sign_in(client, code).json["accessToken"]

    profile = client.get("/api/me", headers={"Authorization": f"Bearer {token}"}).json

    assert (profile["email"], profile["plan"], profile["isOnboarded"]) == (EMAIL, "free", False)


def test_email_is_trimmed_and_case_insensitive(client, smtp_sink, viewer):
    email = viewer.user.email
    request_code(client, f"  {email.upper()} ")

    response = sign_in(client, smtp_sink.codes_by_email[email], email.title())

    assert response.json["userId"] == str(viewer.id)


@pytest.mark.parametrize(
    "email", ["", "ada", "ada@example.com\nBcc: x@example.com", "ü@example.com"]
)
def test_invalid_email_is_refused(client, email):
    assert list(request_code(client, email).json["fields"]) == ["email"]


def test_international_domain_receives_its_code(client, smtp_sink):
    request_code(client, "ada@bücher.de")

    code = smtp_sink.codes_by_email["ada@xn--bcher-kva.de"]

    assert sign_in(client, code, "ada@bücher.de").status_code == 201


@pytest.mark.parametrize("template", ["{} {}", " {}-{}\n", "{}\u00a0{}", "\u200e{}{}"])
def test_pasted_code_is_accepted(client, code, template):
    assert sign_in(client, template.format(code[:3], code[3:])).status_code == 201


def test_full_width_digits_are_accepted(client, code):
    full_width_code = "".join(chr(0xFF10 + int(digit)) for digit in code)

    assert sign_in(client, full_width_code).status_code == 201


def test_code_is_stored_hashed(code):
    stored = db.session.execute(select(SignInCode.__table__)).one()

    assert code not in [str(value) for value in stored]


def test_code_works_once(client, code):
    sign_in(client, code)

    assert sign_in(client, code).json["code"] == "code_expired"


def test_code_works_once_under_concurrent_requests(app, code):
    responses = run_concurrently(*[partial(sign_in, app.test_client(), code) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_new_code_replaces_the_previous_one(client, monkeypatch):
    for number in (111_111, 222_222):
        monkeypatch.setattr("secrets.randbelow", lambda _, number=number: number)
        request_code(client)

    assert sign_in(client, "111111").json["code"] == "code_incorrect"


def test_code_expires_after_ten_minutes(client, code, clock):
    clock.shift(timedelta(minutes=10))

    assert sign_in(client, code).json["code"] == "code_expired"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 422)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        sign_in(client, build_incorrect_code(code))

    assert sign_in(client, code).status_code == expected_status


def test_concurrent_attempts_are_all_counted(app, code):
    calls = [partial(sign_in, app.test_client(), build_incorrect_code(code)) for _ in range(8)]

    error_codes = [response.json["code"] for response in run_concurrently(*calls)]

    assert error_codes.count("code_incorrect") == 5


def test_moderator_code_does_not_sign_in_a_member(client, smtp_sink):
    sign_in_codes.send_code(EMAIL, CodePurpose.MODERATOR)

    assert sign_in(client, smtp_sink.codes_by_email[EMAIL]).json["code"] == "code_expired"


def test_code_request_does_not_reveal_whether_the_account_exists(client, viewer):
    responses = [request_code(client, email) for email in (viewer.user.email, EMAIL)]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_code_requests_are_limited_per_address(client):
    for index in range(5):
        request_code(client, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"})

    assert request_code(client, EMAIL.upper()).json["code"] == "rate_limited"


def test_limit_of_one_address_does_not_affect_another(client):
    for _ in range(6):
        request_code(client)

    assert request_code(client, "grace@example.com").status_code == 204


def test_code_requests_are_limited_per_ip(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "SIGN_IN_LIMIT_PER_IP", "2/hour")

    statuses = [request_code(client, f"{name}@example.com").status_code for name in "abc"]

    assert statuses == [204, 204, 429]


def test_unreachable_smtp_server_is_reported(app, client, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "port", find_free_port())

    response = request_code(client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_suspended_member_cannot_sign_in(client, smtp_sink, viewer):
    email = viewer.user.email
    viewer.user.state = UserState.SUSPENDED
    db.session.commit()
    request_code(client, email)

    response = sign_in(client, smtp_sink.codes_by_email[email], email)

    assert (response.status_code, response.json["code"]) == (403, "account_suspended")


def test_job_deletes_only_expired_codes(client, code, clock):
    clock.shift(timedelta(minutes=10))
    request_code(client, "grace@example.com")

    sign_in_codes.delete_expired_codes()

    assert db.session.scalars(select(SignInCode.email)).all() == ["grace@example.com"]
