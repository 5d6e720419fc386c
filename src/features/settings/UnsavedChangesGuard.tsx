import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { ConfirmSheet } from '@shared/ui/sheet/ConfirmSheet';

/** While `hasChanges`, every way of going back asks for confirmation first. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        isOpen
        tone="danger"
        title={t('settings.discard.title')}
        message={t('settings.discard.message')}
        confirmLabel={t('settings.discard.confirm')}
        cancelLabel={t('settings.discard.cancel')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
