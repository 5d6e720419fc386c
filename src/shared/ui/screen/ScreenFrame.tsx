import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  type KeyboardAwareScrollViewProps,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toolbar, type ToolbarProps } from './Toolbar';
import { useScrollEdges } from './useScrollEdges';
import { createStyles } from '../../theme/createStyles';
import { SIZE, SPACING } from '../../theme/tokens';
import { Text } from '../Text';

/** The space under the cursor for the rest of its field and a two-line message. */
const FOCUSED_FIELD_MARGIN = 64;

export interface ScreenProps extends ToolbarProps {
  /** Shown under a `large` title. */
  subtitle?: ReactNode;
  /** The action bar, with the main button first. It stays above the keyboard. */
  footer?: ReactNode;
}

interface ScreenFrameProps extends ScreenProps {
  renderBody: (scrollProps: KeyboardAwareScrollViewProps, largeTitle: ReactNode) => ReactNode;
}

/** The toolbar, action bar and safe areas around a scroll view that `renderBody` supplies. */
export function ScreenFrame({
  subtitle,
  footer,
  renderBody,
  ...toolbarProps
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [edges, scrollListeners] = useScrollEdges();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  const scrollProps: KeyboardAwareScrollViewProps = {
    ...scrollListeners,
    keyboardShouldPersistTaps: 'handled',
    bottomOffset: FOCUSED_FIELD_MARGIN + (hasFooter ? footerHeight : 0),
    contentContainerStyle: [
      styles.column,
      styles.content,
      { paddingBottom: SPACING.lg + (hasFooter ? 0 : insets.bottom) },
    ],
  };
  const largeTitle = toolbarProps.titleVariant === 'large' && (
    <View>
      <Text role="heading" variant="largeTitle">
        {toolbarProps.title}
      </Text>
      {typeof subtitle === 'string' ? <Text color="captionText">{subtitle}</Text> : subtitle}
    </View>
  );

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View
        style={[
          styles.header,
          { paddingTop: Math.max(insets.top, SPACING.md) },
          edges.hasContentAbove && styles.visibleBorder,
        ]}
      >
        <View style={styles.column}>
          <Toolbar {...toolbarProps} isCollapsed={edges.isTitleCollapsed} />
        </View>
      </View>
      <View style={styles.body}>{renderBody(scrollProps, largeTitle)}</View>
      {hasFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles.footer,
            { paddingBottom: Math.max(insets.bottom, SPACING.xs) },
            edges.hasContentBelow && styles.visibleBorder,
          ]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.column, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  header: { paddingBottom: SPACING.sm, borderBottomWidth: 1, borderColor: 'transparent' },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingTop: SPACING.xs },
  footer: { borderTopWidth: 1, borderColor: 'transparent', backgroundColor: colors.background },
  footerContent: { gap: SPACING.sm, paddingVertical: SPACING.md },
  visibleBorder: { borderColor: colors.separator },
}));
