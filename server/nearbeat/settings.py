"""Configuration, read from environment variables of the same names in upper case."""

from typing import Literal

from pydantic import Field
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

    trusted_proxy_count: int = 0
    sign_in_limit_per_ip: str = "60/hour"
    socket_async_mode: Literal["gevent", "threading"] = "gevent"
