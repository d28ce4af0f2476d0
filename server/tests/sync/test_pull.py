import pytest

from jorum_server.limits import KB, MB
from tests.support.builders import build_entries, build_entry, build_mark, build_timestamp


def test_new_account_has_an_empty_last_page(device):
    page = device.pull_page()

    assert (page["records"], page["nextPageToken"]) == ([], None)


def test_pull_returns_only_the_changes_after_since(device):
    entry = build_entry()
    device.push(build_mark(), entry)
    since = device.get_since()
    tombstone = {**entry, "deleted": True, "updatedAt": build_timestamp(1)}
    device.push(tombstone)

    assert device.pull(since) == [tombstone]


def test_old_offline_edit_reaches_a_device_that_pulled_after_it_was_made(sign_in):
    offline_device, other_device = sign_in(), sign_in()
    other_device.push(build_entry(updatedAt=build_timestamp(86400)))
    since = other_device.get_since()
    old_edit = build_mark(updatedAt=build_timestamp(0))

    offline_device.push(old_edit)

    assert other_device.pull(since) == [old_edit]


def test_change_is_pulled_after_the_server_clock_steps_back(device, execute_sql):
    execute_sql("UPDATE users SET changed_at = now() + interval '1 hour'")
    since = device.get_since()

    assert device.push(build_mark()) == device.pull(since) != []


@pytest.mark.parametrize(("count", "expected_sizes"), [(1000, [1000]), (2001, [1000, 1000, 1])])
def test_page_holds_at_most_1000_records(device, count, expected_sizes):
    entries = device.push(*build_entries(count))

    assert [len(page["records"]) for page in device.pull_pages()] == expected_sizes
    assert device.pull() == entries


def test_page_of_large_records_is_limited_by_bytes(device):
    entries = device.push(*build_entries(100, padding="x" * 60 * KB))

    assert len(device.try_pull_page().content) < 2 * MB + KB
    assert device.pull() == entries


def test_record_edited_between_pages_is_in_this_pull_and_the_next(device):
    entries = device.push(*build_entries(1001))
    first_page = device.pull_page()
    [edited] = device.push({**entries[-1], "updatedAt": build_timestamp(1)})

    last_page = device.pull_page(page_token=first_page["nextPageToken"])

    assert last_page["records"] == [edited]
    assert last_page["nextSince"] == first_page["nextSince"]
    assert device.pull(last_page["nextSince"]) == [edited]


@pytest.mark.parametrize(
    "parameters",
    [{"since": "yesterday"}, {"since": "2026-13-01T00:00:00Z"}, {"page_token": "9" * 18 + "-1"}],
)
def test_invalid_parameter_is_refused(device, parameters):
    assert device.try_pull_page(**parameters).status_code == 422
