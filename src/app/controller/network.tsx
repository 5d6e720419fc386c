import type { ReactNode } from 'react';

import { EditorScreen } from '@features/editors/EditorScreen';

export default function NetworkRoute(): ReactNode {
  return <EditorScreen section="network" />;
}
