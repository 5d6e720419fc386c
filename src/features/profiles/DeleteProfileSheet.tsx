import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import type { SiteProfile } from '@services/profiles/siteProfile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { DeleteSheet } from '@shared/ui/sheet/DeleteSheet';

import { PasswordInUseBanner } from './PasswordInUseBanner';
import { deleteProfileAtom } from './profileActions';

interface DeleteProfileSheetProps {
  profile: SiteProfile;
  onClose: (isDeleted: boolean) => void;
}

export function DeleteProfileSheet({ profile, onClose }: DeleteProfileSheetProps): ReactNode {
  const { t } = useTranslation();
  const deleteProfile = useSetAtom(deleteProfileAtom);

  return (
    <DeleteSheet
      title={t('profiles.deletion.title', { name: profile.name })}
      message={t('profiles.deletion.message')}
      failureMessage={t('profiles.deletion.failed')}
      onDelete={() => deleteProfile(profile.id)}
      onClose={onClose}
    >
      <PasswordInUseBanner profile={profile} />
    </DeleteSheet>
  );
}
