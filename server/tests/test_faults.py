"""Under load from several clients, no acknowledged write is lost and service resumes by itself."""

import pytest

from dev.databases import prepare_database
from dev.polling import wait_until
from dev.smtp import find_free_port, run_smtp_server
from tests.support.device import get_error, request_code, sign_in_device
from tests.support.load import CONNECTION_ERROR, run_load
from tests.support.postgres import run_postgres_instance

WORKER_COUNT = 2


def sign_in_devices(client, inbox):
    """Three accounts with two devices each."""
    return [sign_in_device(client, inbox, f"user{index % 3}@example.com") for index in range(6)]


@pytest.fixture
def postgres():
    with run_postgres_instance() as instance:
        prepare_database(instance.url)
        yield instance


def test_workers_are_killed(start_api_process, inbox):
    api, client = start_api_process(WORKER_COUNT)

    with run_load(sign_in_devices(client, inbox)) as load:
        # Each in turn, since the load's connections may all belong to one of them.
        for kill_count, worker in enumerate(api.get_workers(), start=1):
            worker.kill()
            api.wait_for_worker_starts(WORKER_COUNT + kill_count)
            load.wait_for_progress()

    assert load.get_failures() <= {CONNECTION_ERROR}
    assert load.find_lost_writes() == []


# "immediate" is a crash: the next start recovers from the write-ahead log.
@pytest.mark.parametrize("stop_mode", ["fast", "immediate"])
def test_postgres_restarts(postgres, start_api_process, inbox, stop_mode):
    api, client = start_api_process(WORKER_COUNT, database_url=postgres.url)

    with run_load(sign_in_devices(client, inbox)) as load:
        postgres.stop(stop_mode)
        wait_until(load.get_failures)
        assert get_error(client.get("/health")) == (503, "service_unavailable")
        postgres.start()

    assert load.get_failures() == {503}, api.log_path.read_text()
    assert load.find_lost_writes() == []
    assert client.get("/health").status_code == 200


def test_postgres_restarts_while_the_server_is_idle(postgres, create_client):
    client = create_client(database_url=postgres.url)
    client.get("/health").raise_for_status()

    postgres.stop("fast")
    postgres.start()

    assert client.get("/health").status_code == 200


def test_postgres_stops_answering(postgres, create_client):
    client = create_client(database_url=postgres.url, database_timeout_seconds=1)
    client.get("/health").raise_for_status()

    with postgres.suspend_processes():
        assert client.get("/health").status_code == 503

    assert client.get("/health").status_code == 200


def test_server_starts_before_postgres(postgres, create_client):
    postgres.stop("fast")
    client = create_client(database_url=postgres.url)

    assert client.get("/health").status_code == 503
    postgres.start()
    assert client.get("/health").status_code == 200


def test_smtp_stops(start_api_process):
    smtp_port, inbox = find_free_port(), []
    _, client = start_api_process(WORKER_COUNT, smtp_port=smtp_port)
    with run_smtp_server(smtp_port, inbox.append):
        devices = sign_in_devices(client, inbox)

    with run_load(devices) as load:
        assert get_error(request_code(client, "ada@example.com")) == (503, "mail_unavailable")
        with run_smtp_server(smtp_port, inbox.append):
            assert sign_in_device(client, inbox, "ada@example.com").pull() == []

    assert load.get_failures() == set()
    assert load.find_lost_writes() == []
