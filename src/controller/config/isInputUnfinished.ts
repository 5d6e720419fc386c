import type { ConfigError } from './issues';
import type { ConfigInputs } from './types';
import { parseHost, parseHostname } from '../network/hostInput';
import { isIpv4Unfinished, normalizeIpv4, parseIpv4 } from '../network/ipv4Input';
import { isIpv6Unfinished } from '../network/ipv6';
import { getSubnetMask } from '../network/subnet';
import { normalizeText } from '../text';

const CODES_OF_MISSING_CHARACTERS: readonly ConfigError['code'][] = [
  'required',
  'passwordTooShort',
  'passwordNeedsLetter',
  'passwordNeedsDigit',
];

const SUBNET_MASKS = Array.from({ length: 33 }, (_, prefix) => getSubnetMask(prefix));

/** `10.20.4.1` is the gateway, and also the start of `10.20.4.10`. */
function canExtendLastOctet(text: string): boolean {
  return parseIpv4(`${text}0`).isValid;
}

function isMaskUnfinished(text: string): boolean {
  const partialMask = text.slice(text.indexOf('/') + 1).replace(/,/g, '.');
  return SUBNET_MASKS.some((mask) => mask.startsWith(partialMask));
}

function isAddressUnfinished(error: ConfigError, text: string): boolean {
  switch (error.code) {
    case 'invalidPrefix':
    case 'nonContiguousMask':
      return isMaskUnfinished(text);
    case 'addressIsGateway':
    case 'networkAddress':
    case 'broadcastAddress':
      return canExtendLastOctet(text);
    case 'gatewayOutsideSubnet': {
      const firstThreeOctets = normalizeIpv4(text).replace(/\d+$/, '');
      return error.params.subnet.startsWith(firstThreeOctets) && canExtendLastOctet(text);
    }
    default:
      return isIpv4Unfinished(text);
  }
}

function isHostUnfinished(text: string): boolean {
  const isNameUnfinished = /[a-z-]/i.test(text) && parseHost(`${text}a`).isValid;
  return isNameUnfinished || isIpv4Unfinished(text) || isIpv6Unfinished(text);
}

/** True if more characters can resolve `error`. An editor hides it while its field has the focus. */
export function isInputUnfinished(error: ConfigError, inputs: Partial<ConfigInputs>): boolean {
  const fieldInput = inputs[error.field];
  const input = Array.isArray(fieldInput) ? fieldInput[error.index ?? 0] : fieldInput;
  if (typeof input !== 'string' || error.code === 'tooManyEntries') {
    return false;
  }
  if (CODES_OF_MISSING_CHARACTERS.includes(error.code)) {
    return true;
  }
  const text = normalizeText(input);
  switch (error.field) {
    case 'network.ip':
    case 'network.prefix':
    case 'network.gateway':
    case 'network.dns':
      return isAddressUnfinished(error, text);
    case 'network.hostname':
      return parseHostname(`${text}a`).isValid;
    case 'server.host':
    case 'time.ntpServers':
      return isHostUnfinished(text);
    case 'security.passwordConfirmation':
      return (inputs['security.newPassword'] ?? '').startsWith(input);
    default:
      return false;
  }
}
