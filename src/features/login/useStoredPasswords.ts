import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import type { LoginTarget } from '@state/login';
import { servicesAtom } from '@state/services';
import { defaultCredentialAtom, profilesAtom } from '@state/snapshots';

import type { ReadPassword } from './loginState';

export interface StoredPassword {
  source: 'profile' | 'default';
  label: string;
  isInvalidated: boolean;
  readPassword: ReadPassword;
}

/** The stored passwords that the controller may accept, the most likely one first. */
export function useStoredPasswords({ mac, name }: LoginTarget): StoredPassword[] {
  const { t } = useTranslation();
  const { profiles, defaultCredential } = useAtomValue(servicesAtom);
  const [profileId] = useState(() => profiles.findPasswordProfile(mac)?.id);
  const profile = useAtomValue(profilesAtom).find(({ id }) => id === profileId);
  const credential = useAtomValue(defaultCredentialAtom);
  const promptMessage = t('login.unlockPrompt', { name });
  const storedPasswords: StoredPassword[] = [];

  if (profile?.passwordReference) {
    storedPasswords.push({
      source: 'profile',
      label: t('login.useProfilePassword', { name: profile.name }),
      isInvalidated: profile.passwordReference.isInvalidated,
      readPassword: () => profiles.readPassword(profile.id, promptMessage),
    });
  }
  if (credential) {
    storedPasswords.push({
      source: 'default',
      label: t('login.useDefaultPassword'),
      isInvalidated: credential.passwordReference.isInvalidated,
      readPassword: () => defaultCredential.readPassword(promptMessage),
    });
  }
  return storedPasswords;
}
