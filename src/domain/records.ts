import type { z } from 'zod';

import { chatMessageSchema, chatThreadSchema } from './chat';
import { entryRevisionSchema, entrySchema } from './entry';
import { goalSchema } from './goal';
import { onboardingAnswersSchema } from './onboarding';
import { photoSchema } from './photo';
import { aiConsentSchema, profileSchema } from './profile';
import { purposeSchema } from './purpose';
import { voiceSessionSchema } from './voiceSession';

const schemasByType = {
  profile: profileSchema,
  aiConsent: aiConsentSchema,
  onboardingAnswers: onboardingAnswersSchema,
  purpose: purposeSchema,
  entry: entrySchema,
  entryRevision: entryRevisionSchema,
  photo: photoSchema,
  voiceSession: voiceSessionSchema,
  chatThread: chatThreadSchema,
  chatMessage: chatMessageSchema,
  goal: goalSchema,
};

export type RecordType = keyof typeof schemasByType;
export type RecordByType = { [Type in RecordType]: z.infer<(typeof schemasByType)[Type]> };

/** A record before it is saved, which assigns `updatedAt`. */
export type RecordInput<Type extends RecordType> = Omit<RecordByType[Type], 'updatedAt'> & {
  id: string;
};

export const RECORD_SCHEMAS: { [Type in RecordType]: z.ZodType<RecordByType[Type]> } =
  schemasByType;
export const RECORD_TYPES = Object.keys(schemasByType) as RecordType[];

const LOCAL_ONLY_PREDICATES: { [Type in RecordType]?: (record: RecordByType[Type]) => boolean } = {
  chatMessage: (message) => message.state === 'sending',
  goal: (goal) => goal.status === 'suggested' || goal.status === 'dismissed',
  voiceSession: (session) => session.entryId === null,
};

/** Unfinished records stay on the device: they are neither synced nor exported. */
export function isLocalOnly<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
): boolean {
  return LOCAL_ONLY_PREDICATES[type]?.(record) ?? false;
}
