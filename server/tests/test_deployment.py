import os
import subprocess
import sys
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from nearbeat.extensions import db, metadata

SERVER_DIRECTORY = Path(__file__).parent.parent
PRODUCTION_ENVIRONMENT = {
    "PATH": os.defpath,
    "DATABASE_URL": "mysql://nearbeat:database-password@127.0.0.1/nearbeat",
    "SECRET_KEY": "k" * 32,
    "SMTP_HOST": "127.0.0.1",
    "MAIL_SENDER": "hello@nearbeat.example",
}


def import_production_app(**overrides):
    """Import the production entry point in a new process, and print the loaded modules."""
    return subprocess.run(
        [sys.executable, "-c", "import sys, nearbeat.wsgi; print(*sys.modules)"],
        cwd=SERVER_DIRECTORY,
        env=PRODUCTION_ENVIRONMENT | overrides,
        capture_output=True,
        text=True,
    )


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, metadata) == []


def test_every_table_has_a_binary_unicode_collation():
    collations = db.session.scalars(
        text(
            "SELECT table_collation FROM information_schema.tables"
            " WHERE table_schema = DATABASE() AND table_name != 'alembic_version'"
        )
    )

    assert set(collations) == {"utf8mb4_bin"}


def test_production_imports_no_development_module():
    result = import_production_app()

    assert result.returncode == 0, result.stderr
    assert "dev" not in result.stdout.split()


@pytest.mark.parametrize(
    ("name", "value", "problem"),
    [
        ("SECRET_KEY", "", "is not set."),
        ("SECRET_KEY", "short", "is invalid (String should have at least 32 characters)."),
        ("DATABASE_URL", "", "is not set."),
    ],
)
def test_production_refuses_to_start_without_a_secret(name, value, problem):
    result = import_production_app(**{name: value})

    assert result.returncode != 0
    assert result.stderr.endswith(f"Nearbeat cannot start: {name} {problem}\n")


def test_health_check_needs_no_token(client):
    assert client.get("/api/health").json == {"status": "ok"}
