import type { ReactNode } from 'react';

import { ToggleRow, type ToggleRowProps } from './ToggleRow';
import { Icon } from '../Icon';

export function CheckboxRow(props: ToggleRowProps): ReactNode {
  return (
    <ToggleRow
      {...props}
      role="checkbox"
      leading={
        <Icon
          name={props.isChecked ? 'checkbox' : 'square-outline'}
          color={props.isChecked ? 'accent' : 'captionText'}
          size={26}
        />
      }
    />
  );
}
