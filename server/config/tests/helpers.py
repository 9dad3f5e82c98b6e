from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Account
from accounts.sessions import create_session, issue_token


def create_pro_account(email):
    return Account.objects.create(email=email, pro_until=timezone.now() + timedelta(days=30))


def create_token_client(token):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client


def create_client(account):
    """Returns an API client with a device session of its own."""
    return create_token_client(issue_token(create_session(account)))


def get_error(response):
    """Returns the status and the first error code."""
    return response.status_code, response.json()["errors"][0]["code"]


def run_concurrently(functions):
    """Starts all functions at once, each on its own database connection."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
