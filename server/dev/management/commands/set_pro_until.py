from datetime import datetime
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from accounts.models import Account


class Command(BaseCommand):
    help = "Sets pro_until, creating missing accounts. A past timestamp lets Pro lapse."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("pro_until", type=datetime.fromisoformat)
        parser.add_argument("emails", nargs="+", type=str.lower)

    def handle(self, *, pro_until: datetime, emails: list[str], **options: Any) -> None:
        for email in emails:
            Account.objects.update_or_create(email=email, defaults={"pro_until": pro_until})
