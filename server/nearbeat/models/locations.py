from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from nearbeat.models.base import Base, reference_user


class LatestLocation(Base):
    __tablename__ = "latest_locations"

    user_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    recorded_at: Mapped[int]
