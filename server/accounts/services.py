from django.db import transaction

from accounts.models import Account, SignInCode
from accounts.sessions import InvalidToken


def lock_account(account: Account) -> Account:
    """Returns the current row, locked until the transaction ends.

    Every write to an account's data takes this lock. Raises InvalidToken (401) if the account
    was deleted after the request was authenticated.
    """
    try:
        return Account.objects.select_for_update().get(pk=account.pk)
    except Account.DoesNotExist as error:
        raise InvalidToken from error


@transaction.atomic
def delete_account(account: Account) -> None:
    """Deletes the account and, by cascade, its sessions, records, logos and purchases."""
    # Sign-in locks the code before the account; the same order here prevents a deadlock.
    SignInCode.objects.filter(email=account.email).delete()
    lock_account(account).delete()
