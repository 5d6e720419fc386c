import type { ConfigWarning, FieldError } from '@controller/config/issues';
import type { ConfigField, ConfigValue, InputField, NetworkConfig } from '@controller/config/types';
import type { Translate } from '@shared/i18n/translate';

export function getFieldLabel(t: Translate, field: InputField): string {
  return t(`editors.fields.${field}`);
}

/** For example `IP address, Gateway`. */
export function formatFieldLabels(t: Translate, fields: readonly InputField[]): string {
  return fields.map((field) => getFieldLabel(t, field)).join(', ');
}

export function formatFieldValue(
  t: Translate,
  field: ConfigField,
  value: ConfigValue,
  emptyText = t('common.none'),
): string {
  if (typeof value === 'boolean') {
    return t(value ? 'common.on' : 'common.off');
  }
  if (field === 'network.mode') {
    return t(value === 'dhcp' ? 'editors.modes.dhcp' : 'editors.modes.static');
  }
  const text = Array.isArray(value) ? value.filter(Boolean).join(', ') : String(value ?? '');
  return text === '' ? emptyText : text;
}

/** For example `10.20.4.50/24`. Without a DHCP lease it reads "None". */
export function formatControllerAddress(t: Translate, { ip, prefix }: NetworkConfig): string {
  return ip === null ? t('common.none') : [ip, prefix].filter((part) => part !== null).join('/');
}

export function getIssueMessage(t: Translate, issue: FieldError | ConfigWarning): string {
  // One case per shape of `params`, so that the compiler checks each message's placeholders.
  switch (issue.code) {
    case 'invalidCharacter':
      return t('editors.issues.invalidCharacter', issue.params);
    case 'hostnameTooLong':
    case 'passwordTooLong':
      return t(`editors.issues.${issue.code}`, issue.params);
    case 'passwordTooShort':
      return t('editors.issues.passwordTooShort', issue.params);
    case 'gatewayOutsideSubnet':
    case 'addressOutsidePhoneSubnet':
      return t(`editors.issues.${issue.code}`, issue.params);
    case 'tooManyEntries':
      return t('editors.issues.tooManyEntries', issue.params);
    case 'phoneOutsideSubnet':
      return t('editors.issues.phoneOutsideSubnet', issue.params);
    case 'unusualPrefix':
      return t('editors.issues.unusualPrefix', issue.params);
    case 'nameWithoutDns':
      return t('editors.issues.nameWithoutDns', issue.params);
    case 'serverWithoutGateway':
      return t('editors.issues.serverWithoutGateway', issue.params);
    default:
      return t(`editors.issues.${issue.code}`);
  }
}
