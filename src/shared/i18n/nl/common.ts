import type { common as english } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof english> = {
  appName: 'Latchwire',
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  delete: 'Verwijderen',
  done: 'Gereed',
  retry: 'Opnieuw proberen',
  save: 'Opslaan',
  on: 'Aan',
  off: 'Uit',
  none: 'Geen',
  loading: 'Laden',
  copy: 'Kopiëren',
  copied: 'Gekopieerd',
  copyFailed: 'Kopiëren is mislukt',
  clearSearch: 'Zoekopdracht wissen',
  positionSeparator: 'van',
  field: {
    changed: 'Gewijzigd',
    previousValue: 'Was %{value}',
    previouslyEmpty: 'Was leeg',
    undo: 'Wijziging van %{label} ongedaan maken',
    showPassword: 'Wachtwoord tonen',
    hidePassword: 'Wachtwoord verbergen',
  },
  duration: {
    seconds: { one: '1 seconde', other: '%{count} seconden' },
    minutes: { one: '1 minuut', other: '%{count} minuten' },
    hours: { one: '1 uur', other: '%{count} uur' },
    days: { one: '1 dag', other: '%{count} dagen' },
    years: { one: '1 jaar', other: '%{count} jaar' },
  },
  shortDuration: {
    seconds: '%{count} s',
    minutes: '%{count} min',
    hours: '%{count} u',
    days: '%{count} d',
    years: '%{count} jr',
  },
};
