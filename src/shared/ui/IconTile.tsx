import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SIZE, type Tone, TONE_COLORS } from '../theme/tokens';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
