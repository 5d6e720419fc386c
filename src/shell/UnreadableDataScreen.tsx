import { useSetAtom } from 'jotai';
import { type ReactNode, useState, useTransition } from 'react';

import type { StoreName } from '@services/storage/storedData';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { FieldMessage } from '@shared/ui/field/FieldMessage';
import { ListSection } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { Screen } from '@shared/ui/screen/Screen';
import { ConfirmSheet } from '@shared/ui/sheet/ConfirmSheet';
import { StatusIcon } from '@shared/ui/StatusIcon';
import { loadStoredDataAtom, resetUnreadableDataAtom } from '@state/storedData';

export function UnreadableDataScreen({
  storeNames,
}: {
  storeNames: readonly StoreName[];
}): ReactNode {
  const { t } = useTranslation();
  const loadStoredData = useSetAtom(loadStoredDataAtom);
  const resetUnreadableData = useSetAtom(resetUnreadableDataAtom);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const [failure, setFailure] = useState<'stillUnreadable' | 'resetFailed'>();
  const [isPending, startTransition] = useTransition();

  // A successful attempt unmounts this screen, so `nextFailure` shows only after a failed one.
  function attemptRecovery(recover: () => Promise<void>, nextFailure: typeof failure): void {
    setIsConfirmationOpen(false);
    setFailure(undefined);
    startTransition(async () => {
      await recover().catch(() => undefined);
      setFailure(nextFailure);
    });
  }

  return (
    <Screen
      footer={
        <>
          <FieldMessage tone="danger" message={failure && t(`shell.unreadableData.${failure}`)} />
          <Button
            label={t('common.retry')}
            isLoading={isPending}
            onPress={() => attemptRecovery(loadStoredData, 'stillUnreadable')}
          />
          <Button
            variant="dangerText"
            label={t('shell.unreadableData.reset')}
            isDisabled={isPending}
            onPress={() => setIsConfirmationOpen(true)}
          />
        </>
      }
    >
      <EmptyState
        graphic={<StatusIcon icon="file-tray-full" tone="warning" />}
        title={t('shell.unreadableData.title')}
        message={t('shell.unreadableData.message')}
      >
        <ListSection title={t('shell.unreadableData.listTitle')}>
          {storeNames.map((name) => (
            <Row key={name} title={t(`shell.stores.${name}.name`)} />
          ))}
        </ListSection>
      </EmptyState>
      <ConfirmSheet
        isOpen={isConfirmationOpen}
        icon="trash-outline"
        tone="danger"
        title={t('shell.unreadableData.confirmTitle')}
        message={t('shell.unreadableData.confirmMessage')}
        confirmLabel={t('shell.unreadableData.confirm')}
        onConfirm={() => attemptRecovery(resetUnreadableData, 'resetFailed')}
        onCancel={() => setIsConfirmationOpen(false)}
      >
        <ListSection>
          {storeNames.map((name) => (
            <Row
              key={name}
              title={t(`shell.stores.${name}.name`)}
              subtitle={t(`shell.stores.${name}.loss`)}
            />
          ))}
        </ListSection>
      </ConfirmSheet>
    </Screen>
  );
}
