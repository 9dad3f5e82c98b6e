import pickle
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.db import transaction

from accounts.models import Account
from accounts.services import lock_account
from sync.models import Checkpoint, Counter, Logo, Record

SYNCED_MODELS: list[Any] = [Record, Counter, Checkpoint, Logo]


class Command(BaseCommand):
    help = "Saves or restores one account's synced rows, to simulate a restored database."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("action", choices=["save", "restore"])
        parser.add_argument("email", type=str.lower)
        parser.add_argument("file", type=Path)

    @transaction.atomic
    def handle(self, *, action: str, email: str, file: Path, **options: Any) -> None:
        account = lock_account(Account.objects.get(email=email))
        if action == "save":
            # Django's JSON fixtures would round the cursors to milliseconds.
            tables = [list(model.objects.filter(account=account)) for model in SYNCED_MODELS]
            file.write_bytes(pickle.dumps(tables))
            return
        for model, rows in zip(SYNCED_MODELS, pickle.loads(file.read_bytes()), strict=True):
            model.objects.filter(account=account).delete()
            model.objects.bulk_create(rows)
