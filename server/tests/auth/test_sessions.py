import pytest

from tests.support.builders import build_id, build_mark
from tests.support.device import get_error

PROTECTED_CALLS = [
    ("GET", "/sync"),
    ("POST", "/sync"),
    ("POST", "/auth/sign-out"),
    ("DELETE", "/me/data"),
    ("PUT", "/photos/{photo_id}"),
    ("GET", "/photos/{photo_id}"),
]


@pytest.fixture
def advance_days(execute_sql):
    statement = "UPDATE sessions SET last_used_at = last_used_at - $1 * interval '1 day'"
    return lambda day_count: execute_sql(statement, day_count)


@pytest.mark.parametrize(("method", "path"), PROTECTED_CALLS)
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
def test_call_needs_a_valid_token(client, method, path, headers):
    url = path.format(photo_id=build_id())

    response = client.request(method, url, headers=headers, json={"records": []})

    assert get_error(response) == (401, "unauthenticated")
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_sign_out_ends_only_that_session(sign_in):
    phone, tablet = sign_in(), sign_in()

    assert phone.send("POST", "/auth/sign-out").status_code == 204

    assert phone.try_push(build_mark()).status_code == 401
    assert tablet.pull() == []


def test_session_expires_after_a_year_unused(device, advance_days):
    advance_days(366)

    assert device.try_pull_page().status_code == 401
    assert device.try_push(build_mark()).status_code == 401


@pytest.mark.parametrize(
    "use_session", [lambda device: device.pull(), lambda device: device.push(build_mark())]
)
def test_use_renews_the_session(device, advance_days, use_session):
    advance_days(364)
    use_session(device)
    advance_days(364)

    assert device.try_pull_page().status_code == 200
