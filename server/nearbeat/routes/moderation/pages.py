"""The pages and actions of a signed-in moderator."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import flash, g, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue

from nearbeat.models.reports import ReportReason, ReportState
from nearbeat.routes.moderation.sign_in import require_moderator
from nearbeat.schemas.moderation import MAX_ACTION_NOTE_LENGTH, ActionForm, PageQuery, QueueQuery
from nearbeat.services import moderation, moderators

blueprint = APIBlueprint("pages", __name__, enable_openapi=False)
blueprint.before_request(require_moderator)


def render_page(template_name: str, **context: object) -> str:
    return render_template(
        f"moderation/{template_name}",
        open_report_count=moderation.count_open_reports(),
        max_note_length=MAX_ACTION_NOTE_LENGTH,
        **context,
    )


def parse_page_number() -> int:
    return PageQuery.model_validate(request.args.to_dict()).page


def parse_note() -> str:
    return ActionForm.model_validate(request.form.to_dict()).note


@blueprint.get("/")
def show_queue() -> ResponseReturnValue:
    filters = QueueQuery.model_validate(request.args.to_dict())
    return render_page(
        "queue.html",
        reports=moderation.list_reports(filters),
        filters=filters,
        states=[*ReportState, "all"],
        reasons=[None, *ReportReason],
    )


@blueprint.get("/reports/<uuid:report_id>")
def show_report(report_id: UUID) -> ResponseReturnValue:
    report = moderation.get_report(report_id)
    return render_page(
        "report.html",
        report=report,
        other_reports=moderation.list_other_reports(report, parse_page_number()),
        actions=moderation.list_recent_actions(report.target_id),
    )


@blueprint.post("/reports/<uuid:report_id>/dismiss")
def dismiss_report(report_id: UUID) -> ResponseReturnValue:
    moderation.dismiss_report(g.moderator.email, report_id, parse_note())
    flash("Report dismissed.")
    return redirect(url_for(".show_queue"))


@blueprint.post("/reports/<uuid:report_id>/suspend")
def suspend_target(report_id: UUID) -> ResponseReturnValue:
    moderation.suspend_target(g.moderator.email, report_id, parse_note())
    flash("Member suspended.")
    return redirect(url_for(".show_report", report_id=report_id))


@blueprint.get("/suspended")
def show_suspended_users() -> ResponseReturnValue:
    return render_page("suspended.html", users=moderation.list_suspended_users(parse_page_number()))


@blueprint.post("/users/<uuid:user_id>/unsuspend")
def unsuspend_user(user_id: UUID) -> ResponseReturnValue:
    moderation.unsuspend_user(g.moderator.email, user_id, parse_note())
    flash("Suspension lifted.")
    return redirect(url_for(".show_suspended_users"))


@blueprint.get("/log")
def show_action_log() -> ResponseReturnValue:
    return render_page("action_log.html", actions=moderation.list_actions(parse_page_number()))


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    moderators.sign_out(g.moderator)
    session.clear()
    return redirect(url_for("moderation.sign_in.show_email_form"))
