import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { ToggleRow, type ToggleRowProps } from './ToggleRow';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/tokens';
import { useMotion } from '../../theme/useMotion';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;

/** The whole row is the switch, which gives it one full-size touch target. */
export function SwitchRow(props: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const { fadeMs } = useMotion();

  return (
    <ToggleRow
      {...props}
      role="switch"
      trailing={
        <Animated.View
          style={[
            styles.track,
            props.isChecked && styles.checkedTrack,
            { transitionProperty: 'backgroundColor', transitionDuration: fadeMs },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              props.isChecked && styles.checkedThumb,
              { transitionProperty: 'transform', transitionDuration: fadeMs },
            ]}
          />
        </Animated.View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.separator,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.captionText,
    transform: [{ translateX: 0 }, { scale: 0.75 }],
  },
  checkedThumb: {
    backgroundColor: colors.onAccent,
    transform: [{ translateX: TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING }, { scale: 1 }],
  },
}));
