from uuid import UUID

from nearbeat.schemas.base import ResponseModel


class BlockedPerson(ResponseModel):
    id: UUID
    display_name: str
    blocked_at: int


class BlockList(ResponseModel):
    people: list[BlockedPerson]
