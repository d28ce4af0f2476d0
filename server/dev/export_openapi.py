"""Write openapi.json, from which the app's API types are generated."""

import json

from dev.settings import (
    DATA_DIRECTORY,
    SERVER_DIRECTORY,
    create_development_settings,
    get_test_server_url,
)
from jorum_server.main import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    # The app is never started, so it connects to nothing.
    settings = create_development_settings(get_test_server_url(), DATA_DIRECTORY, smtp_port=25)
    return json.dumps(create_app(settings).openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), newline="\n")
