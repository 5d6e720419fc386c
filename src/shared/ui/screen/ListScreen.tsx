import type { ReactElement, ReactNode } from 'react';
import {
  FlatList,
  type ListRenderItem,
  RefreshControl,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenFrame, type ScreenProps } from './ScreenFrame';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

interface ListScreenProps<Item> extends ScreenProps {
  data: readonly Item[];
  /** Wrap each row in a `ListCell`. */
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item) => string;
  /** Content above the rows, spaced like the children of a `Screen`. */
  header?: ReactNode;
  emptyState?: ReactElement | null;
  listFooter?: ReactElement | null;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** How many screens of rows are mounted. A search keystroke can replace all of them. */
  windowSize?: number;
}

function renderScrollView(scrollProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollProps} />;
}

/** A screen whose rows are virtualized. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  header,
  emptyState,
  listFooter,
  onRefresh,
  isRefreshing = false,
  windowSize = 7,
  ...screenProps
}: ListScreenProps<Item>): ReactNode {
  const { colors } = useTheme();
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <ScreenFrame
      {...screenProps}
      renderBody={(scrollProps, largeTitle) => (
        <FlatList
          {...scrollProps}
          data={data}
          renderItem={renderItem}
          keyExtractor={keyExtractor}
          initialNumToRender={14}
          windowSize={windowSize}
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          renderScrollComponent={renderScrollView}
          ListHeaderComponent={
            <View style={Boolean(largeTitle || header) && styles.header}>
              {largeTitle}
              {header}
            </View>
          }
          ListEmptyComponent={emptyState}
          ListFooterComponent={listFooter}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
