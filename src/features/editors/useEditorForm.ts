import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { normalizeInput, toConfigInputs } from '@controller/config/configInputs';
import { areValuesEqual, CONFIG_FIELDS } from '@controller/config/fields';
import type { ControllerConfig, InputField, PendingEdit } from '@controller/config/types';
import type { Translate } from '@shared/i18n/translate';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useFieldChain } from '@shared/ui/field/useFieldChain';
import {
  configDraftAtom,
  parsedDraftAtom,
  revertFieldsAtom,
  updateDraftAtom,
} from '@state/configDraft';

import { type FieldChanges, type FieldGroupProps, listInputNames } from './fieldGroup';
import { formatFieldValue } from './fieldText';
import { useRouteFocus } from './useRouteFocus';

const normalizeDraftAtom = atom(null, (get, set) => {
  CONFIG_FIELDS.forEach((field) =>
    set(updateDraftAtom, normalizeInput(get(configDraftAtom), field)),
  );
});

function toFieldChanges(
  t: Translate,
  edits: readonly PendingEdit[],
  revertFields: (fields: InputField[]) => void,
): FieldChanges {
  const changes: FieldChanges = {};
  for (const { field, oldValue, newValue } of edits) {
    if (field === 'security.newPassword') {
      changes[field] = { onUndo: () => revertFields([field, 'security.passwordConfirmation']) };
    } else if (!areValuesEqual(oldValue, newValue)) {
      changes[field] = {
        previousValue: formatFieldValue(t, field, oldValue, ''),
        onUndo: () => revertFields([field]),
      };
    }
  }
  return changes;
}

/** Binds an editor to the pending edits. `textFields` is the order of the Next key. */
export function useEditorForm(
  activeConfig: ControllerConfig,
  textFields: readonly InputField[],
): FieldGroupProps<InputField> {
  const { t } = useTranslation();
  const draft = useAtomValue(configDraftAtom);
  const { edits = [], errors = [], warnings = [] } = useAtomValue(parsedDraftAtom) ?? {};
  const updateDraft = useSetAtom(updateDraftAtom);
  const revertFields = useSetAtom(revertFieldsAtom);
  const normalizeDraft = useSetAtom(normalizeDraftAtom);
  const values = { ...toConfigInputs(activeConfig), ...draft };
  const chain = useFieldChain(listInputNames(values, textFields));
  useRouteFocus(chain);

  // An input that is removed while it has the focus reports no blur.
  useEffect(() => normalizeDraft, [normalizeDraft]);

  const changes = toFieldChanges(t, edits, revertFields);
  return { values, errors, warnings, changes, chain, onChange: updateDraft };
}
