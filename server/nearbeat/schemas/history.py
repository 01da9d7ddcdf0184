from datetime import date
from enum import StrEnum

from nearbeat.models.readings import ReadingType
from nearbeat.schemas.base import RequestModel, ResponseModel


class Metric(StrEnum):
    HR = "hr"
    RESTING_HR = "restingHr"
    STEPS = "steps"
    SLEEP_MIN = "sleepMin"
    SPO2 = "spo2"
    BP = "bp"


class HistoryRange(StrEnum):
    DAY = "day"
    WEEK = "week"
    QUARTER = "quarter"


class HistoryQuery(RequestModel):
    metric: Metric
    range: HistoryRange


class ValueStatistics(ResponseModel):
    min: float
    max: float
    average: float


class HistoryPoint(ValueStatistics):
    """A local day or, in the `day` range, the 30 minutes from `minuteOfDay`."""

    local_date: date
    minute_of_day: int | None = None


class HistorySeries(ResponseModel):
    """`points` are in ascending order and omit periods without readings. `overall` covers all."""

    type: ReadingType
    points: list[HistoryPoint]
    overall: ValueStatistics | None = None


class History(ResponseModel):
    """The owner's local days from `startDate` to `today`."""

    start_date: date
    today: date
    series: list[HistorySeries]
