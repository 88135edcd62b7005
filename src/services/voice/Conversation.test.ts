import { SAMPLES_PER_MS } from '@/domain/audio/pcm';
import { createPurpose } from '@test/factories';
import { startConversation, startListening, startSpeaking } from '@test/voice/conversationFixture';
import { flushPromises, installFakeTimers } from '@test/voice/fakeTimers';
import { createTone } from '@test/voice/signals';

installFakeTimers();

describe('connecting', () => {
  it('names the persona and sends the token in a header', async () => {
    const { getSocket } = await startConversation();
    expect(getSocket()).toMatchObject({
      url: 'wss://api.test/ai/voice?persona=sol',
      headers: { Authorization: 'Bearer token-a' },
    });
  });

  it('sends the purpose in the first message', async () => {
    const { getSocket } = await startConversation();
    getSocket().emitOpen();
    expect(getSocket().sentEvents).toMatchObject([
      { type: 'start', context: { purpose: { statement: createPurpose().statement } } },
    ]);
  });

  it('opens no socket without AI consent', async () => {
    const { sockets } = await startConversation({ hasConsent: false });
    expect(sockets).toEqual([]);
  });

  it('keeps the microphone off before the greeting', async () => {
    const { device, receiveEvents } = await startConversation();
    await receiveEvents({ type: 'ready' });
    expect(device.isCapturing()).toBe(false);
  });
});

describe('turn-taking', () => {
  it('sends neither audio nor an interruption while the coach speaks loudly for 20 s', async () => {
    const { conversation, device, getSocket, advanceSeconds } = await startSpeaking();
    await advanceSeconds(20, (second) => {
      device.getPlaylist().emitProgress(second);
      device.emitBuffer(createTone(100));
    });
    expect(getSocket()).toMatchObject({ sentAudioFrames: [], sentEvents: [] });
    expect(conversation.state.phase).toBe('speaking');
  });

  it('reports the played duration when the reply is interrupted', async () => {
    const { conversation, device, getSocket } = await startSpeaking();
    device.getPlaylist().emitProgress(1.5);
    conversation.interruptReply();
    expect(getSocket().sentEvents).toEqual([{ type: 'interrupt', turnIndex: 0, playedMs: 1500 }]);
  });

  it('drops audio that arrives after an interruption', async () => {
    const { conversation, device, getSocket } = await startSpeaking();
    conversation.interruptReply();
    getSocket().emitAudio(500);
    await flushPromises();
    expect(device.isPlaying()).toBe(false);
  });

  it('listens again after the reply has played', async () => {
    const { device, getSocket } = await startSpeaking();
    device.getPlaylist().emitFinish();
    await flushPromises();
    expect(getSocket().sentEvents).toEqual([{ type: 'played', turnIndex: 0 }]);
    expect(device.isCapturing()).toBe(true);
  });

  it('keeps sending audio while the coach thinks, so that the person can go on', async () => {
    const { device, getSocket, receiveEvents } = await startListening();
    await receiveEvents({ type: 'thinking' });
    device.emitBuffer(createTone(100));
    expect(getSocket().sentAudioFrames).toHaveLength(1);
  });

  it('publishes the microphone level', async () => {
    const { conversation, device } = await startListening();
    device.emitBuffer(createTone(100));
    expect(conversation.audio.levelStore.getState()).toBe(1);
  });

  it.each([
    { type: 'blocked', crisis: true },
    { type: 'blocked', crisis: false },
    { type: 'turn_failed' },
  ] as const)('stops playback on %j', async (event) => {
    const { device, receiveEvents } = await startSpeaking();
    await receiveEvents(event);
    expect(device.isPlaying()).toBe(false);
  });

  it('keeps the microphone off during a crisis', async () => {
    const { device, receiveEvents } = await startSpeaking();
    await receiveEvents({ type: 'blocked', crisis: true }, { type: 'listening' });
    expect(device.isCapturing()).toBe(false);
  });
});

describe('mute', () => {
  it('sends no audio', async () => {
    const { conversation, device, getSocket } = await startListening();
    conversation.setMuted(true);
    device.emitBuffer(createTone(100));
    expect(getSocket()).toMatchObject({ sentAudioFrames: [], sentEvents: [{ type: 'mute' }] });
  });

  it('outlasts a coach turn', async () => {
    const { conversation, device, receiveEvents } = await startSpeaking();
    conversation.setMuted(true);
    await receiveEvents({ type: 'listening' });
    expect(device.isCapturing()).toBe(false);
  });

  it('captures again when it is turned off', async () => {
    const { conversation, device } = await startListening();
    conversation.setMuted(true);
    conversation.setMuted(false);
    await flushPromises();
    expect(device.isCapturing()).toBe(true);
  });
});

