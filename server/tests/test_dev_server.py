import json
import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager
from functools import partial

import httpx2
import pytest

from dev.databases import replace_database_name, run_sql
from dev.demo import DEMO_EMAIL, DEMO_RECORDS_PATH
from dev.settings import SERVER_DIRECTORY
from dev.smtp import find_free_port
from tests.support.device import Device, request_code, verify_code
from tests.support.postgres import run_postgres_instance

COMMAND = [sys.executable, "-m", "dev.serve", "--port", "0"]


@contextmanager
def run_dev_server(*arguments, **variables):
    with subprocess.Popen(
        [*COMMAND, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | variables,
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        try:
            url = re.fullmatch(r"Jorum API listening on (\S+)\n", process.stdout.readline())[1]
            with httpx2.Client(base_url=url, timeout=30, trust_env=False) as client:
                yield process, client
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def dev_server():
    with run_dev_server("--temporary-database") as server:
        yield server


def test_demo_account_signs_in_with_the_printed_code(dev_server):
    process, client = dev_server
    request_code(client, DEMO_EMAIL).raise_for_status()
    line = process.stdout.readline()
    code = re.fullmatch(r"Sign-in code for demo@example\.com: (\d{6})\n", line)[1]

    session = verify_code(client, DEMO_EMAIL, code).json()

    records = Device(client, session["token"], session["userId"]).pull()
    assert records == json.loads(DEMO_RECORDS_PATH.read_bytes())["records"] != []


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.20:19006", True),
        ("https://example.com", False),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_only_local_origins(dev_server, origin, is_allowed):
    _, client = dev_server

    response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_signal_stops_the_server_and_drops_its_database(signal_number):
    with run_postgres_instance() as postgres:
        list_databases = partial(run_sql, postgres.url, "SELECT datname FROM pg_database")
        initial_databases = list_databases()
        with run_dev_server("--temporary-database", TEST_DATABASE_URL=postgres.url) as (process, _):
            assert list_databases() != initial_databases

            process.send_signal(signal_number)

            assert process.wait(30) == 0
        assert list_databases() == initial_databases


def test_missing_database_is_created_and_migrated():
    with run_postgres_instance() as postgres:
        database_url = replace_database_name(postgres.url, "jorum_dev")
        with run_dev_server(DATABASE_URL=database_url):
            assert run_sql(database_url, "SELECT email FROM users") == [(DEMO_EMAIL,)]


def test_unreachable_postgres_gets_advice():
    variables = {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/jorum"}

    result = subprocess.run(
        COMMAND, cwd=SERVER_DIRECTORY, env=os.environ | variables, capture_output=True, text=True
    )

    assert result.returncode == 1
    assert result.stderr.splitlines()[1].startswith("Start PostgreSQL, or set DATABASE_URL")
