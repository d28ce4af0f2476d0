from datetime import timedelta

import pytest

from dev.polling import wait_until
from jorum_server import purge
from tests.support.builders import build_entries
from tests.support.device import request_code, run_concurrently


@pytest.mark.parametrize(
    ("table", "column", "lifetime"),
    [
        ("sign_in_codes", "expires_at", timedelta(minutes=10)),
        ("code_requests", "requested_at", timedelta(days=1)),
        ("sessions", "last_used_at", timedelta(days=365)),
    ],
)
def test_row_is_purged_once_expired(
    client, device, run_purge, execute_sql, table, column, lifetime
):
    request_code(client, "grace@example.com")

    def count_rows_after(elapsed_time):
        execute_sql(f"UPDATE {table} SET {column} = {column} - $1::interval", elapsed_time)
        run_purge()
        return len(execute_sql(f"SELECT * FROM {table}"))

    assert count_rows_after(lifetime - timedelta(minutes=2)) > 0
    assert count_rows_after(timedelta(minutes=3)) == 0


@pytest.fixture
def _expired_tombstones(device, execute_sql):
    device.push(*build_entries(500, deleted=True))
    execute_sql("UPDATE records SET changed_at = changed_at - interval '91 days'")


@pytest.mark.usefixtures("_expired_tombstones")
def test_concurrent_purges_count_each_tombstone_once(run_purge, execute_sql):
    run_concurrently(lambda _: run_purge(), range(4))

    assert execute_sql("SELECT record_count FROM users") == [(0,)]


@pytest.mark.usefixtures("_expired_tombstones")
def test_scheduler_runs_the_purge(create_client, execute_sql, monkeypatch):
    monkeypatch.setattr(purge, "FIRST_PURGE_DELAY", timedelta(0))

    create_client()

    wait_until(lambda: execute_sql("SELECT record_count FROM users") == [(0,)])
    assert execute_sql("SELECT * FROM records") == []
