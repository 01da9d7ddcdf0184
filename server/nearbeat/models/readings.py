from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.models.base import Base, reference_user


class ReadingType(StrEnum):
    HR = "hr"
    RESTING_HR = "restingHr"
    STEPS = "steps"
    SLEEP_MIN = "sleepMin"
    SPO2 = "spo2"
    BP_SYS = "bpSys"
    BP_DIA = "bpDia"


class LatestReading(Base):
    __tablename__ = "latest_readings"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    type: Mapped[ReadingType] = mapped_column(primary_key=True)
    value: Mapped[float]
    measured_at: Mapped[int]
    local_date: Mapped[date]
