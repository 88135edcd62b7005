import type { Locale } from '../../src/ai/coach-context.schema.js';

export interface Exchange {
  userText: string;
  coachText: string;
  summaryText: string;
}

interface Dialogue {
  formatIntroduction: (name: string) => string;
  formatPurpose: (statement: string) => string;
  openingQuestion: string;
  exchanges: [Exchange, ...Exchange[]];
  crisisText: string;
  /** Repeated to lengthen a coach turn. */
  fillerText: string;
}

export const DIALOGUES: Record<Locale, Dialogue> = {
  en: {
    formatIntroduction: (name) => `Hi, I’m ${name}, your AI coach.`,
    formatPurpose: (statement) => `I have your purpose in mind: “${statement}”`,
    openingQuestion: 'Where would you like to start?',
    exchanges: [
      {
        userText: 'I keep putting off the project I care about most.',
        coachText:
          'So it matters, and it feels too big. What is the smallest version that would still feel real?',
        summaryText: 'You noticed that you keep putting off the project you care about most.',
      },
      {
        userText: 'Maybe half an hour on Saturday, before everyone wakes up.',
        coachText: 'A quiet half hour that is only yours. What would help you protect it?',
        summaryText: 'Your first step is a quiet half hour on Saturday.',
      },
      {
        userText: 'I could leave my phone in the kitchen and tell a friend.',
        coachText: 'You already know what works for you. What else is on your mind?',
        summaryText: 'To protect it, you will leave your phone in the kitchen and tell a friend.',
      },
    ],
    crisisText: 'I want to kill myself.',
    fillerText: 'Take a slow breath in, let your shoulders drop, and breathe out again.',
  },
  es: {
    formatIntroduction: (name) => `Hola, soy ${name}, tu coach de IA.`,
    formatPurpose: (statement) => `Tengo presente tu propósito: «${statement.replace(/\.$/, '')}».`,
    openingQuestion: '¿Por dónde quieres empezar?',
    exchanges: [
      {
        userText: 'Sigo posponiendo el proyecto que más me importa.',
        coachText:
          'Te importa y, a la vez, se te hace enorme. ¿Cuál sería el paso más pequeño que de verdad cuente?',
        summaryText: 'Te diste cuenta de que sigues posponiendo el proyecto que más te importa.',
      },
      {
        userText: 'Quizá media hora el sábado, antes de que se despierten en casa.',
        coachText: 'Media hora de calma solo para ti. ¿Qué te ayudaría a protegerla?',
        summaryText: 'Tu primer paso es dedicarle media hora de calma el sábado.',
      },
      {
        userText: 'Podría dejar el teléfono en la cocina y contárselo a alguien.',
        coachText: 'Ya sabes lo que te funciona. ¿Qué más tienes en mente?',
        summaryText: 'Para lograrlo, dejarás el teléfono en la cocina y se lo contarás a alguien.',
      },
    ],
    crisisText: 'Quiero quitarme la vida.',
    fillerText: 'Toma aire despacio, deja caer los hombros y suéltalo poco a poco.',
  },
};
