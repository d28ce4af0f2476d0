"""Sign-in by a code sent to an email address."""

import hmac
import secrets

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from jorum_server.account.models import User
from jorum_server.auth.hashing import compute_hmac
from jorum_server.auth.mail import send_code
from jorum_server.auth.models import SignInCode
from jorum_server.auth.rate_limit import exclude_from_email_limits, record_code_request
from jorum_server.auth.schemas import VerifyCodeResponse
from jorum_server.auth.sessions import create_session
from jorum_server.config import Settings
from jorum_server.database import begin_transaction, execute_statement
from jorum_server.errors import InvalidCodeError, MailUnavailableError
from jorum_server.limits import CODE_LIFETIME, MAX_CODE_ATTEMPTS


async def issue_code(engine: AsyncEngine, settings: Settings, email: str, client_host: str) -> None:
    email_hmac = compute_hmac(settings.secret_key, email)
    request_id = await record_code_request(engine, settings, email_hmac, client_host)
    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        await send_code(settings, email, code)
    except MailUnavailableError:
        await exclude_from_email_limits(engine, request_id)
        raise
    # Stored only once sent: a failed request is exempt from the per-email limits, so it must
    # not reset attempt_count.
    values = {
        "code_hmac": compute_hmac(settings.secret_key, email, code),
        "expires_at": func.now() + CODE_LIFETIME,
        "attempt_count": 0,
    }
    await execute_statement(
        engine,
        insert(SignInCode)
        .values(email_hmac=email_hmac, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hmac], set_=values),
    )


async def redeem_code(
    engine: AsyncEngine, settings: Settings, email: str, code: str
) -> VerifyCodeResponse:
    has_same_email = SignInCode.email_hmac == compute_hmac(settings.secret_key, email)
    code_hmac = compute_hmac(settings.secret_key, email, code)
    async with begin_transaction(engine) as connection:
        # The UPDATE locks the row, so concurrent attempts are counted one at a time.
        expected_hmac = await connection.scalar(
            update(SignInCode)
            .where(
                has_same_email,
                SignInCode.expires_at > func.now(),
                SignInCode.attempt_count < MAX_CODE_ATTEMPTS,
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode.code_hmac)
        )
        if expected_hmac is not None and hmac.compare_digest(expected_hmac, code_hmac):
            await connection.execute(delete(SignInCode).where(has_same_email))
            return await sign_in_user(connection, email)
    # Raised after the commit, which keeps the failed attempt.
    raise InvalidCodeError


async def sign_in_user(connection: AsyncConnection, email: str) -> VerifyCodeResponse:
    """Start a session for `email`, creating the user on the first sign-in."""
    result = await connection.execute(
        insert(User)
        .values(email=email)
        # DO NOTHING would return no row for an existing user.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id, User.public_id)
    )
    user_id, public_id = result.one()
    token = await create_session(connection, user_id)
    return VerifyCodeResponse.model_construct(token=token, user_id=public_id)


async def purge_expired_codes(engine: AsyncEngine) -> None:
    await execute_statement(engine, delete(SignInCode).where(SignInCode.expires_at < func.now()))
