import json

import pytest
from pydantic import SecretStr

from dev.smtp import find_free_port
from tests.support.device import (
    JSON_HEADERS,
    get_error,
    get_sorted_statuses,
    request_code,
    run_concurrently,
    verify_code,
)

EMAIL = "ada@example.com"


@pytest.fixture
def code(client, inbox):
    request_code(client, EMAIL).raise_for_status()
    return inbox[-1].code


def build_wrong_codes(code, count):
    return [f"{(int(code) + offset) % 1_000_000:06d}" for offset in range(1, count + 1)]


def test_mail_has_the_code_in_a_plain_and_an_html_part(code, inbox):
    parts = {part.get_content_type(): part.get_content() for part in inbox[0].message.iter_parts()}

    assert inbox[0].recipient == inbox[0].message["To"] == EMAIL
    assert code in parts["text/plain"]
    assert code in parts["text/html"]


def test_devices_of_one_email_share_the_user_id_but_not_the_token(sign_in):
    first, second = sign_in(), sign_in()

    assert first.user_id == second.user_id
    assert first.token != second.token


@pytest.mark.parametrize(
    ("typed_email", "canonical_email"),
    [("  Ada@EXAMPLE.com\r\n", EMAIL), ("ada@bücher.example.com", "ada@xn--bcher-kva.example.com")],
)
def test_email_is_normalized(sign_in, typed_email, canonical_email):
    assert sign_in(typed_email).user_id == sign_in(canonical_email).user_id


@pytest.mark.parametrize("email", ["o'brien+punch@example.com", "josé@example.com"])
def test_unusual_address_receives_its_mail(sign_in, inbox, email):
    sign_in(email)

    assert [mail.recipient for mail in inbox] == [email]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "ada@",
        f"{EMAIL}\r\nBcc: eve@example.com",
        f"{EMAIL}, eve@example.com",
        "\ud83d@a.com",
        "=?utf-8?q?ada=0D=0ABcc=3A_eve?=@example.com",
    ],
)
def test_invalid_email_is_refused(client, inbox, email):
    body = json.dumps({"email": email})

    response = client.post("/auth/request-code", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", "email"]
    assert inbox == []


def test_oversized_body_is_refused(client):
    response = request_code(client, "a" * 5000)

    assert get_error(response) == (413, "request_too_large")
    assert "4 KB" in response.json()["detail"]


def test_code_is_accepted_with_whitespace(client, code):
    assert verify_code(client, EMAIL, f" {code[:3]}\u00a0{code[3:]}\n").status_code == 200


def test_code_is_accepted_in_full_width_digits(client, code):
    full_width_code = "".join(chr(0xFF10 + int(digit)) for digit in code)

    assert verify_code(client, EMAIL, full_width_code).status_code == 200


def test_code_works_once(client, code):
    verify_code(client, EMAIL, code).raise_for_status()

    assert get_error(verify_code(client, EMAIL, code)) == (400, "invalid_code")


def test_code_works_once_under_concurrent_requests(client, code):
    responses = run_concurrently(lambda each: verify_code(client, EMAIL, each), [code] * 5)

    assert get_sorted_statuses(responses) == [200, 400, 400, 400, 400]


def test_code_of_another_email_is_refused(client, code):
    assert verify_code(client, "grace@example.com", code).status_code == 400


@pytest.mark.parametrize(("age", "expected_status"), [("9 min 50 s", 200), ("10 min", 400)])
def test_code_expires_after_ten_minutes(client, code, execute_sql, age, expected_status):
    execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - $1::text::interval", age)

    assert verify_code(client, EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, wrong_count, expected_status):
    for wrong_code in build_wrong_codes(code, wrong_count):
        assert verify_code(client, EMAIL, wrong_code).status_code == 400

    assert verify_code(client, EMAIL, code).status_code == expected_status


def test_concurrent_guesses_get_five_attempts_in_total(client, code, execute_sql):
    run_concurrently(lambda each: verify_code(client, EMAIL, each), build_wrong_codes(code, 30))

    assert execute_sql("SELECT attempt_count FROM sign_in_codes") == [(5,)]
    assert verify_code(client, EMAIL, code).status_code == 400


def test_new_code_replaces_the_old_one(client, code, inbox):
    request_code(client, EMAIL)

    assert verify_code(client, EMAIL, code).status_code == 400
    assert verify_code(client, EMAIL, inbox[-1].code).status_code == 200


def test_responses_do_not_tell_whether_an_account_exists(client, device):
    def observe_responses(email):
        responses = [request_code(client, email), verify_code(client, email, "wrong")]
        return [(response.status_code, response.content) for response in responses]

    assert observe_responses(EMAIL) == observe_responses("nobody@example.com")


def test_smtp_failure_answers_503_and_keeps_the_earlier_code(create_client, code):
    client = create_client(smtp_port=find_free_port())

    assert get_error(request_code(client, EMAIL)) == (503, "mail_unavailable")
    assert verify_code(client, EMAIL, code).status_code == 200


def test_database_holds_no_token_or_code(device, code, execute_sql):
    [(token_hash, code_hmac)] = execute_sql(
        "SELECT token_hash, code_hmac FROM sessions, sign_in_codes"
    )

    assert device.token.encode() not in token_hash
    assert code.encode() not in code_hmac


def test_code_is_useless_without_the_secret_key(create_client, code):
    other_key = SecretStr("k" * 32)

    assert verify_code(create_client(secret_key=other_key), EMAIL, code).status_code == 400
