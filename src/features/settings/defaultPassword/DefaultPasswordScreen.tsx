import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { StoredPasswordRow } from '@features/storedPassword/StoredPasswordRow';
import { useHasScreenLock } from '@features/storedPassword/useHasScreenLock';
import type { DefaultCredential } from '@services/credentials/defaultCredential';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { ListSection } from '@shared/ui/list/ListSection';
import { NavigationRow } from '@shared/ui/list/NavigationRow';
import { ValueRow } from '@shared/ui/list/ValueRow';
import { Screen } from '@shared/ui/screen/Screen';
import { DeleteSheet } from '@shared/ui/sheet/DeleteSheet';
import { StatusIcon } from '@shared/ui/StatusIcon';
import { useOpenSystemSettings } from '@shared/ui/useOpenSystemSettings';
import { servicesAtom } from '@state/services';
import { defaultCredentialAtom } from '@state/snapshots';

function openPasswordForm(): void {
  router.navigate('/settings/default-password/edit');
}

function SystemSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const openAppSettings = useOpenSystemSettings();

  return <Button label={t('common.openPhoneSettings')} onPress={openAppSettings} />;
}

export function DefaultPasswordScreen(): ReactNode {
  const credential = useAtomValue(defaultCredentialAtom);
  const hasScreenLock = useHasScreenLock();

  return credential ? (
    <StoredCredential credential={credential} hasScreenLock={hasScreenLock} />
  ) : (
    <MissingCredential hasScreenLock={hasScreenLock} />
  );
}

function MissingCredential({ hasScreenLock }: { hasScreenLock: boolean }): ReactNode {
  const { t } = useTranslation();
  const reason = hasScreenLock ? 'none' : 'noScreenLock';

  return (
    <Screen
      title={t('settings.defaultPassword.title')}
      onBack={goBack}
      footer={
        hasScreenLock ? (
          <Button label={t('settings.defaultPassword.none.action')} onPress={openPasswordForm} />
        ) : (
          <SystemSettingsButton />
        )
      }
    >
      <EmptyState
        graphic={
          hasScreenLock ? (
            <StatusIcon icon="key" tone="accent" />
          ) : (
            <StatusIcon icon="lock-open" tone="warning" />
          )
        }
        title={t(`settings.defaultPassword.${reason}.title`)}
        message={t(`settings.defaultPassword.${reason}.message`)}
      />
    </Screen>
  );
}

interface StoredCredentialProps {
  credential: DefaultCredential;
  hasScreenLock: boolean;
}

function StoredCredential({ credential, hasScreenLock }: StoredCredentialProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { defaultCredential } = useAtomValue(servicesAtom);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { isInvalidated, updatedAtMs } = credential.passwordReference;

  return (
    <Screen
      title={t('settings.defaultPassword.title')}
      onBack={goBack}
      footer={
        <>
          {hasScreenLock ? (
            <Button
              label={t(
                `settings.defaultPassword.${isInvalidated ? 'invalidated.action' : 'replace'}`,
              )}
              onPress={openPasswordForm}
            />
          ) : (
            <SystemSettingsButton />
          )}
          <Button
            variant="dangerText"
            label={t('common.delete')}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </>
      }
    >
      <CredentialBanner hasScreenLock={hasScreenLock} isInvalidated={isInvalidated} />
      <ListSection>
        <NavigationRow
          isMono
          title={t('settings.defaultPassword.username')}
          value={credential.username}
          onPress={() => router.navigate('/settings/default-password/username')}
        />
        {hasScreenLock && !isInvalidated && (
          <StoredPasswordRow
            readPassword={() =>
              defaultCredential.readPassword(t('settings.defaultPassword.revealPrompt'))
            }
          />
        )}
        <ValueRow title={t('settings.defaultPassword.storedAt')} value={formatDate(updatedAtMs)} />
      </ListSection>
      {isDeleteSheetOpen && (
        <DeleteSheet
          title={t('settings.defaultPassword.deleteTitle')}
          message={t('settings.defaultPassword.deleteMessage')}
          failureMessage={t('settings.defaultPassword.deleteFailed')}
          onDelete={() => defaultCredential.deleteCredential()}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

interface CredentialBannerProps {
  hasScreenLock: boolean;
  isInvalidated: boolean;
}

function CredentialBanner({ hasScreenLock, isInvalidated }: CredentialBannerProps): ReactNode {
  const { t } = useTranslation();
  const passwordStatus = isInvalidated ? 'invalidated' : 'stored';
  const status = hasScreenLock ? passwordStatus : 'noScreenLock';

  return (
    <Banner
      tone={status === 'stored' ? 'success' : 'warning'}
      icon={status === 'stored' ? 'lock-closed-outline' : undefined}
      title={t(`settings.defaultPassword.${status}.title`)}
      message={t(`settings.defaultPassword.${status}.message`)}
    />
  );
}
