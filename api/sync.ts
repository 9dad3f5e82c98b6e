import type { Socket, SocketConstructor } from '@/types/platform';

import { type Connection, type Schemas, sendRequest } from './request';
import type { operations } from './schema.generated';

const SOCKET_PROTOCOL = 'notuur.bearer';
export const SESSION_ENDED_CLOSE_CODE = 4401;

/** A 409 is a result too: it concerns single records, and the rest of the batch was stored. */
export function pushChanges(
  connection: Connection,
  data: Schemas['PushRequest'],
): Promise<Schemas['PushResponse']> {
  return sendRequest(connection, {
    method: 'POST',
    url: '/sync/push',
    data,
    validateStatus: (status) => status === 200 || status === 409,
  });
}

export function pullChanges(
  connection: Connection,
  params: operations['pullChanges']['parameters']['query'],
): Promise<Schemas['PullResponse']> {
  return sendRequest(connection, { method: 'GET', url: '/sync/pull', params });
}

export function uploadLogo(
  connection: Connection,
  hash: string,
  data: Schemas['LogoUploadRequest'],
): Promise<void> {
  return sendRequest(connection, { method: 'PUT', url: `/logos/${hash}`, data });
}

export function downloadLogo(connection: Connection, hash: string): Promise<Schemas['Logo']> {
  return sendRequest(connection, { method: 'GET', url: `/logos/${hash}` });
}

/** The token is sent as a subprotocol, because proxies log URLs. */
export function openChangeSocket(
  WebSocket: SocketConstructor,
  serverUrl: string,
  token: string,
): Socket {
  return new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/sync/live`, [SOCKET_PROTOCOL, token]);
}
