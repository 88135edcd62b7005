import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';

import { Conversation } from '@/components/chat/Conversation';
import type { ChatMessage } from '@/domain/chat';
import { createChatMessage, createChatThread, createEntry, createGoal } from '@test/factories';
import { createChatStream, createReplyHandler } from '@test/fakes/chatStream';
import { fillField, pressControl, renderApp } from '@test/renderApp';

import type { RecordSet } from '../../dev/recordSet';

const GREETING = 'What is on your mind?';
const thread = createChatThread({ title: 'Starting the class' });

/** Alternates messages and replies. `lastMessage` overrides the newest one. */
function createThreadRecords(messageCount: number, lastMessage: Partial<ChatMessage> = {}) {
  const chatMessage = Array.from({ length: messageCount }, (_, index) =>
    createChatMessage({
      threadId: thread.id,
      role: index % 2 === 0 ? 'user' : 'assistant',
      text: `Message ${index}`,
      createdAt: thread.createdAt + index,
      ...(index === messageCount - 1 && lastMessage),
    }),
  );
  return { chatThread: [thread], chatMessage };
}

async function openChat(records: RecordSet = {}) {
  const app = await renderApp({ records });
  const stream = createChatStream();
  app.platform.network.handlers['POST /ai/chat'] = stream.handleRequest;
  await pressControl('Chat', 'tab');
  return { ...app, stream };
}

async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressControl('Send');
}

