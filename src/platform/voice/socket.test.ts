import { wrapWebSocket } from './socket';

function createConnectingSocket() {
  const webSocket = { OPEN: 1, readyState: 0, send: jest.fn(), close: jest.fn(), onopen: () => {} };
  const listener = { onOpen: jest.fn(), onFrame: jest.fn(), onClose: jest.fn() };
  return { webSocket, socket: wrapWebSocket(webSocket as unknown as WebSocket, listener) };
}

describe('wrapWebSocket', () => {
  it('drops a frame during the handshake, when send() would throw', () => {
    const { webSocket, socket } = createConnectingSocket();
    socket.sendFrame('{}');
    expect(webSocket.send).not.toHaveBeenCalled();
  });

  it('closes a connection that opens after close()', () => {
    const { webSocket, socket } = createConnectingSocket();
    socket.close();
    webSocket.onopen();
    expect(webSocket.close).toHaveBeenCalledTimes(2);
  });
});
