import pytest

from jorum_server.config import ConfigurationError, Settings, load_settings
from jorum_server.main import create_app

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://jorum:database-password@db.example.com/jorum",
    "SECRET_KEY": "s" * 32,
    "PHOTO_DIRECTORY": "photos",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_FROM": "Jorum <sign-in@example.com>",
}


@pytest.fixture(autouse=True)
def _set_required_variables(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ConfigurationError, match=f"{name}: Field required"):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short"),
        ("DATABASE_URL", "mysql://a:password@b/c"),
        ("SMTP_FROM", "Jorum"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=name) as error:
        create_app()

    assert value not in str(error.value)


def test_defaults():
    settings = load_settings(Settings)

    assert (settings.smtp_security, settings.code_resend_interval_seconds) == ("starttls", 60)
