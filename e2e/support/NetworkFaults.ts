import type { Page, Route } from '@playwright/test';

/** A method and an API path, in which `*` matches one segment: `POST /requests/*`. */
type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Makes a phone's HTTP calls fail while the phone still reports a connection. */
export class NetworkFaults {
  constructor(private readonly page: Page) {}

  /** Answers calls as the server does when its database is down. */
  async failCalls(endpoint: Endpoint): Promise<void> {
    const json = { code: 'service_unavailable', message: `Injected failure of ${endpoint}` };
    await this.interceptCalls(endpoint, route => route.fulfill({ status: 503, json }));
  }

  /** Keeps calls pending until the returned function is called. */
  async holdCalls(endpoint: Endpoint): Promise<() => void> {
    let releaseCalls = () => {};
    const released = new Promise<void>(resolve => {
      releaseCalls = resolve;
    });
    await this.interceptCalls(endpoint, async route => {
      await released;
      await route.fallback();
    });
    return releaseCalls;
  }

  /** Lets the server process the next call, then closes the connection instead of answering. */
  async dropNextResponse(endpoint: Endpoint): Promise<void> {
    let isDropped = false;
    await this.interceptCalls(endpoint, async route => {
      if (isDropped) {
        return route.fallback();
      }
      isDropped = true;
      await route.fetch();
      await route.abort('connectionreset');
    });
  }

  async removeAll(): Promise<void> {
    await this.page.unrouteAll();
  }

  private async interceptCalls(
    endpoint: Endpoint,
    handler: (route: Route) => Promise<void>,
  ): Promise<void> {
    const pattern = new RegExp(`^${endpoint.replace(' ', ' /api').replaceAll('*', '[^/]+')}$`);
    await this.page.route('/api/**', (route, request) => {
      const isMatch = pattern.test(`${request.method()} ${new URL(request.url()).pathname}`);
      return isMatch ? handler(route) : route.fallback();
    });
  }
}
