from typing import Literal

from nearbeat.schemas.base import ResponseModel


class HealthCheck(ResponseModel):
    status: Literal["ok"]
