import { useSetAtom } from 'jotai';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { ConfirmSheet } from '@shared/ui/sheet/ConfirmSheet';
import { discardDraftAtom } from '@state/configDraft';

export function DiscardEditsButton({ editCount }: { editCount: number }): ReactNode {
  const { t } = useTranslation();
  const discardDraft = useSetAtom(discardDraftAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        label={t('overview.discard.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        tone="danger"
        icon="trash-outline"
        title={t('overview.discard.title', { count: editCount })}
        message={t('overview.discard.message')}
        confirmLabel={t('overview.discard.confirm')}
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
