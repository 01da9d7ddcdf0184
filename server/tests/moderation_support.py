"""A browser for the moderator pages, and reports for it to show."""

import re

from flask import current_app

from nearbeat.extensions import db
from nearbeat.models.reports import Report, ReportReason
from nearbeat.services import moderators

MODERATOR_EMAIL = "moderator@example.com"


class Browser:
    """Keeps cookies, follows redirects, and submits forms with the latest CSRF token."""

    def __init__(self, smtp_sink):
        self.client = current_app.test_client()
        self.smtp_sink = smtp_sink

    def get(self, path):
        return self.client.get(f"/moderation{path}", follow_redirects=True)

    def post(self, path, **fields):
        token = re.search(r'name="csrf_token" value="(.+?)"', self.get("/sign-in").text)[1]
        return self.client.post(
            f"/moderation{path}", data={"csrf_token": token, **fields}, follow_redirects=True
        )

    def sign_in(self, email=MODERATOR_EMAIL):
        self.post("/sign-in", email=email)
        return self.post("/sign-in/code", code=self.smtp_sink.codes_by_email[email])

    def is_signed_in(self):
        return self.get("/").request.path == "/moderation/"


def create_moderator_browser(smtp_sink):
    moderators.add_moderator(MODERATOR_EMAIL)
    browser = Browser(smtp_sink)
    browser.sign_in()
    return browser


def create_report(reporter, target, reason=ReportReason.SPAM, **columns):
    report = Report(
        reporter_id=reporter.id,
        target_id=target.id,
        target_name=target.user.display_name,
        reason=reason,
        **columns,
    )
    db.session.add(report)
    db.session.commit()
    return report
