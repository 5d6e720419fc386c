import type { ReactNode } from 'react';

import { Sheet, type SheetProps } from './Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'onDismiss'> {
  confirmLabel: string;
  cancelLabel?: string;
  isConfirming?: boolean;
  onConfirm: () => void;
  /** Also called when the user dismisses the sheet. */
  onCancel: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isConfirming,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      onDismiss={onCancel}
      footer={
        <>
          <Button
            variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isConfirming}
            onPress={onConfirm}
          />
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </>
      }
    />
  );
}
