from nearbeat.schemas.base import ResponseModel


class Location(ResponseModel):
    """A position. When `isApproximate`, it is a grid cell's centre and `accuracyM` its radius."""

    lat: float
    lng: float
    accuracy_m: float
    recorded_at: int
    is_approximate: bool = False
