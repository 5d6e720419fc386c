import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DNS_SERVER_COUNT, MAX_NTP_SERVER_COUNT } from '@controller/config/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { FieldMessage } from '@shared/ui/field/FieldMessage';
import { IconButton } from '@shared/ui/IconButton';
import { InlineButton } from '@shared/ui/InlineButton';

import { ChangeNote } from './ChangeNote';
import { ConfigInput } from './ConfigInput';
import { type FieldGroupProps, listVisibleEntries } from '../fieldGroup';
import { KEYBOARD_TYPES } from '../keyboardTypes';

const LIST_OPTIONS = {
  'network.dns': { maxCount: MAX_DNS_SERVER_COUNT, keyboardType: KEYBOARD_TYPES.ipv4 },
  'time.ntpServers': { maxCount: MAX_NTP_SERVER_COUNT, keyboardType: KEYBOARD_TYPES.host },
};

interface HostListFieldProps {
  form: FieldGroupProps;
  field: keyof typeof LIST_OPTIONS;
}

export function HostListField({ form, field }: HostListFieldProps): ReactNode {
  const { t } = useTranslation();
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const { maxCount, keyboardType } = LIST_OPTIONS[field];
  const entries = listVisibleEntries(form.values[field] ?? []);
  const isFull = entries.length >= maxCount;

  function setEntries(newEntries: string[]): void {
    form.onChange({ [field]: newEntries });
  }

  function addEntry(): void {
    setAddedIndex(entries.length);
    setEntries([...entries, '']);
  }

  function replaceEntry(replacedIndex: number, text: string): void {
    setEntries(entries.map((entry, index) => (index === replacedIndex ? text : entry)));
  }

  function removeEntry(removedIndex: number): void {
    setAddedIndex(null);
    setEntries(entries.filter((_, index) => index !== removedIndex));
  }

  function getEntryLabel(index: number): string {
    const label = t(`editors.lists.${field}.entry`);
    return entries.length === 1 ? label : `${label} ${index + 1}`;
  }

  return (
    <View style={styles.field}>
      <View style={styles.entries}>
        {entries.map((entry, index) => (
          <ConfigInput
            key={index}
            form={form}
            field={field}
            index={index}
            label={getEntryLabel(index)}
            placeholder={t('editors.optional')}
            keyboardType={keyboardType}
            autoFocus={index === addedIndex}
            value={entry}
            onChangeText={(text) => replaceEntry(index, text)}
            trailing={
              entries.length > 1 && (
                <IconButton
                  icon="remove-circle-outline"
                  label={t('editors.lists.remove', { label: getEntryLabel(index) })}
                  onPress={() => removeEntry(index)}
                />
              )
            }
          />
        ))}
      </View>
      {isFull && <FieldMessage message={t(`editors.lists.${field}.full`, { maxCount })} />}
      <ChangeNote form={form} field={field} />
      {!isFull && (
        <View style={styles.addButton}>
          <InlineButton
            icon="add-circle-outline"
            label={t(`editors.lists.${field}.add`)}
            onPress={addEntry}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  entries: { gap: SPACING.lg },
  // The touch target extends into the space above the next field.
  addButton: { marginBottom: -SPACING.md, paddingHorizontal: SPACING.xs },
});
