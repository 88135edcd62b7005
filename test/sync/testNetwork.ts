import { getAdapter } from 'axios';

import type { Network } from '@/platform/network';

/** `route` is the method and path, such as `POST /sync/push`. */
export type Interceptor = <Result>(
  route: string,
  sendRequest: () => Promise<Result>,
) => Promise<Result>;

export const forwardRequest: Interceptor = (_route, sendRequest) => sendRequest();

export const dropRequest: Interceptor = () => Promise.reject(new Error('The request was dropped'));

export const dropResponse: Interceptor = async (_route, sendRequest) => {
  await sendRequest();
  throw new Error('The response was dropped');
};

/** Forwards `requestCount` requests, then applies `interceptor`. */
export function interceptAfter(requestCount: number, interceptor: Interceptor): Interceptor {
  let remainingCount = requestCount;
  return (route, sendRequest) =>
    remainingCount-- > 0 ? sendRequest() : interceptor(route, sendRequest);
}

/** Real HTTP whose requests a test can count, delay and drop. */
export class TestNetwork implements Network {
  interceptor = forwardRequest;
  routes: string[] = [];

  constructor(public apiUrl: string) {}

  readonly httpAdapter: Network['httpAdapter'] = (config) =>
    this.interceptRequest(`${config.method?.toUpperCase()} ${config.url}`, () =>
      getAdapter('http')({ ...config, proxy: false }),
    );

  readonly fetch: Network['fetch'] = (url, init) =>
    this.interceptRequest(`${init?.method ?? 'GET'} ${new URL(url).pathname}`, () =>
      fetch(url, init),
    );

  private readonly interceptRequest: Interceptor = (route, sendRequest) => {
    this.routes.push(route);
    return this.interceptor(route, sendRequest);
  };
}
