import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { Screen } from '@shared/ui/screen/Screen';
import { StatusIcon } from '@shared/ui/StatusIcon';

/** The error's message is not shown: it is untranslated and can hold anything that was typed. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button label={t('common.retry')} onPress={() => void retry()} />}>
      <EmptyState
        graphic={<StatusIcon icon="alert" tone="danger" />}
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
      />
    </Screen>
  );
}
