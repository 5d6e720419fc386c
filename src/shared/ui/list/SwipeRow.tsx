import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Row, type RowProps } from './Row';
import { createStyles } from '../../theme/createStyles';
import { playHaptic } from '../../theme/haptics';
import { OPACITY, SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface SwipeRowProps extends RowProps {
  deleteLabel: string;
  onDelete: () => void;
}

/** A row that reveals a delete button on a swipe. Screen readers get it as the `delete` action. */
export function SwipeRow({
  deleteLabel,
  onDelete,
  onPress,
  ...rowProps
}: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const itemName = rowProps['aria-label'] ?? rowProps.title;
  const closeRevealedRow = useEffectEvent(() => {
    if (isRevealed) {
      swipeableRef.current?.close();
    }
  });

  // A list reuses this row for another item, which must not inherit a revealed delete button.
  useEffect(() => closeRevealedRow(), [itemName]);

  function handlePress(): void {
    if (!isRevealed) {
      onPress?.();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.foreground}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => playHaptic('selection')}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          role="button"
          aria-label={deleteLabel}
          aria-hidden={!isRevealed}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Icon name="trash-outline" color="onAccent" />
          <Text variant="label" color="onAccent">
            {deleteLabel}
          </Text>
        </Pressable>
      )}
    >
      <Row
        accessible
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={() => onDelete()}
        onPress={onPress && handlePress}
        {...rowProps}
      />
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  foreground: { backgroundColor: colors.surface },
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.danger,
  },
  pressed: { opacity: OPACITY.pressed },
}));
