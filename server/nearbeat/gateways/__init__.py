"""Outbound I/O. An entry point chooses the implementations that `Gateways` holds."""

from dataclasses import dataclass

from flask import current_app

from nearbeat.gateways.push import PushSender


@dataclass(frozen=True)
class Gateways:
    push_sender: PushSender


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways
