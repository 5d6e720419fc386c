import type { ConfigError, ConfigIssue, ConfigWarning } from '@controller/config/issues';
import type { ConfigDraft, ConfigInputs, InputField } from '@controller/config/types';
import type { TextFieldProps } from '@shared/ui/field/TextField';
import type { FieldChain } from '@shared/ui/field/useFieldChain';

export type FieldChanges = Partial<Record<InputField, TextFieldProps['change']>>;

/** The fields whose input is of type `Input`. */
export type FieldWithInput<Input> = {
  [Field in InputField]: ConfigInputs[Field] extends Input ? Field : never;
}[InputField];

/** What a form gives each of its fields and field groups. `Field` names the values that one needs. */
export interface FieldGroupProps<Field extends InputField = never> {
  values: Pick<ConfigInputs, Field> & ConfigDraft;
  errors: readonly ConfigError[];
  warnings?: readonly ConfigWarning[];
  /** The fields to mark as changed. A form with no active config has none. */
  changes?: FieldChanges;
  /** Receives typed text, and the normalized text when the field loses focus. */
  onChange: (patch: ConfigDraft) => void;
  /** From `useFieldChain(listInputNames(values, fields))`. */
  chain: FieldChain<string>;
}

/** Identifies one text input: a field, or the entry at `index` of a list field. */
export function getInputName(field: string, index?: number): string {
  return index === undefined ? field : `${field}.${index}`;
}

/** An empty list is shown as one blank entry. */
export function listVisibleEntries<Entry>(entries: Entry[]): (Entry | string)[] {
  return entries.length === 0 ? [''] : entries;
}

/** The names of the text inputs of `fields`, with one for each entry of a list. */
export function listInputNames<Values>(
  values: Values,
  fields: readonly (keyof Values & string)[],
): string[] {
  return fields.flatMap((field) => {
    const value = values[field];
    return Array.isArray(value)
      ? listVisibleEntries(value).map((_, index) => getInputName(field, index))
      : field;
  });
}

export function findIssue<Issue extends ConfigIssue>(
  issues: readonly Issue[] | undefined,
  field: InputField,
  index?: number,
): Issue | undefined {
  return issues?.find((issue) => issue.field === field && issue.index === index);
}
