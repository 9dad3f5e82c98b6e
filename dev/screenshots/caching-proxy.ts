import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

interface CachedResponse {
  status: number;
  contentType: string;
  body: Buffer;
}

async function fetchResponse(url: string): Promise<CachedResponse> {
  const response = await fetch(url);
  const body = Buffer.from(await response.arrayBuffer());
  if (response.status >= 500) throw new Error(`Metro failed: ${body.toString().slice(0, 1500)}`);
  return { status: response.status, contentType: response.headers.get('content-type') ?? '', body };
}

/** Returns the URL of a proxy that fetches each path once, so a run shows one version of the app. */
export async function startCachingProxy(
  metroUrl: string,
  onError: (error: unknown) => void,
): Promise<string> {
  const responses = new Map<string, Promise<CachedResponse>>();

  const server = createServer(({ method, url = '/' }, response) => {
    if (method !== 'GET') return void response.writeHead(204).end();

    // One bundle, with the on-demand modules in it, is a consistent snapshot.
    const metroPath = url.replace('lazy=true', 'lazy=false');
    const cached = responses.get(url) ?? fetchResponse(`${metroUrl}${metroPath}`);
    responses.set(url, cached);
    cached.then(
      ({ status, contentType, body }) =>
        response.writeHead(status, { 'content-type': contentType }).end(body),
      onError,
    );
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return `http://127.0.0.1:${port}`;
}
