from django.core import mail

EMAIL = "sanne@example.com"


def request_code(client, email=EMAIL, **extra):
    return client.post("/auth/request", {"email": email}, **extra)


def receive_code(client, email=EMAIL):
    request_code(client, email)
    return mail.outbox[-1].subject[:6]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
