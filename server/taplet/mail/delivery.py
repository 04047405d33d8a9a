from datetime import UTC, datetime, timedelta

import structlog
from aiosmtplib import SMTPException, SMTPRecipientsRefused, SMTPResponseException
from email_validator import EmailNotValidError, validate_email
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from taplet.customers.models import Customer
from taplet.mail.models import PendingMail
from taplet.mail.templates import SUBJECTS, render_body
from taplet.settings import WorkerSettings

_BATCH_SIZE = 100
_SMTP_TIMEOUT_SECONDS = 10
_MAX_RETRY_DELAY_SECONDS = 3600
# With the delay above, about three days.
_MAX_ATTEMPT_COUNT = 80

_SELECT_NEXT_MAIL = (
    select(PendingMail)
    .where(PendingMail.next_attempt_at <= func.now())
    .order_by(PendingMail.next_attempt_at)
    .limit(1)
    .with_for_update(of=PendingMail, skip_locked=True)
)

logger = structlog.get_logger()


async def send_pending_mail(session: AsyncSession, settings: WorkerSettings) -> None:
    """Send one batch of due messages. The row lock keeps two workers from sending the same one."""
    for _ in range(_BATCH_SIZE):
        mail = await session.scalar(_SELECT_NEXT_MAIL)
        if mail is None:
            return
        try:
            await _send_mail(session, settings, mail)
        except (ConnectionErrors, SMTPException) as error:
            logger.warning("mail_not_sent", mail_id=mail.id, error=str(error))
            await _schedule_retry(session, mail)
            await session.commit()
            # Unless the server refused this one message, the next would fail too, and a batch
            # of timeouts would keep the worker from provisioning cards.
            if not isinstance(error, SMTPResponseException | SMTPRecipientsRefused):
                return
        except Exception:
            # Otherwise this message would stay first in the outbox and block all others.
            await _schedule_retry(session, mail)
            await session.commit()
            raise
        else:
            await session.delete(mail)
            await session.commit()


async def _send_mail(session: AsyncSession, settings: WorkerSettings, mail: PendingMail) -> None:
    customer = await session.get_one(Customer, mail.device.customer_id)
    address = _encode_address(customer.email or "")
    if address is None:
        logger.warning("mail_recipient_missing_or_invalid", device_id=mail.device_id)
        return
    message = MessageSchema(
        # Pydantic would decode the Punycode domain of a plain string.
        recipients=[NameEmail(name="", email=address)],
        subject=SUBJECTS[mail.kind],
        body=render_body(mail, settings),
        subtype=MessageType.plain,
    )
    await _create_mailer(settings).send_message(message)


def _encode_address(email: str) -> str | None:
    """Return the ASCII form that fastapi-mail requires, or None if `email` has none."""
    try:
        return validate_email(email, check_deliverability=False).ascii_email
    except EmailNotValidError:
        return None


async def _schedule_retry(session: AsyncSession, mail: PendingMail) -> None:
    mail.attempt_count += 1
    if mail.attempt_count >= _MAX_ATTEMPT_COUNT:
        logger.error("mail_abandoned", mail_id=mail.id, device_id=mail.device_id, kind=mail.kind)
        await session.delete(mail)
        return
    delay_seconds = min(2**mail.attempt_count, _MAX_RETRY_DELAY_SECONDS)
    mail.next_attempt_at = datetime.now(UTC) + timedelta(seconds=delay_seconds)


def _create_mailer(settings: WorkerSettings) -> FastMail:
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME=settings.bank_name,
            TIMEOUT=_SMTP_TIMEOUT_SECONDS,
        )
    )
