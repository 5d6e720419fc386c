import { normalizeInput, toConfigInputs } from './configInputs';
import { createPendingEdit, diffConfigs } from './diffConfigs';
import { parseField, type FieldValues } from './fieldParsers';
import { areValuesEqual, CONFIG_FIELDS, listApplicableFields } from './fields';
import type { ConfigError, ConfigWarning } from './issues';
import type {
  ConfigDraft,
  ConfigField,
  ConfigInputs,
  ControllerConfig,
  InputField,
  PendingEdit,
} from './types';
import { validateInputs } from './validateInputs';
import { findWarnings } from './warnings';
import type { WiredLink } from '../transports';

export interface ParsedConfigDraft {
  /** Fit to write only if `errors` is empty. A field with unparsable input has its active value. */
  targetConfig: ControllerConfig;
  /** An unparsable input is an edit too, with that input as `newValue`. */
  edits: PendingEdit[];
  errors: ConfigError[];
  warnings: ConfigWarning[];
}

/** Fields that work only together: an edit of one requires all of them to be valid. */
const FIELD_GROUPS: readonly (readonly InputField[])[] = [
  ['network.mode', 'network.ip', 'network.prefix', 'network.gateway'],
  ['server.host', 'server.port'],
];

/**
 * An invalid value that the controller already runs with, such as an empty server host from the
 * factory, is written back unchanged and blocks no unrelated edit. The exception is the static
 * address: activating a config without a usable one could strand the controller.
 */
function isBlocking(
  error: ConfigError,
  activeErrors: ConfigError[],
  edits: PendingEdit[],
): boolean {
  const relatedFields = FIELD_GROUPS.find((group) => group.includes(error.field)) ?? [error.field];
  return (
    error.field === 'network.ip' ||
    error.field === 'network.prefix' ||
    edits.some(({ field }) => relatedFields.includes(field)) ||
    !activeErrors.some(({ field, code }) => field === error.field && code === error.code)
  );
}

function buildTargetConfig(
  activeConfig: ControllerConfig,
  inputs: ConfigInputs,
  editedFields: ConfigField[],
): ControllerConfig {
  // An unedited value bypasses its parser, whose normalization would be a silent change.
  function getValue<Field extends ConfigField>(
    field: Field,
    activeValue: FieldValues[Field],
  ): FieldValues[Field] {
    const result = editedFields.includes(field) ? parseField(field, inputs[field]) : null;
    return result?.isValid ? result.value : activeValue;
  }

  const { network, server, time, security } = activeConfig;
  const isSwitchToDhcp = network.mode === 'static' && inputs['network.mode'] === 'dhcp';
  return {
    ...activeConfig,
    network: {
      ...network,
      mode: inputs['network.mode'],
      ip: getValue('network.ip', network.ip),
      prefix: getValue('network.prefix', network.prefix),
      gateway: getValue('network.gateway', network.gateway),
      dns: getValue('network.dns', network.dns),
      hostname: getValue('network.hostname', network.hostname),
      ...(isSwitchToDhcp && { ip: null, prefix: null, gateway: null, dns: [] }),
    },
    server: {
      ...server,
      host: getValue('server.host', server.host),
      port: getValue('server.port', server.port),
      useTls: inputs['server.useTls'],
    },
    time: {
      ...time,
      ntpServers: getValue('time.ntpServers', time.ntpServers),
      timezone: getValue('time.timezone', time.timezone),
    },
    security: {
      ...security,
      newPassword: getValue('security.newPassword', null),
      sshEnabled: inputs['security.sshEnabled'],
    },
  };
}

/** Puts `draft` on top of `activeConfig`, keeping the properties that this app does not know. */
export function parseConfigDraft(
  activeConfig: ControllerConfig,
  draft: ConfigDraft,
  link: WiredLink,
): ParsedConfigDraft {
  const activeInputs = toConfigInputs(activeConfig);
  // The IP input can carry the prefix, and may not have lost focus yet.
  const inputs = { ...activeInputs, ...draft, ...normalizeInput(draft, 'network.ip') };
  const editedFields = listApplicableFields(inputs['network.mode']).filter(
    (field) => !areValuesEqual(inputs[field], activeInputs[field]),
  );
  const targetConfig = buildTargetConfig(activeConfig, inputs, editedFields);

  const parsedEdits = diffConfigs(activeConfig, targetConfig);
  const edits = CONFIG_FIELDS.flatMap((field) =>
    editedFields.includes(field) && !parseField(field, inputs[field]).isValid
      ? createPendingEdit(activeConfig, field, inputs[field])
      : parsedEdits.filter((edit) => edit.field === field),
  );

  const activeErrors = validateInputs(activeInputs);
  return {
    targetConfig,
    edits,
    errors: validateInputs(inputs).filter((error) => isBlocking(error, activeErrors, edits)),
    warnings: findWarnings(activeConfig, targetConfig, link),
  };
}
