import { parseField, type FieldValues } from '@controller/config/fieldParsers';
import type { ConfigError, FieldError } from '@controller/config/issues';
import type { ConfigField, ConfigInputs } from '@controller/config/types';
import { validateInputs } from '@controller/config/validateInputs';
import { isIpv4Unfinished, parseIpv4, parsePrefix } from '@controller/network/ipv4Input';
import { convertIpv4ToInteger, formatSubnet, isInSubnet } from '@controller/network/subnet';
import { acceptInput, type CodeWithParams, type ParseResult } from '@controller/parseResult';

import { parseHostnamePrefix } from './doorHostname';
import {
  createInputsFromProfile,
  normalizeProfileInput,
  normalizeProfileName,
  type ProfileField,
  type ProfileInputs,
} from './profileInputs';
import type { ProfileSettings } from './siteProfile';
import { createSlug } from '../slug';

const MAX_NAME_LENGTH = 60;

type ProfileFieldError =
  | FieldError
  | CodeWithParams<{
      nameTooLong: { maxLength: number };
      duplicateName: undefined;
      /** The last address is lower than the first. */
      rangeReversed: undefined;
      /** The last address is outside `subnet`, which is that of the first. */
      rangeOutsideSubnet: { subnet: string };
    }>;

type ProfileOnlyField = Exclude<ProfileField, keyof ConfigInputs>;

export type ProfileOnlyError = ProfileFieldError & { field: ProfileOnlyField; severity: 'error' };

interface ProfileErrors {
  /** For the fields that the form shares with the editors. */
  configErrors: ConfigError[];
  profileErrors: ProfileOnlyError[];
}

export interface ParsedProfile {
  settings: ProfileSettings;
  /** Null if the password fields are empty. */
  newPassword: string | null;
}

function findNameError(
  input: string,
  otherNames: readonly string[],
): ProfileFieldError | undefined {
  const name = normalizeProfileName(input);
  if (name === '') {
    return { code: 'required' };
  }
  if (name.length > MAX_NAME_LENGTH) {
    return { code: 'nameTooLong', params: { maxLength: MAX_NAME_LENGTH } };
  }
  const isDuplicate = otherNames.some(
    (otherName) => otherName.toLowerCase() === name.toLowerCase(),
  );
  return isDuplicate ? { code: 'duplicateName' } : undefined;
}

function findLastAddressError(inputs: ProfileInputs): ProfileFieldError | undefined {
  const firstAddress = parseIpv4(inputs['profile.firstAddress']);
  const lastAddress = parseIpv4(inputs['profile.lastAddress']);
  const prefix = parsePrefix(inputs['network.prefix']);
  if (!firstAddress.isValid || !lastAddress.isValid || !prefix.isValid) {
    return lastAddress.error;
  }
  const subnet = { ip: firstAddress.value, prefix: prefix.value };
  if (!isInSubnet(lastAddress.value, subnet)) {
    return { code: 'rangeOutsideSubnet', params: { subnet: formatSubnet(subnet) } };
  }
  const isReversed =
    convertIpv4ToInteger(lastAddress.value) < convertIpv4ToInteger(firstAddress.value);
  return isReversed ? { code: 'rangeReversed' } : undefined;
}

function findProfileErrors(
  inputs: ProfileInputs,
  otherNames: readonly string[],
): ProfileOnlyError[] {
  const errors: ProfileOnlyError[] = [];

  function addError(field: ProfileOnlyField, error: ProfileFieldError | undefined): void {
    if (error) {
      errors.push({ ...error, field, severity: 'error' });
    }
  }

  addError('profile.name', findNameError(inputs['profile.name'], otherNames));
  if (inputs['network.mode'] === 'static') {
    addError('profile.firstAddress', parseIpv4(inputs['profile.firstAddress']).error);
    addError('profile.lastAddress', findLastAddressError(inputs));
  }
  addError('profile.hostnamePrefix', parseHostnamePrefix(inputs['profile.hostnamePrefix']).error);
  return errors;
}

/** The editors' inputs for a controller at the first address, which has no hostname yet. */
function toFirstControllerInputs(inputs: ProfileInputs): ConfigInputs {
  return {
    ...inputs,
    'network.ip': inputs['profile.firstAddress'],
    'network.hostname': '',
    'security.sshEnabled': true,
  };
}

/** Requires valid `inputs` with normalized addresses. */
function buildProfile(inputs: ProfileInputs): ParsedProfile {
  const configInputs = toFirstControllerInputs(inputs);

  function getValue<Field extends ConfigField>(field: Field): FieldValues[Field] {
    const result = parseField(field, configInputs[field]);
    if (!result.isValid) {
      throw new Error(`buildProfile requires valid inputs, but field "${field}" is invalid`);
    }
    return result.value;
  }

  const settings: ProfileSettings = {
    name: normalizeProfileName(inputs['profile.name']),
    hostnamePrefix: createSlug(inputs['profile.hostnamePrefix']),
    network:
      inputs['network.mode'] === 'dhcp'
        ? { mode: 'dhcp' }
        : {
            mode: 'static',
            firstAddress: inputs['profile.firstAddress'],
            lastAddress: inputs['profile.lastAddress'],
            prefix: Number(getValue('network.prefix')),
            gateway: getValue('network.gateway'),
            dns: getValue('network.dns'),
          },
    server: {
      host: getValue('server.host'),
      port: getValue('server.port'),
      useTls: getValue('server.useTls'),
    },
    time: { ntpServers: getValue('time.ntpServers'), timezone: getValue('time.timezone') },
  };
  return { settings, newPassword: getValue('security.newPassword') };
}

/** `otherNames` are the names of all profiles but the one being edited. */
export function parseProfileInputs(
  rawInputs: ProfileInputs,
  otherNames: readonly string[],
): ParseResult<ParsedProfile, ProfileErrors> {
  // Either address can carry the prefix, and may not have lost focus yet.
  const inputs = {
    ...rawInputs,
    ...normalizeProfileInput(rawInputs, 'profile.lastAddress'),
    ...normalizeProfileInput(rawInputs, 'profile.firstAddress'),
  };
  // A range may start at the gateway or the network address: the address proposal skips both.
  const configErrors = validateInputs(toFirstControllerInputs(inputs)).filter(
    ({ field }) => field !== 'network.ip' && field !== 'network.hostname',
  );
  const profileErrors = findProfileErrors(inputs, otherNames);
  return configErrors.length === 0 && profileErrors.length === 0
    ? acceptInput(buildProfile(inputs))
    : { isValid: false, error: { configErrors, profileErrors } };
}

/** The counterpart of `isInputUnfinished` for the fields that only a profile has. */
export function isProfileInputUnfinished(error: ProfileOnlyError, inputs: ProfileInputs): boolean {
  const input = inputs[error.field];
  switch (error.code) {
    case 'required':
      return true;
    case 'invalidAddress':
      return isIpv4Unfinished(input);
    case 'rangeReversed':
      return parseIpv4(`${input}0`).isValid;
    default:
      return false;
  }
}

/** The error that the network editor would show for `address` in a controller with this profile. */
export function findDoorAddressError(
  profile: ProfileSettings,
  address: string,
): ConfigError | undefined {
  const inputs = toFirstControllerInputs(createInputsFromProfile(profile));
  const errors = validateInputs({ ...inputs, 'network.ip': address });
  return errors.find(({ field }) => field === 'network.ip');
}
