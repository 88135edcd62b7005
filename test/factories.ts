import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { toCalendarDay, toEntryDate } from '@/domain/dates';
import type { RecordByType, RecordType } from '@/domain/records';

import { en as sampleText } from '../dev/demo/en';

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
  ...sampleText.answers,
  tags: ['teaching', 'building'],
  completed: true,
}));

export const createPurpose = createFactory<'purpose'>(() => ({
  version: 1,
  statement: 'To help people feel capable, by teaching with warmth and making things that last.',
  analysis: sampleText.analysis,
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
  ...sampleText.goals.teaching,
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
