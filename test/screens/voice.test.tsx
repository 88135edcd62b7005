import { act, screen, waitFor } from '@testing-library/react-native';

import { listUnsavedVoiceSessions } from '@/database/repositories/voiceSessionRepository';
import { entries } from '@/database/schema/journal';
import { encodeWav } from '@/domain/audio/wav';
import type { ApiSchemas } from '@/services/api/types';
import { createEntry, createVoiceSession } from '@test/factories';
import { createErrorResponse, TEST_PROVIDER_NAME } from '@test/fakes/network';
import { createFakePlatform } from '@test/fakes/platform';
import { pressControl, renderApp } from '@test/renderApp';
import { ANSWER_EVENT, createFinalEvent, GREETING_EVENT } from '@test/voice/events';

const SAMPLE_ROUTE = 'GET /ai/personas/sol/sample';

async function openPicker(platform = createFakePlatform()) {
  const app = await renderApp({ platform });
  await pressControl('Talk to coach');
  return app;
}

async function connectToCoach() {
  const app = await openPicker();
  await pressControl('Talk to Alma');
  const socket = await waitFor(app.platform.voice.getSocket);
  const receiveEvents = (...events: ApiSchemas['VoiceServerEvent'][]) =>
    act(async () => socket.emitEvents(...events));
  return { ...app, socket, receiveEvents };
}

async function startConversation() {
  const app = await connectToCoach();
  await app.receiveEvents({ type: 'ready' }, GREETING_EVENT, ANSWER_EVENT);
  return app;
}

async function endConversation() {
  const app = await startConversation();
  await pressControl('End');
  await app.receiveEvents({ type: 'summary', text: 'You chose a first step.' });
  return app;
}

async function saveConversation() {
  await pressControl('Professional', 'radio');
  await pressControl('Hopeful', 'radio');
  await pressControl('Save as journal entry');
  await screen.findByText('Saved to your journal.');
}

