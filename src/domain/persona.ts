export const PERSONA_IDS = ['alma', 'mateo', 'sol', 'leo', 'vera', 'nico', 'iris', 'hugo'] as const;

export type PersonaId = (typeof PERSONA_IDS)[number];

/** Names are the same in every language. */
export function getPersonaName(personaId: PersonaId): string {
  return personaId.charAt(0).toUpperCase() + personaId.slice(1);
}
