"""The report queue, moderators' decisions and the action log."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import Select, func, select, update

from nearbeat.errors import ConflictError, NotFoundError
from nearbeat.extensions import db
from nearbeat.models.moderation import ActionKind, ModerationAction
from nearbeat.models.reports import Report, ReportState
from nearbeat.models.users import User, UserState
from nearbeat.schemas.moderation import QueueQuery
from nearbeat.services import accounts, users

PAGE_SIZE = 20

# Rows about a deleted account are hidden until the purge job deletes them.
DELETED_USER_IDS = select(User.id).filter_by(state=UserState.DELETED)
REPORTS_QUERY = select(Report).where(
    Report.reporter_id.not_in(DELETED_USER_IDS), Report.target_id.not_in(DELETED_USER_IDS)
)
ACTIONS_QUERY = (
    select(ModerationAction)
    .where(ModerationAction.target_id.not_in(DELETED_USER_IDS))
    .order_by(ModerationAction.id.desc())
)


def load_page(query: Select[Any], page_number: int) -> Pagination:
    """Load page `page_number` of `query`, or the last page if the result has become shorter."""
    page = db.paginate(query, page=page_number, per_page=PAGE_SIZE, error_out=False)
    last_page_number = max(page.pages, 1)
    return load_page(query, last_page_number) if page_number > last_page_number else page


def list_reports(filters: QueueQuery) -> Pagination:
    """List open reports oldest first, and any other selection newest first."""
    query = REPORTS_QUERY
    if filters.state != "all":
        query = query.filter_by(state=filters.state)
    if filters.reason is not None:
        query = query.filter_by(reason=filters.reason)
    is_open = filters.state is ReportState.OPEN
    order = Report.created_at.asc() if is_open else Report.created_at.desc()
    return load_page(query.order_by(order, Report.id), filters.page)


def count_open_reports() -> int:
    query = REPORTS_QUERY.filter_by(state=ReportState.OPEN).with_only_columns(func.count(Report.id))
    return db.session.execute(query).scalar_one()


def get_report(report_id: UUID) -> Report:
    report = db.session.scalar(REPORTS_QUERY.filter_by(id=report_id))
    if report is None:
        raise NotFoundError("not_found", f"Report {report_id} does not exist.")
    return report


def list_other_reports(report: Report, page_number: int) -> Pagination:
    query = REPORTS_QUERY.where(Report.target_id == report.target_id, Report.id != report.id)
    return load_page(query.order_by(Report.created_at.desc(), Report.id), page_number)


def list_suspended_users(page_number: int) -> Pagination:
    query = select(User).filter_by(state=UserState.SUSPENDED).order_by(User.display_name, User.id)
    return load_page(query, page_number)


def list_actions(page_number: int) -> Pagination:
    return load_page(ACTIONS_QUERY, page_number)


def list_recent_actions(target_id: UUID) -> Sequence[ModerationAction]:
    return db.session.scalars(ACTIONS_QUERY.filter_by(target_id=target_id).limit(PAGE_SIZE)).all()


def dismiss_report(moderator_email: str, report_id: UUID, note: str) -> None:
    report = get_report(report_id)
    users.lock_user(report.target_id)
    db.session.refresh(report)
    if report.state is not ReportState.OPEN:
        raise ConflictError("report_closed", f"Report {report_id} is {report.state}.")
    report.state = ReportState.DISMISSED
    commit_action(ActionKind.DISMISS, moderator_email, report.target_id, note, report_id)


def suspend_target(moderator_email: str, report_id: UUID, note: str) -> None:
    """Suspend the target of `report_id`. That report and their open ones become actioned."""
    report = get_report(report_id)
    target = accounts.lock_account(report.target_id)
    if target.state is not UserState.ACTIVE:
        raise ConflictError("user_not_active", f"User {target.id} is {target.state}.")
    accounts.suspend_account(target)
    report.state = ReportState.ACTIONED
    db.session.execute(
        update(Report)
        .filter_by(target_id=target.id, state=ReportState.OPEN)
        .values(state=ReportState.ACTIONED)
    )
    commit_action(ActionKind.SUSPEND, moderator_email, target.id, note, report_id)


def unsuspend_user(moderator_email: str, user_id: UUID, note: str) -> None:
    user = users.lock_users(user_id).get(user_id)
    if user is None or user.state is not UserState.SUSPENDED:
        raise ConflictError("user_not_suspended", f"User {user_id} is not suspended.")
    accounts.unsuspend_account(user)
    commit_action(ActionKind.UNSUSPEND, moderator_email, user_id, note)


def commit_action(
    kind: ActionKind,
    moderator_email: str,
    target_id: UUID,
    note: str,
    report_id: UUID | None = None,
) -> None:
    """Commit the current transaction together with its entry in the action log."""
    db.session.add(
        ModerationAction(
            kind=kind,
            moderator_email=moderator_email,
            target_id=target_id,
            report_id=report_id,
            note=note or None,
        )
    )
    db.session.commit()
