import { useCalendars } from 'expo-localization';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { parseTimeZone, searchTimeZones } from '@controller/config/timeZones';
import { useTranslation } from '@shared/i18n/useTranslation';
import { EmptySearchResult } from '@shared/ui/EmptySearchResult';
import { SearchField } from '@shared/ui/field/SearchField';
import { ListCell } from '@shared/ui/list/ListCell';
import { RadioRow } from '@shared/ui/list/RadioRow';
import { ListScreen } from '@shared/ui/screen/ListScreen';

interface TimeZonePickerProps {
  selectedZone: string;
  onSelect: (zone: string) => void;
  onClose: () => void;
}

/** Without a query, the valid ones of `pinnedZones` come first. */
function listZones(query: string, pinnedZones: string[]): string[] {
  const matches = searchTimeZones(query);
  if (query.trim() !== '') {
    return matches;
  }
  return [...new Set([...pinnedZones.filter((zone) => parseTimeZone(zone).isValid), ...matches])];
}

export function TimeZonePicker({
  selectedZone,
  onSelect,
  onClose,
}: TimeZonePickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const phoneZone = useCalendars()[0].timeZone ?? '';
  const zones = listZones(useDeferredValue(query), [phoneZone, selectedZone]);

  return (
    <ListScreen
      title={t('editors.fields.time.timezone')}
      onBack={onClose}
      header={
        <SearchField
          label={t('editors.timeZonePicker.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
      data={zones}
      renderItem={({ item: zone, index }) => (
        <ListCell isFirst={index === 0} isLast={index === zones.length - 1}>
          <RadioRow
            title={zone.replace(/_/g, ' ')}
            subtitle={zone === phoneZone ? t('editors.timeZonePicker.phoneZone') : undefined}
            isSelected={zone === selectedZone}
            onSelect={() => onSelect(zone)}
          />
        </ListCell>
      )}
      emptyState={
        <EmptySearchResult
          title={t('editors.timeZonePicker.noMatchTitle')}
          message={t('editors.timeZonePicker.noMatchMessage')}
          showAllLabel={t('editors.timeZonePicker.showAll')}
          onShowAll={() => setQuery('')}
        />
      }
    />
  );
}
