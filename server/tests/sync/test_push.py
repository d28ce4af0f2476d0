from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import delete

from jorum_server.database import execute_statement
from jorum_server.sync import push
from jorum_server.sync.models import StoredRecord
from tests.support.builders import (
    build_entry,
    build_id,
    build_inventory_item,
    build_list,
    build_mark,
    build_timestamp,
)


@pytest.mark.parametrize(
    "record",
    [
        build_inventory_item(),
        build_mark(recipeId="sibling:unknown-recipe"),
        build_list(name="🍹" * 60, servingsByRecipeId={"jorum:milk-punch": 500}),
        build_list(servingsByRecipeId=None),
        build_entry(text=None, occurredAt=None, servings=None, photoId=None),
        build_entry(kind="made", occurredAt="2025-12-31T23:30:00-05:00", photoId=build_id()),
        build_entry(text='\'); DROP TABLE records; -- "{a,b}" \\u0000 \r\n\u2028 %b :id'),
        build_mark(rating={"stars": 4.5, "tags": ["a", None]}, recipe_id="x", model_config=1),
        build_entry(photo_id="an unknown field"),
    ],
)
def test_record_comes_back_exactly_as_sent(device, record):
    assert device.push(record) == [record]
    assert device.pull() == [record]


def test_empty_push_succeeds(device):
    assert device.try_push().json()["records"] == []


def test_later_record_replaces_the_stored_one_whole(device):
    original = build_list(recipeIds=["a", "b"], color="red")
    reordered = build_list(
        id=original["id"], recipeIds=["b", "a"], updatedAt=build_timestamp(0.001)
    )
    device.push(original)

    assert device.push(reordered) == [reordered]
    assert device.pull() == [reordered]


@pytest.mark.parametrize(
    "updated_at", [build_timestamp(-1), build_timestamp(), "2026-01-01T01:00:00+02:00"]
)
def test_record_that_is_not_later_loses_and_gets_the_stored_version(device, updated_at):
    stored, new_entry = build_mark(flagged=True), build_entry()
    device.push(stored)

    stored_versions = device.push(build_mark(flagged=False, updatedAt=updated_at), new_entry)

    assert stored_versions == [stored, new_entry]
    assert device.pull() == [stored, new_entry]


@pytest.mark.parametrize("step", [1, -1])
def test_later_of_two_versions_in_one_push_counts(device, step):
    versions = [build_mark(), build_mark(flagged=False, updatedAt=build_timestamp(1))]

    assert device.push(*versions[::step]) == [versions[1]]


def test_identity_includes_the_type(device):
    records = [build_mark(recipeId="same"), build_inventory_item(ingredientId="same")]

    device.push(*records)

    assert device.pull() == records


def test_repeated_push_changes_nothing(device):
    records = [build_entry(), build_mark()]
    device.push(*records)
    since = device.get_since()

    assert device.push(*records) == records
    assert device.pull(since) == []
    assert device.get_since() == since


def test_response_has_the_server_time(device):
    server_time = datetime.fromisoformat(device.try_push().json()["serverTime"])

    assert abs(server_time - datetime.now(UTC)) < timedelta(minutes=1)
    assert server_time.microsecond % 1000 == 0


def test_record_whose_tombstone_is_purged_during_the_push_is_stored(device, monkeypatch):
    entry = build_entry()
    device.push({**entry, "deleted": True, "updatedAt": build_timestamp(1)})
    fetch_bodies = push._fetch_bodies

    async def purge_then_fetch_bodies(engine, *arguments):
        await execute_statement(engine, delete(StoredRecord))
        return await fetch_bodies(engine, *arguments)

    monkeypatch.setattr(push, "_fetch_bodies", purge_then_fetch_bodies)

    assert device.push(entry) == [entry]
    assert device.pull() == [entry]
