import email
import email.policy
import json
import time
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class DirectoryHandler:
    """Writes each message to `<nanoseconds>.json` as `{to, subject, body}`."""

    def __init__(self, mail_directory: Path) -> None:
        self.mail_directory = mail_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        mail = {
            "to": envelope.rcpt_tos[0],
            "subject": message["Subject"],
            "body": message.get_content(),
        }
        # Written elsewhere and renamed, so that a reader never sees a partial file.
        partial_file = self.mail_directory.parent / "partial-mail"
        partial_file.write_text(json.dumps(mail))
        partial_file.rename(self.mail_directory / f"{time.time_ns()}.json")
        return "250 OK"
