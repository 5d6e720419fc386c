import dayjs from 'dayjs';
import 'dayjs/locale/nl';

import { createTranslate, type Locale } from './translate';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const YEAR_MS = 365.25 * DAY_MS;

/** A duration takes the first unit in which its rounded count is below `countLimit`. */
const DURATION_UNITS = [
  { unit: 'seconds', unitMs: SECOND_MS, countLimit: 60 },
  { unit: 'minutes', unitMs: MINUTE_MS, countLimit: 60 },
  { unit: 'hours', unitMs: HOUR_MS, countLimit: 24 },
  { unit: 'days', unitMs: DAY_MS, countLimit: 365 },
] as const;

type DurationUnit = (typeof DURATION_UNITS)[number]['unit'] | 'years';

function roundDuration(durationMs: number): { unit: DurationUnit; count: number } {
  const countUnits = (unitMs: number): number => Math.round(Math.abs(durationMs) / unitMs);
  const match = DURATION_UNITS.find(({ unitMs, countLimit }) => countUnits(unitMs) < countLimit);

  return { unit: match?.unit ?? 'years', count: countUnits(match?.unitMs ?? YEAR_MS) };
}

/** Epoch milliseconds or ISO 8601 text. It is shown in the phone's time zone. */
type Timestamp = number | string;

export interface Formatters {
  /** `12 Dec 2026` */
  formatDate: (timestamp: Timestamp) => string;
  /** `09:42` */
  formatTime: (timestamp: Timestamp) => string;
  /** `09:42:06` */
  formatTimeWithSeconds: (timestamp: Timestamp) => string;
  /** `12 Dec 2026, 09:42` */
  formatDateTime: (timestamp: Timestamp) => string;
  /** `8 minutes`, `57 years`. The sign of `durationMs` is ignored. */
  formatDuration: (durationMs: number) => string;
  /** `42 s`, `8 min`. The sign of `durationMs` is ignored. */
  formatShortDuration: (durationMs: number) => string;
  /** `1,024.5` in English and `1.024,5` in Dutch. */
  formatNumber: (value: number, fractionDigitCount?: number) => string;
}

export function createFormatters(locale: Locale): Formatters {
  const t = createTranslate(locale);
  const createTimestampFormatter = (pattern: string) => (timestamp: Timestamp) =>
    dayjs(timestamp).locale(locale).format(pattern);
  const createDurationFormatter = (scope: 'duration' | 'shortDuration') => (durationMs: number) => {
    const { unit, count } = roundDuration(durationMs);
    return t(`common.${scope}.${unit}`, { count });
  };

  return {
    formatDate: createTimestampFormatter('D MMM YYYY'),
    formatTime: createTimestampFormatter('HH:mm'),
    formatTimeWithSeconds: createTimestampFormatter('HH:mm:ss'),
    formatDateTime: createTimestampFormatter('D MMM YYYY, HH:mm'),
    formatDuration: createDurationFormatter('duration'),
    formatShortDuration: createDurationFormatter('shortDuration'),
    formatNumber: (value, fractionDigitCount = 0) =>
      value.toLocaleString(locale, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      }),
  };
}
