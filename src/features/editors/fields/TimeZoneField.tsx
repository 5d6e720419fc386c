import { type ReactNode, useState } from 'react';
import { Keyboard, Modal } from 'react-native';

import { useTranslation } from '@shared/i18n/useTranslation';
import { useMotion } from '@shared/theme/useMotion';
import { ListSection } from '@shared/ui/list/ListSection';
import { NavigationRow } from '@shared/ui/list/NavigationRow';

import { ChoiceField } from './ChoiceField';
import { TimeZonePicker } from './TimeZonePicker';
import type { FieldGroupProps } from '../fieldGroup';

export function TimeZoneField({ form }: { form: FieldGroupProps<'time.timezone'> }): ReactNode {
  const { t } = useTranslation();
  const { isReduced } = useMotion();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedZone = form.values['time.timezone'];

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function closePicker(): void {
    setIsPickerOpen(false);
  }

  function selectZone(zone: string): void {
    form.onChange({ 'time.timezone': zone });
    closePicker();
  }

  return (
    <ChoiceField form={form} field="time.timezone">
      <ListSection>
        <NavigationRow
          title={t('editors.fields.time.timezone')}
          value={selectedZone}
          onPress={openPicker}
        />
      </ListSection>
      {/* Not a route, which could return the zone to the form only through shared state. */}
      <Modal
        visible={isPickerOpen}
        animationType={isReduced ? 'none' : 'slide'}
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closePicker}
      >
        <TimeZonePicker selectedZone={selectedZone} onSelect={selectZone} onClose={closePicker} />
      </Modal>
    </ChoiceField>
  );
}
