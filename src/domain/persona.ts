export const PERSONA_IDS = ['alma', 'mateo', 'sol', 'leo', 'vera', 'nico', 'iris', 'hugo'] as const;

export type PersonaId = (typeof PERSONA_IDS)[number];
