import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { Input, type InputProps } from './Input';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface FieldChange {
  /** Shown as "Was …". Omit it for a password. */
  previousValue?: string;
  onUndo: () => void;
}

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  error?: string;
  warning?: string;
  hint?: string;
  /** Marks the field as changed and adds an undo button. */
  change?: FieldChange;
  /** A short derived value, such as a prefix's subnet mask. Large text moves it under the field. */
  trailingText?: string;
  /** An `IconButton` inside the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  warning,
  hint,
  change,
  trailingText,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text aria-hidden variant="label" color="supportingText" style={styles.label}>
          {label}
        </Text>
        {change && <Badge label={t('common.field.changed')} />}
      </View>
      <View style={[styles.box, inputProps.readOnly && styles.readOnlyBox]}>
        <View
          style={[
            styles.border,
            change && styles.changedBorder,
            isFocused && styles.focusedBorder,
            warning !== undefined && styles.warningBorder,
            error !== undefined && styles.errorBorder,
          ]}
        />
        <Input
          aria-label={label}
          accessibilityHint={error ?? warning}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.readOnly && styles.readOnlyInput]}
          {...inputProps}
        />
        {trailingText !== undefined && !hasLargeText && (
          <Text variant="monoCaption" color="captionText" style={styles.trailingText}>
            {trailingText}
          </Text>
        )}
        {change && (
          <IconButton
            icon="arrow-undo-outline"
            label={t('common.field.undo', { label })}
            onPress={change.onUndo}
          />
        )}
        {trailing}
      </View>
      <FieldMessage tone="danger" message={error} />
      <FieldMessage tone="warning" message={warning} />
      {hasLargeText && <FieldMessage message={trailingText} />}
      <PreviousValue value={change?.previousValue} />
      <FieldMessage message={hint} />
    </View>
  );
}

function PreviousValue({ value }: { value: string | undefined }): ReactNode {
  const { t } = useTranslation();

  if (value === undefined) {
    return null;
  }
  const message =
    value === '' ? t('common.field.previouslyEmpty') : t('common.field.previousValue', { value });
  return <FieldMessage message={message} />;
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  // As high as the badge, so that the field stays in place when the badge appears.
  labelLine: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  label: { maxWidth: '100%' },
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  readOnlyBox: { backgroundColor: colors.surfaceInset },
  // A layer of its own, so that a wider border does not move the text.
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  changedBorder: { borderColor: colors.accent },
  focusedBorder: { borderWidth: 2, borderColor: colors.accent },
  warningBorder: { borderColor: colors.warning },
  errorBorder: { borderWidth: 2, borderColor: colors.danger },
  input: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  readOnlyInput: { color: colors.captionText },
  trailingText: { paddingRight: SPACING.lg },
}));
