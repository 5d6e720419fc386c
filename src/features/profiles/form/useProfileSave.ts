import { useAtomValue, useSetAtom } from 'jotai';
import { useRef, useState } from 'react';

import type { ProfileUsage } from '@services/history/historyStore';
import type { ParsedProfile } from '@services/profiles/parseProfileInputs';
import type { SaveProfileResult } from '@services/profiles/profileStore';
import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { useToast } from '@shared/ui/Toast';
import { servicesAtom } from '@state/services';

import type { SourceRun } from './sourceRun';
import { saveProfileAtom } from '../profileActions';

type SaveOutcome = SaveProfileResult['status'] | 'failed';

interface ProfileSave {
  status: 'idle' | 'saving' | SaveOutcome;
  /** Never rejects. Does nothing during a save or after a successful one. */
  startSave: (parsedProfile: ParsedProfile) => Promise<void>;
}

export function useProfileSave(profileId: string | null, sourceRun: SourceRun | null): ProfileSave {
  const { t } = useTranslation();
  const showToast = useToast();
  const { history } = useAtomValue(servicesAtom);
  const saveProfile = useSetAtom(saveProfileAtom);
  const [status, setStatus] = useState<ProfileSave['status']>('idle');
  // A second tap can arrive before the first has caused a render.
  const isLockedRef = useRef(false);

  async function linkSourceRun(usage: ProfileUsage, savedPassword: string | null): Promise<void> {
    if (sourceRun?.recordId) {
      const isRunPassword = savedPassword === sourceRun.config.security.newPassword;
      const passwordId = isRunPassword ? usage.passwordId : null;
      await history.linkRecordToProfile(sourceRun.recordId, { ...usage, passwordId });
    }
  }

  async function storeProfile({ settings, newPassword }: ParsedProfile): Promise<SaveOutcome> {
    const { name } = settings;
    const promptMessage = t('profiles.password.savePrompt', { name });
    const result = await saveProfile({ profileId, settings, newPassword }, promptMessage);
    if (result.status === 'stored') {
      const usage = { id: result.profileId, name, passwordId: result.passwordId };
      await linkSourceRun(usage, newPassword).then(
        () => showToast({ message: t('profiles.form.saved') }),
        () => showToast({ message: t('profiles.form.notLinked'), isError: true }),
      );
    }
    return result.status;
  }

  async function startSave(parsedProfile: ParsedProfile): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setStatus('saving');
    const outcome = await storeProfile(parsedProfile).catch((): SaveOutcome => 'failed');
    isLockedRef.current = outcome === 'stored';
    playHaptic(outcome === 'stored' ? 'success' : 'error');
    setStatus(outcome);
  }

  return { status, startSave };
}
