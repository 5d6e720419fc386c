import { type ReactNode, useEffect, useState } from 'react';

import type { ParsedProfile } from '@services/profiles/parseProfileInputs';
import type { ProfileInputs } from '@services/profiles/profileInputs';
import type { SiteProfile } from '@services/profiles/siteProfile';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { FieldMessage } from '@shared/ui/field/FieldMessage';
import { Screen } from '@shared/ui/screen/Screen';
import { UnsavedChangesGuard } from '@shared/ui/screen/UnsavedChangesGuard';

import { ProfileFields } from './ProfileFields';
import { ReplacePasswordSheet } from './ReplacePasswordSheet';
import type { SourceRun } from './sourceRun';
import { useProfileForm } from './useProfileForm';
import { useProfileSave } from './useProfileSave';
import { usePasswordControllerCount } from '../usePasswordControllerCount';

interface ProfileFormProps {
  /** Null creates a profile. */
  profile: SiteProfile | null;
  sourceRun: SourceRun | null;
  initialInputs: ProfileInputs;
}

export function ProfileForm({ profile, sourceRun, initialInputs }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const profileId = profile?.id ?? null;
  const { form, hasChanges, blockingErrorCount, validateForm } = useProfileForm(
    profileId,
    initialInputs,
  );
  const { status, startSave } = useProfileSave(profileId, sourceRun);
  const isPasswordInUse = usePasswordControllerCount(profileId) > 0;
  const [profileToConfirm, setProfileToConfirm] = useState<ParsedProfile | null>(null);

  // In an effect, so that the guard has rendered without changes before the screen closes.
  useEffect(() => {
    if (status === 'stored') {
      goBack();
    }
  }, [status]);

  function submitForm(): void {
    const parsedProfile = validateForm();
    if (!parsedProfile) {
      return;
    }
    if (parsedProfile.newPassword !== null && isPasswordInUse) {
      setProfileToConfirm(parsedProfile);
    } else {
      void startSave(parsedProfile);
    }
  }

  function getFailureMessage(): string | undefined {
    if (blockingErrorCount > 0) {
      return t('profiles.form.errorCount', { count: blockingErrorCount });
    }
    return status === 'canceled' || status === 'noScreenLock' || status === 'failed'
      ? t(`settings.defaultPassword.saveErrors.${status}`)
      : undefined;
  }

  return (
    <Screen
      title={t(profile ? 'profiles.form.editTitle' : 'profiles.form.newTitle')}
      onBack={goBack}
      footer={
        <>
          <FieldMessage tone="danger" message={getFailureMessage()} />
          <Button label={t('common.save')} isLoading={status === 'saving'} onPress={submitForm} />
        </>
      }
    >
      <ProfileFields form={form} profile={profile} />
      {profile && profileToConfirm && (
        <ReplacePasswordSheet
          profile={profile}
          onConfirm={() => {
            setProfileToConfirm(null);
            void startSave(profileToConfirm);
          }}
          onCancel={() => setProfileToConfirm(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges && status !== 'stored'} />
    </Screen>
  );
}
