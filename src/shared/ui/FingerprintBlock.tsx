import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from './Text';
import { useCopyOnHold } from './useCopyOnHold';
import { createStyles } from '../theme/createStyles';
import { OPACITY, RADIUS, SPACING } from '../theme/tokens';

interface FingerprintBlockProps {
  label: string;
  /** Shown in groups of four without its `SHA256:` prefix, and copied unchanged. */
  fingerprint: string;
  isDanger?: boolean;
}

function groupFingerprint(fingerprint: string): string {
  return fingerprint.replace(/^SHA256:/, '').replace(/.{4}(?!$)/g, '$& ');
}

export function FingerprintBlock({
  label,
  fingerprint,
  isDanger,
}: FingerprintBlockProps): ReactNode {
  const styles = useStyles();
  const copyProps = useCopyOnHold(fingerprint);

  return (
    <Pressable {...copyProps} style={({ pressed }) => [styles.block, pressed && styles.pressed]}>
      <Text variant="caption" color={isDanger ? 'danger' : 'captionText'}>
        {label}
      </Text>
      <Text variant="mono" color={isDanger ? 'danger' : 'text'}>
        {groupFingerprint(fingerprint)}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceInset,
  },
  pressed: { opacity: OPACITY.pressed },
}));
