"""The schedule of background jobs. Each job is safe to run in many processes at once."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from nearbeat.services import (
    accounts,
    billing,
    notifications,
    pins,
    profiles,
    reading_deletion,
    route_history,
    sessions,
    sign_in_codes,
    trip_jobs,
)

JOB_INTERVALS: dict[Callable[[], object], timedelta] = {
    trip_jobs.refresh_etas: timedelta(minutes=5),
    trip_jobs.expire_trips: timedelta(minutes=1),
    trip_jobs.send_reminders: timedelta(minutes=1),
    billing.refresh_google_play_entitlements: timedelta(minutes=1),
    accounts.purge_deleted_accounts: timedelta(minutes=10),
    pins.delete_unshared_pins: timedelta(minutes=15),
    route_history.delete_expired_routes: timedelta(hours=1),
    reading_deletion.delete_expired_readings: timedelta(hours=6),
    notifications.delete_expired_notifications: timedelta(hours=1),
    profiles.delete_expired_statuses: timedelta(hours=1),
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
