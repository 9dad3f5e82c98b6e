from django.urls import path, re_path

from sync import views

urlpatterns = [
    path("sync/push", views.PushView.as_view()),
    path("sync/pull", views.PullView.as_view()),
    re_path(r"^logos/(?P<hash>[0-9a-f]{64})$", views.LogoView.as_view()),
]
