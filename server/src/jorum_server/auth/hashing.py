import hashlib
import hmac

from pydantic import SecretStr


def hash_token(token: str) -> bytes:
    """A token has 256 random bits, so it needs no key or salt."""
    return hashlib.sha256(token.encode()).digest()


def compute_hmac(secret_key: SecretStr, *parts: str) -> bytes:
    """Hash a guessable value, so that a database dump alone does not reveal it."""
    message = "\n".join(parts).encode()
    return hmac.digest(secret_key.get_secret_value().encode(), message, "sha256")
