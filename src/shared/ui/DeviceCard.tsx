import type { ReactNode } from 'react';

import { DetailLine } from './DetailLine';
import { ListCell } from './list/ListCell';
import { Row } from './list/Row';
import { RowIcon } from './list/RowIcon';
import { Text } from './Text';
import { useCopyOnHold } from './useCopyOnHold';

interface DeviceCardProps {
  name: string;
  /** Identifiers such as the address and the MAC. Press and hold copies them. */
  details: readonly string[];
  trailing?: ReactNode;
}

export function DeviceCard({ name, details, trailing }: DeviceCardProps): ReactNode {
  const copyProps = useCopyOnHold(details.join(' '));

  return (
    <ListCell isFirst isLast>
      <Row {...copyProps} leading={<RowIcon icon="hardware-chip-outline" />} trailing={trailing}>
        <Text variant="headline">{name}</Text>
        <DetailLine details={details} />
      </Row>
    </ListCell>
  );
}
