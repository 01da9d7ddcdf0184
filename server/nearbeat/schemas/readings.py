from nearbeat.schemas.base import ResponseModel


class Measurement(ResponseModel):
    value: float
    measured_at: int
