"""A user's data as a streamed zip archive.

The archive is generated after the request's context has ended, so its generators take the engine.
"""

import json
from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Engine, Select, select
from sqlalchemy.orm import InstrumentedAttribute
from zipstream import ZIP_DEFLATED, ZipStream

from nearbeat.extensions import db
from nearbeat.models.base import AnyRow
from nearbeat.models.locations import LocationPoint, Route
from nearbeat.models.messages import Message
from nearbeat.models.readings import UNITS, Reading, ReadingType
from nearbeat.models.trips import Trip
from nearbeat.schemas.messages import Chat
from nearbeat.schemas.profiles import Profile
from nearbeat.services import chats, profiles
from nearbeat.services.export_formats import encode_csv, encode_gpx, format_time

BATCH_SIZE = 2000
# A message can be a thousand times the size of a reading.
MESSAGE_BATCH_SIZE = 100

READING_COLUMNS = ("type", "value", "unit", "measuredAt", "localDate", "source")
MESSAGE_COLUMNS = ("friend", "sender", "kind", "body", "createdAt", "readAt")

CsvBatch = list[Sequence[object]]


def create_archive(user_id: UUID) -> Iterator[bytes]:
    """Export all stored readings and routes, whatever the plan, and the visible chats."""
    profile = profiles.get_profile(user_id)
    visible_chats = chats.list_chats(user_id).chats
    engine = db.engine

    archive = ZipStream(compress_type=ZIP_DEFLATED)
    archive.add(json.dumps(profile.model_dump(), ensure_ascii=False, indent=2), "profile.json")
    archive.add(encode_csv(READING_COLUMNS, stream_readings(engine, user_id)), "readings.csv")
    archive.add(
        encode_csv(MESSAGE_COLUMNS, stream_messages(engine, profile, visible_chats)), "messages.csv"
    )
    for route in list_routes(user_id):
        track_name = route.dest_name or "Recorded route"
        points = stream_points(engine, user_id, route.id)
        archive.add(encode_gpx(track_name, points), build_route_path(route))
    chunks: Iterator[bytes] = iter(archive)
    return chunks


def stream_batches(
    engine: Engine,
    query: Select[*tuple[Any, ...]],
    key: InstrumentedAttribute[int],
    batch_size: int,
) -> Iterator[Sequence[AnyRow]]:
    """Page through `query` by its unique column `key`, holding no connection between batches."""
    ordered_query = query.order_by(key).limit(batch_size)
    batch_query = ordered_query
    while True:
        with engine.connect() as connection:
            rows = connection.execute(batch_query).all()
        yield rows
        if len(rows) < batch_size:
            return
        batch_query = ordered_query.where(key > getattr(rows[-1], key.key))


def stream_readings(engine: Engine, user_id: UUID) -> Iterator[CsvBatch]:
    for reading_type in ReadingType:
        query = select(
            Reading.value, Reading.measured_at, Reading.local_date, Reading.source
        ).filter_by(user_id=user_id, type=reading_type)
        unit = UNITS[reading_type]
        for rows in stream_batches(engine, query, Reading.measured_at, BATCH_SIZE):
            yield [
                (reading_type, value, unit, format_time(measured_at), local_date, source)
                for value, measured_at, local_date, source in rows
            ]


def stream_messages(
    engine: Engine, profile: Profile, visible_chats: list[Chat]
) -> Iterator[CsvBatch]:
    for chat in visible_chats:
        names_by_id = {person.id: person.display_name for person in (profile, chat.friend)}
        query = select(Message.__table__).where(Message.friendship_id == chat.id)
        for rows in stream_batches(engine, query, Message.sequence, MESSAGE_BATCH_SIZE):
            yield [
                (
                    chat.friend.display_name,
                    names_by_id[row.sender_id],
                    row.kind,
                    row.body,
                    format_time(row.created_at),
                    None if row.read_at is None else format_time(row.read_at),
                )
                for row in rows
            ]


def list_routes(user_id: UUID) -> Sequence[AnyRow]:
    return db.session.execute(
        select(Route.id, Route.started_at, Trip.dest_name)
        .outerjoin(Trip, Trip.id == Route.trip_id)
        .where(Route.user_id == user_id)
        .order_by(Route.started_at)
    ).all()


def build_route_path(route: AnyRow) -> str:
    start_date, _, _ = format_time(route.started_at).partition("T")
    return f"routes/{start_date}-{route.id}.gpx"


def stream_points(engine: Engine, user_id: UUID, route_id: UUID) -> Iterator[Sequence[AnyRow]]:
    query = select(LocationPoint.lat, LocationPoint.lng, LocationPoint.recorded_at).filter_by(
        user_id=user_id, route_id=route_id
    )
    yield from stream_batches(engine, query, LocationPoint.recorded_at, BATCH_SIZE)
