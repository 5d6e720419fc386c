import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { SearchField } from '@shared/ui/field/SearchField';
import { ToolbarButton } from '@shared/ui/ToolbarButton';

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onRescan: () => void;
}

export function SearchBar({ query, onChangeQuery, onRescan }: SearchBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.line}>
      <View style={styles.field}>
        <SearchField label={t('discovery.search')} value={query} onChangeText={onChangeQuery} />
      </View>
      <ToolbarButton icon="refresh" label={t('discovery.rescan')} onPress={onRescan} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
});
