import { SAMPLE_RATE } from '@/domain/audio/pcm';

import type { AudioDevice, Playlist, PlaylistStatus } from './AudioDevice';

const STATUS_INTERVAL_MS = 80;

/** A WAV file that holds the samples from `startIndex` up to `endIndex`. */
interface Segment {
  uri: string;
  startIndex: number;
  endIndex: number;
}

/**
 * Plays segments in order. AVQueuePlayer and ExoPlayer differ in what `add` does after the last
 * item has ended, so a playlist that runs out is released and the next segment starts a new one.
 */
export class SegmentQueue {
  private playlist: Playlist | null = null;
  private subscription: { remove: () => void } | null = null;
  /** The items of `playlist`. */
  private segments: Segment[] = [];

  constructor(
    private readonly device: AudioDevice,
    private readonly onProgress: (sampleIndex: number) => void,
  ) {}

  /** The `endIndex` of the last queued segment, or null while nothing is playing. */
  get endIndex(): number | null {
    return this.segments.at(-1)?.endIndex ?? null;
  }

  addSegment(segment: Segment): void {
    const source = { uri: segment.uri };
    this.segments.push(segment);
    if (this.playlist) return this.playlist.add(source);

    this.playlist = this.device.createPlaylist({
      sources: [source],
      updateInterval: STATUS_INTERVAL_MS,
    });
    this.subscription = this.playlist.addListener('playlistStatusUpdate', this.handleStatus);
    this.playlist.play();
  }

  releasePlaylist(): void {
    this.subscription?.remove();
    // destroy() only unregisters the playlist; release() frees the native player.
    this.playlist?.pause();
    this.playlist?.destroy();
    this.playlist?.release();
    this.subscription = null;
    this.playlist = null;
    this.segments = [];
  }

  private readonly handleStatus = (status: PlaylistStatus): void => {
    const segment = this.segments[status.currentIndex];
    if (!segment) return;
    if (!status.didJustFinish) {
      // AVPlayer's time can be NaN or negative before an item starts.
      const offset = status.currentTime > 0 ? Math.round(status.currentTime * SAMPLE_RATE) : 0;
      return this.onProgress(Math.min(segment.startIndex + offset, segment.endIndex));
    }
    // This drops a segment added after the native end; the caller then adds it again.
    this.releasePlaylist();
    this.onProgress(segment.endIndex);
  };
}
