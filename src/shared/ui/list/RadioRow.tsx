import type { ReactNode } from 'react';

import { ToggleRow } from './ToggleRow';
import { Icon } from '../Icon';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ToggleRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      onChange={() => onSelect()}
      trailing={isSelected && <Icon name="checkmark-circle" color="accent" size={22} />}
    />
  );
}
