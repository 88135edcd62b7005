import { z } from 'zod';
import {
  contextEntrySchema,
  contextGoalSchema,
  type Locale,
  type Purpose,
} from '../../../src/ai/coach-context.schema.js';
import { readDataBlock, type FakePrompt } from '../fake-prompt.js';
import { extractPhrase, extractTopic } from './phrases.js';

const phraseSchema = z.string().transform(extractPhrase);
const answerPhrasesSchema = z.object({
  passions: phraseSchema,
  talents: phraseSchema,
  values: phraseSchema,
  vision: phraseSchema,
});

interface PurposeDetails extends z.infer<typeof answerPhrasesSchema> {
  passionTopic?: string;
  valuesTopic?: string;
  entryPhrase?: string;
  goal?: { title: string; progress: number };
}

function writeEnglishPurpose(details: PurposeDetails): Purpose {
  const { passions, talents, values, vision, passionTopic, valuesTopic, entryPhrase, goal } =
    details;
  const opening = passionTopic ? `I use my love of ${passionTopic}` : `${passions}. I use that`;
  const aim =
    entryPhrase || goal ? 'to help people grow a little each day' : 'to help people feel capable';
  return {
    statement: `${opening} ${aim}${valuesTopic ? `, guided by ${valuesTopic}` : ''}.`,
    analysis: {
      positiveEmotion: `You light up when you write “${passions}.” That joy is fuel, not a reward for later. Give it one unhurried hour this week.`,
      engagement: `“${talents}” describes a strength, and strengths are where time disappears. Try it on something slightly harder than usual.`,
      relationships: `Your values are about how you treat people: “${values}.” Tell one person this week what they have taught you about that.`,
      meaning: `You can already picture it: “${vision}.” ${entryPhrase ? `Your journal adds a clue: “${entryPhrase}.”` : 'That is a wish to be part of something that lasts.'} Each evening, note one moment that pointed that way.`,
      accomplishment: goal
        ? `“${goal.title}” stands at ${goal.progress}%, and it turns your purpose into something you can see. Choose its next step and give it a day.`
        : 'A vision like yours is built from small, finished things. Pick one that fits in twenty minutes and do it before Sunday.',
    },
  };
}

function writeSpanishPurpose(details: PurposeDetails): Purpose {
  const { passions, talents, values, vision, passionTopic, valuesTopic, entryPhrase, goal } =
    details;
  const opening = passionTopic
    ? `Uso mi pasión por ${passionTopic}`
    : `${passions}. Me apoyo en eso`;
  const aim =
    entryPhrase || goal
      ? 'para ayudar a la gente a crecer cada día'
      : 'para que la gente se sienta capaz';
  return {
    statement: `${opening} ${aim}${valuesTopic ? `, con ${valuesTopic} como norte` : ''}.`,
    analysis: {
      positiveEmotion: `Se te nota la alegría cuando escribes «${passions}». No es un premio para después, es tu energía. Dedícale una hora sin prisa esta semana.`,
      engagement: `«${talents}» describe una fortaleza, y ahí es donde el tiempo vuela. Ponla a prueba con algo un poco más difícil de lo habitual.`,
      relationships: `Tus valores hablan de cómo tratas a la gente: «${values}». Cuéntale esta semana a alguien qué te ha enseñado sobre eso.`,
      meaning: `Ya puedes imaginarlo: «${vision}». ${entryPhrase ? `Tu diario añade una pista: «${entryPhrase}».` : 'Es el deseo de formar parte de algo que perdure.'} Anota cada noche un momento que haya ido en esa dirección.`,
      accomplishment: goal
        ? `«${goal.title}» va por el ${goal.progress} % y convierte tu propósito en algo visible. Elige el siguiente paso y ponle día.`
        : 'Una visión como la tuya se construye con cosas pequeñas y terminadas. Elige una que quepa en veinte minutos y hazla antes del domingo.',
    },
  };
}

const PURPOSE_WRITERS: Record<Locale, (details: PurposeDetails) => Purpose> = {
  en: writeEnglishPurpose,
  es: writeSpanishPurpose,
};

export function createPurposeReply(prompt: FakePrompt): Purpose {
  const phrases = readDataBlock(prompt, 'answers', answerPhrasesSchema);
  const [goal] = readDataBlock(prompt, 'goals', z.array(contextGoalSchema));
  const [entry] = readDataBlock(prompt, 'entries', z.array(contextEntrySchema));
  return PURPOSE_WRITERS[prompt.locale]({
    ...phrases,
    passionTopic: extractTopic(phrases.passions, prompt.locale),
    valuesTopic: extractTopic(phrases.values, prompt.locale),
    entryPhrase: entry && extractPhrase(entry.excerpt),
    goal,
  });
}
