import email
import email.policy

from aiosmtpd.controller import Controller


class SmtpServer:
    def __init__(self, port):
        self.messages = []
        self.refused_recipients = set()
        self.controller = Controller(self, hostname="127.0.0.1", port=port, ready_timeout=30)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook)
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def get_subjects(self):
        return [message["Subject"] for message in self.messages]
