import { z } from 'zod';

import { baseRecordSchema } from './baseRecord';
import { PERSONA_IDS } from './persona';

export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_OPTIONS = ['system', 'en', 'es'] as const;

export const settingsSchema = z.object({
  appearance: z.enum(APPEARANCE_OPTIONS),
  language: z.enum(LANGUAGE_OPTIONS),
  hapticsOn: z.boolean(),
  defaultPersonaId: z.enum(PERSONA_IDS),
});

/** The account's settings, as they travel between its devices. */
export const profileSchema = baseRecordSchema.extend(settingsSchema.shape);

export const aiConsentSchema = baseRecordSchema.extend({
  granted: z.boolean(),
  /** The model provider that was named when consent was given. */
  providerName: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Locale = Exclude<Settings['language'], 'system'>;

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  language: 'system',
  hapticsOn: true,
  defaultPersonaId: 'alma',
};

/** `deviceLanguages` holds ISO 639-1 codes in order of preference. */
export function resolveLocale(language: Settings['language'], deviceLanguages: string[]): Locale {
  if (language !== 'system') return language;
  return deviceLanguages.find((code) => code === 'en' || code === 'es') ?? 'en';
}
