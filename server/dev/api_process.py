"""The production command in a subprocess, for benchmarks and fault tests."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil
from pydantic import SecretStr

from dev.polling import wait_until
from dev.smtp import find_free_port
from jorum_server.config import Settings


@dataclass(frozen=True)
class ApiProcess:
    port: int
    process: subprocess.Popen[bytes]
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def get_workers(self) -> list[psutil.Process]:
        children = psutil.Process(self.process.pid).children()
        return [child for child in children if "--multiprocessing-fork" in child.cmdline()]

    def wait_for_worker_starts(self, start_count: int) -> None:
        def has_started() -> bool:
            log = self.log_path.read_text()
            if self.process.poll() is not None:
                raise RuntimeError(f"uvicorn exited with {self.process.returncode}:\n{log}")
            return "Uvicorn running" in log and log.count("startup complete") >= start_count

        wait_until(has_started)


def build_environment(settings: Settings) -> dict[str, str]:
    environment = dict(os.environ)
    for name, value in settings.model_dump(exclude_none=True).items():
        is_secret = isinstance(value, SecretStr)
        environment[name.upper()] = value.get_secret_value() if is_secret else str(value)
    return environment


@contextmanager
def run_api_process(
    settings: Settings, worker_count: int, *options: str, python_path: Path = Path(sys.executable)
) -> Iterator[ApiProcess]:
    port = find_free_port()
    command = [str(python_path), "-m", "uvicorn", "--factory", "jorum_server.main:create_app"]
    command += ["--port", str(port), "--workers", str(worker_count), *options]
    environment = build_environment(settings)
    with TemporaryDirectory() as directory:
        log_path = Path(directory, "uvicorn.log")
        with log_path.open("w") as log:
            process = subprocess.Popen(
                command, cwd=directory, env=environment, stdout=log, stderr=log
            )
        try:
            api = ApiProcess(port, process, log_path)
            api.wait_for_worker_starts(worker_count)
            yield api
        finally:
            process.terminate()
            process.wait()
