import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { playHaptic } from '../../theme/haptics';
import { useToast } from '../Toast';

interface DeleteSheetProps {
  title: string;
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  /** Shown if `onDelete` rejects. The sheet then stays open. */
  failureMessage: string;
  onDelete: () => Promise<void>;
  onClose: (isDeleted: boolean) => void;
  children?: ReactNode;
}

/** Asks for confirmation, then deletes. It is open while it is mounted. */
export function DeleteSheet({
  confirmLabel,
  failureMessage,
  onDelete,
  onClose,
  ...sheetProps
}: DeleteSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  function confirmDeletion(): void {
    setIsDeleting(true);
    onDelete().then(
      () => {
        playHaptic('success');
        onClose(true);
      },
      () => {
        playHaptic('error');
        setIsDeleting(false);
        showToast({ message: failureMessage, isError: true });
      },
    );
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      icon="trash-outline"
      tone="danger"
      confirmLabel={confirmLabel ?? t('common.delete')}
      isConfirming={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={() => onClose(false)}
    />
  );
}
