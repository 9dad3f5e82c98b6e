from django.urls import path

from billing.views import VerifyPurchaseView

urlpatterns = [path("billing/verify", VerifyPurchaseView.as_view())]
