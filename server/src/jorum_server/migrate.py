"""`jorum-migrate`: `alembic upgrade head` for an installed wheel, which has no alembic.ini."""

from alembic import command
from alembic.config import Config

from jorum_server.config import DatabaseSettings, load_settings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "jorum_server:migrations")
    return config


def migrate_database(settings: DatabaseSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")


def main() -> None:
    migrate_database(load_settings(DatabaseSettings))
    print("The database schema is up to date.")
