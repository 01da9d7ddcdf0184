"""Causes each outage during a burst of writes, and waits until every phone has caught up."""

import asyncio
import random
import time
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Protocol
from uuid import uuid4

import click
from aiohttp import ClientResponseError

from dev.smtp_sink import SmtpSink
from faults.phone import Network, Phone

OUTAGE_SECONDS = 5
WRITES_PER_PHONE_PER_SECOND = 0.05
CATCH_UP_TIMEOUT_SECONDS = 75
POLL_INTERVAL_SECONDS = 0.05


class Service(Protocol):
    def start(self) -> None: ...
    def stop(self) -> None: ...


class SmtpServer:
    """An `SmtpSink` that can start again on the same port."""

    def __init__(self) -> None:
        self.sink = SmtpSink()

    def start(self) -> None:
        self.sink = SmtpSink(self.sink.port)
        self.sink.controller.start()

    def stop(self) -> None:
        if not self.sink.controller.loop.is_closed():
            self.sink.controller.stop()


@dataclass(frozen=True)
class Scenario:
    network: Network
    phones: list[Phone]
    smtp: SmtpServer

    async def run(self, services_by_name: dict[str, Service]) -> None:
        await self.wait_for_catch_up("start")
        for name, service in services_by_name.items():
            await self.run_outage(service)
            await self.wait_for_catch_up(f"{name} outage")
        await self.run_outage(self.smtp, self.check_code_request_fails)
        await self.wait_for_catch_up("SMTP outage")
        await self.sign_in_new_member()

    async def run_outage(
        self, service: Service, check: Callable[[], Awaitable[None]] | None = None
    ) -> None:
        """No write is enqueued after the outage, so no later event can conceal a lost one."""
        for phone in random.sample(self.phones, len(self.phones) // 10):
            phone.expire_access_token()
        await self.start_burst()
        await asyncio.to_thread(service.stop)
        for _ in range(OUTAGE_SECONDS):
            self.enqueue_writes(round(len(self.phones) * WRITES_PER_PHONE_PER_SECOND))
            await asyncio.sleep(1)
        if check:
            await check()
        await asyncio.to_thread(service.start)

    def enqueue_writes(self, phone_count: int) -> None:
        for phone in random.sample(self.phones, phone_count):
            random.choice([phone.enqueue_message, phone.enqueue_reading])()

    async def start_burst(self) -> None:
        """Make half of the phones write, and return while most of the writes are in flight."""
        target_count = self.network.counts["acknowledged_writes"] + len(self.phones) // 10
        self.enqueue_writes(len(self.phones) // 2)
        while self.network.counts["acknowledged_writes"] < target_count:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    def count_lagging_phones(self) -> int:
        phones_by_id = {phone.user_id: phone for phone in self.phones}
        return sum(
            not phone.is_caught_up_with(phones_by_id[phone.friend_id]) for phone in self.phones
        )

    async def wait_for_catch_up(self, phase: str) -> None:
        start_time = time.monotonic()
        while lagging_count := self.count_lagging_phones():
            if time.monotonic() - start_time > CATCH_UP_TIMEOUT_SECONDS:
                raise click.ClickException(f"{phase}: {lagging_count} phones did not catch up.")
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        click.echo(f"{phase}: all phones caught up in {time.monotonic() - start_time:.1f} s")

    async def request_code(self) -> str:
        email = f"{uuid4().hex}@example.com"
        await self.network.send_request("POST", "/sign-in-codes", {"email": email})
        return email

    async def check_code_request_fails(self) -> None:
        try:
            await self.request_code()
        except ClientResponseError as error:
            if error.status == 503:
                return
        raise click.ClickException("A code request without SMTP did not get status 503.")

    async def sign_in_new_member(self) -> None:
        email = await self.request_code()
        code = self.smtp.sink.codes_by_email[email]
        body = {"email": email, "code": code, "deviceName": "Simulated phone"}
        await self.network.send_request("POST", "/sessions", body)
