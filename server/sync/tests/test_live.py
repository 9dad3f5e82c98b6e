from contextlib import asynccontextmanager
from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import connection

from accounts.sessions import create_session, issue_token
from config.asgi import application
from config.tests.helpers import create_token_client
from sync.tests.factories import build_client
from sync.tests.helpers import push

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10

push_async = database_sync_to_async(push)


@pytest.fixture
def token(pro_account):
    return issue_token(create_session(pro_account))


@asynccontextmanager
async def open_socket(token):
    socket = WebsocketCommunicator(application, "/sync/live", subprotocols=["notuur.bearer", token])
    assert await socket.connect(TIMEOUT_SECONDS) == (True, "notuur.bearer")
    yield socket
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def test_push_signals_the_other_device(pro_client, token):
    async with open_socket(token) as socket:
        await push_async(pro_client, build_client())

        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "changed"}


async def test_push_without_changes_sends_no_signal(pro_client, token):
    async with open_socket(token) as socket:
        await push_async(pro_client)

        assert await socket.receive_nothing()


async def test_account_gets_no_signal_of_another(other_pro_client, token):
    async with open_socket(token) as socket:
        await push_async(other_pro_client, build_client())

        assert await socket.receive_nothing()


async def test_client_messages_are_ignored(token):
    async with open_socket(token) as socket:
        await socket.send_to(text_data="not JSON")

        assert await socket.receive_nothing()


@pytest.mark.parametrize("subprotocols", [[], ["notuur.bearer"], ["notuur.bearer", "a.b.c"]])
async def test_handshake_needs_a_valid_token(subprotocols):
    socket = WebsocketCommunicator(application, "/sync/live", subprotocols=subprotocols)

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)

    assert not is_connected


@pytest.mark.parametrize(("method", "url"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
async def test_socket_closes_when_its_session_ends(token, method, url):
    async with open_socket(token) as socket:
        await database_sync_to_async(create_token_client(token).generic)(method, url)

        assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == 4401


async def test_socket_stays_open_when_another_device_signs_out(pro_client, token):
    async with open_socket(token) as socket:
        await database_sync_to_async(pro_client.post)("/auth/sign-out")

        assert await socket.receive_nothing()


async def test_socket_closes_at_its_maximum_age(token, monkeypatch):
    monkeypatch.setattr("sync.consumers.MAX_CONNECTION_SECONDS", 0.05)

    async with open_socket(token) as socket:
        assert (await socket.receive_output(TIMEOUT_SECONDS))["type"] == "websocket.close"


def test_signal_is_sent_after_the_commit(pro_client):
    transaction_states = []
    with patch("sync.live.async_to_sync") as make_sync:
        make_sync.return_value = lambda *_: transaction_states.append(connection.in_atomic_block)
        push(pro_client, build_client())

    assert transaction_states == [False]


def test_push_succeeds_when_the_channel_layer_is_down(pro_client):
    with patch("channels.layers.InMemoryChannelLayer.group_send", side_effect=ConnectionError):
        assert push(pro_client, build_client()).status_code == 200
