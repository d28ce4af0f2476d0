import re

from dev.polling import wait_until
from tests.support.builders import build_entry
from tests.support.device import sign_in_device, verify_code

JOURNAL_TEXT = "private-journal-text"


def test_logs_hold_no_code_token_or_journal_text(start_api_process, inbox, execute_sql):
    api, client = start_api_process()
    device = sign_in_device(client, inbox, "ada@example.com")
    verify_code(client, "ada@example.com", inbox[0].code)
    device.push(build_entry(text=JOURNAL_TEXT))
    device.try_push(build_entry(text=JOURNAL_TEXT, kind="invalid"))
    execute_sql("ALTER TABLE records RENAME body TO renamed_body")
    try:
        assert device.try_push(build_entry(text=JOURNAL_TEXT)).status_code == 500
    finally:
        execute_sql("ALTER TABLE records RENAME renamed_body TO body")

    wait_until(lambda: "ProgrammingError" in api.log_path.read_text())

    for secret in (rf"\b{inbox[0].code}\b", device.token, JOURNAL_TEXT):
        assert not re.search(secret, api.log_path.read_text())
