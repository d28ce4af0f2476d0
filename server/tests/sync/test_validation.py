import json
from datetime import UTC, datetime, timedelta

import pytest

from jorum_server.limits import KB, MB
from tests.support.builders import build_entries, build_entry, build_id, build_list, build_mark
from tests.support.device import JSON_HEADERS, get_error


def build_future_timestamp(hours):
    return (datetime.now(UTC) + timedelta(hours=hours)).isoformat(timespec="milliseconds")


def build_entry_of_size(size_bytes):
    entry = build_entry(padding="")
    return {**entry, "padding": "x" * (size_bytes - len(json.dumps(entry, separators=",:")))}


LIMITS = {
    "list name": (lambda size: build_list(name="🍹" * size), 60, "60"),
    "text": (lambda size: build_entry(text="🍹" * size), 2000, "2000"),
    "id": (lambda size: build_mark(recipeId="🍹" * size), 200, "200"),
    "recipes": (lambda size: build_list(recipeIds=list(map(str, range(size)))), 1000, "1000"),
    "entry servings": (lambda size: build_entry(servings=size), 500, "500"),
    "list servings": (lambda size: build_list(servingsByRecipeId={"a": size}), 500, "500"),
    "record size": (build_entry_of_size, 64 * KB, "64 KB"),
    "future": (
        lambda hours: build_mark(updatedAt=build_future_timestamp(hours - 0.5)),
        24,
        "1 day",
    ),
}

INVALID_RECORDS = {
    "not an object": "text",
    "unknown type": build_mark(type="tastingNote"),
    "lone surrogate in type": build_mark(type="\ud83d"),
    "missing field": {"type": "recipeMark"},
    "string as boolean": build_mark(flagged="true"),
    "string as integer": build_entry(servings="4"),
    "zero servings": build_entry(servings=0),
    "empty name": build_list(name=""),
    "uppercase id": build_entry(id="A" + build_id()[1:]),
    "photoId that is not a UUID": build_entry(photoId="../1"),
    "unknown kind": build_entry(kind="toast"),
    "timestamp without offset": build_mark(updatedAt="2026-01-01T00:00:00.000"),
    "date that does not exist": build_entry(createdAt="2026-02-30T00:00:00.000Z"),
    "year 1": build_mark(updatedAt="0001-01-01T00:00:00.000+10:00"),
    "NUL in text": build_entry(text="a\0b"),
    "NUL in key": build_mark(recipeId="a\0b"),
    "lone surrogate in text": build_entry(text="\ud83d"),
    "lone surrogate in an unknown field": build_mark(note="\ud83d"),
    "lone surrogate in a field name": build_mark(**{"\ud83d": 1}),
    "deep nesting": build_mark(tree=json.loads("[" * 300 + "]" * 300)),
}


@pytest.mark.parametrize(("build_record", "limit", "limit_text"), LIMITS.values(), ids=LIMITS)
def test_record_limit_is_exact_and_named(device, build_record, limit, limit_text):
    assert device.try_push(build_record(limit)).status_code == 200

    response = device.try_push(build_record(limit + 1))

    assert response.status_code == 422
    assert limit_text in response.json()["detail"][0]["msg"]


@pytest.mark.parametrize("record", INVALID_RECORDS.values(), ids=INVALID_RECORDS)
def test_invalid_record_is_named_by_index_and_nothing_is_stored(device, record):
    response = device.try_push(build_entry(), record)

    assert response.status_code == 422
    assert {tuple(issue["loc"][:3]) for issue in response.json()["detail"]} == {
        ("body", "records", 1)
    }
    assert device.pull() == []


def test_one_response_names_every_invalid_record(device):
    too_late = build_mark(updatedAt=build_future_timestamp(48))

    response = device.try_push(too_late, build_entry(), build_list(name=""))

    assert [issue["loc"][2] for issue in response.json()["detail"]] == [0, 2]


def test_validation_error_does_not_echo_the_input(device):
    assert "private" not in device.try_push(build_entry(text="private\0")).text


def test_push_is_limited_to_500_records(device):
    assert device.try_push(*build_entries(500)).status_code == 200

    [issue] = device.try_push(*build_entries(501)).json()["detail"]

    assert issue["loc"] == ["body", "records"]
    assert "500" in issue["msg"]


@pytest.mark.parametrize("encode", [bytes, lambda body: iter([body])], ids=["sized", "chunked"])
def test_push_is_limited_to_8_mb(device, encode):
    def send_padded_push(size_bytes):
        content = encode(b'{"records":[]}'.ljust(size_bytes))
        return device.send("POST", "/sync", JSON_HEADERS, content=content)

    assert send_padded_push(8 * MB).status_code == 200

    response = send_padded_push(8 * MB + 1)

    assert get_error(response) == (413, "request_too_large")
    assert "8 MB" in response.json()["detail"]


def test_account_is_limited_to_200_000_records(device, execute_sql):
    execute_sql("UPDATE users SET record_count = 199999")

    response = device.try_push(build_entry(), build_entry())

    assert get_error(response) == (413, "record_quota_exceeded")
    assert "200,000" in response.json()["detail"]
    assert device.pull() == []
    assert device.try_push(build_entry()).status_code == 200


def test_full_account_can_still_edit(device, execute_sql):
    device.push(build_mark())
    execute_sql("UPDATE users SET record_count = 200000")

    assert device.try_push(build_mark(updatedAt=build_future_timestamp(0))).status_code == 200


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(b"{", 422), (b"", 422), (b"\xff", 400), (b"[" * 100_000, 400)],
    ids=["truncated", "empty", "not UTF-8", "too deep"],
)
def test_malformed_json_is_refused(device, body, expected_status):
    assert device.send("POST", "/sync", JSON_HEADERS, content=body).status_code == expected_status
