import { randomUUID } from 'node:crypto';
import type { RealtimeServerEvent } from 'openai/resources/realtime/realtime';
import type { WebSocket } from 'ws';

type WithoutEventId<Event> = Event extends unknown ? Omit<Event, 'event_id'> : never;

export type ServerEvent = WithoutEventId<RealtimeServerEvent>;

export function sendServerEvent(socket: WebSocket, event: ServerEvent): void {
  socket.send(JSON.stringify({ event_id: `event_${randomUUID()}`, ...event }));
}

export function sendErrorEvent(socket: WebSocket, code: string, param?: string): void {
  sendServerEvent(socket, {
    type: 'error',
    error: { type: 'invalid_request_error', code, param, message: `Request rejected: ${code}` },
  });
}
