import type { ReactNode } from 'react';

import { LabeledValue, type LabeledValueProps } from './LabeledValue';
import { Row } from './Row';

interface NavigationRowProps extends LabeledValueProps {
  leading?: ReactNode;
  onPress: () => void;
}

export function NavigationRow({ leading, onPress, ...valueProps }: NavigationRowProps): ReactNode {
  return (
    <Row
      aria-label={valueProps.title}
      aria-valuetext={valueProps.value}
      leading={leading}
      hasChevron
      onPress={onPress}
    >
      <LabeledValue {...valueProps} />
    </Row>
  );
}
