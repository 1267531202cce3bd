import axios, { type AxiosInstance } from 'axios';

import { ApiError, convertToApiError } from './apiError';
import type { Transport } from './transport';

const TIMEOUT_MS = 15_000;

/** On a weak signal, an upload or a long export would exceed `TIMEOUT_MS` on every attempt. */
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

/** Every failed call rejects with an `ApiError`. */
export type HttpClient = AxiosInstance;

export interface HttpClientOptions {
  apiUrl: string;
  adapter: Transport['httpAdapter'];
  /** While this returns false, calls fail at once with the code `offline`. */
  isOnline(): boolean;
  token?: string;
  /** Cancels the calls in flight and refuses later ones. */
  signal?: AbortSignal;
  onUnauthorized?(): void;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const client = axios.create({
    adapter: options.adapter,
    baseURL: options.apiUrl,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    // The server reads `status=a&status=b`; the default is `status[]=a&status[]=b`.
    paramsSerializer: { indexes: null },
    signal: options.signal,
    timeout: TIMEOUT_MS,
  });

  client.interceptors.request.use(config => {
    if (!options.isOnline()) {
      throw new ApiError('offline');
    }
    return config;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    const apiError = convertToApiError(error);
    if (apiError.code === 'unauthorized') {
      options.onUnauthorized?.();
    }
    throw apiError;
  });

  return client;
}
