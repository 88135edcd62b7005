import type { AudioDevice, PlaylistStatus } from '@/platform/voice/AudioDevice';

/** expo-audio's web playlist leaves gaps between items; this one schedules them back to back. */
export const createBrowserPlaylist: AudioDevice['createPlaylist'] = ({
  sources,
  updateInterval,
}) => {
  const context = new AudioContext();
  const listeners = new Set<(status: PlaylistStatus) => void>();
  const startTimes: number[] = [];
  let endTime = 0;
  let schedulingTail = Promise.resolve();

  function addSource(source: { uri: string }): void {
    schedulingTail = schedulingTail.then(() => scheduleSource(source)).catch(console.warn);
  }

  async function scheduleSource({ uri }: { uri: string }): Promise<void> {
    const buffer = await context.decodeAudioData(await (await fetch(uri)).arrayBuffer());
    const startTime = Math.max(endTime, context.currentTime);
    const node = new AudioBufferSourceNode(context, { buffer });
    node.connect(context.destination);
    node.start(startTime);
    startTimes.push(startTime);
    endTime = startTime + buffer.duration;
  }

  const statusTimer = setInterval(() => {
    const currentIndex = startTimes.findLastIndex((time) => time <= context.currentTime);
    const startTime = startTimes[currentIndex];
    if (startTime === undefined) return;
    const currentTime = context.currentTime - startTime;
    const didJustFinish = context.currentTime >= endTime;
    listeners.forEach((listener) => listener({ currentIndex, currentTime, didJustFinish }));
  }, updateInterval);

  return {
    addListener: (_name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    add: addSource,
    play: () => sources.forEach(addSource),
    pause: () => clearInterval(statusTimer),
    destroy: () => listeners.clear(),
    release: () => void context.close(),
  };
};
