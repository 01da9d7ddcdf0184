"""Turns alerts on and reads back the stored ones."""

from sqlalchemy import select

from nearbeat.extensions import db
from nearbeat.models.notifications import Notification


def enable_alerts(phone):
    kinds = ("hrHigh", "hrLow", "resumedSharing", "tripLate")
    response = phone.patch("/alert-settings", {kind: {"enabled": True} for kind in kinds})
    assert response.status_code == 200, response.json


def list_alerts(phone):
    query = select(Notification).filter_by(user_id=phone.id).order_by(Notification.created_at)
    return db.session.scalars(query).all()


def list_alert_kinds(phone):
    return [notification.kind for notification in list_alerts(phone)]
