from datetime import timedelta

from django.utils import timezone
from rest_framework.response import Response
from rest_framework.test import APIRequestFactory, force_authenticate
from rest_framework.views import APIView

from billing.errors import StoreUnavailable
from billing.permissions import HasActivePro
from billing.services import RECHECKS_PER_ACCOUNT
from billing.tests.helpers import FUTURE, PAST, create_purchase, get_pro_until


class ProView(APIView):
    permission_classes = [HasActivePro]

    def get(self, request):
        return Response()


def get_response(account):
    request = APIRequestFactory().get("/")
    force_authenticate(request, account)
    return ProView.as_view()(request)


def test_active_account_passes_without_a_store_call(store, free_account):
    create_purchase(free_account, "token", FUTURE)

    assert (get_response(free_account).status_code, store.call_count) == (200, 0)


def test_account_without_a_purchase_is_forbidden(free_account):
    response = get_response(free_account)

    assert (response.status_code, response.data["errors"][0]["code"]) == (403, "pro_required")


def test_renewal_is_found_before_a_403(store, free_account):
    create_purchase(free_account, "token", PAST)
    store.set_status("token", FUTURE)

    assert get_response(free_account).status_code == 200


def test_recent_check_from_before_the_expiry_is_repeated(store, free_account):
    expired_at = timezone.now() - timedelta(seconds=1)
    create_purchase(free_account, "token", expired_at, checked_at=expired_at - timedelta(seconds=1))
    store.set_status("token", FUTURE)

    assert get_response(free_account).status_code == 200


def test_confirmed_lapse_is_forbidden_without_a_second_store_call(store, free_account):
    create_purchase(free_account, "token", PAST)
    store.set_status("token", None)

    status_codes = [get_response(free_account).status_code for _ in range(2)]

    assert (status_codes, store.call_count) == ([403, 403], 1)


def test_outage_is_a_503_and_changes_nothing(store, free_account):
    create_purchase(free_account, "token", PAST)
    store.set_error("token", StoreUnavailable())

    assert get_response(free_account).status_code == 503
    assert get_pro_until(free_account) == PAST


def test_outage_stays_a_503_past_the_rate_limit(store, free_account):
    create_purchase(free_account, "token", PAST)
    store.set_error("token", StoreUnavailable())
    for _ in range(RECHECKS_PER_ACCOUNT.max_count):
        get_response(free_account)

    assert get_response(free_account).status_code == 503
    assert store.call_count == RECHECKS_PER_ACCOUNT.max_count


def test_one_renewed_purchase_suffices_during_an_outage_of_another(store, free_account):
    create_purchase(free_account, "unreachable", PAST)
    create_purchase(free_account, "renewed", PAST)
    store.set_error("unreachable", StoreUnavailable())
    store.set_status("renewed", FUTURE)

    assert get_response(free_account).status_code == 200


def test_store_is_called_outside_any_transaction(transactional_db, store, free_account):
    create_purchase(free_account, "token", PAST)
    store.set_status("token", FUTURE)

    get_response(free_account)

    assert (store.call_count, store.was_called_in_transaction) == (1, False)
