"""Every error of the API, each with its status, machine-readable code and message."""

from enum import StrEnum
from typing import Any, ClassVar

from fastapi import HTTPException

from jorum_server import limits
from jorum_server.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_CODE = "invalid_code"
    UNAUTHENTICATED = "unauthenticated"
    PHOTO_NOT_FOUND = "photo_not_found"
    SINCE_EXPIRED = "since_expired"
    REQUEST_TOO_LARGE = "request_too_large"
    RECORD_QUOTA_EXCEEDED = "record_quota_exceeded"
    PHOTO_TOO_LARGE = "photo_too_large"
    PHOTO_QUOTA_EXCEEDED = "photo_quota_exceeded"
    RATE_LIMITED = "rate_limited"
    MAIL_UNAVAILABLE = "mail_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"
    STORAGE_FULL = "storage_full"


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


class ValidationIssue(ApiModel):
    type: str
    loc: list[str | int]
    """The path to the value. For a pushed record it starts with `"body", "records", index`."""
    msg: str


class ValidationErrorResponse(ApiModel):
    detail: list[ValidationIssue]


class ApiError(HTTPException):
    """An error that `handle_http_error` answers with an ErrorResponse."""

    status: ClassVar[int]
    code: ClassVar[ErrorCode]
    message: ClassVar[str]

    def __init__(self, headers: dict[str, str] | None = None) -> None:
        super().__init__(self.status, self.message, headers)


class InvalidRequestError(ApiError):
    status = 400
    code = ErrorCode.INVALID_REQUEST
    message = "The request body cannot be parsed."


class InvalidCodeError(ApiError):
    status = 400
    code = ErrorCode.INVALID_CODE
    message = "The code is wrong, used or expired."


class UnauthenticatedError(ApiError):
    status = 401
    code = ErrorCode.UNAUTHENTICATED
    message = "The bearer token is missing, unknown or expired."

    def __init__(self) -> None:
        super().__init__({"WWW-Authenticate": "Bearer"})


class PhotoNotFoundError(ApiError):
    status = 404
    code = ErrorCode.PHOTO_NOT_FOUND
    message = "The account has no photo with this photoId."


class SinceExpiredError(ApiError):
    status = 410
    code = ErrorCode.SINCE_EXPIRED
    message = "Tombstones newer than since have been purged. Pull without since."


class AuthRequestTooLargeError(ApiError):
    status = 413
    code = ErrorCode.REQUEST_TOO_LARGE
    message = f"The request body exceeds {limits.MAX_AUTH_BODY_BYTES // limits.KB} KB."


class PushTooLargeError(ApiError):
    status = 413
    code = ErrorCode.REQUEST_TOO_LARGE
    message = f"A push is limited to {limits.MAX_PUSH_BYTES // limits.MB} MB."


class RecordQuotaExceededError(ApiError):
    status = 413
    code = ErrorCode.RECORD_QUOTA_EXCEEDED
    message = f"An account is limited to {limits.MAX_RECORDS_PER_USER:,} records."


class PhotoTooLargeError(ApiError):
    status = 413
    code = ErrorCode.PHOTO_TOO_LARGE
    message = f"A photo is limited to {limits.MAX_PHOTO_BYTES // limits.MB} MB."


class PhotoQuotaExceededError(ApiError):
    status = 413
    code = ErrorCode.PHOTO_QUOTA_EXCEEDED
    message = (
        f"An account is limited to {limits.MAX_PHOTO_BYTES_PER_USER // limits.GB} GB of photos."
    )


class RateLimitedError(ApiError):
    status = 429
    code = ErrorCode.RATE_LIMITED
    message = "Too many codes were requested. Retry-After gives the delay in seconds."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__({"Retry-After": str(retry_after_seconds)})


class MailUnavailableError(ApiError):
    status = 503
    code = ErrorCode.MAIL_UNAVAILABLE
    message = "The SMTP server did not accept the message."


class ServiceUnavailableError(ApiError):
    status = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
    message = "The database or the photo directory is unavailable."


class StorageFullError(ApiError):
    status = 507
    code = ErrorCode.STORAGE_FULL
    message = "The server has no disk space for the photo."


Responses = dict[int | str, dict[str, Any]]

VALIDATION_RESPONSE: Responses = {
    422: {"model": ValidationErrorResponse, "description": "A value is invalid or over its limit."}
}


def describe_errors(*error_classes: type[ApiError]) -> Responses:
    """Build a route's OpenAPI `responses`. Every route can answer ServiceUnavailableError."""
    descriptions: dict[int, list[str]] = {}
    all_classes: list[type[ApiError]] = [*error_classes, ServiceUnavailableError]
    for error_class in all_classes:
        description = f"`{error_class.code}`: {error_class.message}"
        descriptions.setdefault(error_class.status, []).append(description)
    return {
        status: {"model": ErrorResponse, "description": " ".join(lines)}
        for status, lines in descriptions.items()
    }
