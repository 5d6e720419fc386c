import { normalizeInput, toConfigInputs, toPasswordInputs } from '@controller/config/configInputs';
import { getStaticSubnet } from '@controller/config/fields';
import type { ConfigInputs, ControllerConfig } from '@controller/config/types';
import { convertIntegerToIpv4, getHostRange, type Subnet } from '@controller/network/subnet';
import { normalizeText, removeControlCharacters } from '@controller/text';

import type { ProfileSettings } from './siteProfile';
import { createSlug } from '../slug';

/** The raw input of the profile form. A field that an editor also has keeps the editor's key. */
export interface ProfileInputs extends Omit<
  ConfigInputs,
  'network.ip' | 'network.hostname' | 'security.sshEnabled'
> {
  'profile.name': string;
  'profile.firstAddress': string;
  'profile.lastAddress': string;
  'profile.hostnamePrefix': string;
}

export type ProfileField = keyof ProfileInputs;

/** In a larger subnet, a proposed range ends with the controller's /24. */
const MIN_PROPOSED_RANGE_PREFIX = 24;

function proposeLastAddress({ ip, prefix }: Subnet): string {
  const { last } = getHostRange({ ip, prefix: Math.max(prefix, MIN_PROPOSED_RANGE_PREFIX) });
  return convertIntegerToIpv4(last);
}

/** Prefills a new profile. The range starts at the controller's own address. */
export function createInputsFromConfig(config: ControllerConfig): ProfileInputs {
  const {
    'network.ip': ip,
    'network.hostname': hostname,
    'security.sshEnabled': isSshEnabled,
    ...sharedInputs
  } = toConfigInputs(config);
  const subnet = getStaticSubnet(config.network);
  const password = config.security.newPassword ?? '';
  return {
    ...sharedInputs,
    'profile.name': '',
    'profile.firstAddress': subnet?.ip ?? '',
    'profile.lastAddress': subnet ? proposeLastAddress(subnet) : '',
    'profile.hostnamePrefix': '',
    ...toPasswordInputs(password),
  };
}

export function createEmptyProfileInputs(timezone: string): ProfileInputs {
  return {
    'profile.name': '',
    'profile.firstAddress': '',
    'profile.lastAddress': '',
    'profile.hostnamePrefix': '',
    'network.mode': 'static',
    'network.prefix': '24',
    'network.gateway': '',
    'network.dns': [],
    'server.host': '',
    'server.port': '',
    'server.useTls': true,
    'time.ntpServers': [],
    'time.timezone': timezone,
    ...toPasswordInputs(''),
  };
}

/** The password fields are empty, which keeps a stored password. */
export function createInputsFromProfile(profile: ProfileSettings): ProfileInputs {
  const { network, server, time } = profile;
  return {
    ...createEmptyProfileInputs(time.timezone),
    'profile.name': profile.name,
    'profile.hostnamePrefix': profile.hostnamePrefix,
    'network.mode': network.mode,
    ...(network.mode === 'static' && {
      'profile.firstAddress': network.firstAddress,
      'profile.lastAddress': network.lastAddress,
      'network.prefix': String(network.prefix),
      'network.gateway': network.gateway ?? '',
      'network.dns': network.dns,
    }),
    'server.host': server.host,
    'server.port': String(server.port),
    'server.useTls': server.useTls,
    'time.ntpServers': time.ntpServers,
  };
}

export function normalizeProfileName(input: string): string {
  return removeControlCharacters(normalizeText(input).replace(/\s+/g, ' '));
}

/** The patch to merge into `inputs` when `field` loses focus. */
export function normalizeProfileInput(
  inputs: ProfileInputs,
  field: ProfileField,
): Partial<ProfileInputs> {
  switch (field) {
    case 'profile.name':
      return { [field]: normalizeProfileName(inputs[field]) };
    case 'profile.hostnamePrefix':
      return { [field]: createSlug(inputs[field]) };
    case 'profile.firstAddress':
    case 'profile.lastAddress': {
      const patch = normalizeInput({ 'network.ip': inputs[field] }, 'network.ip');
      const { 'network.ip': address, ...prefixPatch } = patch;
      return { ...prefixPatch, [field]: address };
    }
    default:
      return normalizeInput(inputs, field);
  }
}
