from contextlib import ExitStack
from functools import partial

import httpx2
import pytest
from fastapi.testclient import TestClient

from dev.api_process import run_api_process
from dev.databases import create_temporary_database, run_sql
from dev.settings import create_development_settings, get_test_server_url
from dev.smtp import find_free_port, run_smtp_server
from jorum_server.main import create_app
from jorum_server.purge import purge_expired_data
from tests.support.device import sign_in_device


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_test_server_url()) as url:
        yield url


@pytest.fixture
def execute_sql(database_url):
    """Run a statement on the test database, which is empty at the start of each test."""
    run_sql(
        database_url,
        """
        WITH codes AS (DELETE FROM sign_in_codes), requests AS (DELETE FROM code_requests)
        DELETE FROM users
        """,
    )
    return partial(run_sql, database_url)


@pytest.fixture(scope="session")
def smtp_server():
    port, mails = find_free_port(), []
    with run_smtp_server(port, mails.append):
        yield port, mails


@pytest.fixture
def inbox(smtp_server):
    _, mails = smtp_server
    mails.clear()
    return mails


@pytest.fixture
def settings(database_url, execute_sql, smtp_server, tmp_path):
    """Development settings without the resend interval, so that two devices can sign in."""
    smtp_port, _ = smtp_server
    settings = create_development_settings(database_url, tmp_path / "photos", smtp_port)
    return settings.model_copy(update={"code_resend_interval_seconds": 0})


@pytest.fixture
def create_client(settings):
    """Start an app in this process. Each has its own engine, as a worker has."""
    with ExitStack() as stack:

        def create(client_host="192.0.2.1", **overrides):
            app = create_app(settings.model_copy(update=overrides))
            return stack.enter_context(TestClient(app, client=(client_host, 50000)))

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def sign_in(client, inbox):
    return lambda email="ada@example.com": sign_in_device(client, inbox, email)


@pytest.fixture
def device(sign_in):
    return sign_in()


@pytest.fixture
def other_user_device(sign_in):
    return sign_in("grace@example.com")


@pytest.fixture
def run_purge(client):
    state = client.app.state
    return partial(client.portal.call, purge_expired_data, state.engine, state.photo_storage)


@pytest.fixture
def list_photo_files(settings):
    return lambda: [path for path in settings.photo_directory.rglob("*") if path.is_file()]


@pytest.fixture
def start_api_process(settings):
    """Start the production command, and return the process and an HTTP client for it."""
    with ExitStack() as stack:

        def start(worker_count=1, **overrides):
            process_settings = settings.model_copy(update=overrides)
            api = stack.enter_context(run_api_process(process_settings, worker_count))
            http_client = httpx2.Client(base_url=api.url, timeout=30, trust_env=False)
            return api, stack.enter_context(http_client)

        yield start
