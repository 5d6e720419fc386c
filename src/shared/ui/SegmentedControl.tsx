import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ListCell } from './list/ListCell';
import { RadioRow } from './list/RadioRow';
import { useTranslation } from '../i18n/useTranslation';
import { playHaptic } from '../theme/haptics';
import { useTheme } from '../theme/ThemeProvider';
import { RADIUS, SIZE } from '../theme/tokens';
import { FONT_FAMILY } from '../theme/typography';
import { useHasLargeText } from '../theme/useHasLargeText';

declare module '@react-native-segmented-control/segmented-control' {
  // The library documents these props, but its type declarations omit them.
  interface SegmentedControlProps {
    testIDS?: string[];
    accessibilityHintSeperator?: string;
  }
}

const SEGMENT_FONT = {
  // On iOS the library needs the PostScript name. With an alias it also drops the selected color.
  fontFamily: Platform.OS === 'ios' ? 'Inter-SemiBold' : FONT_FAMILY.semibold,
  fontSize: 14,
  // The font file has one weight. With the library's default bold, Android uses the system font.
  fontWeight: 'normal',
} as const;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments cannot wrap, so with large text the options become a list of radio rows. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const optionLabels = options.map((option) => option.label);

  function selectSegment(index: number): void {
    const option = options[index];
    if (option && option.value !== value) {
      playHaptic('selection');
      onChange(option.value);
    }
  }

  return (
    <View role="group" aria-label={label}>
      {hasLargeText ? (
        <ListCell isFirst isLast>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              isSelected={option.value === value}
              onSelect={() => onChange(option.value)}
            />
          ))}
        </ListCell>
      ) : (
        <NativeSegmentedControl
          values={optionLabels}
          // On Android the library uses a segment's test ID as its accessible name.
          testIDS={optionLabels}
          accessibilityHintSeperator={t('common.positionSeparator')}
          selectedIndex={options.findIndex((option) => option.value === value)}
          onChange={(event) => selectSegment(event.nativeEvent.selectedSegmentIndex)}
          appearance={scheme}
          backgroundColor={colors.separator}
          tintColor={colors.selectedSegment}
          fontStyle={{ ...SEGMENT_FONT, color: colors.supportingText }}
          activeFontStyle={{ ...SEGMENT_FONT, color: colors.text }}
          style={styles.control}
          tabStyle={styles.segment}
          sliderStyle={styles.slider}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: SIZE.touchTarget, borderRadius: RADIUS.tile },
  segment: { height: SIZE.touchTarget },
  slider: { borderRadius: RADIUS.tile - 2 },
});
