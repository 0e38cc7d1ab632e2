import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export const API_URL = 'https://api.tillwell.test';

export interface StubRequest {
  /** For example `POST /v1/auth/sign-in`, without the query string. */
  route: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

export interface StubResponse {
  status?: number;
  body?: unknown;
}

/** The server's answer never arrives. */
export const NO_RESPONSE = 'noResponse';

type Reply = StubResponse | typeof NO_RESPONSE;
type Handler = Reply | ((request: StubRequest) => Reply | Promise<Reply>);

export interface ApiStub {
  /** Answers `route`, in which `*` matches one path segment. The last matching handler wins. */
  on(route: string, handler: Handler): void;
  /** Like `on`, but never takes precedence over another handler. */
  onUnhandled(route: string, handler: Handler): void;
  getRequests(route: string): StubRequest[];
}

export function createProblem(
  status: number,
  code: string,
  detail: string,
  extensions: object = {},
): StubResponse {
  return { status, body: { status, code, title: code, detail, ...extensions } };
}

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route);
}

/** Replaces axios's transport. A request without a handler gets a 501 problem. */
export function createApiStub(): ApiStub {
  const handlers: [string, Handler][] = [];
  const requests: StubRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const url = new URL(axios.getUri(config));
    const request = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);
    const handler =
      handlers.findLast(([pattern]) => matchesRoute(pattern, request.route))?.[1] ??
      createProblem(501, 'not_stubbed', `No stub for ${request.route}`);
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    if (reply === NO_RESPONSE) throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);

    const response = {
      status: reply.status ?? 200,
      statusText: '',
      data: reply.body,
      headers: {},
      config,
    };
    if (response.status >= 400)
      throw new AxiosError('refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };

  return {
    on: (route, handler) => void handlers.push([route, handler]),
    onUnhandled: (route, handler) => void handlers.unshift([route, handler]),
    getRequests: (route) => requests.filter((request) => matchesRoute(route, request.route)),
  };
}
