import type { APIResponse, Route } from '@playwright/test';
import type { Phone } from './Phone';

interface HeldResponse {
  /** Resolves once the server has answered the call. */
  waitForServer(): Promise<unknown>;
  deliverToApp(): Promise<void>;
}

/** Lets the server process the next call to `url`, and keeps its response from the app. */
export async function holdNextResponse({ page }: Phone, url: string): Promise<HeldResponse> {
  let resolveCall: (call: [Route, APIResponse]) => void;
  const call = new Promise<[Route, APIResponse]>(resolve => {
    resolveCall = resolve;
  });
  await page.route(url, async route => resolveCall([route, await route.fetch()]), { times: 1 });
  return {
    waitForServer: () => call,
    async deliverToApp() {
      const [route, response] = await call;
      await route.fulfill({ response });
    },
  };
}
