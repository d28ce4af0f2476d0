"""The four record types, and their conversion to rows."""

from datetime import UTC, datetime
from typing import Annotated, Any, Literal, NamedTuple

from pydantic import AfterValidator, ConfigDict, Field, StrictBool, StrictInt, StringConstraints
from pydantic_core import PydanticCustomError, PydanticSerializationError

from jorum_server import limits
from jorum_server.schemas import ApiModel, LowercaseUuid

NO_NUL_PATTERN = r"^[^\x00]*$"
TIMESTAMP_PATTERN = (
    r"^[1-9][0-9]{3}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}(\.[0-9]{1,6})?"
    r"(Z|[+-][0-9]{2}:[0-5][0-9])$"
)


def check_timestamp(value: str) -> str:
    """Raise ValueError for a date or time that does not exist, such as 30 February."""
    datetime.fromisoformat(value)
    return value


# A string, not a datetime, so that clients get back exactly the text that they sent.
Timestamp = Annotated[
    str,
    Field(pattern=TIMESTAMP_PATTERN, json_schema_extra={"format": "date-time"}),
    AfterValidator(check_timestamp),
]
# As a dictionary key, a pattern would become `patternProperties`, which type generators skip.
CatalogKey = Annotated[str, StringConstraints(min_length=1, max_length=limits.MAX_ID_LENGTH)]
CatalogId = Annotated[CatalogKey, StringConstraints(pattern=NO_NUL_PATTERN)]
ListName = Annotated[
    str,
    StringConstraints(min_length=1, max_length=limits.MAX_LIST_NAME_LENGTH, pattern=NO_NUL_PATTERN),
]
EntryText = Annotated[
    str, StringConstraints(max_length=limits.MAX_TEXT_LENGTH, pattern=NO_NUL_PATTERN)
]
Servings = Annotated[StrictInt, Field(ge=1, le=limits.MAX_SERVINGS)]


def _omit_additional_properties(schema: dict[str, Any]) -> None:
    """`true` is JSON Schema's default, and stating it adds index signatures to generated types."""
    del schema["additionalProperties"]


class BaseRecord(ApiModel):
    model_config = ConfigDict(extra="allow", json_schema_extra=_omit_additional_properties)

    updated_at: Timestamp


class InventoryItem(BaseRecord):
    """Keyed by `ingredientId`. Unknown fields are stored and returned."""

    type: Literal["inventoryItem"]
    ingredient_id: CatalogId
    owned: StrictBool
    deleted: StrictBool


class RecipeMark(BaseRecord):
    """Keyed by `recipeId`. Unknown fields are stored and returned."""

    type: Literal["recipeMark"]
    recipe_id: CatalogId
    flagged: StrictBool
    favorite: StrictBool


class RecipeList(BaseRecord):
    """Keyed by `id`. Unknown fields are stored and returned."""

    type: Literal["recipeList"]
    id: LowercaseUuid
    name: ListName
    recipe_ids: Annotated[list[CatalogId], Field(max_length=limits.MAX_LIST_RECIPES)]
    servings_by_recipe_id: dict[CatalogKey, Servings] | None = None
    created_at: Timestamp
    deleted: StrictBool


class JournalEntry(BaseRecord):
    """Keyed by `id`. Unknown fields are stored and returned."""

    type: Literal["journalEntry"]
    id: LowercaseUuid
    recipe_id: CatalogId
    kind: Literal["made", "comment", "like", "dislike"]
    text: EntryText | None = None
    occurred_at: Timestamp | None = None
    servings: Servings | None = None
    photo_id: LowercaseUuid | None = None
    created_at: Timestamp
    deleted: StrictBool


Record = Annotated[
    InventoryItem | RecipeMark | RecipeList | JournalEntry, Field(discriminator="type")
]


class RecordRow(NamedTuple):
    """The columns of StoredRecord that come from the client."""

    id: str
    updated_at: datetime
    deleted: bool
    photo_id: str | None
    body: str


def build_record_row(record: Record) -> RecordRow:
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
    return RecordRow(f"{record.type}/{key}", updated_at, deleted, photo_id, _encode_record(record))


def _encode_record(record: Record) -> str:
    try:
        body = record.model_dump_json(exclude_unset=True)
    except PydanticSerializationError:
        raise PydanticCustomError(
            "record_not_encodable", "An unknown field has a lone surrogate or is nested too deeply"
        ) from None
    if len(body.encode()) > limits.MAX_RECORD_BYTES:
        raise PydanticCustomError(
            "record_too_large",
            "A record is limited to {limit} KB of JSON",
            {"limit": limits.MAX_RECORD_BYTES // limits.KB},
        )
    return body
