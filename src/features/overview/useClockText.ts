import { isSynchronized } from '@controller/session/clock';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useCurrentTime } from '@shared/useCurrentTime';

const TICK_INTERVAL_MS = 1000;

/** From this drift on, the time of day alone would not show the difference. */
const MIN_DRIFT_WITH_DATE_MS = 12 * 60 * 60_000;

interface ClockText {
  controllerTime: string;
  phoneTime: string;
  /** For example `8 minutes behind`. */
  drift: string;
}

/** Both clocks as text. It renders its component once a second. */
export function useClockText(offsetMs: number): ClockText {
  const { t, formatDateTime, formatDuration, formatTimeWithSeconds } = useTranslation();
  const nowMs = useCurrentTime(TICK_INTERVAL_MS);
  const formatClock =
    Math.abs(offsetMs) >= MIN_DRIFT_WITH_DATE_MS ? formatDateTime : formatTimeWithSeconds;
  const direction = offsetMs < 0 ? 'behind' : 'ahead';

  return {
    controllerTime: formatClock(nowMs + offsetMs),
    phoneTime: formatClock(nowMs),
    drift: isSynchronized(offsetMs)
      ? t('overview.clock.inSync')
      : t(`overview.clock.${direction}`, { duration: formatDuration(offsetMs) }),
  };
}
