import type { Mood } from '@/domain/mood';
import type { PersonaId } from '@/domain/persona';
import type { PermaElement } from '@/domain/purpose';

const lightColors = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  backgroundSecondary: '#F5F5F3',
  separator: '#E7E7E4',
  text: '#0B0B0C',
  textMuted: '#66676C',
  primary: '#0B0B0C',
  onPrimary: '#FFFFFF',
  destructive: '#C9302C',
  success: '#1DB863',
  shadow: '#0000002E',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#0B0B0C',
  card: '#161618',
  backgroundSecondary: '#202023',
  separator: '#2B2B2F',
  text: '#F5F5F3',
  textMuted: '#A3A4AA',
  primary: '#F5F5F3',
  onPrimary: '#0B0B0C',
  destructive: '#FF8A84',
  success: '#1DB863',
  shadow: '#00000080',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Colors of illustrations and photo overlays, which are the same in both schemes. */
export const artworkColors = {
  ink: '#17171A',
  black: '#0B0B0C',
  white: '#FFFFFF',
  purposeCard: '#111114',
  photoOverlay: '#0B0B0CB8',
};

export const permaColors: Record<PermaElement, string> = {
  positiveEmotion: '#FFC53D',
  engagement: '#74D4C4',
  relationships: '#FFA3BA',
  meaning: '#A99BF5',
  accomplishment: '#FFA155',
};

export const moodColors: Record<Mood, string> = {
  joyful: '#FFC53D',
  grateful: '#FFA3BA',
  calm: '#74D4C4',
  hopeful: '#A2DB74',
  proud: '#FFA155',
  neutral: '#D2D0C9',
  tired: '#B3B5DC',
  anxious: '#CC9BF2',
  sad: '#86B7F7',
  frustrated: '#E9A383',
  angry: '#F7736C',
};

export const personaGradients: Record<PersonaId, { start: string; end: string }> = {
  alma: { start: '#FFD3C2', end: '#F2708F' },
  mateo: { start: '#C9F2E4', end: '#2FA595' },
  sol: { start: '#FFE9A3', end: '#FF8A3D' },
  leo: { start: '#FFB199', end: '#D8403F' },
  vera: { start: '#E2D6FF', end: '#7B62E0' },
  nico: { start: '#EAF7A8', end: '#5DB548' },
  iris: { start: '#CDE6FF', end: '#3D7FE6' },
  hugo: { start: '#E6E2F0', end: '#6F7396' },
};

/** `hexColor` has the form `#RRGGBB`; `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