describe('persona picker', () => {
  it('remembers the last choice after a restart', async () => {
    const { restartApp } = await openPicker();
    await pressControl(/^Vera/, 'radio');
    await screen.findByRole('button', { name: 'Talk to Vera' });
    restartApp();
    await pressControl('Talk to coach');
    expect(await screen.findByRole('radio', { name: /^Vera/ })).toBeChecked();
  });

  it('opens on the default from Settings', async () => {
    await renderApp();
    await pressControl('Settings');
    await pressControl('Default coach, Alma');
    await pressControl('Hugo', 'radio');
    await pressControl('Back');
    await pressControl('Talk to coach');
    expect(await screen.findByRole('radio', { name: /^Hugo/ })).toBeChecked();
  });

  it('disables the start while offline', async () => {
    const { platform } = await openPicker();
    await act(async () => platform.connectivity.setOnline(false));
    expect(screen.getByText(/Connect to talk to your coach/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Talk to Alma' })).toBeDisabled();
  });

  it('disables the start when the server has no voice model', async () => {
    const platform = createFakePlatform();
    platform.network.handlers['GET /ai/config'] = () => ({
      providerName: TEST_PROVIDER_NAME,
      voiceAvailable: false,
    });
    await openPicker(platform);
    await screen.findByText('Voice is unavailable.');
    expect(screen.getByRole('button', { name: 'Talk to Alma' })).toBeDisabled();
  });

  it('links to settings and opens no socket when the permission is refused', async () => {
    const { platform } = await openPicker();
    platform.voice.requestMicrophonePermission.mockResolvedValue(false);
    await pressControl('Talk to Alma');
    await pressControl('Open settings');
    expect(platform.openAppSettings).toHaveBeenCalled();
    expect(platform.voice.sockets).toEqual([]);
  });

  it('removes the explanation after the permission is granted in settings', async () => {
    const platform = createFakePlatform();
    platform.voice.isMicrophoneDenied.mockResolvedValueOnce(true);
    await openPicker(platform);
    await screen.findByText('The microphone is off.');
    await act(async () => platform.lifecycle.emit('active'));
    await waitFor(() => expect(screen.queryByText('The microphone is off.')).not.toBeOnTheScreen());
  });

  it('plays a sample from the cache the second time', async () => {
    const { platform } = await openPicker();
    platform.network.handlers[SAMPLE_ROUTE] = () => new Response(encodeWav(Int16Array.of(1, 2, 3)));
    await pressControl('Play a sample of Sol');
    await pressControl('Stop the sample of Sol');
    await pressControl('Play a sample of Sol');
    await waitFor(() => expect(platform.voice.device.playlists).toHaveLength(2));
    expect(platform.network.getRequestBodies(SAMPLE_ROUTE)).toHaveLength(1);
  });

  it('explains a sample that cannot be loaded', async () => {
    const { platform } = await openPicker();
    platform.network.handlers[SAMPLE_ROUTE] = () => createErrorResponse(503, 'ai_unavailable');
    await pressControl('Play a sample of Sol');
    expect(await screen.findByText(/The coach is unavailable right now/)).toBeOnTheScreen();
  });
});

describe('live conversation', () => {
  it('shows a late user turn before the reply to it', async () => {
    const { receiveEvents } = await connectToCoach();
    await receiveEvents({ type: 'ready' }, createFinalEvent(2, 'coach', 'What makes it hard?'));
    await receiveEvents(ANSWER_EVENT);
    expect(screen.getByLabelText('Transcript')).toHaveTextContent(/postponing.*What makes it hard/);
  });

  it('warns before the time limit', async () => {
    const { receiveEvents } = await startConversation();
    await receiveEvents({ type: 'time_warning', remainingMs: 120_000 });
    expect(screen.getByText('Less than 2 minutes left.')).toBeVisible();
  });

  it('says that it paused in the background', async () => {
    const { platform } = await startConversation();
    await act(async () => platform.lifecycle.emit('background'));
    await act(async () => platform.lifecycle.emit('active'));
    expect(screen.getByText('Paused while you were away.')).toBeVisible();
  });

  it('shows a crisis card that arrives after End instead of the save sheet', async () => {
    const { receiveEvents } = await startConversation();
    await pressControl('End');
    await receiveEvents({ type: 'blocked', crisis: true });
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeVisible();
    expect(screen.queryByText('Keep this conversation?')).not.toBeOnTheScreen();
  });

  it('connects again on Retry after a refusal', async () => {
    const { platform, receiveEvents } = await connectToCoach();
    await receiveEvents({ type: 'error', code: 'voice_session_limit', message: '' });
    await screen.findByText(/You already have two conversations open/);
    await pressControl('Retry');
    await waitFor(() => expect(platform.voice.sockets).toHaveLength(2));
  });

  it('returns to Home when it is ended while connecting', async () => {
    await connectToCoach();
    await pressControl('End');
    expect(await screen.findByRole('button', { name: 'Talk to coach' })).toBeVisible();
  });

  it('plays a haptic at the start and at the end', async () => {
    const { platform } = await endConversation();
    expect(platform.playHaptic.mock.calls).toEqual([['impact'], ['impact']]);
  });
});

describe('save sheet', () => {
  const TRANSCRIPT_TEXT = `Alma: ${GREETING_EVENT.text}\n\nYou: ${ANSWER_EVENT.text}`;

  it('saves the summary and the transcript as a voice entry', async () => {
    const { database } = await endConversation();
    await saveConversation();
    expect(await database.client.select().from(entries)).toMatchObject([
      {
        source: 'voice',
        area: 'professional',
        mood: 'hopeful',
        body: `You chose a first step.\n\n${TRANSCRIPT_TEXT}`,
      },
    ]);
  });

  it('asks for an area and a mood', async () => {
    await endConversation();
    await pressControl('Save as journal entry');
    expect(screen.getByText('Choose an area and a mood to save.')).toBeVisible();
  });

  it('saves without a summary after the socket drops', async () => {
    const { database, socket } = await startConversation();
    await act(async () => socket.emitClose());
    await saveConversation();
    expect(await database.client.select().from(entries)).toMatchObject([{ body: TRANSCRIPT_TEXT }]);
  });

  it('deletes the transcript on Discard', async () => {
    const { database } = await endConversation();
    await pressControl('Discard');
    await screen.findByRole('button', { name: 'Talk to coach' });
    expect(await listUnsavedVoiceSessions(database)).toEqual([]);
  });

  it('keeps the transcript when Discard is cancelled', async () => {
    const { database, platform } = await endConversation();
    platform.requestConfirmation.mockResolvedValue(false);
    await pressControl('Discard');
    expect(await listUnsavedVoiceSessions(database)).toHaveLength(1);
  });
});

describe('saved transcript', () => {
  it('reports a coach turn', async () => {
    const session = createVoiceSession({ entryId: 'entry' });
    const entry = createEntry({
      id: 'entry',
      title: 'Talk',
      source: 'voice',
      voiceSessionId: session.id,
    });
    const { platform } = await renderApp({ records: { entry: [entry], voiceSession: [session] } });
    platform.network.handlers['POST /ai/reports'] = () => null;
    await pressControl('Journal', 'tab');
    await pressControl(/^Talk, /);
    await pressControl(/^Full transcript/);
    await pressControl('Report this reply');
    await screen.findByText('Thank you. The reply was reported.');
    expect(platform.network.getRequestBodies('POST /ai/reports')).toEqual([
      { text: 'What is on your mind?' },
    ]);
  });
});
