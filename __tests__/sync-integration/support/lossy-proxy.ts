import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { stack } from './stack';

export interface ProxyRules {
  dropsRequest: () => boolean;
  /** Runs after the server has answered and before the device hears of it. */
  dropsResponse: () => Promise<boolean>;
}

/** Starts a loopback proxy in front of the stack's server that drops connections on request. */
export async function startLossyProxy(rules: ProxyRules) {
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    if (rules.dropsRequest()) return void response.destroy();

    const answer = await fetch(stack.serverUrl + request.url, {
      method: request.method,
      headers: {
        authorization: request.headers.authorization ?? '',
        'content-type': 'application/json',
      },
      body: body.length > 0 ? body.toString() : undefined,
    });
    const text = await answer.text();
    if (await rules.dropsResponse()) return void response.destroy();
    response.writeHead(answer.status, { 'content-type': 'application/json' }).end(text);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
