"""The text of each message. It is plain text, and no header contains a customer's input."""

from datetime import UTC

from taplet.mail.models import MailKind, PendingMail
from taplet.settings import ServiceSettings

SUBJECTS = {
    MailKind.DEVICE_ENROLLED: "Taplet was set up on a new phone",
    MailKind.CARD_ADDED: "A card was added to Taplet",
    MailKind.WALLET_LOCKED: "Your Taplet wallet is locked",
    MailKind.WALLET_UNLOCKED: "Your Taplet wallet is unlocked",
    MailKind.DEVICE_REMOVED: "A phone was removed from Taplet",
}
_SUMMARIES = {
    MailKind.DEVICE_ENROLLED: "Your bank sign-in was used to set up Taplet on a phone.",
    MailKind.CARD_ADDED: "Your card ending in {last4} was added to Taplet and is ready to pay.",
    MailKind.WALLET_LOCKED: (
        "Your wallet was locked after five wrong PIN entries. Call us to unlock it."
    ),
    MailKind.WALLET_UNLOCKED: "We have unlocked your wallet. Open Taplet to use it again.",
    MailKind.DEVICE_REMOVED: (
        "This phone was removed from Taplet and can no longer pay. Your plastic cards still work."
    ),
}
_BODY = """\
Hello,

{summary}

Phone: {device_label}
Time: {time:%d %B %Y, %H:%M} UTC

If you did not expect this, call us now on {support_phone_number}.

{bank_name}
"""


def render_body(mail: PendingMail, settings: ServiceSettings) -> str:
    return _BODY.format(
        summary=_SUMMARIES[mail.kind].format(last4=mail.card_last4),
        device_label=mail.device.label,
        time=mail.created_at.astimezone(UTC),
        support_phone_number=settings.support_phone_number,
        bank_name=settings.bank_name,
    )
