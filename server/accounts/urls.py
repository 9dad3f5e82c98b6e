from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/request", views.RequestCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/renew", views.RenewTokenView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
