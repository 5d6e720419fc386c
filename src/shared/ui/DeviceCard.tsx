import type { ReactNode } from 'react';

import { DetailLine } from './DetailLine';
import { IconTile } from './IconTile';
import { ListCell } from './list/ListCell';
import { Row } from './list/Row';
import { Text } from './Text';

interface DeviceCardProps {
  name: string;
  /** Identifiers such as the address and the MAC. */
  details: readonly string[];
  trailing?: ReactNode;
}

export function DeviceCard({ name, details, trailing }: DeviceCardProps): ReactNode {
  return (
    <ListCell isFirst isLast>
      <Row leading={<IconTile icon="hardware-chip-outline" />} trailing={trailing}>
        <Text variant="headline">{name}</Text>
        <DetailLine details={details} />
      </Row>
    </ListCell>
  );
}
