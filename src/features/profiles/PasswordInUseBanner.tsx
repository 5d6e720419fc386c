import type { ReactNode } from 'react';

import type { SiteProfile } from '@services/profiles/siteProfile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';

import { usePasswordControllerCount } from './usePasswordControllerCount';

/** Warns before the password is replaced or deleted. Renders nothing if no controller has it. */
export function PasswordInUseBanner({ profile }: { profile: SiteProfile }): ReactNode {
  const { t } = useTranslation();
  const count = usePasswordControllerCount(profile.id);
  const isAlreadyErased = profile.passwordReference?.isInvalidated;

  return (
    count > 0 && (
      <Banner
        tone="warning"
        icon="key-outline"
        title={t('profiles.password.inUse.title', { count })}
        message={isAlreadyErased ? undefined : t('profiles.password.inUse.message', { count })}
      />
    )
  );
}
