"""Conversion of a pushed record to the columns of its row."""

from datetime import UTC, datetime
from typing import NamedTuple

from pydantic import TypeAdapter
from pydantic_core import PydanticCustomError, PydanticSerializationError, to_json

from jorum_server import limits
from jorum_server.sync.records import Record

_RECORD_ADAPTER: TypeAdapter[Record] = TypeAdapter(Record)


class RecordRow(NamedTuple):
    """The columns of StoredRecord that come from the client."""

    id: str
    updated_at: datetime
    deleted: bool
    photo_id: str | None
    body: str


def parse_record_row(data: object) -> RecordRow:
    """Validate `data` as a Record. The row's body is `data` itself, unknown fields included."""
    record = _RECORD_ADAPTER.validate_python(data)
    updated_at = datetime.fromisoformat(record.updated_at)
    if updated_at > datetime.now(UTC) + limits.MAX_CLOCK_SKEW:
        raise PydanticCustomError(
            "updated_at_in_future", "updatedAt is over 1 day ahead of the server's clock"
        )
    photo_id = None
    match record.type:
        case "journalEntry":
            key, deleted = record.id, record.deleted
            photo_id = None if deleted else record.photo_id
        case "recipeList":
            key, deleted = record.id, record.deleted
        case "inventoryItem":
            key, deleted = record.ingredient_id, record.deleted
        case "recipeMark":
            key, deleted = record.recipe_id, False
    return RecordRow(f"{record.type}/{key}", updated_at, deleted, photo_id, _encode_record(data))


def _encode_record(data: object) -> str:
    try:
        body = to_json(data, inf_nan_mode="null")
    except PydanticSerializationError:
        raise PydanticCustomError(
            "record_not_encodable", "An unknown field has a lone surrogate or is nested too deeply"
        ) from None
    if len(body) > limits.MAX_RECORD_BYTES:
        raise PydanticCustomError(
            "record_too_large",
            "A record is limited to {limit} KB of JSON",
            {"limit": limits.MAX_RECORD_BYTES // limits.KB},
        )
    return body.decode()
