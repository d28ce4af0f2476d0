"""The sign-in mail."""

import asyncio
import logging
from datetime import UTC, datetime
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid

import aiosmtplib

from jorum_server.config import Settings
from jorum_server.errors import MailUnavailableError
from jorum_server.limits import CODE_LIFETIME

logger = logging.getLogger(__name__)

# Below the app's 10 s timeout, so that the app receives the 503.
SMTP_TIMEOUT_SECONDS = 8

INSTRUCTION = "Enter this code in Jorum to sign in:"
FOOTNOTE = (
    f"It works once, for {CODE_LIFETIME.seconds // 60} minutes. "
    "If you didn't ask for it, you can ignore this email."
)
HTML_TEMPLATE = """\
<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; font: 16px/1.5 system-ui, sans-serif">
    <p>{instruction}</p>
    <p style="font-size: 32px; font-weight: 700; letter-spacing: 4px">{code}</p>
    <p>{footnote}</p>
  </body>
</html>
"""


def build_code_message(sender: str, email: str, code: str) -> EmailMessage:
    username, _, domain = email.rpartition("@")
    message = EmailMessage()
    message["From"] = sender
    message["To"] = Address(username=username, domain=domain)
    # Mail servers log subjects, so the code stays in the body.
    message["Subject"] = "Your Jorum sign-in code"
    message["Date"] = datetime.now(UTC)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(f"{INSTRUCTION}\n\n{code}\n\n{FOOTNOTE}\n")
    html = HTML_TEMPLATE.format(instruction=INSTRUCTION, code=code, footnote=FOOTNOTE)
    message.add_alternative(html, subtype="html")
    return message


async def send_code(settings: Settings, email: str, code: str) -> None:
    password = settings.smtp_password
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                build_code_message(settings.smtp_from, email, code),
                recipients=[email],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.error("Sending through SMTP_HOST %s failed: %r", settings.smtp_host, error)
        raise MailUnavailableError from error
