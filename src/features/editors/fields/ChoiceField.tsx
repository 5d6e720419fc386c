import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InputField } from '@controller/config/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { FieldMessage } from '@shared/ui/field/FieldMessage';

import { ChangeNote } from './ChangeNote';
import { type FieldGroupProps, findIssue } from '../fieldGroup';
import { getIssueMessage } from '../fieldText';

interface ChoiceFieldProps {
  form: FieldGroupProps;
  field: InputField;
  /** A switch, segmented control or picker row. */
  children: ReactNode;
}

/** Puts the error, warning and change of `field` under its control. */
export function ChoiceField({ form, field, children }: ChoiceFieldProps): ReactNode {
  const { t } = useTranslation();
  const error = findIssue(form.errors, field);
  const warning = findIssue(form.warnings, field);

  return (
    <View style={styles.field}>
      {children}
      <FieldMessage tone="danger" message={error && getIssueMessage(t, error)} />
      <FieldMessage tone="warning" message={warning && getIssueMessage(t, warning)} />
      <ChangeNote form={form} field={field} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
