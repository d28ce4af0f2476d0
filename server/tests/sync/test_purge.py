from datetime import datetime, timedelta

import pytest

from tests.support.builders import build_entries, build_entry, build_timestamp
from tests.support.device import get_error


@pytest.fixture
def advance_days(execute_sql):
    def advance(day_count):
        for table in ("records", "users"):
            statement = f"UPDATE {table} SET changed_at = changed_at - $1 * interval '24 hours'"
            execute_sql(statement, day_count)

    return advance


def backdate_since(since, day_count):
    return (datetime.fromisoformat(since) - timedelta(days=day_count)).isoformat()


@pytest.mark.parametrize(("day_count", "expected_count"), [(89, 2), (91, 1)])
def test_tombstone_is_purged_90_days_after_it_was_stored(
    device, advance_days, run_purge, execute_sql, day_count, expected_count
):
    old_timestamp = "2020-01-01T00:00:00.000Z"
    entries = device.push(build_entry(), build_entry(deleted=True, updatedAt=old_timestamp))
    advance_days(day_count)

    run_purge()

    assert device.pull() == entries[:expected_count]
    assert execute_sql("SELECT record_count FROM users") == [(expected_count,)]


def test_restored_record_is_not_purged(device, advance_days, run_purge):
    [tombstone] = device.push(build_entry(deleted=True))
    restored = device.push({**tombstone, "deleted": False, "updatedAt": build_timestamp(1)})
    advance_days(120)

    run_purge()

    assert device.pull() == restored


def test_since_before_a_purged_tombstone_gets_410(device, advance_days, run_purge):
    since = device.get_since()
    device.push(build_entry(deleted=True))
    advance_days(120)

    run_purge()

    assert get_error(device.try_pull_page(backdate_since(since, 120))) == (410, "since_expired")


def test_old_since_that_missed_no_tombstone_stays_valid(device, advance_days, run_purge):
    device.push(build_entry(deleted=True))
    since = device.get_since()
    entries = device.push(build_entry())
    advance_days(120)

    run_purge()

    assert device.pull(backdate_since(since, 120)) == entries


def test_purge_between_pages_gets_410(device, advance_days, run_purge):
    since = backdate_since(device.get_since(), 120)
    device.push(*build_entries(1000), build_entry(deleted=True))
    advance_days(120)
    page_token = device.pull_page(since)["nextPageToken"]

    run_purge()

    assert device.try_pull_page(since, page_token).status_code == 410


def test_full_pull_after_a_purge_gives_a_valid_since(device, advance_days, run_purge):
    device.push(build_entry(), build_entry(deleted=True))
    advance_days(120)

    run_purge()

    assert device.pull(device.get_since()) == []
