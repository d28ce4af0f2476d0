"""A PostgreSQL instance that a test may stop, unlike the one behind TEST_DATABASE_URL."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil

from dev.smtp import find_free_port

# PostgreSQL refuses to run as root.
OS_USER = "nobody" if os.geteuid() == 0 else None


def find_bin_directory():
    directory = os.environ.get("POSTGRES_BIN_DIRECTORY")
    return Path(directory or subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class PostgresInstance:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"postgresql://jorum@127.0.0.1:{self._port}/postgres"

    def run_program(self, name, *arguments, check=True):
        command = [find_bin_directory() / name, "--pgdata", "data", *arguments]
        subprocess.run(command, cwd=self._directory, user=OS_USER, check=check)

    def start(self):
        options = f"-h 127.0.0.1 -p {self._port} -c unix_socket_directories="
        self.run_program("pg_ctl", "start", "--log", "postgres.log", "-o", options)

    def stop(self, mode, check=True):
        self.run_program("pg_ctl", "stop", "--mode", mode, check=check)

    @contextmanager
    def suspend_processes(self):
        """Keep connections open but unanswered, as a network partition does."""
        pid_file = Path(self._directory, "data", "postmaster.pid")
        postmaster = psutil.Process(int(pid_file.read_text().split()[0]))
        processes = [postmaster, *postmaster.children()]
        for process in processes:
            process.suspend()
        try:
            yield
        finally:
            for process in processes:
                process.resume()


@contextmanager
def run_postgres_instance():
    with TemporaryDirectory(prefix="jorum-postgres-") as directory:
        if OS_USER:
            shutil.chown(directory, OS_USER)
        instance = PostgresInstance(directory)
        instance.run_program(
            "initdb",
            "--username=jorum",
            "--auth=trust",
            "--encoding=UTF8",
            "--locale=C",
            "--no-sync",
        )
        instance.start()
        try:
            yield instance
        finally:
            # A failed test may have left it stopped.
            instance.stop("immediate", check=False)
