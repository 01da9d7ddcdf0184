"""Databases for development, tests and benchmarks, on the MySQL server at DATABASE_URL."""

import os
import sys

from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import URL, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/nearbeat_dev"


def build_database_url(database_name: str | None = None) -> URL:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(
        drivername="mysql+pymysql", database=database_name or url.database or "nearbeat_dev"
    )


def execute_on_server(url: URL, statement: str) -> None:
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    try:
        with engine.begin() as connection:
            connection.execute(text(statement))
    except OperationalError as error:
        sys.exit(
            f"Cannot use MySQL at {url.host}:{url.port or 3306} as {url.username}: "
            f"start it or set DATABASE_URL ({error.orig})."
        )


def create_database(url: URL) -> None:
    execute_on_server(url, f"CREATE DATABASE IF NOT EXISTS `{url.database}`")


def drop_database(url: URL) -> None:
    execute_on_server(url, f"DROP DATABASE IF EXISTS `{url.database}`")


def migrate_database(app: Flask) -> None:
    with app.app_context():
        upgrade()
