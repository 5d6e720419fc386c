import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ListCell } from './ListCell';
import { Row } from './Row';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { useMotion } from '../../theme/useMotion';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isReduced } = useMotion();

  return (
    <ListCell isFirst isLast>
      <Animated.View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={isReduced ? undefined : PULSE_ANIMATION}
      >
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} leading={<View style={styles.icon} />}>
            <View style={[styles.line, { width: index % 2 === 0 ? '52%' : '40%' }]} />
            <View style={[styles.line, styles.detailLine]} />
          </Row>
        ))}
      </Animated.View>
    </ListCell>
  );
}

const useStyles = createStyles(({ colors }) => ({
  icon: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.separator,
  },
  line: {
    height: 14,
    marginVertical: SPACING.xs + 1,
    borderRadius: RADIUS.full,
    backgroundColor: colors.separator,
  },
  detailLine: { width: '76%', height: 10 },
}));
