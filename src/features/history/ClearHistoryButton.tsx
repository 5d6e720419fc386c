import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { DeleteSheet } from '@shared/ui/sheet/DeleteSheet';
import { ToolbarButton } from '@shared/ui/ToolbarButton';
import { servicesAtom } from '@state/services';
import { unresolvedRecordsAtom } from '@state/snapshots';

export function ClearHistoryButton(): ReactNode {
  const { t } = useTranslation();
  const { history } = useAtomValue(servicesAtom);
  const unresolvedCount = useAtomValue(unresolvedRecordsAtom).length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ToolbarButton
        icon="trash-outline"
        label={t('history.clear.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DeleteSheet
          title={t('history.clear.title')}
          message={t('history.clear.message')}
          confirmLabel={t('history.clear.action')}
          failureMessage={t('history.clear.failed')}
          onDelete={() => history.clearHistory()}
          onClose={() => setIsSheetOpen(false)}
        >
          {unresolvedCount > 0 && (
            <Banner
              tone="warning"
              title={t('history.unresolved.count', { count: unresolvedCount })}
              message={t('history.unresolvedLoss')}
            />
          )}
        </DeleteSheet>
      )}
    </>
  );
}
