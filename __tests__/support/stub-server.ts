import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export interface StubRequest {
  /** The method and path, such as `POST /sync/push`. */
  route: string;
  body: ReturnType<typeof JSON.parse>;
  params: Record<string, string | undefined>;
  authorization: unknown;
}

export interface StubResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: StubRequest) => StubResponse | Promise<StubResponse>;

export const SYNC_STATE = { counters: [], checkpoint: null, proUntil: '2030-01-01T00:00:00.000Z' };

export function buildErrorResponse(status: number, code: string): StubResponse {
  return { status, data: { type: 'client_error', errors: [{ code, detail: '', attr: null }] } };
}

export function buildPullResponse(fields: Record<string, unknown> = {}): StubResponse {
  const page = { records: [], cursor: 'cursor', hasMore: false, remainingCount: 0 };
  return { data: { ...SYNC_STATE, ...page, ...fields } };
}

export function acceptPush({ body }: StubRequest): StubResponse {
  return { data: { ...SYNC_STATE, results: body.records.map(() => ({ outcome: 'accepted' })) } };
}

/**
 * Answers axios from `handlers`, by route. It accepts every push and has nothing to pull unless
 * `handlers` says otherwise. A route without a handler is unreachable.
 */
export function stubServer(overrides: Record<string, Handler | undefined> = {}) {
  const requests: StubRequest[] = [];
  const handlers: Record<string, Handler | undefined> = {
    'POST /sync/push': acceptPush,
    'GET /sync/pull': () => buildPullResponse(),
    ...overrides,
  };

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params ?? {},
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    const handler = handlers[request.route];
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status = 200, data, headers = {} } = await handler(request);
    const response = { status, statusText: '', data, headers, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return {
    handlers,
    requests,
    listRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
