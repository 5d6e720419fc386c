import type { ReactNode } from 'react';

import { ValueRow } from './ValueRow';
import { useTranslation } from '../../i18n/useTranslation';

interface OptionalValueRowProps {
  title: string;
  value: string | null;
}

/** A copyable monospaced value, or "None" when `value` is null or empty. */
export function OptionalValueRow({ title, value }: OptionalValueRowProps): ReactNode {
  const { t } = useTranslation();

  return value ? (
    <ValueRow title={title} value={value} isMono isCopyable />
  ) : (
    <ValueRow title={title} value={t('common.none')} />
  );
}
