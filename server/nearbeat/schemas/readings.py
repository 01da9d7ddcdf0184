from datetime import date
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic.json_schema import SkipJsonSchema

from nearbeat.models.readings import MAX_RECORD_ID_LENGTH, ReadingSource, ReadingType
from nearbeat.schemas.base import MAX_BATCH_SIZE, RequestModel, ResponseModel, Timestamp

MIN_UTC_OFFSET_MINUTES = -12 * 60
MAX_UTC_OFFSET_MINUTES = 14 * 60

RecordId = Annotated[
    str, Field(min_length=1, max_length=MAX_RECORD_ID_LENGTH, pattern=r"^[^\x00]*$")
]


class Measurement(ResponseModel):
    value: float
    measured_at: int


class ReadingUpload(RequestModel):
    """A sample or, for `steps` and `sleepMin`, the total of `localDate`.

    A total replaces the stored total of its date, and a total of 0 deletes it.
    """

    type: ReadingType
    value: float
    measured_at: Timestamp
    local_date: date
    source: ReadingSource
    record_id: RecordId | None = None


def replace_malformed_item(item: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    """Return None for an `item` that fails validation, so that it does not fail its batch."""
    try:
        return validate(item)
    except ValidationError:
        return None


BatchItem = Annotated[ReadingUpload | SkipJsonSchema[None], WrapValidator(replace_malformed_item)]


class ReadingBatch(RequestModel):
    """`deletedRecordIds` are deleted before `readings` are stored."""

    readings: list[BatchItem] = Field(max_length=MAX_BATCH_SIZE)
    deleted_record_ids: list[RecordId] = Field(default_factory=list, max_length=MAX_BATCH_SIZE)
    utc_offset_minutes: int = Field(
        ge=MIN_UTC_OFFSET_MINUTES,
        le=MAX_UTC_OFFSET_MINUTES,
        description="The phone's current offset, positive east of UTC",
    )


class ReadingRejectionReason(StrEnum):
    MALFORMED = "malformed"
    OUT_OF_RANGE = "out_of_range"
    IN_FUTURE = "in_future"
    TOO_OLD = "too_old"
    IMPLAUSIBLE_LOCAL_DATE = "implausible_local_date"
    HISTORY_DELETED = "history_deleted"


class RejectedReading(ResponseModel):
    index: int
    reason: ReadingRejectionReason


class ReadingBatchResult(ResponseModel):
    rejected: list[RejectedReading]


class ReadingResponse(Measurement):
    type: ReadingType
    local_date: date


class LatestReadingList(ResponseModel):
    """At most one reading per type. `today` is the owner's current local date."""

    today: date
    readings: list[ReadingResponse]


class NewReadingEvent(ReadingResponse):
    friend_id: UUID


class ReadingsChangedEvent(ResponseModel):
    """The history of `types` changed. With `isLatestStale`, so did a latest reading."""

    friend_id: UUID
    types: list[ReadingType]
    is_latest_stale: bool
