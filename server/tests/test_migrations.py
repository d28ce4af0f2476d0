import sys

from alembic import command

from dev.databases import create_temporary_database, run_sql
from dev.settings import get_test_server_url
from jorum_server.config import DatabaseSettings
from jorum_server.migrate import create_alembic_config


def test_alembic_check_finds_no_difference_from_the_models(database_url, capsys):
    config = create_alembic_config(DatabaseSettings(database_url=database_url))
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out


def test_downgrade_removes_every_table():
    with create_temporary_database(get_test_server_url()) as url:
        command.downgrade(create_alembic_config(DatabaseSettings(database_url=url)), "base")

        tables = run_sql(url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")

    assert tables == [("alembic_version",)]
