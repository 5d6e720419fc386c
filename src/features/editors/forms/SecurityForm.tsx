import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import type { ControllerConfig } from '@controller/config/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { draftProfileAtom, revertFieldsAtom } from '@state/configDraft';

import { SwitchField } from '../fields/SwitchField';
import { NewPasswordFields } from '../groups/NewPasswordFields';
import { useEditorForm } from '../useEditorForm';

const PASSWORD_FIELDS = ['security.newPassword', 'security.passwordConfirmation'] as const;

export function SecurityForm({ activeConfig }: { activeConfig: ControllerConfig }): ReactNode {
  const { t } = useTranslation();
  const form = useEditorForm(activeConfig, PASSWORD_FIELDS);
  const profile = useAtomValue(draftProfileAtom);
  const revertFields = useSetAtom(revertFieldsAtom);

  return (
    <>
      {/* A field would reveal the stored password without device authentication. */}
      {profile?.passwordId ? (
        <Banner
          icon="lock-closed-outline"
          title={t('editors.profilePassword.title', { name: profile.name })}
          message={t('editors.profilePassword.message')}
          action={{
            label: t('editors.profilePassword.remove'),
            onPress: () => revertFields(PASSWORD_FIELDS),
          }}
        />
      ) : (
        <NewPasswordFields {...form} hint={t('editors.hints.newPassword')} />
      )}
      <SwitchField form={form} field="security.sshEnabled" hint={t('editors.hints.sshEnabled')} />
    </>
  );
}
