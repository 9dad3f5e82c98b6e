import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

import { convertAxiosError } from './errors';
import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export interface Connection {
  serverUrl: string;
  token?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 15_000;

/** Returns the response body, or rejects with an `ApiError`. */
export async function sendRequest<Body>(
  { serverUrl, token, signal, timeoutMs = DEFAULT_TIMEOUT_MS }: Connection,
  config: AxiosRequestConfig,
): Promise<Body> {
  try {
    const response = await axios.request<Body>({
      baseURL: serverUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: timeoutMs,
      signal,
      ...config,
    });
    return response.data;
  } catch (error) {
    throw isAxiosError(error) ? convertAxiosError(error) : error;
  }
}
