import { AxiosError, type AxiosAdapter } from 'axios';

import { createFakeServer } from '../../test/fakes/fakeServer';
import { createHttpClient, type HttpClientOptions } from './http.service';

function createClient(options: Partial<HttpClientOptions> = {}) {
  const { api } = createFakeServer({});
  const http = createHttpClient({
    apiUrl: 'https://example.com/api',
    adapter: api.adapter,
    isOnline: () => true,
    ...options,
  });
  return { api, http };
}

function createProxyAdapter(status: number): AxiosAdapter {
  return async config => {
    const response = { config, status, statusText: '', headers: {}, data: '<h1>Error</h1>' };
    throw new AxiosError('Request failed', undefined, config, null, response);
  };
}

it('sends the token as a bearer header', async () => {
  const { http } = createClient({ token: 'secret' });

  const response = await http.get('/me');

  expect(response.config.headers.Authorization).toBe('Bearer secret');
});

it('gives a call 15 seconds', async () => {
  const { http } = createClient();

  const response = await http.get('/me');

  expect(response.config.timeout).toBe(15_000);
});

it('repeats a list parameter without brackets', () => {
  const { http } = createClient();

  const url = http.getUri({ url: '/requests', params: { status: ['approved', 'declined'] } });

  expect(url).toBe('https://example.com/api/requests?status=approved&status=declined');
});

it('rejects with the code that the server sent', async () => {
  const { api, http } = createClient();
  api.failRoute('POST /couples/join', 'couple_full');

  await expect(http.post('/couples/join')).rejects.toMatchObject({
    code: 'couple_full',
    response: { status: 409 },
  });
});

it('reads the wait of a rate limit', async () => {
  const { api, http } = createClient();
  api.failRoute('POST /auth/code', 'rate_limited', { 'retry-after': '90' });

  await expect(http.post('/auth/code')).rejects.toMatchObject({
    response: { retryAfterSeconds: 90 },
  });
});

it('rejects with unreachable when no response arrives', async () => {
  const { api, http } = createClient();
  api.failRoute('GET /me', 'unreachable');

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'unreachable', response: null });
});

it.each([
  [413, 'payload_too_large'],
  [418, 'unknown'],
  [502, 'service_unavailable'],
])('gives an HTML page with status %i the code %s', async (status, code) => {
  const { http } = createClient({ adapter: createProxyAdapter(status) });

  await expect(http.get('/me')).rejects.toMatchObject({ code });
});

it('fails without a call while offline', async () => {
  const { api, http } = createClient({ isOnline: () => false });

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'offline' });

  expect(api.getCalls()).toEqual([]);
});

it('reports a 401', async () => {
  const onUnauthorized = jest.fn();
  const { api, http } = createClient({ onUnauthorized });
  api.failRoute('GET /me', 'unauthorized');

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('makes no call after its signal is aborted', async () => {
  const abortController = new AbortController();
  const { api, http } = createClient({ signal: abortController.signal });
  abortController.abort();

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'cancelled' });

  expect(api.getCalls()).toEqual([]);
});
