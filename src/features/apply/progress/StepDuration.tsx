import type { ReactNode } from 'react';

import type { ApplyStep } from '@controller/apply/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Text } from '@shared/ui/Text';
import { useCurrentTime } from '@shared/useCurrentTime';

const SECOND_MS = 1000;

/** A shorter step would read `0.0 s`. */
const MIN_DURATION_SECONDS = 0.1;

/** Whole seconds while the step runs, and tenths once it has ended. */
export function StepDuration({ step: { startedAtMs, endedAtMs } }: { step: ApplyStep }): ReactNode {
  const { t, formatNumber } = useTranslation();

  if (startedAtMs === null) {
    return null;
  }
  if (endedAtMs === null) {
    return <ElapsedTime startedAtMs={startedAtMs} />;
  }
  const seconds = Math.max((endedAtMs - startedAtMs) / SECOND_MS, MIN_DURATION_SECONDS);
  return <DurationText text={t('apply.seconds', { seconds: formatNumber(seconds, 1) })} />;
}

function ElapsedTime({ startedAtMs }: { startedAtMs: number }): ReactNode {
  const { t } = useTranslation();
  const seconds = Math.round((useCurrentTime(SECOND_MS) - startedAtMs) / SECOND_MS);

  return seconds > 0 && <DurationText text={t('apply.seconds', { seconds })} />;
}

function DurationText({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="captionText" isTabular>
      {text}
    </Text>
  );
}
