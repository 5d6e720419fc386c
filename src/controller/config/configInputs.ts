import { parseField } from './fieldParsers';
import type { ConfigDraft, ConfigInputs, ControllerConfig, InputField } from './types';
import { parseIpv4WithPrefix } from '../network/ipv4Input';
import { normalizeText } from '../text';

/** The inputs of a confirmed `password`. An empty one keeps the current password. */
export function toPasswordInputs(
  password: string,
): Pick<ConfigInputs, 'security.newPassword' | 'security.passwordConfirmation'> {
  return { 'security.newPassword': password, 'security.passwordConfirmation': password };
}

export function toConfigInputs({
  network,
  server,
  time,
  security,
}: ControllerConfig): ConfigInputs {
  return {
    'network.mode': network.mode,
    'network.ip': network.ip ?? '',
    'network.prefix': String(network.prefix ?? ''),
    'network.gateway': network.gateway ?? '',
    'network.dns': network.dns,
    'network.hostname': network.hostname,
    'server.host': server.host,
    'server.port': String(server.port),
    'server.useTls': server.useTls,
    'time.ntpServers': time.ntpServers,
    'time.timezone': time.timezone,
    ...toPasswordInputs(''),
    'security.sshEnabled': security.sshEnabled,
  };
}

function normalizeControllerIp(input: string): ConfigDraft {
  const { ip, prefix } = parseIpv4WithPrefix(input).value ?? {
    ip: normalizeText(input),
    prefix: null,
  };
  return prefix === null
    ? { 'network.ip': ip }
    : { 'network.ip': ip, 'network.prefix': String(prefix) };
}

/**
 * The patch to merge into `draft` when `field` loses focus. An invalid input is only trimmed. The
 * patch is empty for a field that `draft` lacks, so that focus alone edits nothing.
 */
export function normalizeInput(draft: ConfigDraft, field: InputField): ConfigDraft {
  const input = draft[field];
  if (field === 'security.newPassword' || field === 'security.passwordConfirmation') {
    return {};
  }
  if (Array.isArray(input)) {
    // Each entry keeps its index, because another row of the list may have the focus.
    return {
      [field]: input.map((entry) =>
        String(parseField(field, [entry]).value ?? normalizeText(entry)),
      ),
    };
  }
  if (typeof input !== 'string') {
    return {};
  }
  return field === 'network.ip'
    ? normalizeControllerIp(input)
    : { [field]: String(parseField(field, input).value ?? normalizeText(input)) };
}
