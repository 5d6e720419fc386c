import type { ReactNode } from 'react';

import type { SiteProfile } from '@services/profiles/siteProfile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ConfirmSheet } from '@shared/ui/sheet/ConfirmSheet';

import { PasswordInUseBanner } from '../PasswordInUseBanner';

interface ReplacePasswordSheetProps {
  profile: SiteProfile;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReplacePasswordSheet({
  profile,
  ...callbacks
}: ReplacePasswordSheetProps): ReactNode {
  const { t } = useTranslation();
  const isReentry = profile.passwordReference?.isInvalidated;
  const kind = isReentry ? 'reentry' : 'replacement';

  return (
    <ConfirmSheet
      {...callbacks}
      isOpen
      icon="key-outline"
      tone={isReentry ? 'warning' : 'danger'}
      title={t(`profiles.password.${kind}.title`)}
      message={t(`profiles.password.${kind}.message`)}
      confirmLabel={t(
        isReentry ? 'profiles.password.reentry.confirm' : 'settings.defaultPassword.replace',
      )}
    >
      <PasswordInUseBanner profile={profile} />
    </ConfirmSheet>
  );
}
