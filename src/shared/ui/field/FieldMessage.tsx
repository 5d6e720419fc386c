import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TONE_COLORS } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

interface FieldMessageProps {
  /** Renders nothing when undefined. */
  message: string | undefined;
  tone?: 'neutral' | 'warning' | 'danger';
}

export function FieldMessage({ message, tone = 'neutral' }: FieldMessageProps): ReactNode {
  const color = TONE_COLORS[tone].foreground;
  const isAlert = tone !== 'neutral';
  useAnnouncement(isAlert ? message : null);

  if (message === undefined) {
    return null;
  }
  return (
    <View accessible role={isAlert ? 'alert' : undefined} style={styles.line}>
      {isAlert && (
        <Icon name={tone === 'danger' ? 'alert-circle' : 'warning'} color={color} size={17} />
      )}
      <Text variant="caption" color={color} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
