import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';
import { sendServerEvent } from '../../dev/fake-realtime/server-events.js';

export type StubRealtimeServer = Awaited<ReturnType<typeof startStubRealtimeServer>>;

/** A Realtime endpoint that sends only what its caller writes to the accepted socket. */
export async function startStubRealtimeServer() {
  const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(socketServer, 'listening');
  const url = `http://127.0.0.1:${(socketServer.address() as AddressInfo).port}`;
  return {
    url,
    environment: { AI_BASE_URL: url, AI_REALTIME_MODEL: 'stub', AI_TRANSCRIPTION_MODEL: 'stub' },
    /** Resolves when the next connection has sent its first message. */
    async acceptConnection() {
      const [socket] = (await once(socketServer, 'connection')) as [WebSocket];
      await once(socket, 'message');
      return socket;
    },
    close() {
      socketServer.clients.forEach((socket) => socket.terminate());
      socketServer.close();
    },
  };
}

export function startResponse(model: WebSocket) {
  sendServerEvent(model, { type: 'response.created', response: {} });
}

export function sendResponseAudio(model: WebSocket, audio: Buffer, itemId = 'item') {
  sendServerEvent(model, {
    type: 'response.output_audio.delta',
    response_id: 'response',
    item_id: itemId,
    output_index: 0,
    content_index: 0,
    delta: audio.toString('base64'),
  });
}

export function completeResponse(model: WebSocket) {
  sendServerEvent(model, { type: 'response.done', response: { status: 'completed' } });
}

/** Accepts the session settings and sends an empty greeting, after which the relay listens. */
export function skipGreeting(model: WebSocket) {
  sendServerEvent(model, { type: 'session.updated', session: { type: 'realtime' } });
  startResponse(model);
  completeResponse(model);
}
