import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { retryApplyAtom } from '@state/apply';

import { returnToOverview } from '../returnToOverview';

export function RetryButtons({ retryLabel }: { retryLabel: string }): ReactNode {
  const { t } = useTranslation();
  const retryApply = useSetAtom(retryApplyAtom);

  return (
    <>
      <Button label={retryLabel} onPress={() => void retryApply()} />
      <Button variant="text" label={t('common.back')} onPress={returnToOverview} />
    </>
  );
}
