import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useState } from 'react';

import { StoredPasswordRow } from '@features/storedPassword/StoredPasswordRow';
import { useHasScreenLock } from '@features/storedPassword/useHasScreenLock';
import type { SiteProfile } from '@services/profiles/siteProfile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { ValueRow } from '@shared/ui/list/ValueRow';
import { DeleteSheet } from '@shared/ui/sheet/DeleteSheet';
import { servicesAtom } from '@state/services';

import { PasswordInUseBanner } from '../PasswordInUseBanner';
import { deleteProfilePasswordAtom } from '../profileActions';
import { openProfileForm } from '../profileRoutes';
import { usePasswordControllerCount } from '../usePasswordControllerCount';

export function PasswordSection({ profile }: { profile: SiteProfile }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const deletePassword = useSetAtom(deleteProfilePasswordAtom);
  const controllerCount = usePasswordControllerCount(profile.id);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <ListSection title={t('profiles.password.title')}>
      {profile.passwordReference ? (
        <>
          <PasswordRow profile={profile} />
          <ValueRow
            title={t('profiles.password.controllerCount')}
            value={formatNumber(controllerCount)}
          />
          <Row
            title={t('profiles.password.deletion.action')}
            titleColor="danger"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </>
      ) : (
        <Row title={t('profiles.password.none')} titleColor="captionText" />
      )}
      {isDeleteSheetOpen && (
        <DeleteSheet
          title={t('profiles.password.deletion.title')}
          message={t('profiles.password.deletion.message')}
          failureMessage={t('settings.defaultPassword.deleteFailed')}
          onDelete={() => deletePassword(profile.id)}
          onClose={() => setIsDeleteSheetOpen(false)}
        >
          <PasswordInUseBanner profile={profile} />
        </DeleteSheet>
      )}
    </ListSection>
  );
}

/** The masked password, or the reason why it cannot be revealed. */
function PasswordRow({ profile }: { profile: SiteProfile }): ReactNode {
  const { t } = useTranslation();
  const { profiles } = useAtomValue(servicesAtom);
  const hasScreenLock = useHasScreenLock();
  const { id, name, passwordReference } = profile;

  if (hasScreenLock && !passwordReference?.isInvalidated) {
    const promptMessage = t('profiles.password.unlockPrompt', { name });
    return <StoredPasswordRow readPassword={() => profiles.readPassword(id, promptMessage)} />;
  }
  const reason = hasScreenLock ? 'invalidated' : 'noScreenLock';
  return (
    <Row
      title={t(`settings.defaultPassword.${reason}.title`)}
      titleColor="warning"
      subtitle={t(`settings.defaultPassword.${reason}.message`)}
      hasChevron={hasScreenLock}
      onPress={hasScreenLock ? () => openProfileForm(id, 'security.newPassword') : undefined}
    />
  );
}
