import type { Locale } from '../../../src/ai/coach-context.schema.js';

export type ChatTopic =
  'feelings' | 'procrastination' | 'patterns' | 'emptyJournal' | 'habit' | 'purpose' | 'general';

export interface ChatTemplates {
  topics: Record<ChatTopic, { opening: string; closing: string }>;
  formatPurpose(statement: string): string;
  formatPositiveEntry(phrase: string): string;
  formatOtherEntry(phrase: string): string;
  formatRelatedEntry(phrase: string): string;
  formatGoal(title: string, progress: number): string;
  formatFollowUp(phrase: string): string;
}

export const CHAT_TEMPLATES: Record<Locale, ChatTemplates> = {
  en: {
    topics: {
      feelings: {
        opening: 'That sounds like a lot to carry, and **you don’t have to fix it today**.',
        closing: 'What would being kind to yourself look like in the next hour?',
      },
      procrastination: {
        opening:
          'Wanting it may be the reason. We tend to put off **what matters most**, because there is more to lose.',
        closing: 'What would a first, imperfect try look like?',
      },
      patterns: {
        opening:
          'What stands out in your journal is how much **small moments** set the tone of your days.',
        closing: 'What do your better days have in common?',
      },
      emptyJournal: {
        opening:
          'I can’t see any journal entries yet. **Three or four short ones** are enough for patterns to show.',
        closing: 'Which moment from today would you write about first?',
      },
      habit: {
        opening:
          'A habit lasts when it is **too small to skip**:\n\n1. Pick a version that takes two minutes.\n2. Tie it to something you already do.\n3. If you miss a day, just begin again.',
        closing: 'Which moment of your day has two minutes to spare?',
      },
      purpose: {
        opening:
          'A purpose is lived in ordinary hours, so **one small, deliberate act** is enough for this week.',
        closing: 'Where in the next few days is there room for it?',
      },
      general: {
        opening:
          'I’m glad you brought this here. Let’s start from **what already matters to you**.',
        closing: 'If this went a little better next week, what would you notice first?',
      },
    },
    formatPurpose: (statement) => `You have a north to steer by: “${statement}.”`,
    formatPositiveEntry: (phrase) =>
      `On a good day you wrote, “${phrase}.” That is something to build on.`,
    formatRelatedEntry: (phrase) => `It comes up in your journal too: “${phrase}.”`,
    formatOtherEntry: (phrase) => `On a lower day you wrote, “${phrase}.”`,
    formatGoal: (title, progress) =>
      progress > 0
        ? `You are already ${progress}% of the way through “${title}.”`
        : `Your goal “${title}” is ready for its first step.`,
    formatFollowUp: (phrase) =>
      `That gives us something to work with. You said “${phrase},” and it sounds like part of you already knows the way.\n\nWhat is **the smallest step** you could take by this weekend?`,
  },
  es: {
    topics: {
      feelings: {
        opening: 'Suena a que llevas mucho encima, y **no tienes que resolverlo hoy**.',
        closing: '¿Cómo sería tratarte con cariño durante la próxima hora?',
      },
      procrastination: {
        opening:
          'Quizá sea justo porque lo deseas. Solemos aplazar **lo que más nos importa**, porque hay más en juego.',
        closing: '¿Cómo sería un primer intento, aunque salga imperfecto?',
      },
      patterns: {
        opening:
          'En tu diario llama la atención cuánto influyen **los momentos pequeños** en el tono de tus días.',
        closing: '¿Qué tienen en común tus mejores días?',
      },
      emptyJournal: {
        opening:
          'Todavía no veo entradas en tu diario. Con **tres o cuatro breves** ya empiezan a asomar patrones.',
        closing: '¿Sobre qué momento de hoy escribirías primero?',
      },
      habit: {
        opening:
          'Un hábito dura cuando es **tan pequeño que no cuesta**:\n\n1. Elige una versión de dos minutos.\n2. Únela a algo que ya haces.\n3. Si fallas un día, vuelve a empezar.',
        closing: '¿En qué momento del día te sobran dos minutos?',
      },
      purpose: {
        opening:
          'Un propósito se vive en las horas corrientes, así que esta semana basta con **un gesto pequeño y consciente**.',
        closing: '¿Dónde podrías hacerle sitio en los próximos días?',
      },
      general: {
        opening: 'Qué bien que lo traigas aquí. Empecemos por **lo que ya te importa**.',
        closing: 'Si la próxima semana esto fuera un poco mejor, ¿qué notarías primero?',
      },
    },
    formatPurpose: (statement) => `Tienes un norte que te guía: «${statement}».`,
    formatPositiveEntry: (phrase) =>
      `En un buen día escribiste: «${phrase}». Ahí tienes en qué apoyarte.`,
    formatRelatedEntry: (phrase) => `También aparece en tu diario: «${phrase}».`,
    formatOtherEntry: (phrase) => `En un día más gris escribiste: «${phrase}».`,
    formatGoal: (title, progress) =>
      progress > 0
        ? `Ya llevas un ${progress} % de «${title}».`
        : `Tu meta «${title}» espera su primer paso.`,
    formatFollowUp: (phrase) =>
      `Con eso ya tenemos por dónde empezar. Dices «${phrase}», y parece que una parte de ti ya conoce el camino.\n\n¿Cuál es **el paso más pequeño** que podrías dar antes del fin de semana?`,
  },
};
