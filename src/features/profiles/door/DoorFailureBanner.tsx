import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';

import type { DoorFailure } from './useDoorSubmission';

const TITLE_KEYS = {
  canceled: 'login.failure.unlockCanceled.title',
  noScreenLock: 'login.failure.noScreenLock.title',
  invalidated: 'login.failure.passwordInvalidated.title',
  unreadable: 'login.failure.passwordUnreadable.title',
  clockNotSet: 'overview.clock.setFailed.title',
} as const satisfies Record<DoorFailure, string>;

interface DoorFailureBannerProps {
  failure: DoorFailure;
  onSkipPassword: () => void;
}

export function DoorFailureBanner({ failure, onSkipPassword }: DoorFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const skipAction = { label: t('profiles.door.submitWithoutPassword'), onPress: onSkipPassword };

  return (
    <Banner
      tone="danger"
      title={t(TITLE_KEYS[failure])}
      message={t(`profiles.door.failures.${failure}`)}
      action={failure === 'clockNotSet' ? undefined : skipAction}
    />
  );
}
