"""The `flask moderators` commands."""

import click
from flask.cli import AppGroup
from pydantic import TypeAdapter

from nearbeat.errors import NotFoundError
from nearbeat.schemas.sessions import Email
from nearbeat.services import moderators

moderators_cli = AppGroup("moderators", help="Manage who can sign in at /moderation.")


def parse_email(text: str) -> str:
    try:
        return TypeAdapter(Email).validate_python(text)
    except ValueError as error:
        raise click.BadParameter(f"{text!r} is not an email address.") from error


@moderators_cli.command("add")
@click.argument("email", type=parse_email)
def add_moderator(email: str) -> None:
    """Make EMAIL a moderator."""
    moderators.add_moderator(email)
    click.echo(f"Added {email}.")


@moderators_cli.command("remove")
@click.argument("email", type=parse_email)
def remove_moderator(email: str) -> None:
    """Remove the moderator EMAIL and end their session."""
    try:
        moderators.remove_moderator(email)
    except NotFoundError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"Removed {email}.")


@moderators_cli.command("list")
def list_moderators() -> None:
    """Print the email of each moderator."""
    for email in moderators.list_emails():
        click.echo(email)
