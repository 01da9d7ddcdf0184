"""The development server: `python -m dev`."""

import logging
import signal
import sys
from pathlib import Path
from uuid import uuid4

import click
from flask import Flask, Response, send_from_directory
from flask_cors import CORS

from dev.app import create_app
from dev.database import build_database_url, create_database, drop_database, migrate_database
from dev.routes import create_dev_blueprint
from dev.seed import seed_database
from dev.smtp_sink import SmtpSink
from nearbeat.extensions import socketio
from nearbeat.jobs import start_scheduler


def serve_web_build(app: Flask, directory: Path) -> None:
    @app.get("/", defaults={"path": ""})
    @app.get("/<path:path>")
    def get_web_file(path: str) -> Response:
        return send_from_directory(
            directory, path if (directory / path).is_file() else "index.html"
        )


@click.command()
@click.option("--host", default="127.0.0.1", envvar="DEV_SERVER_HOST")
@click.option("--port", default=5050, envvar="DEV_SERVER_PORT")
@click.option(
    "--web-build",
    type=click.Path(exists=True, resolve_path=True, path_type=Path),
    help="Serve this exported app for end-to-end tests: temporary database, no seed, no scheduler.",
)
def main(host: str, port: int, web_build: Path | None) -> None:
    database_url = build_database_url(f"nearbeat_e2e_{uuid4().hex}" if web_build else None)
    create_database(database_url)
    smtp_sink = SmtpSink()
    smtp_sink.controller.start()
    app = create_app(
        database_url=database_url.render_as_string(hide_password=False),
        smtp_port=smtp_sink.port,
        sign_in_limit_per_ip="1000/minute",
    )
    migrate_database(app)
    CORS(app)
    app.register_blueprint(create_dev_blueprint(smtp_sink))

    if web_build:
        serve_web_build(app, web_build)
        click.get_current_context().call_on_close(lambda: drop_database(database_url))
    else:
        with app.app_context():
            seed_database()
        start_scheduler(app)

    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    print(f"Nearbeat server: http://{host}:{port}", flush=True)
    socketio.run(app, host=host, port=port, allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    main()