describe('pausing', () => {
  it('leaves the microphone off after the app returns from the background', async () => {
    const { platform, device } = await startListening();
    platform.lifecycle.emit('background');
    platform.lifecycle.emit('active');
    await flushPromises();
    expect(device.isCapturing()).toBe(false);
  });

  it('holds a reply that arrives in the background', async () => {
    const { platform, device, getSocket, receiveEvents } = await startListening();
    platform.lifecycle.emit('background');
    await receiveEvents({ type: 'speaking', turnIndex: 2 });
    getSocket().emitAudio(500);
    await flushPromises();
    expect(device.isPlaying()).toBe(false);
  });

  it('resumes a reply where it was paused', async () => {
    const { conversation, platform, device } = await startSpeaking();
    device.getPlaylist().emitProgress(20.5);
    platform.lifecycle.emit('background');
    conversation.resume();
    await flushPromises();
    expect(await device.getPlaylist().readSamples()).toHaveLength(500 * SAMPLES_PER_MS);
  });

  it('pauses when the microphone stops delivering', async () => {
    const { conversation, advanceSeconds } = await startListening();
    await advanceSeconds(3);
    expect(conversation.state.pauseReason).toBe('microphone');
  });

  it('pauses when the system stops playback', async () => {
    const { conversation, advanceSeconds } = await startSpeaking();
    await advanceSeconds(3);
    expect(conversation.state.pauseReason).toBe('playback');
  });

  it('reports a microphone that delivers only zeros', async () => {
    const { conversation, device } = await startListening();
    device.emitBuffer(createTone(3000).fill(0));
    expect(conversation.state.isMicrophoneSilent).toBe(true);
  });
});

describe('finishing', () => {
  type Fixture = Awaited<ReturnType<typeof startConversation>>;
  const EXITS: [string, (fixture: Fixture) => unknown][] = [
    [
      'End',
      ({ conversation, receiveEvents }) => {
        conversation.end();
        return receiveEvents({ type: 'summary', text: null });
      },
    ],
    ['leaving the screen', ({ conversation }) => conversation.close()],
    ['a dropped socket', ({ getSocket }) => getSocket().emitClose()],
    [
      'a server error',
      ({ receiveEvents }) => receiveEvents({ type: 'error', code: 'ai_timeout', message: '' }),
    ],
  ];

  describe.each([
    ['listening', startListening],
    ['speaking', startSpeaking],
  ])('while %s', (_phase, startFixture) => {
    it.each(EXITS)('releases every resource after %s', async (_name, triggerExit) => {
      const fixture = await startFixture();
      await triggerExit(fixture);
      await flushPromises();
      const { device, getSocket, platform } = fixture;
      expect([device.isCapturing(), device.isPlaying()]).toEqual([false, false]);
      expect(device.calls.at(-1)).toBe('setAudioActive(false)');
      expect(await device.directory.listFileNames()).toEqual([]);
      expect(getSocket().isClosed).toBe(true);
      expect(platform.setKeepAwake.mock.calls).toEqual([[true], [false]]);
      expect(jest.getTimerCount()).toBe(0);
    });
  });

  it('releases the microphone before the summary arrives', async () => {
    const { conversation, device, getSocket } = await startListening();
    conversation.end();
    await flushPromises();
    expect([device.isCapturing(), getSocket().isClosed]).toEqual([false, false]);
  });

  it('stops waiting for the summary after 15 s', async () => {
    const { conversation, advanceSeconds } = await startListening();
    conversation.end();
    await advanceSeconds(15);
    expect(conversation.state).toMatchObject({ status: 'ended', isClosed: true });
  });

  it('fails after 15 s without a frame', async () => {
    const { conversation } = await startListening();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(conversation.state.status).toBe('failed');
  });

  it('ends after 30 minutes even if the server does not', async () => {
    const { conversation, advanceSeconds } = await startListening();
    await advanceSeconds(30 * 60);
    expect(conversation.state).toMatchObject({ status: 'ended', endReason: 'time_limit' });
  });
});
