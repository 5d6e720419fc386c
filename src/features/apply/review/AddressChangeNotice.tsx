import type { ReactNode } from 'react';

import { type ConfigChange, getNewHost, isSwitchToDhcp } from '@controller/config/configChange';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';

export function AddressChangeNotice(change: ConfigChange): ReactNode {
  const { t } = useTranslation();
  const host = getNewHost(change);
  const canReconnect =
    change.previousConfig.security.sshEnabled || change.targetConfig.security.sshEnabled;

  if (!canReconnect || (host === null && !isSwitchToDhcp(change))) {
    return null;
  }
  return (
    <Banner
      icon="swap-horizontal"
      title={t('review.addressChange.title')}
      message={
        host === null ? t('review.addressChange.dhcp') : t('review.addressChange.static', { host })
      }
    />
  );
}
