import { WebSocket } from 'ws';

/** About five seconds of audio. */
const HIGH_WATER_MARK_BYTES = 256 * 1024;
const MAX_UNANSWERED_PING_COUNT = 3;
const CLOSE_TIMEOUT_MS = 2_000;
const NORMAL_CLOSURE_CODE = 1000;

/** One side of the relay: a WebSocket with backpressure, liveness detection and a bounded close. */
export abstract class PeerSocket {
  readonly closed: Promise<void>;
  private source: WebSocket | null = null;
  private unansweredPingCount = 0;

  protected constructor(
    private readonly socket: WebSocket,
    onError: (error: unknown) => void,
  ) {
    this.closed = new Promise((resolve) => socket.once('close', () => resolve()));
    socket.on('pong', () => {
      this.unansweredPingCount = 0;
    });
    socket.on('message', (frame: Buffer, isBinary) => {
      if (!this.isOpen) return;
      this.unansweredPingCount = 0;
      try {
        this.handleFrame(frame, isBinary);
      } catch (error) {
        onError(error);
      }
    });
  }

  get isResponsive(): boolean {
    return this.unansweredPingCount < MAX_UNANSWERED_PING_COUNT;
  }

  private get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Reading from `source` pauses while this socket's send buffer is above the high-water mark. */
  setBackpressureSource(source: PeerSocket): void {
    this.source = source.socket;
  }

  sendPing(): void {
    this.unansweredPingCount += 1;
    if (this.isOpen) this.socket.ping();
  }

  async close(): Promise<void> {
    // A paused socket would never read the peer's close frame.
    this.socket.resume();
    this.socket.close(NORMAL_CLOSURE_CODE);
    const timer = setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS);
    await this.closed;
    clearTimeout(timer);
  }

  protected abstract handleFrame(frame: Buffer, isBinary: boolean): void;

  protected sendFrame(frame: Buffer | string): void {
    if (!this.isOpen) return;
    this.socket.send(frame, () => {
      if (this.socket.bufferedAmount <= HIGH_WATER_MARK_BYTES) this.source?.resume();
    });
    if (this.socket.bufferedAmount > HIGH_WATER_MARK_BYTES) this.source?.pause();
  }
}
