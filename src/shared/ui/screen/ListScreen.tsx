import { memo, type ReactElement, type ReactNode, useState } from 'react';
import {
  FlatList,
  type ListRenderItem,
  type ListRenderItemInfo,
  RefreshControl,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenFrame, type ScreenProps } from './ScreenFrame';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

/** Screens of mounted rows. A fling needs rows ahead of it, but a keystroke can render them all. */
const WINDOW_SIZE = { scrolling: 7, searching: 2 };

interface ListScreenProps<Item> extends ScreenProps {
  data: readonly Item[];
  /** Wrap each row in a `ListCell`. A mounted row receives another item when `data` changes. */
  renderItem: ListRenderItem<Item>;
  /** Content above the rows, spaced like the children of a `Screen`. */
  header?: ReactNode;
  emptyState?: ReactElement | null;
  listFooter?: ReactElement | null;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

function renderScrollView(scrollProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollProps} />;
}

/**
 * FlatList caches row offsets by key. With item keys, a search leaves gaps between those offsets,
 * and FlatList mounts every row when its window ends in a gap.
 */
function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}

function ListItem<Item>({
  renderItem,
  ...itemInfo
}: ListRenderItemInfo<Item> & { renderItem: ListRenderItem<Item> }): ReactNode {
  return renderItem(itemInfo);
}

// FlatList calls renderItem for every mounted row on each scroll step and each change of data.
const MemoizedItem = memo(ListItem) as typeof ListItem;

/** A screen whose rows are virtualized. */
export function ListScreen<Item>({
  data,
  renderItem,
  header,
  emptyState,
  listFooter,
  onRefresh,
  isRefreshing = false,
  ...screenProps
}: ListScreenProps<Item>): ReactNode {
  const { colors } = useTheme();
  const [isSearching, setIsSearching] = useState(false);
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
          renderItem={(itemInfo) => <MemoizedItem {...itemInfo} renderItem={renderItem} />}
          keyExtractor={getIndexKey}
          initialNumToRender={8}
          windowSize={isSearching ? WINDOW_SIZE.searching : WINDOW_SIZE.scrolling}
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          renderScrollComponent={renderScrollView}
          ListHeaderComponent={
            <View
              // These bubble from the header's search field, which a drag blurs.
              onFocus={() => setIsSearching(true)}
              onBlur={() => setIsSearching(false)}
              style={Boolean(largeTitle || header) && styles.header}
            >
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
