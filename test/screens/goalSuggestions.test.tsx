import { act, screen, waitFor } from '@testing-library/react-native';

import { countGoals } from '@/database/repositories/goalRepository';
import type { Goal } from '@/domain/goal';
import { createErrorResponse } from '@test/fakes/network';
import { createFakePlatform } from '@test/fakes/platform';
import { createGoals, createGoalsResponse } from '@test/goalSupport';
import { pressControl, renderApp } from '@test/renderApp';

const ROUTE = 'POST /ai/goals';

/** Opens the suggestions from the Purpose screen, whose button is never disabled. */
async function renderSuggestions({
  platform = createFakePlatform(),
  goals = [] as Goal[],
  handleRequest = (_request: { signal?: AbortSignal | null }): unknown => createGoalsResponse(),
} = {}) {
  platform.network.handlers[ROUTE] = handleRequest;
  const app = await renderApp({ platform, records: { goal: goals } });
  await pressControl(/Your purpose/);
  await pressControl('Suggest goals');
  return app;
}

async function acceptSuggestion(title: string) {
  await pressControl(`Accept: ${title}`);
  await screen.findByText('Added to your active goals');
}

describe('suggestion list', () => {
  it('leads to the Goals tab after a suggestion is accepted', async () => {
    await renderSuggestions();
    await acceptSuggestion('Walk daily');
    await pressControl('See my goals');
    expect(await screen.findByText('Active · 1')).toBeOnTheScreen();
  });

  it('plays the success haptic on accept', async () => {
    const { platform } = await renderSuggestions();
    await acceptSuggestion('Walk daily');
    expect(platform.playHaptic).toHaveBeenCalledWith('success');
  });

  it('removes a dismissed card', async () => {
    await renderSuggestions();
    await pressControl('Dismiss: Walk daily');
    await waitFor(() => expect(screen.queryAllByText('Walk daily').length).toBe(0));
  });

  it('dismisses the rest when it closes', async () => {
    const { database } = await renderSuggestions();
    await acceptSuggestion('Walk daily');
    await pressControl('Close');
    await waitFor(async () => expect(await countGoals(database, 'dismissed')).toBe(2));
  });

  it('is dismissed at launch if a terminated process left it open', async () => {
    const records = { goal: createGoals(3, { status: 'suggested' }) };
    const { database } = await renderApp({ records });
    await screen.findByText('Set a goal');
    expect(await countGoals(database, 'dismissed')).toBe(3);
  });

  it('is replaced by Suggest others', async () => {
    const { platform } = await renderSuggestions();
    await screen.findByText('Walk daily');
    platform.network.handlers[ROUTE] = () => createGoalsResponse(['Plant a tree']);
    await pressControl('Suggest others');
    expect(await screen.findByText('Plant a tree')).toBeOnTheScreen();
  });

  it('still accepts a card after the connection drops', async () => {
    const { platform, database } = await renderSuggestions();
    await screen.findByText('Walk daily');
    act(() => platform.connectivity.setOnline(false));
    await acceptSuggestion('Walk daily');
    expect(await countGoals(database, 'active')).toBe(1);
  });

  it('explains the limit instead of accepting a 21st goal', async () => {
    await renderSuggestions({ goals: createGoals(19) });
    await acceptSuggestion('Walk daily');
    await pressControl('Accept: Call a friend');
    expect(await screen.findByText(/^You can have up to 20 active goals/)).toBeOnTheScreen();
  });
});

describe('suggestion request', () => {
  it('is aborted when the screen closes', async () => {
    const handleRequest = jest.fn().mockReturnValue(new Promise(() => {}));
    await renderSuggestions({ handleRequest });
    await waitFor(() => expect(handleRequest).toHaveBeenCalled());
    await pressControl('Close');
    await waitFor(() => expect(handleRequest.mock.lastCall[0].signal.aborted).toBe(true));
  });

  it('starts when the connection returns', async () => {
    const platform = createFakePlatform();
    platform.connectivity.setOnline(false);
    await renderSuggestions({ platform });
    await screen.findByText('You are offline.');
    act(() => platform.connectivity.setOnline(true));
    expect(await screen.findByText('Walk daily')).toBeOnTheScreen();
  });

  it('is not sent to a provider that the consent does not name', async () => {
    const platform = createFakePlatform();
    platform.network.handlers['GET /ai/config'] = () => ({ providerName: 'Other Provider' });
    await renderSuggestions({ platform });
    await screen.findByText('The AI coach is off.');
    expect(platform.network.getRequestBodies(ROUTE)).toEqual([]);
  });

  it('is replaced by an explanation at the limit', async () => {
    await renderSuggestions({ goals: createGoals(20) });
    expect(await screen.findByText(/up to 20 active goals/)).toBeOnTheScreen();
  });

  it('can be retried after an error', async () => {
    const handleRequest = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(504, 'ai_timeout'))
      .mockReturnValue(createGoalsResponse());
    await renderSuggestions({ handleRequest });
    await screen.findByText(/took too long to answer/);
    await pressControl('Retry');
    expect(await screen.findByText('Walk daily')).toBeOnTheScreen();
  });

  it('shows the blocked message after a refusal', async () => {
    await renderSuggestions({ handleRequest: () => ({ blocked: true, crisis: false }) });
    expect(await screen.findByText('The coach can’t help with that.')).toBeOnTheScreen();
  });
});
