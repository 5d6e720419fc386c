import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { StatusIcon } from './StatusIcon';
import { useAnnouncement } from './useAnnouncement';
import { SPACING } from '../theme/tokens';

interface EmptySearchResultProps {
  title: string;
  message: string;
  showAllLabel: string;
  onShowAll: () => void;
}

export function EmptySearchResult({
  title,
  message,
  showAllLabel,
  onShowAll,
}: EmptySearchResultProps): ReactNode {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <EmptyState
        graphic={<StatusIcon icon="search" tone="accent" size="compact" />}
        title={title}
        message={message}
      >
        <Button variant="text" label={showAllLabel} onPress={onShowAll} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  // It does not grow, which keeps the content under the search field and above the keyboard.
  container: { paddingTop: SPACING.xxl },
});
