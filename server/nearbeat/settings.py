"""Configuration, read from environment variables of the same names in upper case."""

from typing import Literal

from pydantic import Field, FilePath, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    secret_key: str = Field(min_length=32)
    redis_url: str | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: str | None = None
    mail_sender: str

    app_bundle_id: str = "app.nearbeat"
    # A JSON list of paths to Apple's root certificates in DER format.
    apple_root_certificate_files: list[FilePath] = []
    # A JSON list; App Review and TestFlight purchase in Sandbox. Apple's library verifies no
    # signature in its other environments, so they are not allowed.
    apple_environments: list[Literal["Production", "Sandbox"]] = Field(
        default=["Production"], min_length=1
    )
    # The app's numeric Apple ID, required for Production.
    apple_app_id: int | None = None
    apple_check_revocation: bool = True
    # The JSON key of a service account that has access to the Play Console.
    google_play_key_file: FilePath | None = None
    google_play_api_url: str = "https://androidpublisher.googleapis.com"

    trusted_proxy_count: int = 0
    sign_in_limit_per_ip: str = "60/hour"
    socket_async_mode: Literal["gevent", "threading"] = "gevent"


class SettingsError(Exception):
    pass


def load_settings() -> Settings:
    """Read the environment. The error names each unusable variable, but not its value."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()} "
            + ("is not set" if detail["type"] == "missing" else f"is invalid ({detail['msg']})")
            for detail in error.errors()
        ]
        raise SettingsError(f"Nearbeat cannot start: {'; '.join(problems)}.") from None
