import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { toCalendarDay, toEntryDate } from '@/domain/dates';
import type { RecordByType, RecordType } from '@/domain/records';

function createFactory<Type extends RecordType>(
  getDefaults: () => Omit<RecordByType[Type], 'id' | 'updatedAt'>,
) {
  return (overrides: Partial<RecordByType[Type]> = {}) =>
    ({
      id: randomUUID(),
      updatedAt: Date.now(),
      ...getDefaults(),
      ...overrides,
    }) as unknown as RecordByType[Type];
}

export const createOnboardingAnswers = createFactory<'onboardingAnswers'>(() => ({
  id: SINGLETON_RECORD_ID,
  passions: 'I love woodworking and teaching. Hours vanish when I am in the workshop.',
  talents:
    'I can explain tangled things so they feel simple. People relax when I walk them through it.',
  values: 'I value patience and honesty. I would rather do it slowly and well.',
  vision: 'I want to run a small workshop where beginners feel welcome.',
  tags: ['teaching', 'building'],
  completed: true,
}));

export const createPurpose = createFactory<'purpose'>(() => ({
  version: 1,
  statement: 'To help people feel capable, by teaching with warmth and making things that last.',
  analysis: {
    positiveEmotion:
      'You light up when something clicks for someone else. Plan for more of those moments.',
    engagement: 'Hours vanish in the workshop. Keep one evening a week for it.',
    relationships: 'You show love by teaching. Invite someone to build with you.',
    meaning: 'You want your work to outlast you. Write down who it is for.',
    accomplishment: 'You finish what you start. Choose one small piece for this month.',
  },
  sourceEntryIds: [],
  createdAt: Date.now(),
}));

export const createEntry = createFactory<'entry'>(() => ({
  area: 'personal',
  mood: 'calm',
  title: null,
  body: 'A quiet walk before breakfast.',
  photoIds: [],
  source: 'written',
  voiceSessionId: null,
  hiddenFromCoach: false,
  entryDate: toEntryDate(Date.now()),
  createdAt: Date.now(),
}));

export const createEntryRevision = createFactory<'entryRevision'>(() => ({
  entryId: randomUUID(),
  title: null,
  body: 'The version from the other device.',
  photoIds: [],
  writtenAt: Date.now(),
}));

export const createPhoto = createFactory<'photo'>(() => ({
  entryId: randomUUID(),
  width: 800,
  height: 600,
}));

export const createGoal = createFactory<'goal'>(() => ({
  title: 'Teach a free woodworking class',
  specific: 'Run a two-hour beginner class at the library.',
  measurable: 'Six people leave with a finished box.',
  achievable: 'You have the tools and a lesson outline.',
  relevant: 'It puts teaching and making in one room.',
  timeBound: toCalendarDay(dayjs().add(23, 'day')),
  progress: 0,
  status: 'active',
  origin: 'manual',
  createdAt: Date.now(),
  completedAt: null,
}));

export const createChatThread = createFactory<'chatThread'>(() => ({
  title: 'Starting the class',
  createdAt: Date.now(),
}));

export const createChatMessage = createFactory<'chatMessage'>(() => ({
  threadId: randomUUID(),
  role: 'user',
  text: 'How do I start?',
  state: 'done',
  blockReason: null,
  sources: [],
  createdAt: Date.now(),
}));

export const createVoiceSession = createFactory<'voiceSession'>(() => ({
  personaId: 'sol',
  entryId: null,
  startedAt: Date.now() - 60_000,
  endedAt: Date.now(),
  transcript: [{ role: 'coach', text: 'What is on your mind?', at: Date.now() - 59_000 }],
  summary: null,
  state: 'ended',
}));
