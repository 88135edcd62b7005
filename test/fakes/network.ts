import { AxiosError, type AxiosAdapter } from 'axios';

const API_URL = 'https://api.test';

interface FakeRequest {
  /** Method and path, such as `POST /ai/purpose`. */
  route: string;
  body: unknown;
  signal?: AbortSignal | null;
}

/** Returns a JSON body or a `Response`. Throwing simulates an unreachable server. */
type RouteHandler = (request: FakeRequest) => unknown;

export const TEST_PROVIDER_NAME = 'Test Provider';

export function createAiConfigHandler(providerName = TEST_PROVIDER_NAME) {
  return { 'GET /ai/config': () => ({ providerName, voiceAvailable: true }) };
}

export function createErrorResponse(status: number, code: string) {
  return new Response(JSON.stringify({ code, message: code }), { status });
}

/** Answers screen tests from `handlers`. A route without a handler is unreachable. */
export function createFakeNetwork(handlers: Record<string, RouteHandler>) {
  const requests: FakeRequest[] = [];

  async function fetch(url: string, { method = 'GET', body, signal }: RequestInit = {}) {
    const route = `${method.toUpperCase()} ${new URL(url).pathname}`;
    const request = { route, body: typeof body === 'string' ? JSON.parse(body) : body, signal };
    requests.push(request);
    const handler = handlers[route];
    if (!handler) throw new Error(`No handler for ${route}`);
    const result = await handler(request);
    return result instanceof Response ? result : new Response(JSON.stringify(result ?? null));
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const response = await fetch(API_URL + config.url, {
      method: config.method,
      body: config.data,
      signal: config.signal as AbortSignal,
    });
    const result = {
      config,
      status: response.status,
      statusText: '',
      headers: {},
      data: await response.text(),
    };
    if (!response.ok) throw new AxiosError('Request failed', undefined, config, undefined, result);
    return result;
  };

  return {
    apiUrl: API_URL,
    fetch,
    httpAdapter,
    handlers,
    getRequestBodies: (route: string) =>
      requests.filter((request) => request.route === route).map(({ body }) => body),
  };
}
