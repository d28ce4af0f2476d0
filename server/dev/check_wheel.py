"""Build the wheel, install it in a new environment, and run it outside the checkout."""

import subprocess
import sys
import venv
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZipFile

import httpx2

from dev.api_process import build_environment, run_api_process
from dev.databases import create_empty_database
from dev.settings import SERVER_DIRECTORY, create_development_settings, get_test_server_url
from dev.smtp import find_free_port


def build_wheel(output_directory: Path) -> Path:
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = output_directory.glob("*.whl")
    return wheel_path


def check_contents(wheel_path: Path) -> None:
    with ZipFile(wheel_path) as wheel:
        stray_names = [name for name in wheel.namelist() if not name.startswith("jorum_server")]
    if stray_names:
        sys.exit(f"The wheel has files outside jorum_server: {stray_names}")


def check_installation(wheel_path: Path, directory: Path) -> None:
    venv.create(directory / "venv", with_pip=True)
    bin_directory = directory / "venv" / "bin"
    subprocess.run([bin_directory / "pip", "install", "--quiet", wheel_path], check=True)
    with create_empty_database(get_test_server_url()) as database_url:
        settings = create_development_settings(database_url, directory / "photos", find_free_port())
        environment = build_environment(settings)
        subprocess.run(
            [bin_directory / "jorum-migrate"], cwd=directory, env=environment, check=True
        )
        with run_api_process(settings, 1, python_path=bin_directory / "python") as api:
            # A 401 for an unknown token shows that the migrations created the tables.
            headers = {"Authorization": "Bearer unknown"}
            status = httpx2.get(f"{api.url}/sync", headers=headers, trust_env=False).status_code
    if status != 401:
        sys.exit(f"GET /sync on the installed wheel answered {status}, expected 401")


def main() -> None:
    with TemporaryDirectory() as directory:
        wheel_path = build_wheel(Path(directory))
        check_contents(wheel_path)
        check_installation(wheel_path, Path(directory))
    print(f"{wheel_path.name} installs, migrates and serves outside the checkout.")


if __name__ == "__main__":
    main()
