import type { APIResponse, Page, Route } from '@playwright/test';

/** A method and an API path, in which `*` matches one segment: `POST /requests/*`. */
type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface HeldResponse {
  /** Resolves once the server has answered the call. */
  waitForServer(): Promise<unknown>;
  deliverToApp(): Promise<void>;
}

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
    await this.interceptNextCall(endpoint, async route => {
      await route.fetch();
      await route.abort('connectionreset');
    });
  }

  /** Lets the server process the next call, and keeps its response from the app. */
  async holdNextResponse(endpoint: Endpoint): Promise<HeldResponse> {
    let resolveCall: (call: [Route, APIResponse]) => void;
    const call = new Promise<[Route, APIResponse]>(resolve => {
      resolveCall = resolve;
    });
    await this.interceptNextCall(endpoint, async route =>
      resolveCall([route, await route.fetch()]),
    );
    return {
      waitForServer: () => call,
      deliverToApp: () => call.then(([route, response]) => route.fulfill({ response })),
    };
  }

  async removeAll(): Promise<void> {
    await this.page.unrouteAll();
  }

  private async interceptNextCall(
    endpoint: Endpoint,
    handler: (route: Route) => Promise<void>,
  ): Promise<void> {
    let callCount = 0;
    await this.interceptCalls(endpoint, route => {
      callCount += 1;
      return callCount === 1 ? handler(route) : route.fallback();
    });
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
