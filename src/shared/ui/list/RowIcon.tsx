import type { ComponentProps, ReactNode } from 'react';

import { useHasExtraLargeText } from '../../theme/useHasLargeText';
import { IconTile } from '../IconTile';

/** The decorative `leading` tile of a row. Extra-large text needs its width, and hides it. */
export function RowIcon(tileProps: ComponentProps<typeof IconTile>): ReactNode {
  return useHasExtraLargeText() ? null : <IconTile {...tileProps} />;
}
