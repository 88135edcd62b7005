import { coachContextSchema } from '../../../src/ai/coach-context.schema.js';
import type { GoalsOutput } from '../../../src/ai/goals/goals.schema.js';
import { readDataBlock, type FakePrompt } from '../fake-prompt.js';
import { extractPhrase } from './phrases.js';

type Goals = GoalsOutput['goals'];

function writeEnglishGoals(purposePhrase: string, entryPhrase: string | undefined): Goals {
  return [
    {
      title: 'Give one hour a week to what you love',
      specific:
        'Book the same hour every week, phone in another room, for the thing that absorbs you.',
      measurable: 'Six sessions, each with one line in your journal.',
      achievable: 'It is one hour, and you already know how you would spend it.',
      relevant: `It makes room for your purpose: “${purposePhrase}.”`,
      durationDays: 42,
    },
    {
      title: 'Note three good things each evening',
      specific: 'Before bed, write down three things that went well and your part in them.',
      measurable: 'Ten evenings out of the next fourteen.',
      achievable: entryPhrase
        ? `You already notice your days, as when you wrote “${entryPhrase}.”`
        : 'It takes three minutes, and your journal is in your pocket.',
      relevant: 'It shows you which days feel most like your purpose.',
      durationDays: 14,
    },
    {
      title: 'Teach someone one thing you do well',
      specific:
        'Invite a friend or neighbor to a relaxed lesson on something that comes easily to you.',
      measurable: 'One lesson given, and they can do it without you.',
      achievable: 'You need one person and one afternoon, not a perfect plan.',
      relevant: 'A talent becomes a purpose when someone else gains from it.',
      durationDays: 30,
    },
    {
      title: 'Thank three people who shaped you',
      specific: 'Write each of them a short letter about one thing they did and what it changed.',
      measurable: 'Three letters sent, and one read aloud.',
      achievable: 'That is one page every three weeks.',
      relevant: 'It keeps you close to the people your values came from.',
      durationDays: 63,
    },
  ];
}

function writeSpanishGoals(purposePhrase: string, entryPhrase: string | undefined): Goals {
  return [
    {
      title: 'Dedicar una hora semanal a lo que te apasiona',
      specific:
        'Reserva la misma hora cada semana, con el teléfono lejos, para eso que te absorbe.',
      measurable: 'Seis sesiones, cada una con una línea en tu diario.',
      achievable: 'Es solo una hora y ya sabes en qué la usarías.',
      relevant: `Le hace sitio a tu propósito: «${purposePhrase}».`,
      durationDays: 42,
    },
    {
      title: 'Anotar tres cosas buenas cada noche',
      specific: 'Antes de dormir, escribe tres cosas que salieron bien y qué pusiste de tu parte.',
      measurable: 'Diez de las próximas catorce noches.',
      achievable: entryPhrase
        ? `Ya prestas atención a tus días, como cuando escribiste «${entryPhrase}».`
        : 'Son tres minutos y llevas el diario en el bolsillo.',
      relevant: 'Te muestra qué días se parecen más a tu propósito.',
      durationDays: 14,
    },
    {
      title: 'Enseñar a alguien algo que se te da bien',
      specific: 'Invita a una persona cercana a una clase informal sobre algo que te sale natural.',
      measurable: 'Una clase dada, y que pueda hacerlo sin tu ayuda.',
      achievable: 'Necesitas una persona y una tarde, no un plan perfecto.',
      relevant: 'Un talento se vuelve propósito cuando le sirve a alguien más.',
      durationDays: 30,
    },
    {
      title: 'Dar las gracias a tres personas que te marcaron',
      specific: 'Escribe a cada una unas líneas sobre algo que hizo y lo que cambió en ti.',
      measurable: 'Tres cartas enviadas y una leída en voz alta.',
      achievable: 'Es una página cada tres semanas.',
      relevant: 'Te acerca a las personas de las que vienen tus valores.',
      durationDays: 63,
    },
  ];
}

const GOAL_WRITERS = { en: writeEnglishGoals, es: writeSpanishGoals };
const ROUND_LABELS = { en: 'round', es: 'ronda' };

export function createGoalsReply(prompt: FakePrompt): GoalsOutput {
  const {
    purpose,
    goals: activeGoals,
    entries,
  } = readDataBlock(prompt, 'context', coachContextSchema);
  const activeTitles = new Set(activeGoals.map(({ title }) => title));

  function createUnusedTitle(baseTitle: string): string {
    let title = baseTitle;
    for (let round = 2; activeTitles.has(title); round += 1) {
      title = `${baseTitle}, ${ROUND_LABELS[prompt.locale]} ${round}`;
    }
    return title;
  }

  const [entry] = entries;
  const goals = GOAL_WRITERS[prompt.locale](
    extractPhrase(purpose?.statement ?? ''),
    entry && extractPhrase(entry.excerpt),
  );
  const newGoals = goals.filter(({ title }) => !activeTitles.has(title));
  if (newGoals.length >= 3) {
    return { goals: newGoals };
  }
  return { goals: goals.map((goal) => ({ ...goal, title: createUnusedTitle(goal.title) })) };
}
