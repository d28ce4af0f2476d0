import pytest

from dev.smtp import find_free_port
from jorum_server.auth.rate_limit import get_client_network
from tests.support.device import get_error, get_sorted_statuses, request_code, run_concurrently

EMAIL = "ada@example.com"


@pytest.fixture
def advance_time(execute_sql):
    statement = "UPDATE code_requests SET requested_at = requested_at - $1 * interval '1 s'"
    return lambda seconds: execute_sql(statement, seconds)


def assert_rate_limited(response, expected_seconds):
    assert get_error(response) == (429, "rate_limited")
    assert expected_seconds - 30 < int(response.headers["Retry-After"]) <= expected_seconds


def test_one_code_a_minute_per_email(create_client, advance_time):
    client = create_client(code_resend_interval_seconds=60)
    request_code(client, EMAIL).raise_for_status()

    assert_rate_limited(request_code(client, EMAIL.upper()), 60)
    advance_time(60)
    assert request_code(client, EMAIL).status_code == 204


def test_five_codes_an_hour_per_email(client, advance_time):
    for _ in range(5):
        request_code(client, EMAIL).raise_for_status()
        advance_time(600)

    assert_rate_limited(request_code(client, EMAIL), 600)
    advance_time(600)
    assert request_code(client, EMAIL).status_code == 204


def test_twenty_codes_a_day_per_email(client, advance_time):
    for _ in range(20):
        request_code(client, EMAIL).raise_for_status()
        advance_time(3600)

    assert_rate_limited(request_code(client, EMAIL), 4 * 3600)


def test_sixty_codes_an_hour_per_client_ip(client, create_client):
    for index in range(60):
        request_code(client, f"user{index}@example.com").raise_for_status()

    assert_rate_limited(request_code(client, EMAIL), 3600)
    assert request_code(create_client(client_host="192.0.2.2"), EMAIL).status_code == 204


def test_email_limit_holds_across_concurrent_workers(create_client, inbox):
    clients = [create_client(client_host=f"192.0.2.{index}") for index in range(3)]

    responses = run_concurrently(lambda client: request_code(client, EMAIL), clients * 6)

    assert get_sorted_statuses(responses) == [204] * 5 + [429] * 13
    assert len(inbox) == 5


def test_client_ip_limit_holds_under_concurrent_requests(create_client):
    client = create_client(codes_per_ip_per_hour=3)
    emails = [f"user{index}@example.com" for index in range(12)]

    responses = run_concurrently(lambda email: request_code(client, email), emails)

    assert get_sorted_statuses(responses) == [204] * 3 + [429] * 9


def test_failed_send_does_not_count_against_the_email(create_client):
    assert request_code(create_client(smtp_port=find_free_port()), EMAIL).status_code == 503

    assert request_code(create_client(code_resend_interval_seconds=60), EMAIL).status_code == 204


@pytest.mark.parametrize(
    ("client_host", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_network(client_host, expected_network):
    assert get_client_network(client_host) == expected_network
