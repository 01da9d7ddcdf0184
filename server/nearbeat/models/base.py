"""The declarative base and the column types that all models share."""

from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BINARY, BigInteger, Dialect, Double, Enum, ForeignKey, Row, TypeDecorator
from sqlalchemy.orm import DeclarativeBase

from nearbeat.extensions import metadata

AnyRow = Row[*tuple[Any, ...]]

MAX_EMAIL_LENGTH = 254

# A binary collation keeps different emoji distinct.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


class BinaryUuid(TypeDecorator[UUID]):
    impl = BINARY(16)
    cache_ok = True

    def process_bind_param(self, value: UUID | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.bytes

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> UUID | None:
        return None if value is None else UUID(bytes=value)


class Base(DeclarativeBase):
    metadata = metadata
    __table_args__: Any = TABLE_OPTIONS
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        UUID: BinaryUuid,
        int: BigInteger,
        float: Double,
        StrEnum: Enum(StrEnum, values_callable=lambda members: [item.value for item in members]),
    }


def reference_user() -> ForeignKey:
    """Build a foreign key to `users` whose row is deleted with the account."""
    return ForeignKey("users.id", ondelete="CASCADE")
