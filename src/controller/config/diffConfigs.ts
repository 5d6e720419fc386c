import {
  areValuesEqual,
  CONFIG_FIELDS,
  getConfigValue,
  getFieldSection,
  LEASED_FIELDS,
} from './fields';
import type { ConfigField, ConfigValue, ControllerConfig, PendingEdit } from './types';

function hasFieldChanged(
  field: ConfigField,
  activeConfig: ControllerConfig,
  targetConfig: ControllerConfig,
): boolean {
  if (field === 'security.newPassword') {
    return targetConfig.security.newPassword !== null;
  }
  if (targetConfig.network.mode === 'dhcp' && LEASED_FIELDS.includes(field)) {
    return false;
  }
  return !areValuesEqual(getConfigValue(activeConfig, field), getConfigValue(targetConfig, field));
}

/** Omits the values of the password field. */
export function createPendingEdit(
  activeConfig: ControllerConfig,
  field: ConfigField,
  newValue: ConfigValue,
): PendingEdit {
  const section = getFieldSection(field);
  return field === 'security.newPassword'
    ? { section, field, oldValue: null, newValue: null }
    : { section, field, oldValue: getConfigValue(activeConfig, field), newValue };
}

/** A switch from DHCP to static makes each leased value permanent, so it lists the equal ones too. */
export function diffConfigs(
  activeConfig: ControllerConfig,
  targetConfig: ControllerConfig,
): PendingEdit[] {
  const isSwitchToStatic =
    activeConfig.network.mode === 'dhcp' && targetConfig.network.mode === 'static';
  return CONFIG_FIELDS.filter(
    (field) =>
      hasFieldChanged(field, activeConfig, targetConfig) ||
      (isSwitchToStatic && LEASED_FIELDS.includes(field)),
  ).map((field) => createPendingEdit(activeConfig, field, getConfigValue(targetConfig, field)));
}

/**
 * The fields in which `activeConfig` differs from `targetConfig`, apart from the password and the
 * leased values. DHCP without a lease is a mismatch of `network.ip`.
 */
export function findConfigMismatches(
  activeConfig: ControllerConfig,
  targetConfig: ControllerConfig,
): ConfigField[] {
  const isLeaseMissing = targetConfig.network.mode === 'dhcp' && activeConfig.network.ip === null;
  return CONFIG_FIELDS.filter((field) => field !== 'security.newPassword').filter(
    (field) =>
      hasFieldChanged(field, activeConfig, targetConfig) ||
      (isLeaseMissing && field === 'network.ip'),
  );
}
