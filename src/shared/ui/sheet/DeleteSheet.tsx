import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { playHaptic } from '../../theme/haptics';
import { Banner } from '../Banner';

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
  children,
  ...sheetProps
}: DeleteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  function confirmDeletion(): void {
    setStatus('deleting');
    onDelete().then(
      () => {
        playHaptic('success');
        onClose(true);
      },
      () => {
        playHaptic('error');
        setStatus('failed');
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
      isConfirming={status === 'deleting'}
      onConfirm={confirmDeletion}
      onCancel={() => onClose(false)}
    >
      {children}
      {status === 'failed' && <Banner tone="danger" title={failureMessage} />}
    </ConfirmSheet>
  );
}
