import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../src/types/api.generated';

export type ApiClient = Client<paths>;

/** Returns a client that is typed by the OpenAPI file and throws on every error response. */
export function createApiClient(baseUrl: string, headers: Record<string, string>): ApiClient {
  const client = createClient<paths>({ baseUrl, headers });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        const body = await response.text();
        throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
      }
    },
  });
  return client;
}

export async function readBody<Body>(
  call: Promise<{ data?: Body; response: Response }>,
): Promise<Body> {
  const { data, response } = await call;
  if (data === undefined) {
    throw new Error(`${response.url} returned no body`);
  }
  return data;
}
