import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';

import { runRecordAtom } from './form/sourceRun';

/** Absent once the run belongs to a profile. */
export function SaveAsProfileButton(): ReactNode {
  const { t } = useTranslation();
  const record = useAtomValue(runRecordAtom);

  return (
    !record?.profile && (
      <Button
        variant="secondary"
        icon="business-outline"
        label={t('profiles.saveFromRun')}
        onPress={() => router.navigate('/profiles/new')}
      />
    )
  );
}
