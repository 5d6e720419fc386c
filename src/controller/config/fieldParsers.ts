import type { ConfigError, FieldError } from './issues';
import { parseNewPassword } from './password';
import { parseTimeZone } from './timeZones';
import {
  MAX_DNS_SERVER_COUNT,
  MAX_NTP_SERVER_COUNT,
  type ConfigField,
  type ConfigInputs,
  type NetworkMode,
} from './types';
import { parseHost, parseHostname, parsePort } from '../network/hostInput';
import { parseIpv4, parseIpv4WithPrefix, parsePrefix } from '../network/ipv4Input';
import { acceptInput, type ParseResult } from '../parseResult';
import { normalizeText } from '../text';

/** The type of each field in a `ControllerConfig`. */
export interface FieldValues {
  'network.mode': NetworkMode;
  'network.ip': string | null;
  'network.prefix': number | null;
  'network.gateway': string | null;
  'network.dns': string[];
  'network.hostname': string;
  'server.host': string;
  'server.port': number;
  'server.useTls': boolean;
  'time.ntpServers': string[];
  'time.timezone': string;
  'security.newPassword': string | null;
  'security.sshEnabled': boolean;
}

type TextParser<Value> = (input: string) => ParseResult<Value, FieldError>;
type FieldParser<Input, Value> = (
  input: Input,
  field: ConfigField,
) => ParseResult<Value, ConfigError[]>;

function isBlank(input: string): boolean {
  return normalizeText(input) === '';
}

function parseControllerIp(input: string): ParseResult<string> {
  const result = parseIpv4WithPrefix(input);
  return result.isValid ? acceptInput(result.value.ip) : result;
}

function parseGateway(input: string): ParseResult<string | null> {
  return isBlank(input) ? acceptInput(null) : parseIpv4(input);
}

function createTextParser<Value>(parseText: TextParser<Value>): FieldParser<string, Value> {
  return (input, field) => {
    const result = parseText(input);
    return result.isValid
      ? result
      : { isValid: false, error: [{ ...result.error, field, severity: 'error' }] };
  };
}

/** The value omits blank and repeated entries. */
function createListParser(
  parseEntry: TextParser<string>,
  maxCount: number,
): FieldParser<string[], string[]> {
  return (entries, field) => {
    const values = new Set<string>();
    const errors: ConfigError[] = [];
    entries.forEach((entry, index) => {
      if (isBlank(entry)) {
        return;
      }
      const result = parseEntry(entry);
      if (!result.isValid) {
        errors.push({ ...result.error, field, index, severity: 'error' });
      } else if (values.size < maxCount) {
        values.add(result.value);
      } else if (!values.has(result.value)) {
        errors.push({
          code: 'tooManyEntries',
          params: { maxCount },
          field,
          index,
          severity: 'error',
        });
      }
    });
    return errors.length === 0 ? acceptInput([...values]) : { isValid: false, error: errors };
  };
}

const FIELD_PARSERS: {
  [Field in ConfigField]: FieldParser<ConfigInputs[Field], FieldValues[Field]>;
} = {
  'network.mode': acceptInput,
  'network.ip': createTextParser(parseControllerIp),
  'network.prefix': createTextParser(parsePrefix),
  'network.gateway': createTextParser(parseGateway),
  'network.dns': createListParser(parseIpv4, MAX_DNS_SERVER_COUNT),
  'network.hostname': createTextParser(parseHostname),
  'server.host': createTextParser(parseHost),
  'server.port': createTextParser(parsePort),
  'server.useTls': acceptInput,
  'time.ntpServers': createListParser(parseHost, MAX_NTP_SERVER_COUNT),
  'time.timezone': createTextParser(parseTimeZone),
  'security.newPassword': createTextParser(parseNewPassword),
  'security.sshEnabled': acceptInput,
};

/** Applies the rules that need no other field. */
export function parseField<Field extends ConfigField>(
  field: Field,
  input: ConfigInputs[Field],
): ParseResult<FieldValues[Field], ConfigError[]> {
  return FIELD_PARSERS[field](input, field);
}
