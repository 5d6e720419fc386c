import type { ConfigField, InputField } from './types';
import type { CodeWithParams, InputError } from '../parseResult';

/** Why the value of a field cannot be written. No `params` holds any part of a password. */
export type FieldError =
  | InputError
  | CodeWithParams<{
      addressIsGateway: undefined;
      gatewayOutsideSubnet: { subnet: string };
      tooManyEntries: { maxCount: number };
      unknownTimeZone: undefined;
      passwordTooShort: { minLength: number };
      passwordTooLong: { maxLength: number };
      passwordNeedsLetter: undefined;
      passwordNeedsDigit: undefined;
      /** A line break, a tab or an invisible character. */
      passwordControlCharacter: undefined;
      passwordMismatch: undefined;
    }>;

type FieldWarning = CodeWithParams<{
  sshDisabled: undefined;
  /** SSH is off already, and verifying the change needs a new connection. */
  reconnectWithoutSsh: undefined;
  tlsDisabled: undefined;
  switchToDhcp: undefined;
  /** `subnet` is the controller's new subnet. */
  phoneOutsideSubnet: { phoneIp: string; subnet: string };
  /** The new subnet contains the phone, but the phone's narrower `subnet` excludes the address. */
  addressOutsidePhoneSubnet: { subnet: string };
  unusualPrefix: { prefix: number };
  nameWithoutDns: { host: string };
  serverWithoutGateway: { host: string; subnet: string };
}>;

/** Blocks Apply. `index` locates the entry in the input of a list field. */
export type ConfigError = FieldError & { field: InputField; index?: number; severity: 'error' };

/** Needs a confirmation before Apply. */
export type ConfigWarning = FieldWarning & {
  field: ConfigField;
  index?: number;
  severity: 'warning';
};

export type ConfigIssue = ConfigError | ConfigWarning;
