import type { ReactNode } from 'react';

import type { HistoryRecord } from '@services/history/historyRecord';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Text } from '@shared/ui/Text';

/** The old and the new address, or one address if the run kept it. */
export function AddressChange({ record }: { record: HistoryRecord }): ReactNode {
  const { t } = useTranslation();
  const { oldAddress } = record;
  const newAddress = record.newAddress ?? t('editors.modes.dhcp');
  const isChanged = oldAddress !== newAddress;

  return (
    <Text
      variant="monoSmall"
      color="supportingText"
      aria-label={isChanged ? t('history.addressChange', { oldAddress, newAddress }) : undefined}
    >
      {isChanged ? `${oldAddress} → ${newAddress}` : newAddress}
    </Text>
  );
}
