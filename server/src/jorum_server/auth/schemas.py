import unicodedata
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from jorum_server.schemas import ApiModel


def normalize_email(email: str) -> str:
    address = validate_email(email.strip(), check_deliverability=False)
    # Legal in an address, but mail parsers decode it as an RFC 2047 encoded word in a header.
    if "=?" in address.local_part:
        raise ValueError('The part before the @-sign cannot contain "=?"')
    # The ASCII form spells an international domain in Punycode, which every SMTP server accepts.
    return (address.ascii_email or address.normalized).lower()


def normalize_code(code: str) -> str:
    """Remove whitespace and convert full-width digits."""
    return "".join(unicodedata.normalize("NFKC", code).split())


Email = Annotated[
    str,
    Field(
        max_length=320,
        description="Trimmed and compared without case.",
        json_schema_extra={"format": "email"},
    ),
    AfterValidator(normalize_email),
]


class RequestCodeRequest(ApiModel):
    email: Email


class VerifyCodeRequest(ApiModel):
    email: Email
    code: Annotated[str, Field(max_length=100), AfterValidator(normalize_code)]
    """Six digits. Whitespace is ignored."""


class VerifyCodeResponse(ApiModel):
    token: str
    user_id: UUID
