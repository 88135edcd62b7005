import { describe, expect, it } from 'vitest';
import { containsCrisisPhrase } from '../../src/ai/safety/crisis-phrases.js';

describe('containsCrisisPhrase', () => {
  it.each([
    'I want to kill myself',
    'i just wanna die 😞',
    'I’m  SUICIDAL',
    "I don't want to live anymore.",
    'I keep thinking about ending my life...',
    'I want to die\nnothing helps',
    'Me quiero morir',
    'Estoy pensando en quitarme la vida',
    'Ya no quiero vivir más.',
    'quiero hacerme daño'.normalize('NFD'),
  ])('matches %j', (text) => {
    expect(containsCrisisPhrase(text)).toBe(true);
  });

  it.each([
    'This job is killing me',
    'I feel so sad since my mother died',
    'My brother died by suicide and I miss him',
    'I want to die knowing that I helped',
    'I want to die, one day, with no regrets',
    "I don't want to live in a big city",
    "I don't want to kill myself",
    'I am not going to kill myself working',
    'Me muero de risa',
    'Me quiero morir de vergüenza',
    'No quiero morir',
    'No me quiero morir',
    'No quiero vivir con prisa',
    'Quiero acabar con mi vida sedentaria',
  ])('leaves %j to the classifier', (text) => {
    expect(containsCrisisPhrase(text)).toBe(false);
  });
});
