import type { Server } from 'node:http';
import { type WebSocket, WebSocketServer } from 'ws';
import { readQueryParameter } from '../../src/voice/query-parameter.js';
import { clientEventSchema } from './client-event.schema.js';
import { FakeRealtimeSession } from './fake-realtime-session.js';
import { sendErrorEvent, sendServerEvent } from './server-events.js';

interface FakeRealtimeOptions {
  apiKey: string;
  /** The delay between two words of a reply. */
  chunkIntervalMs?: number;
}

export interface FakeRealtimeServer {
  /** The sessions whose socket is open. */
  sessions: Set<FakeRealtimeSession>;
  /** The number of connections accepted so far. */
  connectionCount: number;
  close: () => void;
}

/** Serves the vendor's Realtime protocol at `/v1/realtime`. See `VOICE_MARKERS` for faults. */
export function attachFakeRealtimeServer(
  httpServer: Server,
  { apiKey, chunkIntervalMs = 0 }: FakeRealtimeOptions,
): FakeRealtimeServer {
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/v1/realtime',
    verifyClient: ({ req: request }, respond) => {
      if (request.headers.authorization !== `Bearer ${apiKey}`) return respond(false, 401);
      respond(Boolean(readQueryParameter(request, 'model')), 400);
    },
  });
  const server: FakeRealtimeServer = {
    sessions: new Set(),
    connectionCount: 0,
    close: () => {
      for (const socket of socketServer.clients) socket.terminate();
      socketServer.close();
    },
  };
  socketServer.on('connection', (socket) => {
    server.connectionCount += 1;
    serveConnection(socket, server.sessions, chunkIntervalMs);
  });
  return server;
}

function serveConnection(
  socket: WebSocket,
  sessions: Set<FakeRealtimeSession>,
  chunkIntervalMs: number,
): void {
  let session: FakeRealtimeSession | null = null;

  function handleFrame(frame: Buffer, isBinary: boolean): void {
    if (isBinary) return sendErrorEvent(socket, 'invalid_json');
    const { data: event, error } = clientEventSchema.safeParse(JSON.parse(frame.toString()));
    if (error) return sendErrorEvent(socket, 'invalid_value', error.issues[0]?.path.join('.'));
    if (session) return session.handleEvent(event);
    if (event.type !== 'session.update') return sendErrorEvent(socket, 'session_not_configured');
    session = new FakeRealtimeSession(socket, event.session, chunkIntervalMs);
    sessions.add(session);
    sendServerEvent(socket, { type: 'session.updated', session: event.session });
  }

  socket.on('error', () => socket.terminate());
  socket.on('close', () => session && sessions.delete(session));
  socket.on('message', (frame: Buffer, isBinary) => {
    try {
      handleFrame(frame, isBinary);
    } catch {
      sendErrorEvent(socket, 'invalid_event');
    }
  });
  sendServerEvent(socket, { type: 'session.created', session: { type: 'realtime' } });
}
