import type { ReactNode } from 'react';

import { LabeledValue, type LabeledValueProps } from './LabeledValue';
import { Row } from './Row';
import { useCopyOnHold } from '../useCopyOnHold';

interface ValueRowProps extends LabeledValueProps {
  value: string;
  /** Press and hold copies `value`. */
  isCopyable?: boolean;
}

export function ValueRow({ isCopyable, ...valueProps }: ValueRowProps): ReactNode {
  const copyProps = useCopyOnHold(valueProps.value);

  return (
    <Row
      accessible
      aria-label={`${valueProps.title}, ${valueProps.value}`}
      {...(isCopyable && copyProps)}
    >
      <LabeledValue {...valueProps} />
    </Row>
  );
}
