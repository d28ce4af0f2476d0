"""The development server: database, local SMTP server, demo account and CORS for the preview."""

import argparse
import asyncio
import signal
import socket
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import create_temporary_database, prepare_database
from dev.demo import seed_demo_account
from dev.settings import (
    DATA_DIRECTORY,
    create_development_settings,
    get_development_database_url,
    get_test_server_url,
)
from dev.smtp import SignInMail, find_free_port, run_smtp_server
from jorum_server.config import Settings
from jorum_server.main import create_app

# Loopback, the private IPv4 ranges and mDNS names, on any port.
PREVIEW_ORIGIN_PATTERN = (
    r"https?://(localhost|\[::1\]|[\w-]+\.local|(127|10)(\.\d+){3}"
    r"|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?"
)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.serve", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1", help="0.0.0.0 lets a phone connect")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database on the server of TEST_DATABASE_URL, and drop it on exit",
    )
    return parser.parse_args()


def print_code(mail: SignInMail) -> None:
    print(f"Sign-in code for {mail.recipient}: {mail.code}", flush=True)


def prepare_storage(stack: ExitStack, is_temporary: bool) -> tuple[str, Path]:
    """Return the URL of a migrated database and the photo directory."""
    try:
        if is_temporary:
            database_url = stack.enter_context(create_temporary_database(get_test_server_url()))
            return database_url, Path(stack.enter_context(TemporaryDirectory(prefix="jorum-")))
        database_url = get_development_database_url()
        prepare_database(database_url)
        return database_url, DATA_DIRECTORY / "photos"
    except (OSError, asyncpg.PostgresError) as error:
        variable = "TEST_DATABASE_URL" if is_temporary else "DATABASE_URL"
        sys.exit(
            f"Cannot use PostgreSQL: {str(error).splitlines()[0] if str(error) else 'timeout'}\n"
            f"Start PostgreSQL, or set {variable} to postgresql://user:password@host:5432/name "
            "for a role that may create databases."
        )


def open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}: {error.strerror}. Pass another --port.")


def run_api(settings: Settings, listener: socket.socket) -> None:
    app = CORSMiddleware(
        create_app(settings),
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    config = uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=2)
    host, port = listener.getsockname()
    # The socket already queues connections, which uvicorn accepts as soon as it has started.
    print(f"Jorum API listening on http://{host}:{port}", flush=True)
    uvicorn.Server(config).run(sockets=[listener])


def exit_on_signal(*_: object) -> None:
    """Unwind the stack once. A process manager may repeat the signal during the cleanup."""
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


def main() -> None:
    arguments = parse_arguments()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, exit_on_signal)
    with ExitStack() as stack:
        database_url, photo_directory = prepare_storage(stack, arguments.temporary_database)
        smtp_port = find_free_port()
        stack.enter_context(run_smtp_server(smtp_port, print_code))
        settings = create_development_settings(database_url, photo_directory, smtp_port)
        asyncio.run(seed_demo_account(settings))
        run_api(settings, stack.enter_context(open_listener(arguments.host, arguments.port)))


if __name__ == "__main__":
    main()
