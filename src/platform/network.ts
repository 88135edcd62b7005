import type { AxiosRequestConfig } from 'axios';

export interface Network {
  apiUrl: string;
  /** The transport for JSON requests. */
  httpAdapter: AxiosRequestConfig['adapter'];
  /** The transport for streamed and binary bodies. */
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
}

export function createNetwork(apiUrl: string): Network {
  // Expo installs its streaming implementation as the global fetch.
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    httpAdapter: 'xhr',
    fetch: (url, init) => fetch(url, init),
  };
}
