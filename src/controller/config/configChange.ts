import { diffConfigs } from './diffConfigs';
import { ADDRESSING_FIELDS, getStaticSubnet } from './fields';
import type { ControllerConfig, SecurityConfig } from './types';

/** One write and activation. `targetConfig` can hold a password. */
export interface ConfigChange {
  previousConfig: ControllerConfig;
  targetConfig: ControllerConfig;
}

export function hasAddressingChange({ previousConfig, targetConfig }: ConfigChange): boolean {
  return diffConfigs(previousConfig, targetConfig).some(({ field }) =>
    ADDRESSING_FIELDS.includes(field),
  );
}

export function hasNewPassword({ targetConfig }: ConfigChange): boolean {
  return targetConfig.security.newPassword !== null;
}

export function isReconnectRequired(change: ConfigChange): boolean {
  return hasAddressingChange(change) || hasNewPassword(change);
}

export function isSwitchToDhcp({ previousConfig, targetConfig }: ConfigChange): boolean {
  return previousConfig.network.mode === 'static' && targetConfig.network.mode === 'dhcp';
}

export function isDisablingSsh({ previousConfig, targetConfig }: ConfigChange): boolean {
  return previousConfig.security.sshEnabled && !targetConfig.security.sshEnabled;
}

/** The static address to which the controller moves, or null. */
export function getNewHost({ previousConfig, targetConfig }: ConfigChange): string | null {
  const host = getStaticSubnet(targetConfig.network)?.ip ?? null;
  return host === previousConfig.network.ip ? null : host;
}

export function overrideSecurity(
  config: ControllerConfig,
  overrides: Partial<SecurityConfig>,
): ControllerConfig {
  return { ...config, security: { ...config.security, ...overrides } };
}
