import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.smtp import find_free_port, run_smtp_server
from tests.support.device import request_code

EMAIL = "ada@example.com"


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def send_through_secure_server(certificate_authority, create_client):
    """Request a code through a server that needs a login, and return the status and mails."""
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    options_by_security = {
        "starttls": {"tls_context": context, "require_starttls": True},
        # aiosmtpd counts only STARTTLS as encryption.
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"jorum", b"secret"), handled=False)

    def send(security, password="secret"):
        port, mails = find_free_port(), []
        client = create_client(
            smtp_port=port,
            smtp_security=security,
            smtp_username="jorum",
            smtp_password=SecretStr(password),
        )
        options = options_by_security[security]
        with run_smtp_server(port, mails.append, authenticator=authenticate, **options):
            return request_code(client, EMAIL).status_code, len(mails)

    return send


@pytest.fixture
def _trust_certificate(certificate_authority, monkeypatch, tmp_path):
    certificate_authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))


@pytest.mark.usefixtures("_trust_certificate")
@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_sent_encrypted_with_a_login(send_through_secure_server, security):
    assert send_through_secure_server(security) == (204, 1)


@pytest.mark.usefixtures("_trust_certificate")
def test_wrong_password_answers_503(send_through_secure_server):
    assert send_through_secure_server("starttls", password="wrong") == (503, 0)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_answers_503(send_through_secure_server, security):
    assert send_through_secure_server(security) == (503, 0)


def test_mail_is_not_sent_unencrypted_when_starttls_is_unavailable(create_client, inbox):
    response = request_code(create_client(smtp_security="starttls"), EMAIL)

    assert (response.status_code, inbox) == (503, [])
