import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import {
  attachFakeRealtimeServer,
  type FakeRealtimeServer,
} from '../fake-realtime/fake-realtime-server.js';
import { completionRequestSchema, type CompletionRequest } from './completion-request.js';
import { sendCompletion, sendJson, streamCompletion } from './completion-response.js';
import { createCompletion } from './fake-completion.js';
import { VendorError } from './vendor-error.js';

export const FAKE_API_KEY = 'fake-api-key';
const FAKE_TEXT_MODEL = 'fake-text-model';
const MAX_RECORDED_REQUEST_COUNT = 1000;

export interface RecordedRequest {
  body: CompletionRequest;
  /** True once the connection has closed before the end of the reply. */
  isAborted: boolean;
}

export interface FakeModelServer {
  httpServer: Server;
  baseUrl: string;
  /** The AI_* variables that point the Norte server at this fake. */
  environment: Record<string, string>;
  /** The latest valid requests, oldest first. Other processes read them at GET /v1/requests. */
  requests: RecordedRequest[];
  realtime: FakeRealtimeServer;
  close(): Promise<void>;
}

interface FakeModelOptions {
  port?: number;
  chunkIntervalMs?: number;
}

async function readCompletionRequest(request: IncomingMessage): Promise<CompletionRequest> {
  if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
    throw new VendorError(
      404,
      'invalid_request_error',
      `Invalid URL (${request.method} ${request.url})`,
    );
  }
  if (request.headers.authorization !== `Bearer ${FAKE_API_KEY}`) {
    throw new VendorError(401, 'invalid_request_error', 'Incorrect API key provided.');
  }
  const { data: body, error } = completionRequestSchema.safeParse(await json(request));
  if (error) {
    throw new VendorError(400, 'invalid_request_error', z.prettifyError(error));
  }
  if (body.model !== FAKE_TEXT_MODEL) {
    throw new VendorError(404, 'invalid_request_error', `The model ${body.model} does not exist.`);
  }
  return body;
}

function sendError(response: ServerResponse, error: unknown): void {
  const { status, type, message } =
    error instanceof VendorError
      ? error
      : new VendorError(400, 'invalid_request_error', String(error));
  sendJson(response, status, { error: { message, type, code: null, param: null } });
}

/** Starts Chat Completions and Realtime endpoints with canned replies on the loopback interface. */
export async function startFakeModelServer({
  port = 0,
  chunkIntervalMs = 0,
}: FakeModelOptions = {}): Promise<FakeModelServer> {
  const requests: RecordedRequest[] = [];

  function recordRequest(body: CompletionRequest, response: ServerResponse): void {
    const recordedRequest = { body, isAborted: false };
    response.once('close', () => {
      recordedRequest.isAborted = !response.writableEnded;
    });
    requests.push(recordedRequest);
    if (requests.length > MAX_RECORDED_REQUEST_COUNT) {
      requests.shift();
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method === 'GET' && request.url === '/v1/requests') {
      sendJson(response, 200, requests);
      return;
    }
    const body = await readCompletionRequest(request);
    recordRequest(body, response);
    const completion = createCompletion(body);
    if (body.stream) {
      await streamCompletion(response, body.model, completion, chunkIntervalMs);
    } else {
      sendCompletion(response, body.model, completion);
    }
  }

  const httpServer = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => sendError(response, error));
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  const realtime = attachFakeRealtimeServer(httpServer, { apiKey: FAKE_API_KEY, chunkIntervalMs });
  const baseUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/v1`;

  return {
    httpServer,
    baseUrl,
    environment: {
      AI_BASE_URL: baseUrl,
      AI_API_KEY: FAKE_API_KEY,
      AI_MODEL: FAKE_TEXT_MODEL,
      AI_REALTIME_MODEL: 'fake-realtime-model',
      AI_TRANSCRIPTION_MODEL: 'fake-transcription',
      AI_PROVIDER_NAME: 'Norte Demo',
    },
    requests,
    realtime,
    async close(): Promise<void> {
      realtime.close();
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
