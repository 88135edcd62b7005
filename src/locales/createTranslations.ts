import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@/domain/profile';

import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslations(locale: Locale): i18n {
  const translations = createInstance();
  void translations.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es satisfies typeof en } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return translations;
}
