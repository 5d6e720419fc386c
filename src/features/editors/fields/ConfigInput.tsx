import { type ReactNode, useState } from 'react';

import { normalizeInput } from '@controller/config/configInputs';
import { getFieldSection } from '@controller/config/fields';
import { isInputUnfinished } from '@controller/config/isInputUnfinished';
import { useTranslation } from '@shared/i18n/useTranslation';
import { PasswordField } from '@shared/ui/field/PasswordField';
import { TextField, type TextFieldProps } from '@shared/ui/field/TextField';

import { type FieldGroupProps, type FieldWithInput, findIssue, getInputName } from '../fieldGroup';
import { getIssueMessage } from '../fieldText';

interface ConfigInputProps extends TextFieldProps {
  form: FieldGroupProps;
  field: FieldWithInput<string | string[]>;
  /** The entry of a list field. */
  index?: number;
  onChangeText: (text: string) => void;
}

/** One text input with its error and warning. It normalizes typed text when it loses focus. */
export function ConfigInput({
  form,
  field,
  index,
  change,
  onChangeText,
  onBlur,
  ...textFieldProps
}: ConfigInputProps): ReactNode {
  const { t } = useTranslation();
  // Focus alone is not typing: it neither hides an error nor normalizes the controller's own value.
  const [isTyping, setIsTyping] = useState(false);
  const error = findIssue(form.errors, field, index);
  const warning = findIssue(form.warnings, field, index);
  const isErrorVisible = error && !(isTyping && isInputUnfinished(error, form.values));
  const FieldComponent = getFieldSection(field) === 'security' ? PasswordField : TextField;

  function undoChange(): void {
    setIsTyping(false);
    change?.onUndo();
  }

  return (
    <FieldComponent
      {...textFieldProps}
      {...form.chain.getFieldProps(getInputName(field, index))}
      isMono
      error={isErrorVisible ? getIssueMessage(t, error) : undefined}
      warning={warning && !error && !isTyping ? getIssueMessage(t, warning) : undefined}
      change={change && { ...change, onUndo: undoChange }}
      onChangeText={(text) => {
        setIsTyping(true);
        onChangeText(text);
      }}
      onBlur={(event) => {
        onBlur?.(event);
        if (isTyping) {
          setIsTyping(false);
          form.onChange(normalizeInput(form.values, field));
        }
      }}
    />
  );
}
