"""Settings, read from environment variables."""

from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, HttpUrl, PostgresDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of commands that only need the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    media_directory: Path
    signup_token: SecretStr | None = None
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str
    # Requests per client address in 15 minutes.
    sign_in_rate_limit: int = Field(default=100, ge=1)
    password_reset_rate_limit: int = Field(default=20, ge=1)
    sign_up_rate_limit: int = Field(default=20, ge=1)
    link_rate_limit: int = Field(default=300, ge=1)
    # Password reset and sign-up requests per email address in 15 minutes.
    code_mail_rate_limit: int = Field(default=5, ge=1)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with the name of each missing or invalid variable. Values are never printed."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
