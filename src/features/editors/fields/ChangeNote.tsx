import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InputField } from '@controller/config/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Badge } from '@shared/ui/Badge';
import { IconButton } from '@shared/ui/IconButton';
import { Text } from '@shared/ui/Text';

import type { FieldGroupProps } from '../fieldGroup';
import { getFieldLabel } from '../fieldText';

interface ChangeNoteProps {
  form: FieldGroupProps;
  field: InputField;
}

/** The "Changed" mark, old value and undo button of a field that is not a single text input. */
export function ChangeNote({ form, field }: ChangeNoteProps): ReactNode {
  const { t } = useTranslation();
  const change = form.changes?.[field];

  if (!change) {
    return null;
  }
  return (
    <View style={styles.line}>
      <View style={styles.note}>
        <Badge label={t('common.field.changed')} />
        <Text variant="caption" color="captionText" style={styles.previousValue}>
          {change.previousValue
            ? t('common.field.previousValue', { value: change.previousValue })
            : t('common.field.previouslyEmpty')}
        </Text>
      </View>
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.field.undo', { label: getFieldLabel(t, field) })}
        onPress={change.onUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
    paddingLeft: SPACING.xs,
  },
  note: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
    paddingVertical: SPACING.xs,
  },
  previousValue: { maxWidth: '100%' },
});
