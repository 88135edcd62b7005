/** Multiples of the 4 pt grid: `space[3]` is 12 pt. */
export const space = {
  0.5: 2,
  1: 4,
  1.5: 6,
  2: 8,
  3: 12,
  4: 16,
  5: 20,
  6: 24,
  8: 32,
  10: 40,
  12: 48,
} as const;

export const radii = {
  thumbnail: 12,
  panel: 16,
  card: 20,
  purposeCard: 24,
  sheet: 28,
  full: 999,
} as const;

export const layout = {
  screenMargin: 20,
  touchTarget: 44,
  buttonHeight: 54,
  contentMaxWidth: 640,
  tabletMinWidth: 768,
  tabletMinHeight: 480,
} as const;
