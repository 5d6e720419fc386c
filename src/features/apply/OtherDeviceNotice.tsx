import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { useAnnouncement } from '@shared/ui/useAnnouncement';

export function OtherDeviceNotice({ hosts }: { hosts: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const title = t('apply.otherDevice.title', { hosts: hosts.join(', ') });
  useAnnouncement(title);

  return <Banner tone="warning" title={title} message={t('apply.otherDevice.message')} />;
}
