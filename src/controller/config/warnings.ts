import { isReconnectRequired } from './configChange';
import { getStaticSubnet } from './fields';
import type { ConfigWarning } from './issues';
import type { ControllerConfig } from './types';
import { formatSubnet, isInSubnet, isIpv4Address, type Subnet } from '../network/subnet';
import type { WiredLink } from '../transports';

const MIN_USUAL_PREFIX = 8;
const MAX_USUAL_PREFIX = 30;

const severity = 'warning';

function isDomainName(host: string): boolean {
  return host !== '' && !isIpv4Address(host) && !host.includes(':');
}

function findDnsWarnings({ network, server, time }: ControllerConfig): ConfigWarning[] {
  if (network.dns.length > 0) {
    return [];
  }
  const hostFields = [
    { field: 'server.host' as const, host: server.host },
    ...time.ntpServers.map((host, index) => ({ field: 'time.ntpServers' as const, index, host })),
  ];
  return hostFields
    .filter(({ host }) => isDomainName(host))
    .map(({ host, ...location }) => ({
      ...location,
      severity,
      code: 'nameWithoutDns',
      params: { host },
    }));
}

function findStaticWarnings(config: ControllerConfig, subnet: Subnet): ConfigWarning[] {
  const { prefix } = subnet;
  const { host } = config.server;
  const warnings = findDnsWarnings(config);
  if (prefix < MIN_USUAL_PREFIX || prefix > MAX_USUAL_PREFIX) {
    warnings.push({ field: 'network.prefix', severity, code: 'unusualPrefix', params: { prefix } });
  }
  if (!config.network.gateway && isIpv4Address(host) && !isInSubnet(host, subnet)) {
    const params = { host, subnet: formatSubnet(subnet) };
    warnings.push({ field: 'server.host', severity, code: 'serverWithoutGateway', params });
  }
  return warnings;
}

/** Every warning that applies to `config`, whether or not an edit caused it. */
function findConfigWarnings(config: ControllerConfig): ConfigWarning[] {
  const subnet = getStaticSubnet(config.network);
  const warnings = subnet === null ? [] : findStaticWarnings(config, subnet);
  if (config.network.mode === 'dhcp') {
    warnings.push({ field: 'network.mode', severity, code: 'switchToDhcp' });
  }
  if (!config.server.useTls) {
    warnings.push({ field: 'server.useTls', severity, code: 'tlsDisabled' });
  }
  if (!config.security.sshEnabled) {
    warnings.push({ field: 'security.sshEnabled', severity, code: 'sshDisabled' });
  }
  return warnings;
}

function findReachabilityWarnings(
  activeSubnet: Subnet | null,
  targetSubnet: Subnet | null,
  link: WiredLink,
): ConfigWarning[] {
  if (targetSubnet === null || !('ip' in link)) {
    return [];
  }
  if (activeSubnet?.ip === targetSubnet.ip && activeSubnet.prefix === targetSubnet.prefix) {
    return [];
  }
  if (!isInSubnet(link.ip, targetSubnet)) {
    const params = { phoneIp: link.ip, subnet: formatSubnet(targetSubnet) };
    return [{ field: 'network.ip', severity, code: 'phoneOutsideSubnet', params }];
  }
  if (!isInSubnet(targetSubnet.ip, link)) {
    const params = { subnet: formatSubnet(link) };
    return [{ field: 'network.ip', severity, code: 'addressOutsidePhoneSubnet', params }];
  }
  return [];
}

/** The connection that turned SSH off stays open, but nothing can replace it. */
function findReconnectWarnings(
  activeConfig: ControllerConfig,
  targetConfig: ControllerConfig,
): ConfigWarning[] {
  if (activeConfig.security.sshEnabled || targetConfig.security.sshEnabled) {
    return [];
  }
  return isReconnectRequired({ previousConfig: activeConfig, targetConfig })
    ? [{ field: 'security.sshEnabled', severity, code: 'reconnectWithoutSsh' }]
    : [];
}

/** Omits `index`, because moving an entry within its list causes nothing. */
function getWarningKey({ field, code, params }: ConfigWarning): string {
  return JSON.stringify([field, code, params]);
}

/** The warnings that the change from `activeConfig` to `targetConfig` causes. */
export function findWarnings(
  activeConfig: ControllerConfig,
  targetConfig: ControllerConfig,
  link: WiredLink,
): ConfigWarning[] {
  const existingKeys = findConfigWarnings(activeConfig).map(getWarningKey);
  return [
    ...findReachabilityWarnings(
      getStaticSubnet(activeConfig.network),
      getStaticSubnet(targetConfig.network),
      link,
    ),
    ...findReconnectWarnings(activeConfig, targetConfig),
    ...findConfigWarnings(targetConfig).filter(
      (warning) => !existingKeys.includes(getWarningKey(warning)),
    ),
  ];
}
