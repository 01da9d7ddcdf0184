from sqlalchemy import select

from nearbeat.extensions import db
from nearbeat.schemas.health_check import HealthCheck


def check_database() -> HealthCheck:
    db.session.execute(select(1))
    return HealthCheck(status="ok")
