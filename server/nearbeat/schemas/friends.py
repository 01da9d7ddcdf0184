from uuid import UUID

from nearbeat.models.friends import FriendshipState
from nearbeat.schemas.base import Code, RequestModel, ResponseModel
from nearbeat.schemas.profiles import Person


class FriendRequestCreate(RequestModel):
    invite_code: Code


class FriendRequestResult(ResponseModel):
    person: Person
    state: FriendshipState


class FriendRequestList(ResponseModel):
    incoming: list[Person]
    outgoing: list[Person]


class FriendEvent(ResponseModel):
    friend_id: UUID
