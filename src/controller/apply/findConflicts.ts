import { areValuesEqual, getConfigValue } from '../config/fields';
import { parseConfigDraft } from '../config/parseConfigDraft';
import type { ConfigDraft, ConfigField, ControllerConfig } from '../config/types';
import type { WiredLink } from '../transports';

/**
 * The edited fields for which Review, based on `baseConfig`, no longer shows what would happen. A
 * field that already has its reviewed value is no conflict: an earlier attempt may have set it.
 */
export function findConflicts(
  baseConfig: ControllerConfig,
  activeConfig: ControllerConfig,
  draft: ConfigDraft,
  link: WiredLink,
): ConfigField[] {
  const reviewed = parseConfigDraft(baseConfig, draft, link);
  const current = parseConfigDraft(activeConfig, draft, link);
  const editedFields = new Set([...reviewed.edits, ...current.edits].map(({ field }) => field));

  return [...editedFields].filter((field) => {
    const isDifferent = (first: ControllerConfig, second: ControllerConfig): boolean =>
      !areValuesEqual(getConfigValue(first, field), getConfigValue(second, field));
    const hasChangedOnController =
      isDifferent(activeConfig, baseConfig) && isDifferent(activeConfig, reviewed.targetConfig);
    return hasChangedOnController || isDifferent(current.targetConfig, reviewed.targetConfig);
  });
}
