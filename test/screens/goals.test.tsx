import Slider from '@react-native-community/slider';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Dimensions } from 'react-native';

import { findRecord } from '@/database/records';
import type { Goal } from '@/domain/goal';
import { NEW_GOAL_DRAFT_KEY } from '@/domain/goalDraft';
import { deleteGoal, updateGoal } from '@/services/goals/goalCommands';
import { createGoal } from '@test/factories';
import { createPullResponse } from '@test/fakes/syncHandlers';
import { createGoals, getRelativeDay } from '@test/goalSupport';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const GOAL_ID = 'goal-1';
const LIMIT_MESSAGE = /up to 20 active goals/;

async function renderGoalsTab(goals: Goal[] = []) {
  const app = await renderApp({ records: { goal: goals } });
  await pressControl('Goals', 'tab');
  return { ...app, disableWrites: () => app.database.client.run('PRAGMA query_only = ON') };
}

async function renderDetail(overrides: Partial<Goal> = {}, otherGoals: Goal[] = []) {
  const goal = createGoal({ id: GOAL_ID, title: 'Run 5 km', ...overrides });
  const app = await renderGoalsTab([goal, ...otherGoals]);
  if (goal.status === 'completed') await pressControl(/^Completed/, 'radio');
  await pressControl(/^Run 5 km/);
  return { ...app, readGoal: () => findRecord(app.database, 'goal', GOAL_ID) };
}

async function renderNewGoalEditor(title: string, goals: Goal[] = []) {
  const app = await renderGoalsTab(goals);
  await pressControl('New goal');
  await fillField('Title', title);
  return app;
}

async function chooseMenuAction(label: string) {
  await pressControl('Goal options');
  await pressControl(label);
}

function findSlider() {
  return screen.findByRole('adjustable', { name: 'Progress' });
}

async function releaseSliderAt(progress: number) {
  const nativeSlider = (await findSlider()).findByType(Slider);
  await act(async () => fireEvent(nativeSlider, 'slidingComplete', progress));
}

