from datetime import timedelta

import pytest

from nearbeat.services import moderators
from tests.moderation_support import MODERATOR_EMAIL, Browser, create_moderator_browser


@pytest.fixture
def browser(smtp_sink):
    """A browser that is signed out. `MODERATOR_EMAIL` is a moderator."""
    moderators.add_moderator(MODERATOR_EMAIL)
    return Browser(smtp_sink)


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["moderators", *arguments])


def test_add_command_normalizes_the_email(run_command):
    run_command("add", "Kim@Example.com")

    assert run_command("list").output == "kim@example.com\n"


def test_add_command_refuses_an_invalid_email(run_command):
    result = run_command("add", "kim")

    assert (result.exit_code, "not an email address" in result.output) == (2, True)


def test_remove_command_refuses_an_unknown_email(run_command):
    result = run_command("remove", "kim@example.com")

    assert (result.exit_code, "not a moderator" in result.output) == (1, True)


def test_removed_moderator_is_signed_out_at_once(smtp_sink, run_command):
    browser = create_moderator_browser(smtp_sink)

    run_command("remove", MODERATOR_EMAIL)

    assert not browser.is_signed_in()


def test_emailed_code_signs_a_moderator_in(browser):
    browser.sign_in()

    assert browser.is_signed_in()


def test_correct_code_of_another_address_is_refused(browser):
    response = browser.sign_in("member@example.com")

    assert (response.status_code, browser.is_signed_in()) == (403, False)


@pytest.mark.parametrize("email", [MODERATOR_EMAIL, "member@example.com"])
def test_incorrect_code_does_not_reveal_who_is_a_moderator(browser, email):
    browser.post("/sign-in", email=email)

    response = browser.post("/sign-in/code", code="12345")

    assert (response.status_code, "That code isn’t right" in response.text) == (422, True)


def test_code_of_the_app_does_not_sign_a_moderator_in(browser, client, smtp_sink):
    browser.post("/sign-in", email=MODERATOR_EMAIL)
    client.post("/api/sign-in-codes", json={"email": MODERATOR_EMAIL})

    browser.post("/sign-in/code", code=smtp_sink.codes_by_email[MODERATOR_EMAIL])

    assert not browser.is_signed_in()


def test_invalid_email_keeps_the_typed_text(browser):
    response = browser.post("/sign-in", email="kim@")

    assert (response.status_code, 'value="kim@"' in response.text) == (422, True)


def test_code_requests_are_rate_limited(browser):
    responses = [browser.post("/sign-in", email=MODERATOR_EMAIL) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
    assert "Too many attempts" in responses[-1].text


def test_session_cookie_is_restricted(browser):
    browser.sign_in()

    cookie = browser.client.get_cookie("session", path="/moderation")

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_session_expires_after_an_hour(browser, clock):
    browser.sign_in()

    clock.shift(timedelta(hours=1))

    assert not browser.is_signed_in()


def test_sign_out_revokes_a_copy_of_the_cookie(browser):
    browser.sign_in()
    cookie = browser.client.get_cookie("session", path="/moderation")

    browser.post("/sign-out")

    browser.client.set_cookie("session", cookie.value, path="/moderation")
    assert not browser.is_signed_in()


def test_form_without_a_csrf_token_is_refused(browser):
    browser.sign_in()

    response = browser.client.post("/moderation/sign-out")

    assert (response.status_code, browser.is_signed_in()) == (400, True)


def test_access_token_of_a_member_opens_no_page(client, viewer):
    headers = {"Authorization": f"Bearer {viewer.create_access_token()}"}

    response = client.get("/moderation/", headers=headers)

    assert response.location == "/moderation/sign-in"


def test_moderator_cookie_opens_no_api_route(browser):
    browser.sign_in()
    cookie = browser.client.get_cookie("session", path="/moderation")
    browser.client.set_cookie("session", cookie.value)

    assert browser.client.get("/api/circle").status_code == 401


def test_pages_forbid_scripts(browser):
    policy = browser.get("/sign-in").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'")
    assert "script-src" not in policy
