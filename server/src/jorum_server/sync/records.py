"""The four record types of the API."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StrictBool, StrictInt, StringConstraints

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


# Stricter than Pydantic's datetime, which also accepts numbers and other spellings.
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


class InventoryItem(ApiModel):
    """Keyed by `ingredientId`. Unknown fields are stored and returned."""

    type: Literal["inventoryItem"]
    ingredient_id: CatalogId
    owned: StrictBool
    updated_at: Timestamp
    deleted: StrictBool


class RecipeMark(ApiModel):
    """Keyed by `recipeId`. Unknown fields are stored and returned."""

    type: Literal["recipeMark"]
    recipe_id: CatalogId
    flagged: StrictBool
    favorite: StrictBool
    updated_at: Timestamp


class RecipeList(ApiModel):
    """Keyed by `id`. Unknown fields are stored and returned."""

    type: Literal["recipeList"]
    id: LowercaseUuid
    name: ListName
    recipe_ids: Annotated[list[CatalogId], Field(max_length=limits.MAX_LIST_RECIPES)]
    servings_by_recipe_id: dict[CatalogKey, Servings] | None = None
    created_at: Timestamp
    updated_at: Timestamp
    deleted: StrictBool


class JournalEntry(ApiModel):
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
    updated_at: Timestamp
    deleted: StrictBool


Record = Annotated[
    InventoryItem | RecipeMark | RecipeList | JournalEntry, Field(discriminator="type")
]
