"""A local SMTP server that hands each sign-in mail to a callback."""

import re
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any, NamedTuple

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class SignInMail(NamedTuple):
    recipient: str
    code: str
    message: EmailMessage


class SignInMailHandler:
    def __init__(self, on_mail: Callable[[SignInMail], None]) -> None:
        self._on_mail = on_mail

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        plain_part = message.get_body(("plain",))
        codes = re.findall(r"\b\d{6}\b", plain_part.get_content() if plain_part else "")
        for recipient in envelope.rcpt_tos:
            self._on_mail(SignInMail(recipient, codes[0], message))
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


@contextmanager
def run_smtp_server(
    port: int, on_mail: Callable[[SignInMail], None], **options: Any
) -> Iterator[None]:
    controller = Controller(
        SignInMailHandler(on_mail),
        hostname="127.0.0.1",
        port=port,
        server_hostname="localhost",
        **options,
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()
