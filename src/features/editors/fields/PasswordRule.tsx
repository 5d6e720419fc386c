import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Icon } from '@shared/ui/Icon';
import { Text } from '@shared/ui/Text';

export function PasswordRule({ rule, isMet }: { rule: string; isMet: boolean }): ReactNode {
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
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  rule: { flex: 1 },
});
