from typing import Annotated, Any

from pydantic import Field, PlainValidator

from jorum_server.limits import MAX_PUSH_RECORDS
from jorum_server.schemas import ApiModel
from jorum_server.sync.records import Record, Timestamp
from jorum_server.sync.rows import parse_record_row

# Validates to a RecordRow. Naming that type here would add it to the OpenAPI document.
PushedRecord = Annotated[Any, PlainValidator(parse_record_row, json_schema_input_type=Record)]


class PushRequest(ApiModel):
    records: Annotated[list[PushedRecord], Field(max_length=MAX_PUSH_RECORDS)]


class PushResponse(ApiModel):
    records: list[Record]
    """The stored version of each pushed identity, whether or not the pushed version won."""
    server_time: Timestamp


class PullResponse(ApiModel):
    records: list[Record]
    next_page_token: str | None
    """The `pageToken` of the next page, or null on the last page."""
    next_since: str
    """The `since` of the next pull. Opaque: it has microseconds, which must be kept."""
    server_time: Timestamp
