import { type ReactNode, useState } from 'react';

import { getIssueMessage } from '@features/editors/fieldText';
import {
  isProfileInputUnfinished,
  type ProfileOnlyError,
} from '@services/profiles/parseProfileInputs';
import { normalizeProfileInput } from '@services/profiles/profileInputs';
import type { Translate } from '@shared/i18n/translate';
import { useTranslation } from '@shared/i18n/useTranslation';
import { TextField, type TextFieldProps } from '@shared/ui/field/TextField';

import type { ProfileGroupProps } from './useProfileForm';

interface ProfileTextFieldProps extends Partial<TextFieldProps> {
  form: ProfileGroupProps;
  field: ProfileOnlyError['field'];
}

function getErrorMessage(t: Translate, error: ProfileOnlyError): string {
  switch (error.code) {
    case 'nameTooLong':
      return t('editors.issues.hostnameTooLong', error.params);
    case 'rangeOutsideSubnet':
      return t('profiles.issues.rangeOutsideSubnet', error.params);
    case 'duplicateName':
    case 'rangeReversed':
      return t(`profiles.issues.${error.code}`);
    default:
      return getIssueMessage(t, error);
  }
}

/** The counterpart of `ConfigTextField` for the fields that only a profile has. */
export function ProfileTextField({ form, field, ...inputProps }: ProfileTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const error = form.profileErrors.find((candidate) => candidate.field === field);
  const isErrorVisible = error && !(isTyping && isProfileInputUnfinished(error, form.values));

  return (
    <TextField
      {...inputProps}
      {...form.chain.getFieldProps(field)}
      label={t(`profiles.fields.${field}`)}
      value={form.values[field]}
      error={isErrorVisible ? getErrorMessage(t, error) : undefined}
      onChangeText={(text) => {
        setIsTyping(true);
        form.onChange({ [field]: text });
      }}
      onBlur={() => {
        setIsTyping(false);
        form.onChange(normalizeProfileInput(form.values, field));
      }}
    />
  );
}
