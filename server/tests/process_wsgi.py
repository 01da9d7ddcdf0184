"""The production app with routes that run a job and raise an exception."""

from flask import request

from nearbeat.services import trip_jobs
from nearbeat.wsgi import app


@app.post("/api/jobs/send-reminders")
def send_reminders():
    trip_jobs.send_reminders()
    return "", 204


@app.post("/api/exception")
def raise_exception():
    raise ValueError(request.get_data(as_text=True))
