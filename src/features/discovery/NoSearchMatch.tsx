import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { IconTile } from '@shared/ui/IconTile';
import { useAnnouncement } from '@shared/ui/useAnnouncement';

export function NoSearchMatch({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = t('discovery.noMatch.title');
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <EmptyState
        graphic={<IconTile icon="search" />}
        title={title}
        message={t('discovery.noMatch.message')}
      >
        <Button variant="text" label={t('discovery.noMatch.showAll')} onPress={onShowAll} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  // It does not grow, which keeps the content under the search field and above the keyboard.
  container: { paddingTop: SPACING.xxl },
});
