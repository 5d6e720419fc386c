import { I18n } from 'i18n-js';

import { DUTCH_MESSAGES } from './dutchMessages';
import { ENGLISH_MESSAGES } from './englishMessages';
import type { MessageArguments, MessageAt, MessageKey } from './types';

export type Locale = 'en' | 'nl';

type Messages = typeof ENGLISH_MESSAGES;

export type Translate = <Key extends MessageKey<Messages>>(
  key: Key,
  ...params: MessageArguments<MessageAt<Messages, Key>>
) => string;

const i18n = new I18n({ en: ENGLISH_MESSAGES, nl: DUTCH_MESSAGES });

// The default replaces one placeholder at a time, and so expands a `%{name}` in an inserted value.
i18n.interpolate = (_i18n, message, params) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(params[name]));

export function createTranslate(locale: Locale): Translate {
  return (key: string, params?: object) => i18n.t(key, { ...params, locale });
}