describe('Home', () => {
  it('opens an active goal from its summary', async () => {
    await renderApp({ records: { goal: [createGoal({ title: 'Run 5 km', progress: 65 })] } });
    await pressControl('Run 5 km, 65%');
    expect(await findSlider()).toHaveAccessibilityValue({ now: 65 });
  });

  it('leads to the empty list when there is no goal', async () => {
    await renderApp();
    await pressControl(/Set a goal/);
    expect(await screen.findByText('Choose a next step')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('is saved when the drag ends', async () => {
    const { readGoal } = await renderDetail();
    await releaseSliderAt(45);
    await waitFor(async () => expect(await readGoal()).toMatchObject({ progress: 45 }));
  });

  it('is saved after a screen reader adjustment', async () => {
    const { readGoal } = await renderDetail({ progress: 40 });
    const event = { nativeEvent: { actionName: 'increment' } };
    fireEvent(await findSlider(), 'accessibilityAction', event);
    await waitFor(async () => expect(await readGoal()).toMatchObject({ progress: 45 }));
  });

  it('returns to the stored value when saving fails', async () => {
    const { disableWrites } = await renderDetail({ progress: 40 });
    await disableWrites();
    await releaseSliderAt(80);
    await screen.findByText(/That didn’t work/);
    await waitFor(async () => expect(await findSlider()).toHaveAccessibilityValue({ now: 40 }));
  });

  it('leaves the goal active at 100 when completion is declined', async () => {
    const { platform, readGoal } = await renderDetail();
    platform.requestConfirmation.mockResolvedValue(false);
    await releaseSliderAt(100);
    await waitFor(() => expect(platform.requestConfirmation).toHaveBeenCalled());
    expect(await readGoal()).toMatchObject({ status: 'active', progress: 100 });
  });
});

describe('completion', () => {
  it('plays the success haptic', async () => {
    const { platform } = await renderDetail();
    await pressControl('Mark complete');
    await screen.findByText('You did it');
    expect(platform.playHaptic).toHaveBeenCalledWith('success');
  });

  it('shows the celebration', async () => {
    await renderDetail();
    await pressControl('Mark complete');
    expect(await screen.findByTestId('confetti', { hidden: true })).toBeOnTheScreen();
  });

  it('shows no celebration on a later visit', async () => {
    await renderDetail({ status: 'completed' });
    await screen.findByText('You did it');
    expect(screen.queryByTestId('confetti', { hidden: true })).toBeNull();
  });

  it('is reverted by Reopen', async () => {
    await renderDetail({ status: 'completed', progress: 65 });
    await pressControl('Reopen goal');
    expect(await findSlider()).toHaveAccessibilityValue({ now: 65 });
  });

  it('explains the limit instead of reopening a 21st goal', async () => {
    await renderDetail({ status: 'completed' }, createGoals(20));
    await pressControl('Reopen goal');
    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('moves the date of an overdue goal', async () => {
    const { platform } = await renderDetail({ timeBound: getRelativeDay(-3) });
    platform.dateTimePicker.openDialog.mockResolvedValue(dayjs().add(14, 'day').toDate());
    await pressControl('Choose a new date');
    expect(await screen.findByText('14 days left')).toBeOnTheScreen();
  });

  it('returns to the list after a confirmed deletion', async () => {
    await renderDetail();
    await chooseMenuAction('Delete goal');
    expect(await screen.findByText('Choose a next step')).toBeOnTheScreen();
  });

  it('keeps the goal when the deletion is cancelled', async () => {
    const { platform, readGoal } = await renderDetail();
    platform.requestConfirmation.mockResolvedValue(false);
    await chooseMenuAction('Delete goal');
    expect(await readGoal()).not.toBeNull();
  });

  it('explains that the goal no longer exists', async () => {
    const { database } = await renderGoalsTab([createGoal({ id: GOAL_ID, title: 'Run 5 km' })]);
    await screen.findByText('23 days left');
    await deleteGoal(database, GOAL_ID);
    await pressControl(/^Run 5 km/);
    expect(await screen.findByText('This goal is no longer here')).toBeOnTheScreen();
  });
});

describe('tablet', () => {
  const laterGoal = createGoal({ title: 'Swim 1 km', timeBound: getRelativeDay(90) });

  beforeEach(() => {
    Dimensions.set({ window: { width: 1194, height: 834, scale: 2, fontScale: 1 } });
  });

  it('shows the first goal beside the list', async () => {
    await renderGoalsTab([laterGoal, createGoal({ title: 'Run 5 km' })]);
    expect(await screen.findByRole('heading', { name: 'Run 5 km' })).toBeOnTheScreen();
  });

  it('keeps a goal in the pane after its completion', async () => {
    await renderGoalsTab([laterGoal, createGoal()]);
    await pressControl('Mark complete');
    await screen.findByText('Completed · 1');
    expect(await screen.findByText('You did it')).toBeOnTheScreen();
  });

  it('shows the next goal after a deletion', async () => {
    await renderDetail({}, [laterGoal]);
    await pressControl('Delete goal');
    expect(await screen.findByRole('heading', { name: 'Swim 1 km' })).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('adds a goal to the list while offline', async () => {
    const { platform } = await renderNewGoalEditor('Run 5 km');
    act(() => platform.connectivity.setOnline(false));
    await pressControl('Save');
    expect(await screen.findByLabelText('Run 5 km, 0%, 30 days left')).toBeOnTheScreen();
  });

  it('plays the success haptic on save', async () => {
    const { platform } = await renderNewGoalEditor('Run 5 km');
    await pressControl('Save');
    await screen.findByText('Active · 1');
    expect(platform.playHaptic).toHaveBeenCalledWith('success');
  });

  it('asks for a missing title', async () => {
    await renderNewGoalEditor(' ');
    await pressControl('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('Give your goal a title.');
  });

  it('keeps pasted text above the limit and shows its error', async () => {
    await renderNewGoalEditor('a'.repeat(101));
    expect(await screen.findByRole('alert')).toHaveTextContent(/100 characters or fewer/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(101));
  });

  it('asks for a new date when the date of a draft has passed', async () => {
    const { drafts } = await renderGoalsTab();
    await drafts.saveDraft(NEW_GOAL_DRAFT_KEY, { title: 'Run', timeBound: getRelativeDay(-1) });
    await pressControl('New goal');
    await pressControl('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('Choose today or a later date.');
  });

  it('keeps the text when saving fails', async () => {
    const { disableWrites } = await renderNewGoalEditor('Run 5 km');
    await disableWrites();
    await pressControl('Save');
    await screen.findByText(/That didn’t work/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Run 5 km');
  });

  it('edits an overdue goal without requiring a new date', async () => {
    await renderDetail({ timeBound: getRelativeDay(-3) });
    await chooseMenuAction('Edit goal');
    await fillField('Title', 'Run 10 km');
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'Run 10 km' })).toBeOnTheScreen();
  });

  it('explains the limit before a 21st goal is written', async () => {
    await renderNewGoalEditor('', createGoals(20));
    expect(await screen.findByRole('alert')).toHaveTextContent(LIMIT_MESSAGE);
  });
});

describe('editor draft', () => {
  it('survives a restart', async () => {
    const { restartApp } = await renderNewGoalEditor('Run 5 km');
    await screen.findByText('Draft saved');
    restartApp();
    await pressControl('Goals', 'tab');
    await pressControl('New goal');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Run 5 km');
  });

  it('keeps a later change to a field that it does not contain', async () => {
    const { database, readGoal, restartApp } = await renderDetail();
    await chooseMenuAction('Edit goal');
    await fillField('Specific', 'Edited here');
    await updateGoal(database, GOAL_ID, { relevant: 'Edited elsewhere' });
    restartApp();
    await pressControl(/^Run 5 km/);
    await chooseMenuAction('Edit goal');
    await pressControl('Save');
    await screen.findByText('Edited here');
    expect(await readGoal()).toMatchObject({ relevant: 'Edited elsewhere' });
  });

  it('is saved although another device deleted the goal', async () => {
    const { platform, readGoal } = await renderDetail();
    await chooseMenuAction('Edit goal');
    await fillField('Specific', 'Edited here');
    const tombstone = {
      type: 'goal' as const,
      id: GOAL_ID,
      updatedAt: Date.now(),
      version: { tablet: Date.now() },
      payload: null,
    };
    platform.network.handlers['GET /sync/pull'] = () =>
      createPullResponse({ records: [tombstone] });
    await act(async () => platform.lifecycle.emit('active'));
    await screen.findByText('This goal is no longer here', { includeHiddenElements: true });
    await pressControl('Save');
    await screen.findByText('Edited here');
    expect(await readGoal()).toMatchObject({ specific: 'Edited here' });
  });

  it.each(['Save', 'Close'])('is deleted after %s', async (buttonName) => {
    await renderNewGoalEditor('Run 5 km');
    await pressControl(buttonName);
    await pressControl('New goal');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('stays open when discarding is declined', async () => {
    const { platform } = await renderNewGoalEditor('Run 5 km');
    platform.requestConfirmation.mockResolvedValue(false);
    await pressControl('Close');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Run 5 km');
  });

  it('is kept when the editor closes at the limit', async () => {
    await renderNewGoalEditor('Run 5 km', createGoals(20));
    await pressControl('Close');
    await pressControl('New goal');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Run 5 km');
  });
});
