"""Settings for development and tests. Production has no defaults for these."""

import os
from pathlib import Path

from jorum_server.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


def get_development_database_url() -> str:
    """Without a host, the URL means the local socket or localhost, as the current OS user."""
    return os.environ.get("DATABASE_URL") or "postgresql:///jorum_dev"


def get_test_server_url() -> str:
    return os.environ.get("TEST_DATABASE_URL") or "postgresql:///postgres"


def create_development_settings(
    database_url: str, photo_directory: Path, smtp_port: int
) -> Settings:
    """Rate limits still come from the environment. Mail goes only to the local SMTP server."""
    return Settings(
        database_url=database_url,
        photo_directory=photo_directory,
        secret_key="development-key-not-for-production",
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_from="Jorum <sign-in@example.com>",
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
    )
