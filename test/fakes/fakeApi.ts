import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '../../src/types/api.generated';

/** A method and a path in which the resource's id is `:id`, such as `GET /requests/:id`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface ApiCall {
  route: Route;
  /** The value of `:id`. */
  id: string;
  body: Record<string, unknown>;
  query: Record<string, unknown>;
  token: string | undefined;
}

/** Returns the response body, or throws an `ErrorReply`. Any other error is a network failure. */
type RouteHandler = (call: ApiCall) => unknown;

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_code: 400,
  invalid_invite: 400,
  own_invite: 400,
  unauthorized: 401,
  own_rule_change: 403,
  not_found: 404,
  invalid_image: 422,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

const RESOURCE_PATH = /^(\/requests\/|\/rule-changes\/|\/couples\/(?=.+\/))([^/]+)/;

export class ErrorReply extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly headers: Record<string, string> = {},
  ) {
    super(code);
  }
}

/** An axios adapter that answers from `defaultHandlers` and records every call. */
export function createFakeApi(defaultHandlers: Record<Route, RouteHandler>) {
  const handlers: Partial<typeof defaultHandlers> = { ...defaultHandlers };
  const calls: ApiCall[] = [];

  function getHandler(route: Route): RouteHandler {
    const handler = handlers[route];
    if (!handler) {
      throw new ErrorReply('not_found');
    }
    return handler;
  }

  const adapter: AxiosAdapter = async config => {
    const call = parseCall(config);
    calls.push(call);
    const response = { config, status: 200, statusText: '', headers: {} };
    try {
      return { ...response, data: serializeBody(await getHandler(call.route)(call)) };
    } catch (error) {
      if (!(error instanceof ErrorReply)) {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      }
      throw new AxiosError(error.code, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status: STATUS_BY_CODE[error.code] ?? 409,
        headers: error.headers,
        data: serializeBody({ code: error.code, message: error.message }),
      });
    }
  };

  return {
    adapter,
    /** Returns the calls to `route`, or all calls, oldest first. */
    getCalls: (route?: Route) => calls.filter(call => !route || call.route === route),
    getBodies: (route: Route) => calls.filter(call => call.route === route).map(call => call.body),
    handleRoute(route: Route, handler: RouteHandler) {
      handlers[route] = handler;
    },
    failRoute(route: Route, code: ErrorCode | 'unreachable', headers?: Record<string, string>) {
      handlers[route] = () => {
        throw code === 'unreachable' ? new Error('Network Error') : new ErrorReply(code, headers);
      };
    },
    /** The server handles each call at once, but responds only when the result is called. */
    holdResponses(route: Route) {
      const handler = getHandler(route);
      let releaseResponses = () => {};
      const release = new Promise<void>(resolve => (releaseResponses = resolve));
      handlers[route] = async call => {
        const result = Promise.resolve().then(() => handler(call));
        await Promise.allSettled([result, release]);
        return result;
      };
      return releaseResponses;
    },
    restoreRoute(route: Route) {
      handlers[route] = defaultHandlers[route];
    },
  };
}

function parseCall(config: InternalAxiosRequestConfig): ApiCall {
  const path = config.url ?? '';
  return {
    route: `${config.method?.toUpperCase()} ${path.replace(RESOURCE_PATH, '$1:id')}` as Route,
    id: RESOURCE_PATH.exec(path)?.[2] ?? '',
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    query: config.params ?? {},
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

function serializeBody(body: unknown) {
  return body instanceof ArrayBuffer ? body : JSON.stringify(body);
}
