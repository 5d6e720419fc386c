import type { ReactNode } from 'react';

import { Row, type RowProps } from './Row';
import { playHaptic } from '../../theme/haptics';

export interface ToggleRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The behavior that `SwitchRow`, `CheckboxRow` and `RadioRow` share. */
export function ToggleRow({
  isChecked,
  onChange,
  ...rowProps
}: ToggleRowProps & Pick<RowProps, 'role' | 'leading' | 'trailing'>): ReactNode {
  return (
    <Row
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      {...rowProps}
    />
  );
}
