"""The schedule of background jobs. Each job is safe to run in many processes at once."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from nearbeat.services import sessions, sign_in_codes

JOB_INTERVALS: dict[Callable[[], object], timedelta] = {
    sign_in_codes.delete_expired_codes: timedelta(hours=1),
    sessions.delete_idle_sessions: timedelta(hours=1),
}


def run_job(app: Flask, job: Callable[[], object]) -> None:
    with app.app_context():
        job()


def start_scheduler(app: Flask) -> None:
    scheduler = BackgroundScheduler(timezone=UTC)
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job),
            name=job.__name__,
            seconds=interval.total_seconds(),
            # Frequent restarts must not postpone a job indefinitely.
            next_run_time=datetime.now(UTC) + timedelta(minutes=1),
            misfire_grace_time=None,
        )
    scheduler.start()
