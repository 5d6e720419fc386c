import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { Screen } from '@shared/ui/screen/Screen';

import { useRouteProfile } from '../useRouteProfile';
import { HistorySection } from './HistorySection';
import { PasswordSection } from './PasswordSection';
import { SettingSections } from './SettingSections';
import { DeleteProfileSheet } from '../DeleteProfileSheet';
import { openProfileForm } from '../profileRoutes';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useRouteProfile();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function closeDeleteSheet(isDeleted: boolean): void {
    setIsDeleteSheetOpen(false);
    if (isDeleted) {
      goBack();
    }
  }

  if (!profile) {
    return <Redirect href="/profiles" />;
  }
  return (
    <Screen
      titleVariant="large"
      title={profile.name}
      subtitle={t('profiles.detail.subtitle')}
      onBack={goBack}
      footer={
        <Button label={t('profiles.detail.edit')} onPress={() => openProfileForm(profile.id)} />
      }
    >
      <SettingSections profile={profile} />
      <PasswordSection profile={profile} />
      <HistorySection profile={profile} />
      <Button
        variant="dangerText"
        label={t('profiles.deletion.action')}
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      {isDeleteSheetOpen && <DeleteProfileSheet profile={profile} onClose={closeDeleteSheet} />}
    </Screen>
  );
}
