import { resolveLocale } from './profile';

describe('resolveLocale', () => {
  it('prefers the chosen language to the device language', () => {
    expect(resolveLocale('es', ['en'])).toBe('es');
  });

  it('takes the first supported device language', () => {
    expect(resolveLocale('system', ['ca', 'es', 'en'])).toBe('es');
  });

  it('falls back to English', () => {
    expect(resolveLocale('system', ['de'])).toBe('en');
  });
});
