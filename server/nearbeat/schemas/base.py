"""Base models and field types of the API contract."""

import unicodedata
from itertools import islice
from typing import Annotated, Any

import regex
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

MAX_BATCH_SIZE = 1000
MAX_KEY_COUNT = 20
# Bounds the storage of text whose characters each combine many code points.
MAX_CODE_POINTS_PER_CHARACTER = 16
MAX_TIMESTAMP = 4_102_444_800_000  # 2100-01-01

GRAPHEME_PATTERN = regex.compile(r"\X")
BLANK_PATTERN = regex.compile(r"[\s\p{Default_Ignorable_Code_Point}]*")
CONTROL_PATTERN = regex.compile(r"(?!\s)\p{Cc}")

Timestamp = Annotated[int, Field(ge=0, le=MAX_TIMESTAMP, description="UTC milliseconds")]


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        extra="forbid",
        allow_inf_nan=False,
        str_strip_whitespace=True,
    )

    @model_validator(mode="before")
    @classmethod
    def check_key_count(cls, data: Any) -> Any:
        """Fail early: reporting each unknown key of a 1 MB object takes a second of CPU."""
        if isinstance(data, dict) and len(data) > MAX_KEY_COUNT:
            raise ValueError(f"must have at most {MAX_KEY_COUNT} keys")
        return data


class ResponseModel(BaseModel):
    """A response or event payload. A field whose value is None is absent from the JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)

    def model_dump(self, **options: Any) -> dict[str, Any]:
        return super().model_dump(
            **{"mode": "json", "by_alias": True, **options}, exclude_none=True
        )


class ErrorResponse(ResponseModel):
    code: str
    message: str
    fields: dict[str, list[str]] | None = None


def is_longer_than(text: str, max_count: int) -> bool:
    if len(text) > max_count * MAX_CODE_POINTS_PER_CHARACTER:
        return True
    # Stops at the first excess cluster: segmenting a run of flags takes quadratic time.
    return any(islice(GRAPHEME_PATTERN.finditer(text), max_count, None))


def limit_characters(max_count: int, *, allow_blank: bool = False) -> AfterValidator:
    """Build a validator for user text of at most `max_count` grapheme clusters."""

    def validate_text(text: str) -> str:
        if not allow_blank and BLANK_PATTERN.fullmatch(text):
            raise ValueError("must not be blank")
        if is_longer_than(text, max_count):
            raise ValueError(f"must have at most {max_count} characters")
        if CONTROL_PATTERN.search(text):
            raise ValueError("must not contain control characters")
        return text

    return AfterValidator(validate_text)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_code(text: str) -> str:
    """Fold full-width forms and case, and remove spaces, hyphens and invisible characters."""
    return regex.sub(r"[\s\p{Pd}\p{Cf}]", "", unicodedata.normalize("NFKC", text)).upper()


SingleLine = Annotated[str, AfterValidator(collapse_whitespace)]
Code = Annotated[str, Field(max_length=64), AfterValidator(normalize_code)]