describe('sending a chat message', () => {
  it('displays a reply that arrives one byte a chunk', async () => {
    const { platform } = await openChat();
    platform.network.handlers['POST /ai/chat'] = createReplyHandler('¿Qué tal, señora? 🌱');
    await pressControl('Help me build a small habit');
    expect(await screen.findByText('¿Qué tal, señora? 🌱')).toBeOnTheScreen();
  });

  it('clears the input', async () => {
    await openChat();
    await sendMessage('Hello');
    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  });

  it('re-renders only the streaming reply in a thread of 1,000 messages', async () => {
    const { stream } = await openChat(createThreadRecords(1000));
    await sendMessage('Hello');
    stream.sendEvent({ type: 'delta', text: 'That' });
    await screen.findByText(/^That/);
    const reply = screen.UNSAFE_getByProps({ 'aria-busy': true });
    const replyElements = new Set(reply.findAll(() => true));
    const otherElements = screen
      .UNSAFE_getByType(Conversation)
      .findAll((element) => !replyElements.has(element));
    // An element gets a new props object whenever the component that created it renders.
    const previousProps = otherElements.map((element) => element.props);

    stream.sendEvent({ type: 'delta', text: ' counts' });
    await screen.findByText(/^That counts/);

    expect(screen.getByText('Message 999')).toBeOnTheScreen();
    expect(
      otherElements
        .filter(({ props }, index) => props !== previousProps[index])
        .map(({ type }) => type),
    ).toEqual([]);
  });

  it('keeps the text so far when the reply is stopped', async () => {
    const { stream } = await openChat();
    await sendMessage('Hello');
    stream.sendEvent({ type: 'delta', text: 'That counts' });
    await screen.findByText(/That counts/);
    await pressControl('Stop reply');
    expect(await screen.findByText('That counts')).toBeOnTheScreen();
  });

  it('explains why a reply failed', async () => {
    const { stream } = await openChat();
    stream.sendEvent({ type: 'error', code: 'ai_timeout', message: '' });
    await sendMessage('Hello');
    expect(await screen.findByText(/The coach took too long to answer/)).toBeOnTheScreen();
  });

  it('replaces a reply that a restart interrupted on Retry', async () => {
    const { platform } = await openChat(createThreadRecords(2, { state: 'sending', text: 'Cut' }));
    platform.network.handlers['POST /ai/chat'] = createReplyHandler('Complete');
    await pressControl('Retry');
    await screen.findByText('Complete');
    expect(screen.queryByText('Cut')).toBeNull();
  });

  it.each([
    [false, /You can put it another way/],
    [true, 'Call 988'],
  ])('shows the notice for a blocked reply with crisis: %s', async (crisis, expectedText) => {
    const { stream } = await openChat();
    stream.sendEvent({ type: 'blocked', crisis });
    await sendMessage('Hello');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the chat composer', () => {
  it('restores its draft after a restart', async () => {
    const { restartApp } = await openChat();
    await fillField('Message', 'Half a thought');
    restartApp();
    await pressControl('Chat', 'tab');
    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('keeps text over the limit and does not send it', async () => {
    await openChat();
    await fillField('Message', 'a'.repeat(2001));
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('is disabled, with the reason, while consent is withdrawn', async () => {
    await openChat({ aiConsent: [{ id: 'current', granted: false, providerName: '' }] });
    await fillField('Message', 'Hello');
    expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('a finished reply', () => {
  it('is copied without bold markers', async () => {
    const { platform } = await openChat(createThreadRecords(2, { text: 'One **small** step' }));
    await pressControl('Copy reply');
    expect(platform.copyText).toHaveBeenCalledWith('One small step');
  });

  it.each([
    [true, [{ text: 'Message 1' }]],
    [false, []],
  ])('is reported alone, and only if confirmed (%s)', async (isConfirmed, expectedReports) => {
    const { platform } = await openChat(createThreadRecords(2));
    platform.network.handlers['POST /ai/reports'] = () => null;
    platform.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressControl('Report this reply');
    expect(platform.network.getRequestBodies('POST /ai/reports')).toEqual(expectedReports);
  });

  it('renders no image or link from its Markdown', async () => {
    const url = 'https://example.test/image.png';
    await openChat(
      createThreadRecords(2, { text: `![a](${url}) [![b](${url})](${url}) [Read this](${url})` }),
    );
    await screen.findByText('Read this');
    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('chat threads', () => {
  it('reopens an earlier thread after a new conversation', async () => {
    await openChat(createThreadRecords(2));
    await pressControl('New conversation');
    await screen.findByText(GREETING);
    await pressControl('Conversations');
    await pressControl(/^Starting the class/);
    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('deletes the open thread from the list beside it on a tablet', async () => {
    Dimensions.set({ window: { width: 1194, height: 834, scale: 2, fontScale: 1 } });
    await openChat(createThreadRecords(2));
    await screen.findByText('Message 1');
    await pressControl('Delete “Starting the class”');
    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
    expect(await screen.findByText(GREETING)).toBeOnTheScreen();
  });

  it('keeps a reply streaming when the window changes layout', async () => {
    const { stream } = await openChat();
    await sendMessage('Hello');
    await act(async () =>
      Dimensions.set({ window: { width: 1194, height: 834, scale: 2, fontScale: 1 } }),
    );
    stream.sendEvent({ type: 'delta', text: 'That counts' });
    expect(await screen.findByText(/That counts/)).toBeOnTheScreen();
  });
});

describe('What the coach sees', () => {
  async function openCoachContext(records: RecordSet) {
    await renderApp({ records });
    await pressControl('Settings');
    await pressControl('What the coach sees');
  }

  it('shows the first 500 characters of an entry', async () => {
    await openCoachContext({ entry: [createEntry({ body: `${'a'.repeat(500)}b` })] });
    expect(await screen.findByText('a'.repeat(500))).toBeOnTheScreen();
  });

  it('shows an active goal with its days left', async () => {
    await openCoachContext({ goal: [createGoal()] });
    expect(await screen.findByText('23 days left')).toBeOnTheScreen();
  });

  it('leaves out a hidden entry', async () => {
    await openCoachContext({ entry: [createEntry({ hiddenFromCoach: true })] });
    expect(
      await screen.findByText('The coach sees no journal entries right now.'),
    ).toBeOnTheScreen();
  });
});
