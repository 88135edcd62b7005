export const LIFE_AREAS = ['personal', 'family', 'professional'] as const;

export type LifeArea = (typeof LIFE_AREAS)[number];
