import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getPasswordChecklist,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@controller/config/password';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Icon } from '@shared/ui/Icon';
import { Text } from '@shared/ui/Text';

interface PasswordChecklistProps {
  password: string;
  confirmation: string;
}

export function PasswordChecklist({ password, confirmation }: PasswordChecklistProps): ReactNode {
  const { t } = useTranslation();
  const checklist = getPasswordChecklist(password, confirmation);
  const lengthRule = t('editors.passwordChecklist.hasValidLength', {
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_LENGTH,
  });

  return (
    <View style={styles.list}>
      <RuleLine rule={lengthRule} isMet={checklist.hasValidLength} />
      <RuleLine rule={t('editors.passwordChecklist.hasLetter')} isMet={checklist.hasLetter} />
      <RuleLine rule={t('editors.passwordChecklist.hasDigit')} isMet={checklist.hasDigit} />
      <RuleLine rule={t('editors.passwordChecklist.isConfirmed')} isMet={checklist.isConfirmed} />
    </View>
  );
}

function RuleLine({ rule, isMet }: { rule: string; isMet: boolean }): ReactNode {
  const { t } = useTranslation();
  const color = isMet ? 'success' : 'captionText';

  return (
    <View
      accessible
      aria-label={t(`editors.passwordChecklist.${isMet ? 'met' : 'unmet'}`, { rule })}
      style={styles.line}
    >
      <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} color={color} size={18} />
      <Text variant="caption" color={color} style={styles.rule}>
        {rule}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rule: { flex: 1 },
});
