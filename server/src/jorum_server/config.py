"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import Field, NonNegativeInt, PositiveFloat, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    # The purge job holds one connection for its lock while it works on another.
    database_pool_size: Annotated[int, Field(ge=2)] = 10
    # Frees the connections to a host that has stopped answering. Migrations set it to None.
    database_timeout_seconds: PositiveFloat | None = 30


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    photo_directory: Path

    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] | None = None
    # An address, or "Name <address>".
    smtp_from: Annotated[str, Field(pattern=r"^[^@\r\n]+@[^@\s]+$")]
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    code_resend_interval_seconds: NonNegativeInt = 60
    codes_per_email_per_hour: PositiveInt = 5
    codes_per_email_per_day: PositiveInt = 20
    codes_per_ip_per_hour: PositiveInt = 60


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class ConfigurationError(Exception):
    pass


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, and name each missing or invalid variable without its value."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise ConfigurationError(f"Invalid environment. {'; '.join(problems)}") from None
