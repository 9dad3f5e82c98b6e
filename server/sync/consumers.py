import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from accounts.models import DeviceSession
from accounts.sessions import InvalidToken, get_session_for_token
from sync.live import get_group_name

SUBPROTOCOL = "notuur.bearer"
SESSION_ENDED_CLOSE_CODE = 4401
# The channel layer drops a group member after a day, so the client must reconnect before that.
MAX_CONNECTION_SECONDS = 12 * 60 * 60


class ChangeConsumer(AsyncJsonWebsocketConsumer):
    """Tells a device when to pull. The subprotocols carry the token, because URLs are logged."""

    session: DeviceSession | None = None

    async def connect(self) -> None:
        self.session = await self.authenticate()
        if self.session is None:
            await self.close()
            return
        await self.channel_layer.group_add(
            get_group_name(self.session.account_id), self.channel_name
        )
        self.close_task = asyncio.create_task(self.close_at_max_age())
        await self.accept(SUBPROTOCOL)

    async def authenticate(self) -> DeviceSession | None:
        subprotocols = list(self.scope["subprotocols"])
        if len(subprotocols) != 2 or subprotocols[0] != SUBPROTOCOL:
            return None
        try:
            session: DeviceSession = await database_sync_to_async(get_session_for_token)(
                subprotocols[1]
            )
        except InvalidToken:
            return None
        return session

    async def close_at_max_age(self) -> None:
        await asyncio.sleep(MAX_CONNECTION_SECONDS)
        await self.close()

    async def disconnect(self, code: int) -> None:
        if self.session is None:
            return
        self.close_task.cancel()
        await self.channel_layer.group_discard(
            get_group_name(self.session.account_id), self.channel_name
        )

    async def receive(self, *args: Any, **kwargs: Any) -> None:
        """Ignores client messages, which the base class would parse as JSON."""

    async def records_changed(self, message: dict[str, Any]) -> None:
        await self.send_json({"type": "changed"})

    async def session_ended(self, message: dict[str, Any]) -> None:
        if self.session and message["session_id"] == str(self.session.id):
            await self.close(SESSION_ENDED_CLOSE_CODE)
