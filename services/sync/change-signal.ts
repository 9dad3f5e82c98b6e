import { openChangeSocket, SESSION_ENDED_CLOSE_CODE } from '@/api/sync';
import type { Dependencies } from '@/types/dependencies';
import type { Socket, Unsubscribe } from '@/types/platform';

import { getBackoffMs } from './backoff';

export type SignalContext = Pick<Dependencies, 'WebSocket' | 'tokenStore' | 'serverUrl'>;

/** Calls `onSignal` whenever the account may have changed, and reconnects until unsubscribed. */
export function subscribeToChanges(context: SignalContext, onSignal: () => void): Unsubscribe {
  let socket: Socket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;

  function emitSignal(): void {
    if (isSubscribed) onSignal();
  }

  function scheduleReconnect(): void {
    failureCount += 1;
    if (isSubscribed) reconnectTimer = setTimeout(connect, getBackoffMs(failureCount));
  }

  function openSocket(token: string | null): void {
    if (!isSubscribed || token === null) return;
    socket = openChangeSocket(context.WebSocket, context.serverUrl, token);
    socket.addEventListener('open', () => {
      failureCount = 0;
      // The server does not replay the signals that were sent while the socket was closed.
      emitSignal();
    });
    socket.addEventListener('message', emitSignal);
    // A close event follows every error.
    socket.addEventListener('error', () => undefined);
    socket.addEventListener('close', ({ code }) => {
      if (code === SESSION_ENDED_CLOSE_CODE) emitSignal();
      scheduleReconnect();
    });
  }

  function connect(): void {
    context.tokenStore.getToken().then(openSocket).catch(scheduleReconnect);
  }

  connect();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
