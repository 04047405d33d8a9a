"""Argon2 is slow by design, so it runs outside the event loop."""

import asyncio

from passlib.context import CryptContext

_context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return False for a missing hash, after the same time, so that timing reveals no username."""
    return await asyncio.to_thread(_context.verify, password, password_hash)
