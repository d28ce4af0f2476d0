import random
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from dev.polling import wait_until
from jorum_server.database import begin_transaction
from jorum_server.sync.models import StoredRecord
from tests.support.builders import build_entries, build_entry, build_mark, build_timestamp
from tests.support.device import Device, get_sorted_statuses, run_concurrently


@pytest.fixture
def writers(device, create_client):
    """Eight devices of one account, spread over two workers."""
    clients = [create_client(), create_client()] * 4
    return [Device(client, device.token, device.user_id) for client in clients]


def test_polling_reader_misses_nothing_from_eight_writers(device, writers):
    def write_entries(writer):
        # Large and small pushes, so that transactions finish out of their starting order.
        batches = [build_entries(size) for size in [1, 60, 1, 1] * 8]
        return {entry["id"] for batch in batches for entry in writer.push(*batch)}

    pulled_ids, since, is_last_pull = set(), None, False
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(write_entries, writer) for writer in writers]
        while not is_last_pull:
            is_last_pull = all(future.done() for future in futures)
            for page in device.pull_pages(since):
                pulled_ids |= {entry["id"] for entry in page["records"]}
                since = page["nextSince"]

    assert pulled_ids == set().union(*(future.result() for future in futures))


def test_reader_gets_a_slow_push_that_started_before_a_fast_one(
    client, device, writers, execute_sql
):
    def count_blocked_pushes():
        statement = "SELECT 1 FROM pg_stat_activity WHERE datname = current_database()"
        return len(execute_sql(f"{statement} AND wait_event_type = 'Lock'"))

    device.push(build_mark())
    since = device.get_since()
    slow_record, fast_record = build_mark(updatedAt=build_timestamp(1)), build_entry()
    transaction = begin_transaction(client.app.state.engine)

    with (
        ThreadPoolExecutor() as executor,
        client.portal.wrap_async_context_manager(transaction) as connection,
    ):
        client.portal.call(connection.execute, select(StoredRecord).with_for_update())
        executor.submit(writers[0].push, slow_record)
        wait_until(count_blocked_pushes)
        fast_push = executor.submit(writers[1].push, fast_record)
        wait_until(lambda: fast_push.done() or count_blocked_pushes() == 2)
        page = device.pull_page(since)

    assert page["records"] + device.pull(page["nextSince"]) == [slow_record, fast_record]


def test_latest_of_concurrent_versions_wins_in_any_record_order(device, writers, execute_sql):
    entries = build_entries(200)

    def push_version(index):
        version = [{**entry, "updatedAt": build_timestamp(index)} for entry in entries]
        random.Random(index).shuffle(version)
        writers[index].push(*version)

    run_concurrently(push_version, range(8))

    assert [entry["updatedAt"] for entry in device.pull()] == [build_timestamp(7)] * 200
    assert execute_sql("SELECT record_count FROM users") == [(200,)]


def test_concurrent_pushes_of_a_tie_all_get_the_one_winner(device, writers):
    for round_index in range(10):
        mark = build_mark(updatedAt=build_timestamp(round_index))

        responses = run_concurrently(
            lambda index, mark=mark: writers[index].push({**mark, "writer": index}), range(8)
        )

        assert responses == [device.pull()] * 8


def test_record_quota_holds_under_concurrent_pushes(writers, execute_sql):
    execute_sql("UPDATE users SET record_count = 199997")

    responses = run_concurrently(lambda writer: writer.try_push(build_entry()), writers)

    assert get_sorted_statuses(responses) == [200] * 3 + [413] * 5


def test_pushes_during_account_deletion_leave_nothing_behind(device, writers, execute_sql):
    def push_until_refused(writer):
        while (response := writer.try_push(*build_entries(20))).status_code == 200:
            pass
        return response

    with ThreadPoolExecutor(len(writers)) as executor:
        responses = executor.map(push_until_refused, writers)
        wait_until(lambda: device.pull_page()["records"])
        device.send("DELETE", "/me/data").raise_for_status()

    assert get_sorted_statuses(responses) == [401] * 8
    assert execute_sql("SELECT count(*) FROM records") == [(0,)]
