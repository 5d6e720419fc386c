import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { returnToDiscovery } from '@shared/returnToDiscovery';
import { Button } from '@shared/ui/Button';
import { sessionAtom } from '@state/session';

import type { RecordCheckControls } from './useRecordCheck';

interface CheckActionsProps extends RecordCheckControls {
  onOpenOverview: () => void;
}

export function CheckActions({
  state,
  compareRecord,
  retryCheck,
  onOpenOverview,
}: CheckActionsProps): ReactNode {
  const { t } = useTranslation();
  const isSessionExpired = useAtomValue(sessionAtom)?.status === 'expired';
  const discoveryProps = {
    label: t('history.check.backToControllers'),
    onPress: returnToDiscovery,
  };
  const overviewProps = { label: t('history.check.openOverview'), onPress: onOpenOverview };

  switch (state.status) {
    case 'reading':
      return <Button variant="secondary" label={t('common.cancel')} onPress={returnToDiscovery} />;
    case 'verified':
      return (
        <>
          <Button {...discoveryProps} />
          <Button variant="text" {...overviewProps} />
        </>
      );
    case 'mismatch':
      return (
        <>
          <Button {...overviewProps} />
          <Button variant="text" {...discoveryProps} />
        </>
      );
    case 'passwordUnconfirmed':
      // Neither answer is the primary button, so that a habitual tap verifies nothing.
      return (
        <>
          {(['new', 'old'] as const).map((loginPassword) => (
            <Button
              key={loginPassword}
              variant="secondary"
              label={t(`history.check.passwordUnconfirmed.${loginPassword}`)}
              onPress={() =>
                void compareRecord({ activeConfig: state.activeConfig, loginPassword })
              }
            />
          ))}
          <Button
            variant="text"
            label={t('history.check.passwordUnconfirmed.unsure')}
            onPress={returnToDiscovery}
          />
        </>
      );
    case 'readFailed':
    case 'saveFailed':
      return (
        <>
          {isSessionExpired ? (
            <Button label={t('common.logInAgain')} onPress={() => router.replace('/login')} />
          ) : (
            <Button label={t('common.retry')} onPress={retryCheck} />
          )}
          <Button variant="text" {...discoveryProps} />
        </>
      );
  }
}
