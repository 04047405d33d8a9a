import re

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.errors import ErrorCode, TapletError
from taplet.support.models import Agent, AuditAction, AuditEvent
from taplet.support.passwords import hash_password, verify_password
from taplet.support.schemas import MAX_PASSWORD_LENGTH

_MIN_PASSWORD_LENGTH = 12
_USERNAME_PATTERN = re.compile(r"[a-z0-9._@-]{1,64}")


async def create_agent(session: AsyncSession, username: str, password: str) -> None:
    username = _normalize_username(username)
    if not _USERNAME_PATTERN.fullmatch(username):
        raise TapletError(
            ErrorCode.INVALID_REQUEST,
            f"username {username!r} does not match {_USERNAME_PATTERN.pattern}",
        )
    if not _MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise TapletError(
            ErrorCode.INVALID_REQUEST,
            f"password must have {_MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters",
        )
    if await _find_agent(session, username) is not None:
        raise TapletError(ErrorCode.CONFLICT, f"Agent {username} already exists")

    session.add(Agent(username=username, password_hash=await hash_password(password)))
    await session.flush()
    session.add(AuditEvent(username=username, action=AuditAction.AGENT_CREATED))
    await session.commit()


async def disable_agent(session: AsyncSession, username: str) -> None:
    agent = await _find_agent(session, username)
    if agent is None:
        raise TapletError(ErrorCode.NOT_FOUND, f"Agent {username} does not exist")
    agent.is_disabled = True
    session.add(AuditEvent(username=agent.username, action=AuditAction.AGENT_DISABLED))
    await session.commit()


async def verify_login(session: AsyncSession, username: str, password: str) -> Agent:
    agent = await _find_agent(session, username)
    # Returns the connection to the pool for the duration of the hash.
    await session.commit()
    is_password_valid = await verify_password(password, agent.password_hash if agent else None)

    if agent is not None:
        is_accepted = is_password_valid and not agent.is_disabled
        action = AuditAction.LOGIN_SUCCEEDED if is_accepted else AuditAction.LOGIN_FAILED
        session.add(AuditEvent(username=agent.username, action=action))
        await session.commit()
        if is_accepted:
            return agent
    raise TapletError(ErrorCode.UNAUTHORIZED, "username or password is incorrect")


async def _find_agent(session: AsyncSession, username: str) -> Agent | None:
    agents = await session.scalars(
        select(Agent).where(Agent.username == _normalize_username(username))
    )
    return agents.one_or_none()


def _normalize_username(username: str) -> str:
    return username.strip().lower()
