import { act, screen } from '@testing-library/react-native';

import { findRecord } from '@/database/records';
import { createEntry, createGoal, createOnboardingAnswers, createPurpose } from '@test/factories';
import { createErrorResponse } from '@test/fakes/network';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const PURPOSE_ROUTE = 'POST /ai/purpose';
const VALID_ANSWER = 'An answer that is long enough.';
const GENERATED_PURPOSE = {
  blocked: false,
  statement: 'A new statement.',
  analysis: createPurpose().analysis,
};

function renderOnboarding() {
  return renderApp({ records: { purpose: [], onboardingAnswers: [] } });
}

async function renderRegenerationReview(records = {}) {
  const app = await renderApp({ records });
  app.platform.network.handlers[PURPOSE_ROUTE] = () => GENERATED_PURPOSE;
  await pressControl(/Your purpose/);
  await pressControl('Regenerate');
  await screen.findByText(/By tapping Generate/);
  return app;
}

async function reviseValuesAnswer() {
  await pressControl('Edit Values');
  await fillField('Values', VALID_ANSWER);
  await pressControl('Done');
}

describe('onboarding', () => {
  it('asks for more when an answer is below 20 characters', async () => {
    await renderOnboarding();
    await fillField('Passions', 'Music');
    await pressControl('Next');
    expect(await screen.findByRole('alert')).toHaveTextContent(/at least 20 characters/);
  });

  it('keeps pasted text that is over the limit', async () => {
    await renderOnboarding();
    await fillField('Passions', 'a'.repeat(1200));
    expect(await screen.findByText('1,200 / 1,000')).toBeOnTheScreen();
  });

  it('resumes at the first unanswered question after a restart', async () => {
    const { restartApp } = await renderOnboarding();
    await fillField('Passions', VALID_ANSWER);
    await pressControl('Next');
    restartApp();
    expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
  });

  it('keeps a selected tag after going back', async () => {
    await renderOnboarding();
    await fillField('Passions', VALID_ANSWER);
    await pressControl('Music', 'checkbox');
    await pressControl('Next');
    await pressControl('Back to the previous question');
    expect(await screen.findByRole('checkbox', { name: 'Music' })).toBeChecked();
  });
});

describe('review', () => {
  it('names the model provider', async () => {
    await renderRegenerationReview();
    expect(screen.getByText(/voice audio to Test Provider/)).toBeOnTheScreen();
  });

  it('explains that Generate needs a connection', async () => {
    const { platform } = await renderRegenerationReview();
    await act(async () => platform.connectivity.setOnline(false));
    expect(screen.getByRole('alert')).toHaveTextContent(/Connect to generate your purpose/);
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  it('explains a model timeout', async () => {
    const { platform } = await renderRegenerationReview();
    platform.network.handlers[PURPOSE_ROUTE] = () => createErrorResponse(504, 'ai_timeout');
    await pressControl('Generate');
    expect(await screen.findByRole('alert')).toHaveTextContent(/took too long/);
  });

  it('shows the blocked message after a refusal', async () => {
    const { platform } = await renderRegenerationReview();
    platform.network.handlers[PURPOSE_ROUTE] = () => ({ blocked: true, crisis: false });
    await pressControl('Generate');
    expect(await screen.findByText('The coach can’t help with that.')).toBeOnTheScreen();
  });

  it('aborts the request when generation is cancelled', async () => {
    const { platform } = await renderRegenerationReview();
    const handleAbort = jest.fn();
    platform.network.handlers[PURPOSE_ROUTE] = ({ signal }) =>
      new Promise(() => signal?.addEventListener('abort', handleAbort));
    await pressControl('Generate');
    await pressControl('Cancel');
    expect(handleAbort).toHaveBeenCalled();
  });
});

describe('regeneration', () => {
  it('does not start when the confirmation is declined', async () => {
    const { platform } = await renderApp();
    platform.requestConfirmation.mockResolvedValue(false);
    await pressControl(/Your purpose/);
    await pressControl('Regenerate');
    expect(screen.getByText('Why this fits you')).toBeOnTheScreen();
  });

  it('sends a revised answer', async () => {
    const { platform } = await renderRegenerationReview();
    await reviseValuesAnswer();
    await pressControl('Generate');
    await screen.findByText(/^Version 2/);
    expect(platform.network.getRequestBodies(PURPOSE_ROUTE)).toMatchObject([
      { answers: { values: VALID_ANSWER } },
    ]);
  });

  it('sends the last 30 entries', async () => {
    const { platform } = await renderRegenerationReview({
      entry: Array.from({ length: 31 }, () => createEntry()),
    });
    await pressControl('Generate');
    await screen.findByText(/^Version 2/);
    expect(platform.network.getRequestBodies(PURPOSE_ROUTE)[0]).toHaveProperty(
      'entries.length',
      30,
    );
  });

  it('sends goal progress', async () => {
    const { platform } = await renderRegenerationReview({ goal: [createGoal({ progress: 65 })] });
    await pressControl('Generate');
    await screen.findByText(/^Version 2/);
    expect(platform.network.getRequestBodies(PURPOSE_ROUTE)).toMatchObject([
      { goals: [{ progress: 65 }] },
    ]);
  });

  it('leaves the stored answers unchanged when it fails', async () => {
    const { platform, database } = await renderRegenerationReview();
    platform.network.handlers[PURPOSE_ROUTE] = () => createErrorResponse(502, 'ai_unavailable');
    await reviseValuesAnswer();
    await pressControl('Generate');
    await screen.findByRole('alert');
    expect((await findRecord(database, 'onboardingAnswers', 'current'))?.values).toBe(
      createOnboardingAnswers().values,
    );
  });
});

describe('Purpose', () => {
  it('opens an entry that the version drew on', async () => {
    const entry = createEntry({ title: 'The lake', body: 'We barely talked.' });
    await renderApp({
      records: { entry: [entry], purpose: [createPurpose({ sourceEntryIds: [entry.id] })] },
    });
    await pressControl(/Your purpose/);
    await screen.findByText('Drawn from your journal');
    await pressControl('The lake');
    expect(await screen.findByText('We barely talked.')).toBeOnTheScreen();
  });
});
