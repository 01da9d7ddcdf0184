from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.models.base import TABLE_OPTIONS, Base, reference_user

MAX_RECORD_ID_LENGTH = 128


class ReadingType(StrEnum):
    HR = "hr"
    RESTING_HR = "restingHr"
    STEPS = "steps"
    SLEEP_MIN = "sleepMin"
    SPO2 = "spo2"
    BP_SYS = "bpSys"
    BP_DIA = "bpDia"


# A reading of these types is the total of a local day. A reading of any other type is a sample.
TOTAL_TYPES = (ReadingType.STEPS, ReadingType.SLEEP_MIN)
PRESSURE_TYPES = (ReadingType.BP_SYS, ReadingType.BP_DIA)

UNITS = {
    ReadingType.HR: "bpm",
    ReadingType.RESTING_HR: "bpm",
    ReadingType.STEPS: "steps",
    ReadingType.SLEEP_MIN: "min",
    ReadingType.SPO2: "%",
    ReadingType.BP_SYS: "mmHg",
    ReadingType.BP_DIA: "mmHg",
}


class ReadingSource(StrEnum):
    PHONE = "phone"
    WATCH = "watch"


class Reading(Base):
    __tablename__ = "readings"
    __table_args__ = (Index(None, "user_id", "record_id"), TABLE_OPTIONS)

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    type: Mapped[ReadingType] = mapped_column(primary_key=True)
    measured_at: Mapped[int] = mapped_column(primary_key=True)
    value: Mapped[float]
    local_date: Mapped[date]
    source: Mapped[ReadingSource]
    # The health store's id of the record, which can hold many samples.
    record_id: Mapped[str | None] = mapped_column(String(MAX_RECORD_ID_LENGTH))
    uploaded_at: Mapped[int]


class LatestReading(Base):
    """The newest reading of a type. For blood pressure, a half of the newest complete pair."""

    __tablename__ = "latest_readings"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    type: Mapped[ReadingType] = mapped_column(primary_key=True)
    value: Mapped[float]
    measured_at: Mapped[int]
    local_date: Mapped[date]


class DailySummary(Base):
    """The aggregate of a type's readings on one local day, without incomplete pressure pairs."""

    __tablename__ = "daily_summaries"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    type: Mapped[ReadingType] = mapped_column(primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    min_value: Mapped[float]
    max_value: Mapped[float]
    value_sum: Mapped[float]
    reading_count: Mapped[int]
    first_measured_at: Mapped[int]


class HealthState(Base):
    """What the server knows about a user's readings as a whole."""

    __tablename__ = "health_states"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    # From the most recent upload. It determines which date is the user's today.
    utc_offset_minutes: Mapped[int] = mapped_column(SmallInteger, default=0)
    # The user deleted their history up to this instant, so uploads of it are rejected.
    deleted_until: Mapped[int | None]
    # No stored reading is older. The retention job finds its work through this index.
    oldest_measured_at: Mapped[int | None] = mapped_column(index=True)
