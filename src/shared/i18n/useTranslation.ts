import { createContext, use } from 'react';

import { createFormatters, type Formatters } from './formatters';
import { createTranslate, type Locale, type Translate } from './translate';

interface Translator extends Formatters {
  locale: Locale;
  t: Translate;
}

function createTranslator(locale: Locale): Translator {
  return { locale, t: createTranslate(locale), ...createFormatters(locale) };
}

const TRANSLATORS = { en: createTranslator('en'), nl: createTranslator('nl') };

export const LocaleContext = createContext<Locale>('en');

export function useTranslation(): Translator {
  return TRANSLATORS[use(LocaleContext)];
}
