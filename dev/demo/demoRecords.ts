import dayjs from 'dayjs';

import { SINGLETON_RECORD_ID } from '@/domain/baseRecord';
import { toCalendarDay, toEntryDate } from '@/domain/dates';

import type { RecordSet } from '../recordSet';
import type { en } from './en';

type DemoText = typeof en;

const GOAL_STATES = [
  { name: 'teaching', progress: 65, daysLeft: 23 },
  { name: 'walking', progress: 40, daysLeft: 51 },
  { name: 'writing', progress: 15, daysLeft: 124 },
  { name: 'building', progress: 100, daysLeft: -40 },
] as const;

function getEveningTime(dayOffset: number): number {
  return dayjs().add(dayOffset, 'day').hour(21).minute(40).valueOf();
}

export function createPurposeRecords(
  { answers, statements, analysis }: DemoText,
  sourceEntryIds: string[],
): RecordSet {
  return {
    onboardingAnswers: [
      {
        ...answers,
        id: SINGLETON_RECORD_ID,
        tags: ['teaching', 'building', 'honesty'],
        completed: true,
      },
    ],
    purpose: statements.map((statement, index) => ({
      id: `demo-purpose-${index}`,
      version: index + 1,
      statement,
      analysis,
      sourceEntryIds: index === 0 ? [] : sourceEntryIds,
      createdAt: index === 0 ? getEveningTime(-365) : Date.now(),
    })),
  };
}

export function createGoalRecords({ goals }: DemoText): RecordSet {
  return {
    goal: GOAL_STATES.map(({ name, progress, daysLeft }) => ({
      ...goals[name],
      id: `demo-goal-${name}`,
      timeBound: toCalendarDay(getEveningTime(daysLeft)),
      progress,
      status: progress === 100 ? 'completed' : 'active',
      origin: 'ai',
      createdAt: getEveningTime(-90),
      completedAt: progress === 100 ? getEveningTime(daysLeft) : null,
    })),
  };
}

export function createVoiceRecords({ voice: { title, summary, turns } }: DemoText): RecordSet {
  const id = 'demo-voice';
  const startedAt = getEveningTime(-1);
  const transcript = turns.map((text, index) => ({
    role: index % 2 === 0 ? ('coach' as const) : ('user' as const),
    text,
    at: startedAt + index * 20_000,
  }));
  return {
    voiceSession: [
      {
        id,
        entryId: id,
        personaId: 'sol',
        startedAt,
        endedAt: startedAt + 60_000,
        transcript,
        summary,
        state: 'ended',
      },
    ],
    entry: [
      {
        id,
        title,
        body: summary,
        area: 'professional',
        mood: 'hopeful',
        photoIds: [],
        source: 'voice',
        voiceSessionId: id,
        hiddenFromCoach: false,
        entryDate: toEntryDate(startedAt),
        createdAt: startedAt,
      },
    ],
  };
}

export function createChatRecords({ chat: { question, reply } }: DemoText): RecordSet {
  const threadId = 'demo-thread';
  const createdAt = getEveningTime(-1);
  const message = { threadId, state: 'done', blockReason: null } as const;
  return {
    chatThread: [{ id: threadId, title: question, createdAt }],
    chatMessage: [
      { ...message, id: 'demo-question', role: 'user', text: question, sources: [], createdAt },
      {
        ...message,
        id: 'demo-reply',
        role: 'assistant',
        text: reply,
        sources: [
          { type: 'entry', id: 'demo-voice' },
          { type: 'entry', id: 'demo-entry-2' },
          { type: 'goal', id: 'demo-goal-teaching' },
        ],
        createdAt: createdAt + 1,
      },
    ],
  };
}
