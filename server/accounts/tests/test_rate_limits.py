from datetime import timedelta

from accounts.rate_limits import RateLimit
from config.tests.helpers import run_concurrently

LIMIT = RateLimit("test", 3, timedelta(minutes=1))


def test_subjects_are_counted_separately(db):
    for _ in range(3):
        LIMIT.consume("first")

    assert (LIMIT.try_consume("first"), LIMIT.try_consume("second")) == (False, True)


def test_parallel_uses_cannot_pass_the_limit(transactional_db):
    results = run_concurrently([lambda: LIMIT.try_consume("subject")] * 8)

    assert results.count(True) == 3
