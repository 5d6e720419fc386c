import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { TrustedHost } from '@services/trustedHosts';
import { useTranslation } from '@shared/i18n/useTranslation';
import { DeleteSheet } from '@shared/ui/sheet/DeleteSheet';
import { servicesAtom } from '@state/services';

interface ForgetHostSheetProps {
  host: TrustedHost;
  onClose: (isForgotten: boolean) => void;
}

export function ForgetHostSheet({ host, onClose }: ForgetHostSheetProps): ReactNode {
  const { t } = useTranslation();
  const { trustedHosts } = useAtomValue(servicesAtom);

  return (
    <DeleteSheet
      title={t('settings.trusted.forgetTitle')}
      message={t('settings.trusted.forgetMessage', { name: host.name })}
      confirmLabel={t('settings.trusted.forget')}
      failureMessage={t('settings.trusted.forgetFailed')}
      onDelete={() => trustedHosts.forgetHost(host.mac)}
      onClose={onClose}
    />
  );
}
