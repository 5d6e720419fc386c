import type { ReactNode } from 'react';

import type { NotVerifiedOutcome } from '@controller/apply/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';

import { AccessDetails } from './AccessDetails';
import { ResultScreen } from './ResultScreen';
import { RetryButtons } from './RetryButtons';
import { OtherDeviceNotice } from '../OtherDeviceNotice';

export function NotVerifiedResult({ outcome }: { outcome: NotVerifiedOutcome }): ReactNode {
  const { t } = useTranslation();
  const { reason, otherDeviceHosts } = outcome;

  return (
    <ResultScreen
      tone="warning"
      title={t('apply.notVerified.title')}
      message={t(`apply.notVerified.reasons.${reason}`)}
      footer={<RetryButtons retryLabel={t('apply.checkAgain')} />}
    >
      <AccessDetails access={outcome} />
      <Banner
        tone="neutral"
        title={t('apply.notVerified.storedTitle')}
        message={t('apply.notVerified.storedMessage')}
      />
      {otherDeviceHosts.length > 0 && <OtherDeviceNotice hosts={otherDeviceHosts} />}
    </ResultScreen>
  );
}
