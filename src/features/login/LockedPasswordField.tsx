import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@shared/i18n/useTranslation';
import { SIZE } from '@shared/theme/tokens';
import { TextField } from '@shared/ui/field/TextField';
import { Icon } from '@shared/ui/Icon';

const PASSWORD_MASK = '•'.repeat(12);

/** Replaces the password field while a stored password is selected. It never holds that password. */
export function LockedPasswordField({ error }: { error: string | undefined }): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      readOnly
      isMono
      label={t('login.password')}
      value={PASSWORD_MASK}
      error={error}
      trailing={
        <View style={styles.icon}>
          <Icon name="lock-closed-outline" color="captionText" size={22} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: SIZE.touchTarget, alignItems: 'center' },
});
