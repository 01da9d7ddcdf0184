from pydantic import Field

from nearbeat.schemas.base import RequestModel, ResponseModel
from nearbeat.schemas.profiles import Person


class AlertSetting(ResponseModel):
    enabled: bool


class ThresholdSetting(AlertSetting):
    threshold: int


class AlertSettings(ResponseModel):
    """`tripUpdates` (arrival and departure) is free; the other rules need `hasPlusAlerts`.

    For a user on the free plan, `plusFriends` lists the friends whom those rules watch.
    """

    trip_updates: AlertSetting
    hr_high: ThresholdSetting
    hr_low: ThresholdSetting
    resumed_sharing: AlertSetting
    trip_late: AlertSetting
    has_plus_alerts: bool
    plus_friends: list[Person]


class AlertSettingUpdate(RequestModel):
    enabled: bool | None = None


class HighThresholdUpdate(AlertSettingUpdate):
    threshold: int | None = Field(default=None, ge=90, le=220)


class LowThresholdUpdate(AlertSettingUpdate):
    threshold: int | None = Field(default=None, ge=30, le=80)


class AlertSettingsUpdate(RequestModel):
    """Only the rules and fields that change."""

    trip_updates: AlertSettingUpdate | None = None
    hr_high: HighThresholdUpdate | None = None
    hr_low: LowThresholdUpdate | None = None
    resumed_sharing: AlertSettingUpdate | None = None
    trip_late: AlertSettingUpdate | None = None
