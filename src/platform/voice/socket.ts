import type { PcmSamples } from '@/domain/audio/pcm';

export interface SocketListener {
  onOpen: () => void;
  onFrame: (frame: string | ArrayBuffer) => void;
  /** Also reports a connection that could not be opened. */
  onClose: () => void;
}

export interface Socket {
  /** Drops `frame` unless the socket is open. */
  sendFrame: (frame: string | PcmSamples) => void;
  /** The listener receives nothing after this call. */
  close: () => void;
}

export type OpenSocket = (
  url: string,
  headers: Record<string, string>,
  listener: SocketListener,
) => Socket;

/** React Native's constructor has a third parameter, which the DOM type lacks. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const openSocket: OpenSocket = (url, headers, listener) => {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  return wrapWebSocket(new NativeWebSocket(url, undefined, { headers }), listener);
};

export function wrapWebSocket(webSocket: WebSocket, listener: SocketListener): Socket {
  webSocket.binaryType = 'arraybuffer';
  webSocket.onopen = () => listener.onOpen();
  webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => listener.onFrame(data);
  webSocket.onclose = () => listener.onClose();
  return {
    sendFrame: (frame) => {
      if (webSocket.readyState === webSocket.OPEN) webSocket.send(frame);
    },
    close: () => {
      webSocket.onmessage = null;
      webSocket.onclose = null;
      // Android ignores close() during the handshake and still opens the connection.
      webSocket.onopen = () => webSocket.close();
      webSocket.close();
    },
  };
}
