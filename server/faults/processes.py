"""Redis and MySQL servers on free loopback ports. After `stop`, `start` uses the same port."""

import getpass
import shutil
import socket
import subprocess
import time
from collections.abc import Callable
from pathlib import Path
from typing import Self

from dev.smtp_sink import find_free_port

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} seconds until {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess:
    def __init__(self, program: str, options: list[str], port: int) -> None:
        if shutil.which(program) is None:
            raise FileNotFoundError(f"{program} is not installed or not on PATH.")
        self.command = [program, *options]
        self.port = port

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception: object) -> None:
        self.stop()

    def start(self) -> None:
        self.process = subprocess.Popen(self.command, stdout=subprocess.DEVNULL)
        try:
            wait_until(self.is_listening, f"{self.command[0]} listens on port {self.port}")
        except BaseException:
            self.stop()
            raise

    def stop(self) -> None:
        """Kill the process, as a crash would."""
        self.process.kill()
        self.process.wait()

    def is_listening(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.command[0]} exited with status {self.process.returncode}.")
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self.port)) == 0


class RedisServer(ServerProcess):
    def __init__(self) -> None:
        port = find_free_port()
        options = ["--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__("redis-server", options, port)
        self.url = f"redis://127.0.0.1:{port}"


class MysqlServer(ServerProcess):
    """A new MySQL instance in `directory`, with the default, durable commit settings."""

    def __init__(self, program: str, directory: Path) -> None:
        port = find_free_port()
        options = [
            "--no-defaults",
            f"--user={getpass.getuser()}",
            f"--datadir={directory / 'data'}",
            f"--socket={directory / 'mysql.sock'}",
            f"--log-error={directory / 'mysql.log'}",
            "--bind-address=127.0.0.1",
            f"--port={port}",
            "--mysqlx=OFF",
        ]
        super().__init__(program, options, port)
        self.url = f"mysql+pymysql://root@127.0.0.1:{port}/nearbeat"
        subprocess.run([*self.command, "--initialize-insecure"], check=True)
