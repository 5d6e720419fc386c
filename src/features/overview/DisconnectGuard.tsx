import { useNavigationContainerRef } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useSetAtom } from 'jotai';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { ConfirmSheet } from '@shared/ui/sheet/ConfirmSheet';
import { discardDraftAtom } from '@state/configDraft';

/** While mounted, "Disconnect", Android's back button and the iOS swipe ask before they leave. */
export function DisconnectGuard({ editCount }: { editCount: number }): ReactNode {
  const { t } = useTranslation();
  // The screen's own `dispatch` would add its key as `source`, which the root stack does not know.
  const navigation = useNavigationContainerRef();
  const discardDraft = useSetAtom(discardDraftAtom);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      isOpen
      tone="danger"
      icon="log-out-outline"
      title={t('overview.disconnectWithEdits.title')}
      message={t('overview.disconnectWithEdits.message', { count: editCount })}
      confirmLabel={t('overview.disconnectWithEdits.confirm')}
      onConfirm={() => {
        discardDraft();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
